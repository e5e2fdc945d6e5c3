/**
 * Durable text by key. A write resolves once it is stored and rejects if it is not. Each key is written whole or not
 * at all, but several keys are not one transaction: the app may die between any two.
 */
export type KeyValue = {
  get(key: string): string | undefined
  keys(): string[]
  remove(keys: readonly string[]): Promise<void>
  set(entries: Readonly<Record<string, string>>): Promise<void>
}

export type OpenKeyValue = (name: string, options?: { isBackedUp: boolean }) => Promise<KeyValue>

/** Undefined when the key is absent or its value is damaged. */
export function readJson<T>(store: KeyValue, key: string): T | undefined {
  try {
    return JSON.parse(store.get(key) ?? '') as T
  } catch {
    return undefined
  }
}
