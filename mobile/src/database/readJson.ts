import type { KeyValue } from '@utils/keyValue'

/** Undefined when the key is absent or its value is damaged. */
export function readJson<T>(store: KeyValue, key: string): T | undefined {
  try {
    return JSON.parse(store.get(key) ?? '') as T
  } catch {
    return undefined
  }
}
