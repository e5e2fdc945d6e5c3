import { Directory, File, Paths } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'

export type PhotoSource = 'camera' | 'library'
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'exif' | 'file' | 'fileName' | 'uri'>

// Full quality hands over the file as it is, with its tags; it is compressed once, when it is resized.
const OPTIONS: ImagePicker.ImagePickerOptions = { exif: true, mediaTypes: ['images'], quality: 1 }

/** Asks, unless the user has already answered. The library needs no permission: the system's picker opens it. */
export async function mayUseCamera(): Promise<boolean> {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted
}

/** Never asks. */
export async function isCameraAllowed(): Promise<boolean> {
  return (await ImagePicker.getCameraPermissionsAsync()).granted
}

/** Empty if the user backs out. A browser may return more than `limit`. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[]> {
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(OPTIONS)
    : ImagePicker.launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: limit > 1, selectionLimit: limit }))

  return assets ?? []
}

/**
 * What the user picked while the app was closed. The picker holds that in memory, so it survives only if Android
 * closed the screens and left the process. After a kill, what remains is the file that the camera wrote.
 */
export async function findInterruptedPhotos(source: PhotoSource, openedAt: number): Promise<PickedPhoto[]> {
  const pending = await ImagePicker.getPendingResultAsync()
  if (pending && 'assets' in pending && pending.assets) return pending.assets
  const folder = new Directory(Paths.cache, 'ImagePicker')
  if (source !== 'camera' || !folder.exists) return []

  // The file is empty if the user took no photo, and the kill may have left part of a copy beside it.
  return folder
    .list()
    .filter(entry => entry instanceof File)
    .filter(file => file.size > 0 && (file.lastModified ?? 0) >= openedAt)
    .sort((a, b) => b.size - a.size)
    .slice(0, 1)
    .map(({ uri }) => ({ uri }))
}
