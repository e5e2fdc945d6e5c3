import type { DocumentPickerAsset } from 'expo-document-picker'

export function sizeOfPicked({ size = 0 }: DocumentPickerAsset): number {
  return size
}
