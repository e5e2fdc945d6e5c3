import type { Workspace } from '@database/workspace'
import { newId } from '@device/randomId'
import { readFileBytes } from '@device/readFileBytes'
import { Refusal } from '@pli/domain/api/errors'
import type { PhotoInput } from '@pli/domain/attachments/photos'

import { keepAttachment } from '../ownFiles'
import { HAS_OWN_CAMERA, tagsOf, toJpeg } from './photoFile'
import { takeInterruptedPhotos, type PhotoSource, type PickedPhoto } from './photoPicker'
import { readExif, type PhotoOrigin } from './readExif'
import { readThermalTime } from './readThermalTime'

/** Stored before the picker opens, since Android may kill the app behind it. */
export type CaptureTarget = {
  /** Where and when the picker was opened. */
  here: PhotoOrigin
  room: number
  route: { params: Record<string, string | string[]>; pathname: string }
  slot: string
  source: PhotoSource
}

/** A capture as far as it got. It stays stored until the form has its photos. */
type Capture = CaptureTarget & { kept?: PhotoInput[]; waiting?: PickedPhoto[] }

export const TARGET_KEY = 'capture/target'

export function recoveredKey(slot: string): string {
  return `capture/recovered/${slot}`
}

/** A camera photo is from here and now. A library photo keeps its own time and position, or none. */
async function originOf(picked: PickedPhoto, { here, source }: CaptureTarget): Promise<PhotoOrigin> {
  const own = readExif(await tagsOf(picked))
  if (source === 'library') {
    return { ...own, takenAt: own.takenAt ?? (await readFileBytes(picked.uri).then(readThermalTime, () => null)) }
  }
  if (HAS_OWN_CAMERA) return { place: here.place ?? own.place, takenAt: here.takenAt }

  return own.place === null && own.takenAt === null ? here : own
}

async function keepPhoto(workspaceName: string, picked: PickedPhoto, target: CaptureTarget) {
  const origin = await originOf(picked, target)
  const jpeg = await toJpeg(picked).catch(() => {
    throw new Refusal('bad_file', { message: `${picked.fileName ?? 'This file'} cannot be read as a photo.` })
  })
  const id = newId()
  await keepAttachment(workspaceName, id, jpeg.uri)

  return { jpeg, photo: { ...origin, id } }
}

/**
 * Keeps as many as there is room for. One that fails does not cost the others. Converting takes seconds, so each step
 * is stored, and a start after a kill carries on. The caller removes `TARGET_KEY` once the photos are safe.
 */
export async function keepPhotos(
  { local, name }: Workspace,
  { kept = [], waiting = [], ...target }: Capture,
  mayRetry: boolean
) {
  const photos = [...kept]
  const queue = waiting.slice(0, target.room - kept.length)
  const failures: unknown[] = []
  // A full disk must not stop the attempt.
  const storeProgress = () =>
    local.set(TARGET_KEY, { ...target, kept: [...photos], waiting: mayRetry ? [...queue] : [] }).catch(() => undefined)

  await storeProgress()
  // One at a time: a decoded photo takes about 50 MB.
  while (queue.length > 0) {
    const result = await keepPhoto(name, queue.shift()!, target).catch(error => void failures.push(error))
    if (result) photos.push(result.photo)
    await storeProgress()
    result?.jpeg.release()
  }

  return { failures, photos }
}

/** After a kill during a capture, stores its photos for their form. Resolves to that form's route, and what was lost. */
export async function recoverCapture(workspace: Workspace) {
  const { local } = workspace
  const capture = local.get<Capture>(TARGET_KEY)
  if (!capture) return undefined
  const waiting = capture.waiting ?? (await takeInterruptedPhotos())
  // No third try: it may be the conversion that kills the app.
  const { failures, photos } = await keepPhotos(workspace, { ...capture, waiting }, false)
  const key = recoveredKey(capture.slot)
  const others = local.get<PhotoInput[]>(key)?.filter(({ id }) => !photos.some(photo => photo.id === id)) ?? []
  if (photos.length > 0) await local.set(key, [...others, ...photos])
  await local.set(TARGET_KEY, undefined)

  return { lostCount: failures.length, route: capture.route }
}
