// expo-document-picker: DocumentPickerModule.swift and .kt. expo-sharing: SharingModule.swift and .kt.

import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { basename, extname } from 'node:path'

import { isInContainer, pathOf, writeToCache } from '../disk'
import { isAndroid, isIos, phone } from '../phone'
import { native, setOnScreen } from '../process'

/** On Android the picker and the share sheet are other activities, so the app leaves the screen and comes back. */
function showSystemScreen() {
  if (!isAndroid) return
  setOnScreen(false)
  setOnScreen(true)
}

export const ExpoDocumentPicker = {
  getDocumentAsync: native(({ copyToCacheDirectory, type }) => {
    if (isAndroid && type.length === 0) throw new Error('The list of types is empty.')
    showSystemScreen()
    if (!phone.nextDocument) return { assets: null, canceled: true }
    // On Android, the type and the size are whatever the file's provider says, if it says anything.
    const { bytes, mimeType, name, size = bytes.length } = phone.nextDocument
    // iOS always hands over a copy.
    const uri =
      copyToCacheDirectory || isIos
        ? writeToCache(`DocumentPicker/${randomUUID()}${extname(name)}`, bytes)
        : `content://documents/${randomUUID()}`
    const details = isIos
      ? { mimeType: mimeType ?? 'application/octet-stream', size: bytes.length }
      : { mimeType: mimeType ?? null, size }

    return { assets: [{ ...details, lastModified: Date.now(), name, uri }], canceled: false }
  })
}

export const ExpoSharing = {
  shareAsync: native((uri, { mimeType }) => {
    if (!uri.startsWith('file:') || !isInContainer(pathOf(uri)))
      throw new Error('Not allowed to read file under given URL.')
    showSystemScreen()
    phone.shared.push({ bytes: readFileSync(pathOf(uri)), mimeType, name: basename(pathOf(uri)) })
  })
}
