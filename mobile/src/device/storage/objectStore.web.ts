import { openDB } from 'idb'

const ERASED = 'This browser has erased the app’s data, so nothing more can be saved. Reload the page.'
const FULL = 'This browser has no room left to save this.'

function isLostConnection(error: unknown): boolean {
  // Safari gives the second when its storage process has ended, as it does behind a tab in the background.
  return error instanceof DOMException && ['InvalidStateError', 'UnknownError'].includes(error.name)
}

/** An IndexedDB database of one store, whose writes resolve once they are on disk. It outlasts a lost connection. */
export async function openObjectStore<T>(name: string, storeName = 'values') {
  let database = await openDB(name, 1, { upgrade: created => void created.createObjectStore(storeName) })
  let reopening: Promise<void> | undefined

  /** Never creates the database: this tab's next writes would pass for the whole of what was erased. */
  async function reopen(): Promise<void> {
    database.close()
    let isErased = false
    const opening = openDB(name, 1, {
      upgrade(_database, _from, _to, transaction) {
        isErased = true
        transaction.done.catch(() => undefined)
        transaction.abort()
      }
    })
    database = await opening.catch((error: unknown) => Promise.reject(isErased ? new Error(ERASED) : error))
  }

  /** Any of the operations below may be done twice. */
  async function attempt<Result>(operation: () => Promise<Result>): Promise<Result> {
    const used = database
    try {
      return await operation()
    } catch (error) {
      if (error instanceof DOMException && error.name === 'QuotaExceededError') throw new Error(FULL, { cause: error })
      if (!isLostConnection(error)) throw error
      if (database === used) reopening ??= reopen().finally(() => (reopening = undefined))
      await reopening

      return operation()
    }
  }

  const begin = () => database.transaction(storeName, 'readwrite', { durability: 'strict' })

  return {
    clear: (): Promise<void> => attempt(() => database.clear(storeName)),
    entries: (range?: IDBKeyRange): Promise<[string, T][]> =>
      attempt(async () => {
        const { done, store } = database.transaction(storeName)
        const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range), done])

        return keys.map((key, index) => [key as string, values[index]])
      }),
    get: (key: string): Promise<T | undefined> => attempt(() => database.get(storeName, key)),
    remove: (keys: readonly string[]): Promise<void> =>
      attempt(async () => {
        const { done, store } = begin()
        await Promise.all([done, ...keys.map(key => store.delete(key))])
      }),
    set: (entries: Readonly<Record<string, T>>): Promise<void> =>
      attempt(async () => {
        const { done, store } = begin()
        await Promise.all([done, ...Object.entries(entries).map(([key, value]) => store.put(value, key))])
      })
  }
}
