import { keepAttachment } from '@device/attachments'
import { HAS_OWN_CAMERA, tagsOf, toJpeg } from '@device/photoFile'
import { takeInterruptedPhotos, type PhotoSource, type PickedPhoto } from '@device/photoPicker'
import { newId } from '@device/randomId'
import { readFileBytes } from '@device/readFileBytes'
import { Refusal } from '@pli/domain/errors'
import type { PhotoInput } from '@pli/domain/schemas'
import { readExif, type PhotoOrigin } from '@utils/readExif'
import { readThermalTime } from '@utils/readThermalTime'

import type { LocalValues } from './localValues'

/** Stored before the picker opens, since Android may kill the app behind it. */
export type CaptureTarget = {
  /** Where and when the picker was opened. */
  here: PhotoOrigin
  room: number
  route: { params: Record<string, string | string[]>; pathname: string }
  slot: string
  source: PhotoSource
}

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

async function keepPhoto(picked: PickedPhoto, target: CaptureTarget): Promise<PhotoInput> {
  const origin = await originOf(picked, target)
  const jpeg = await toJpeg(picked).catch((error: unknown) => {
    const message = `${picked.fileName ?? 'This file'} cannot be read as a photo.`
    throw error instanceof Refusal ? error : new Refusal('bad_file', { message })
  })
  const id = newId()
  await keepAttachment(id, jpeg.uri)
  jpeg.release()

  return { ...origin, id }
}

/** Keeps as many as there is room for. One that fails does not cost the others. */
export async function keepPhotos(picked: readonly PickedPhoto[], target: CaptureTarget) {
  const photos: PhotoInput[] = []
  const failures: unknown[] = []
  // One at a time: a decoded photo takes about 50 MB.
  for (const each of picked.slice(0, target.room)) {
    await keepPhoto(each, target).then(
      photo => photos.push(photo),
      error => failures.push(error)
    )
  }

  return { failures, photos }
}

/** After a kill behind the picker, stores its photos for their form. Resolves to that form's route. */
export async function recoverCapture(local: LocalValues): Promise<CaptureTarget['route'] | undefined> {
  const target = local.get<CaptureTarget>(TARGET_KEY)
  if (!target) return undefined
  await local.set(TARGET_KEY, undefined)
  const { photos } = await keepPhotos(await takeInterruptedPhotos(), target)
  const key = recoveredKey(target.slot)
  if (photos.length > 0) await local.set(key, [...(local.get<PhotoInput[]>(key) ?? []), ...photos])

  return target.route
}
