import { readJson, type KeyValue } from '@utils/keyValue'
import { createNanoEvents } from 'nanoevents'

export type LocalValues = ReturnType<typeof openLocalValues>

/** Drafts and preferences: JSON values that never leave the device. A value shows at once and is stored behind. */
export function openLocalValues(store: KeyValue) {
  const values = new Map<string, unknown>()
  const events = createNanoEvents<{ change(): void }>()

  function get<T>(key: string): T | undefined {
    if (!values.has(key)) values.set(key, readJson(store, key))

    return values.get(key) as T | undefined
  }

  /** Undefined removes the value. Rejects if it could not be stored. */
  function set(key: string, value: unknown): Promise<void> {
    values.set(key, value)
    events.emit('change')

    return value === undefined ? store.remove([key]) : store.set({ [key]: JSON.stringify(value) })
  }

  function keys(prefix: string): string[] {
    return [...new Set([...store.keys(), ...values.keys()])].filter(
      key => key.startsWith(prefix) && get(key) !== undefined
    )
  }

  return { get, keys, set, subscribe: (listener: () => void) => events.on('change', listener) }
}
