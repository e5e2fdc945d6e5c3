import * as ImagePicker from 'expo-image-picker'

export type PhotoSource = 'camera' | 'library'
export type PickedPhoto = ImagePicker.ImagePickerAsset

// Full quality hands over the file as it is, with its tags; it is compressed once, when it is resized.
const OPTIONS: ImagePicker.ImagePickerOptions = { exif: true, mediaTypes: ['images'], quality: 1 }

/** Asks, unless the user has already answered. */
export async function mayUse(source: PhotoSource): Promise<boolean> {
  const ask =
    source === 'camera' ? ImagePicker.requestCameraPermissionsAsync : ImagePicker.requestMediaLibraryPermissionsAsync

  return (await ask()).granted
}

/** Empty if the user backs out. Older Androids and browsers may return more than `limit`. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[]> {
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(OPTIONS)
    : ImagePicker.launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: limit > 1, selectionLimit: limit }))

  return assets ?? []
}

/** What the user picked while Android had killed the app. It is handed over once. */
export async function takeInterruptedPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync()

  return (result && 'assets' in result && result.assets) || []
}
