import { useAction } from '@hooks/useAction'
import { useReceiver } from '@modules/location/usePosition'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import { formatCount } from '@utils/formatCount'
import { messageOf } from '@utils/messageOf'
import { useLocalSearchParams, useSegments } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'

import { capturePhotos, recoveredKey } from './capturedPhotos'
import { isCameraAllowed, mayUseCamera, type PhotoSource } from './photoPicker'
import { noteCapture } from './useActionAfterPhotos'

export type CaptureProblem = { isAboutLimit?: boolean; isForSettings?: boolean; message: string }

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
    async function handOver(): Promise<void> {
      if (added.length > 0) await latest.current.onAdd(added)
      await local.set(recoveredKey(slot), undefined)
    }
    handOver().catch(error => setProblem({ message: messageOf(error) }))
  }, [local, records, recovered, slot])

  useEffect(() => {
    if (problem !== CAMERA_DENIED) return undefined
    // The user may be back from Settings.
    const subscription = AppState.addEventListener('change', () => {
      void isCameraAllowed().then(isAllowed => isAllowed && setProblem(null))
    })

    return () => subscription.remove()
  }, [problem])

  /** Resolves to whether every photo that was picked is in the form. */
  async function capture(wanted: PhotoSource): Promise<boolean> {
    const source = wanted === 'camera' && (await mayUseCamera()) ? 'camera' : 'library'
    setProblem(source === wanted ? null : CAMERA_DENIED)
    const add = (photos: PhotoInput[]) => latest.current.onAdd(photos)
    const { failures, leftOut } = await capturePhotos(workspace, { room, route, slot, source }, add)
    const messages = [...new Set(failures.map(messageOf))]
    if (leftOut > 0) messages.push(`${FULL} Left out: ${formatCount(leftOut, 'photo')}.`)
    if (messages.length > 0) setProblem({ isAboutLimit: failures.length === 0, message: messages.join(' ') })

    return messages.length === 0
  }

  const { isBusy, run } = useAction(async (wanted: PhotoSource) => {
    if (room <= 0) return setProblem({ isAboutLimit: true, message: FULL })
    const capturing = capture(wanted)
    noteCapture(capturing)

    return capturing.catch(error => setProblem({ message: messageOf(error) }))
  })

  return {
    choosePhotos: () => run('library'),
    isBusy,
    problem: problem?.isAboutLimit && room > 0 ? null : problem,
    takePhoto: () => run('camera')
  }
}
