import type { LocalValues } from '@database/localValues'
import { useAction } from '@hooks/useAction'
import { positionForEvidence } from '@modules/location/position'
import { useReceiver } from '@modules/location/usePosition'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import { formatCount } from '@utils/formatCount'
import { messageOf } from '@utils/messageOf'
import { useLocalSearchParams, useSegments } from 'expo-router'
import { useEffect, useRef, useState } from 'react'

import { keepPhotos, recoveredKey, TARGET_KEY, type CaptureTarget } from './capturedPhotos'
import { HAS_OWN_CAMERA } from './photoFile'
import { mayUse, pickPhotos, type PhotoSource } from './photoPicker'
import type { PhotoOrigin } from './readExif'

export type CaptureProblem = { isForSettings?: boolean; message: string }

type CaptureOptions = {
  /** The photos that the form has. */
  held: readonly PhotoInput[]
  /** Stores the photos durably. Their files are already kept. */
  onAdd: (photos: PhotoInput[]) => unknown
  /** Names the place in the form, the same after a restart. */
  slot: string
}

const NONE: PhotoInput[] = []
const FULL = `The limit is ${LIMITS.photosPerFinding} photos.`
const CAMERA_DENIED = { isForSettings: true, message: 'The camera is not allowed, so photos come from your library.' }
const ALL_DENIED = {
  isForSettings: true,
  message: 'To add a photo, open Settings and allow this app to use the Camera or Photos. What you entered is kept.'
}

function hereAndNow(): PhotoOrigin {
  const fix = positionForEvidence()

  return { place: fix && { lat: fix.lat, lon: fix.lon }, takenAt: Date.now() }
}

async function allowedSource(wanted: PhotoSource): Promise<PhotoSource | undefined> {
  if (await mayUse(wanted)) return wanted

  return wanted === 'camera' && (await mayUse('library')) ? 'library' : undefined
}

async function pickFor(local: LocalValues, target: CaptureTarget) {
  // Only a phone is killed behind its picker, and a full disk must not stop the attempt.
  if (HAS_OWN_CAMERA) await local.set(TARGET_KEY, target).catch(() => undefined)

  return pickPhotos(target.source, target.room).catch(async (error: unknown) => {
    await local.set(TARGET_KEY, undefined)
    throw error
  })
}

/** Adds photos to a form: camera first, the library if that is denied, and what was taken before a kill. */
export function usePhotoCapture({ held, onAdd, slot }: CaptureOptions) {
  const workspace = useWorkspace()
  const { local, records } = workspace
  const room = LIMITS.photosPerFinding - held.length
  const route = { params: useLocalSearchParams(), pathname: `/${useSegments().join('/')}` }
  const [problem, setProblem] = useState<CaptureProblem | null>(null)
  const [recovered] = useLocalValue(recoveredKey(slot), NONE)
  // The form may have changed by the time that the picker closes.
  const latest = useRef({ held, onAdd })
  useReceiver()

  useEffect(() => {
    latest.current = { held, onAdd }
  })

  useEffect(() => {
    const photos = local.get<PhotoInput[]>(recoveredKey(slot))
    if (!photos) return
    // The kill may have come just after the form stored them.
    const isNew = ({ id }: PhotoInput) =>
      !latest.current.held.some(photo => photo.id === id) && !records.get('photos', id)
    const added = photos.filter(isNew)
    const handOver = async () =>
      Promise.all([added.length > 0 && latest.current.onAdd(added), local.set(recoveredKey(slot), undefined)])
    handOver().catch(error => setProblem({ message: messageOf(error) }))
  }, [local, records, recovered, slot])

  const { error, isBusy, run } = useAction(
    async (wanted: PhotoSource) => {
      if (room <= 0) return setProblem({ message: FULL })
      const source = await allowedSource(wanted)
      setProblem(source === wanted ? null : source ? CAMERA_DENIED : ALL_DENIED)
      if (!source) return
      const target = { here: hereAndNow(), room, route, slot, source }
      const picked = await pickFor(local, target)
      const capture = { ...target, here: hereAndNow(), waiting: picked }
      // A browser's picked files do not outlive the page.
      const { failures, photos } = await keepPhotos(workspace, capture, HAS_OWN_CAMERA)
      if (photos.length > 0) await latest.current.onAdd(photos)
      await local.set(TARGET_KEY, undefined)
      const messages = [...new Set(failures.map(messageOf))]
      if (picked.length > room) messages.push(`${FULL} Left out: ${formatCount(picked.length - room, 'photo')}.`)
      if (messages.length > 0) setProblem({ message: messages.join(' ') })
    },
    { isInline: true }
  )

  return {
    choosePhotos: () => run('library'),
    isBusy,
    problem: error ? { message: error } : problem,
    takePhoto: () => run('camera')
  }
}
