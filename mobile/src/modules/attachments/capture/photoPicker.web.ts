import type { PhotoSource, PickedPhoto } from './photoPicker'

export async function mayUseCamera(): Promise<boolean> {
  return true
}

export const isCameraAllowed = mayUseCamera

/** expo-image-picker refuses a whole selection over one file with no MIME type, as a HEIC on Windows is. */
export function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[]> {
  const input = Object.assign(document.createElement('input'), { hidden: true, type: 'file' })
  if (source === 'camera') Object.assign(input, { accept: 'image/*', capture: 'environment' })
  else Object.assign(input, { accept: 'image/*,.heic,.heif', multiple: limit > 1 })

  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], file => ({ file, fileName: file.name, uri: URL.createObjectURL(file) })))
      input.remove()
    }
    document.body.appendChild(input).click()
  })
}

export async function findInterruptedPhotos(): Promise<PickedPhoto[]> {
  return []
}
