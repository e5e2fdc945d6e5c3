import type { ExifTags } from './readExif'
// Not loaded on demand: the first photo may be taken with no signal.
import { parse } from 'exifr/dist/lite.esm.js'

import { fitPhoto, PHOTO_QUALITY, type TemporaryJpeg } from './photoFormat'
import type { PickedPhoto } from './photoPicker'

/** A browser may answer a request for the camera with any file from the disk. */
export const HAS_OWN_CAMERA: boolean = false

/** The tags in the form that the phone's picker gives them. */
export async function tagsOf(asset: PickedPhoto): Promise<ExifTags> {
  // exifr throws on formats that hold no tags.
  const tags: ExifTags | undefined = await parse(asset.file!, { reviveValues: false }).catch(() => undefined)
  const clock = Array.isArray(tags?.GPSTimeStamp) ? tags.GPSTimeStamp : []

  return {
    ...tags,
    GPSLatitude: tags?.latitude,
    GPSLongitude: tags?.longitude,
    GPSTimeStamp: clock.map(part => String(Math.floor(part)).padStart(2, '0')).join(':')
  }
}

/** Only Safari reads an iPhone's own format. The decoder is 3 MB, so it is a file apart, which the service worker holds. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  return (await import('heic-to/csp')).heicTo({ blob, type: 'bitmap' })
}

/** Decoding turns the photo upright. */
export async function toJpeg(asset: PickedPhoto): Promise<TemporaryJpeg> {
  URL.revokeObjectURL(asset.uri)
  const upright = await createImageBitmap(asset.file!).catch(() => decodeHeic(asset.file!))
  const { height, width } = fitPhoto(upright)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')!
  context.imageSmoothingQuality = 'high'
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.drawImage(upright, 0, 0, width, height)
  upright.close()
  const uri = URL.createObjectURL(await canvas.convertToBlob({ quality: PHOTO_QUALITY, type: 'image/jpeg' }))

  return { release: () => URL.revokeObjectURL(uri), uri }
}
