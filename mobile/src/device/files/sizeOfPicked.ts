import type { DocumentPickerAsset } from 'expo-document-picker'
import { File } from 'expo-file-system'

/** Of the picker's copy, since a provider may report no size or a wrong one. */
export function sizeOfPicked({ uri }: DocumentPickerAsset): number {
  return new File(uri).size
}
