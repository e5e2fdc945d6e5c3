import type { Workspace } from '@database/workspace'
import { readFileBytes } from '@device/files/readFileBytes'
import { newId } from '@device/randomId'
import { positionForEvidence } from '@modules/location/position'
import { Refusal } from '@pli/domain/api/errors'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import pLimit from 'p-limit'

import { keepAttachment } from '../ownFiles'
import { HAS_OWN_CAMERA, tagsOf, toJpeg } from './photoFile'
import { findInterruptedPhotos, pickPhotos, type PhotoSource, type PickedPhoto } from './photoPicker'
import { readExif, type PhotoOrigin } from './readExif'
import { readThermalTime } from './readThermalTime'

/** Stored before the picker opens, since Android may kill the app behind it, and kept until the form has its photos. */
type Capture = {
  /** How many photos the form should get, once that is known. */
  count?: number
  /** Where and when the picker was opened, and later closed. */
  here: PhotoOrigin
  kept?: PhotoInput[]
  /** How many more photos the form can take. */
  room: number
  route: { params: Record<string, string | string[]>; pathname: string }
  slot: string
  source: PhotoSource
  waiting?: PickedPhoto[]
}

const CAPTURE_PREFIX = 'capture/target'

/** One photo at a time, since a decoded one takes about 50 MB. It also keeps a recovery off a capture that still runs. */
const inTurn = pLimit(1)

export function recoveredKey(slot: string): string {
  return `capture/recovered/${slot}`
}

function hereAndNow(): PhotoOrigin {
  const fix = positionForEvidence()

  return { isDeviceTime: true, place: fix && { lat: fix.lat, lon: fix.lon }, takenAt: Date.now() }
}

/** A camera photo is from here and now. A library photo keeps its own time and position, or none. */
async function originOf(picked: PickedPhoto, { here, source }: Capture): Promise<PhotoOrigin> {
  const own = readExif(await tagsOf(picked))
  if (source === 'library') {
    return { ...own, takenAt: own.takenAt ?? (await readFileBytes(picked.uri).then(readThermalTime, () => null)) }
  }
  if (HAS_OWN_CAMERA) return { ...here, place: here.place ?? own.place }

  return own.place === null && own.takenAt === null ? here : own
}

async function keepPhoto(workspaceName: string, picked: PickedPhoto, capture: Capture) {
  const origin = await originOf(picked, capture)
  const jpeg = await toJpeg(picked).catch(() => {
    throw new Refusal('bad_file', { message: `${picked.fileName ?? 'This file'} cannot be read as a photo.` })
  })
  const id = newId()
  await keepAttachment(workspaceName, id, jpeg.uri)

  return { jpeg, photo: { ...origin, id } }
}

/** A full disk must not stop the attempt, so a failure is ignored. */
function storeCapture({ local }: Workspace, key: string, capture: Capture): Promise<void> {
  return local.set(key, capture).catch(() => undefined)
}

/** A photo that fails does not cost the others. Each takes seconds, so progress is stored for a start after a kill. */
async function keepPhotos(workspace: Workspace, key: string, capture: Capture, mayRetry: boolean) {
  const photos = [...(capture.kept ?? [])]
  const queue = [...(capture.waiting ?? [])]
  const failures: unknown[] = []
  while (queue.length > 0) {
    const result = await keepPhoto(workspace.name, queue.shift()!, capture).catch(error => void failures.push(error))
    if (result) photos.push(result.photo)
    await storeCapture(workspace, key, { ...capture, kept: [...photos], waiting: mayRetry ? [...queue] : [] })
    result?.jpeg.release()
  }

  return { failures, photos }
}

/** Opens the picker, keeps as many photos as there is room for, and hands them to `onAdd`, which stores them. */
export async function capturePhotos(
  workspace: Workspace,
  target: Pick<Capture, 'room' | 'route' | 'slot' | 'source'>,
  onAdd: (photos: PhotoInput[]) => unknown
) {
  const key = `${CAPTURE_PREFIX}/${target.slot}`
  // Only a phone is killed behind its picker, and only its picked files outlive the app.
  if (HAS_OWN_CAMERA) await storeCapture(workspace, key, { ...target, here: hereAndNow() })
  const picked = await pickPhotos(target.source, target.room).catch(async (error: unknown) => {
    await workspace.local.set(key, undefined)
    throw error
  })
  const waiting = picked.slice(0, target.room)
  const capture = { ...target, count: waiting.length, here: hereAndNow(), waiting }
  await storeCapture(workspace, key, { ...capture, waiting: HAS_OWN_CAMERA ? waiting : [] })

  return inTurn(async () => {
    const { failures, photos } = await keepPhotos(workspace, key, capture, HAS_OWN_CAMERA)
    if (photos.length > 0) await onAdd(photos)
    await workspace.local.set(key, undefined)

    return { failures, leftOut: picked.length - waiting.length }
  })
}

async function recoverCapture(workspace: Workspace, key: string) {
  const { local } = workspace
  const stored = local.get<Capture>(key)!
  const waiting = stored.waiting ?? (await findInterruptedPhotos(stored.source, stored.here.takenAt!))
  // There is no third try: it may be the conversion that kills the app.
  await storeCapture(workspace, key, { ...stored, waiting: [] })
  const { failures, photos } = await keepPhotos(workspace, key, { ...stored, waiting }, false)
  const slotKey = recoveredKey(stored.slot)
  const others = local.get<PhotoInput[]>(slotKey)?.filter(({ id }) => !photos.some(photo => photo.id === id)) ?? []
  if (photos.length > 0) await local.set(slotKey, [...others, ...photos])
  await local.set(key, undefined)

  return { hasLostPhoto: failures.length > 0 || photos.length < (stored.count ?? 1), route: stored.route }
}

/** Stores the photos of each capture that a kill cut short, for its form to take. */
export function recoverCaptures(workspace: Workspace) {
  return inTurn(async () => {
    const recovered = []
    for (const key of workspace.local.keys(CAPTURE_PREFIX)) recovered.push(await recoverCapture(workspace, key))

    return recovered
  })
}
