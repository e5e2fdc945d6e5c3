import type { KeyValue } from '@utils/keyValue'

import { openObjectStore } from './objectStore.web'

/** Reads come from memory, as MMKV's do, so one tab at a time may use a store: see `soleWindow`. */
export async function openKeyValue(name: string): Promise<KeyValue> {
  const store = await openObjectStore<string>(name)
  const values = new Map(await store.entries())

  return {
    get: key => values.get(key),
    keys: () => [...values.keys()],
    async remove(keys) {
      await store.remove(keys)
      for (const key of keys) values.delete(key)
    },
    async set(entries) {
      await store.set(entries)
      for (const [key, value] of Object.entries(entries)) values.set(key, value)
    }
  }
}
