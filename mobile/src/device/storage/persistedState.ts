import { readJson } from '@utils/keyValue'
import type { PersistStorage } from 'zustand/middleware'

import { openKeyValue } from './keyValue'

/** Where zustand's `persist` keeps a state. The value is stored bare, and its key carries the format's version. */
export function storageIn<T>(storeName: string): PersistStorage<T> {
  return {
    async getItem(key) {
      const state = readJson<T>(await openKeyValue(storeName), key)

      return state === undefined ? null : { state }
    },
    removeItem: async key => (await openKeyValue(storeName)).remove([key]),
    setItem: async (key, { state }) => (await openKeyValue(storeName)).set({ [key]: JSON.stringify(state) })
  }
}
