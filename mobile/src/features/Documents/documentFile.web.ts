import type { DocumentPickerAsset } from 'expo-document-picker'

export function sizeOfPicked({ size = 0 }: DocumentPickerAsset): number {
  return size
}

/** A download is how a browser hands a file to the system. */
export async function openInSystemViewer(uri: string, name: string, _mimeType: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: name, href: uri }).click()
}
