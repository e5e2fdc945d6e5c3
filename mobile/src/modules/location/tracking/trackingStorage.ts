import { eraseStorage } from '@device/storage/eraseStorage'
import { Directory, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { createMMKV, type MMKV } from 'react-native-mmkv'

const stores = new Map<string, MMKV>()

/**
 * An instance of its own, unencrypted so that it opens on a locked phone, and outside backups: iOS backs up MMKV's
 * default folder but never the caches, and on Android the manifest keeps all the app's files out.
 */
function open(id: 'tracking' | 'tracking-places' = 'tracking'): MMKV {
  if (!stores.has(id)) {
    const folder = Platform.OS === 'ios' ? new Directory(Paths.cache, 'tracking').uri : undefined
    const path = folder && decodeURI(folder.replace('file://', ''))
    stores.set(id, createMMKV({ id, path, recoveryStrategy: 'recover-on-error' }))
  }

  return stores.get(id)!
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

/** The places to announce lie apart, since the pings' file is erased and written afresh whenever one expires. */
export function readStoredPlaces(key: string): string | undefined {
  return open('tracking-places').getString(key)
}

export function storePlaces(key: string, value: string): void {
  open('tracking-places').set(key, value)
}

export function clearStoredPlaces(): void {
  eraseStorage(open('tracking-places'))
}
