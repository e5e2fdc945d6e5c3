import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { fitPhoto, PHOTO_QUALITY, type TemporaryJpeg } from './photoFormat'
import type { PickedPhoto } from './photoPicker'
import type { ExifTags } from './readExif'

/** The camera's result is known to be from this moment and this place. */
export const HAS_OWN_CAMERA: boolean = true

export async function tagsOf(asset: PickedPhoto): Promise<ExifTags> {
  return asset.exif ?? {}
}

/** The picker passes HEIC through at any quality, and the server cannot decode it. Loading turns the photo upright. */
export async function toJpeg(asset: PickedPhoto): Promise<TemporaryJpeg> {
  const context = ImageManipulator.manipulate(asset.uri)
  // The picker's own width and height may be those before turning.
  const upright = await context.renderAsync()
  const fitted = await context.resize(fitPhoto(upright)).renderAsync()
  const { uri } = await fitted.saveAsync({ compress: PHOTO_QUALITY, format: SaveFormat.JPEG })
  for (const bitmap of [context, upright, fitted]) bitmap.release()

  return {
    release() {
      // Android does not copy a file whose type it cannot tell. That `content:` address is the user's own original.
      const copies = [uri, asset.uri].filter(each => each.startsWith('file:')).map(each => new File(each))
      for (const file of copies) if (file.exists) file.delete()
    },
    uri
  }
}
