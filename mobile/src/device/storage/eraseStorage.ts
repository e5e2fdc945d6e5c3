import type { MMKV } from 'react-native-mmkv'

/** The largest page of memory on either system. */
const PAGE_BYTES = 16_384

/** MMKV's file is a log that holds removed values. Clearing cuts it to one page, and leaves that page's bytes there. */
export function eraseStorage(storage: MMKV): void {
  storage.clearAll()
  try {
    storage.set('blank', ' '.repeat(PAGE_BYTES))
  } catch {
    // The disk is full. The values are gone all the same, and later writes cover what is left of them.
  }
  storage.clearAll()
}
