import type { KeyValue } from '@utils/keyValue'
import { createMMKV } from 'react-native-mmkv'

export async function openKeyValue(name: string): Promise<KeyValue> {
  // By default MMKV discards the whole file when part of it is corrupt.
  const storage = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' })

  return {
    get: key => storage.getString(key),
    keys: () => storage.getAllKeys(),
    async remove(keys) {
      for (const key of keys) storage.remove(key)
      // The file is an append-only log, which holds removed values until it is rewritten.
      if (keys.length > 0 && storage.length === 0) storage.clearAll()
    },
    async set(entries) {
      for (const [key, value] of Object.entries(entries)) storage.set(key, value)
    }
  }
}
