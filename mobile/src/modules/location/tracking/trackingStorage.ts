import { eraseStorage } from '@device/eraseStorage'
import { Directory, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { createMMKV, type MMKV } from 'react-native-mmkv'

let storage: MMKV | undefined

/**
 * An instance of its own, unencrypted so that it opens on a locked phone, and outside backups: iOS backs up MMKV's
 * default folder but never the caches, and on Android the manifest keeps all the app's files out.
 */
function open(): MMKV {
  storage ??= createMMKV({
    id: 'tracking',
    path:
      Platform.OS === 'ios' ? decodeURI(new Directory(Paths.cache, 'tracking').uri.replace('file://', '')) : undefined,
    recoveryStrategy: 'recover-on-error'
  })

  return storage
}

export function readTrackingValue(key: string): string | undefined {
  return open().getString(key)
}

export function writeTrackingValue(key: string, value: string): void {
  open().set(key, value)
}

/** MMKV appends, so overwritten values stay in its file until it is cleared. */
export function clearTrackingValues(): void {
  eraseStorage(open())
}

/** Only a browser has a second writer: another tab. */
export function onTrackingValuesChanged(_listener: () => void): void {}
