import { openDB } from 'idb'

const STORE = 'values'

/** An IndexedDB database of one store, whose writes resolve once they are on disk. */
export async function openObjectStore<T>(name: string) {
  const database = await openDB(name, 1, { upgrade: created => void created.createObjectStore(STORE) })
  const begin = () => database.transaction(STORE, 'readwrite', { durability: 'strict' })

  return {
    clear: (): Promise<void> => database.clear(STORE),
    async entries(): Promise<[string, T][]> {
      const { store } = database.transaction(STORE)
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()])

      return keys.map((key, index) => [key as string, values[index]])
    },
    get: (key: string): Promise<T | undefined> => database.get(STORE, key),
    async remove(keys: readonly string[]): Promise<void> {
      const { done, store } = begin()
      await Promise.all([done, ...keys.map(key => store.delete(key))])
    },
    async set(entries: Readonly<Record<string, T>>): Promise<void> {
      const { done, store } = begin()
      await Promise.all([done, ...Object.entries(entries).map(([key, value]) => store.put(value, key))])
    }
  }
}
