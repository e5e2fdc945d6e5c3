import type { KeyValue } from '@utils/keyValue'
import { Platform } from 'react-native'
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv'

import { excludeFoldersFromBackups, folderOutsideBackups } from './backups'
import { eraseStorage } from './eraseStorage'

function openStorage(id: string, path?: string): MMKV {
  // By default MMKV discards the whole file when part of it is corrupt.
  return createMMKV({ id, path, recoveryStrategy: 'recover-on-error' })
}

/** iOS backs up MMKV's default folder, where the first release kept every store. */
async function openOutsideBackups(id: string): Promise<MMKV> {
  // The user's work must open all the same, and the next launch tries again.
  await excludeFoldersFromBackups().catch(() => undefined)
  const storage = openStorage(id, decodeURIComponent(folderOutsideBackups('stores').uri.replace('file://', '')))
  if (existsMMKV(id)) {
    storage.importAllFrom(openStorage(id))
    deleteMMKV(id)
  }

  return storage
}

export async function openKeyValue(name: string, { isBackedUp } = { isBackedUp: true }): Promise<KeyValue> {
  const storage = isBackedUp || Platform.OS !== 'ios' ? openStorage(name) : await openOutsideBackups(name)

  return {
    get: key => storage.getString(key),
    keys: () => storage.getAllKeys(),
    async remove(keys) {
      for (const key of keys) storage.remove(key)
      if (keys.length > 0 && storage.length === 0) eraseStorage(storage)
    },
    async set(entries) {
      for (const [key, value] of Object.entries(entries)) storage.set(key, value)
    }
  }
}
