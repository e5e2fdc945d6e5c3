export class Killed extends Error {}

/** A phone's storage: it outlives the app, can fill up, and can stop between any two keys. */
export function createDisk() {
  const stores = new Map<string, Map<string, string>>()
  const disk = {
    files: new Set<string>(),
    isFull: false,
    /** Gives one run of the app its access. Once that run is killed, it can write no more. */
    mount() {
      const run = { isKilled: false, openKeyValue, removeFile, writesLeft: Infinity }

      function spendWrite(key = '') {
        // The server draws members' ids, so counting their buckets would make one seed die at different points.
        if (!key.includes('/members/') && run.writesLeft-- <= 0) run.isKilled = true
        if (run.isKilled) throw new Killed()
      }

      async function removeFile(id) {
        spendWrite()
        disk.files.delete(id)
      }

      async function openKeyValue(name) {
        if (!stores.has(name)) stores.set(name, new Map())
        const values = stores.get(name)

        return {
          get: key => values.get(key),
          keys: () => [...values.keys()],
          async remove(keys) {
            for (const key of keys) {
              spendWrite(key)
              values.delete(key)
            }
          },
          async set(entries) {
            for (const [key, value] of Object.entries<string>(entries)) {
              spendWrite(key)
              if (disk.isFull) throw new Error('No space left on device')
              values.set(key, value)
            }
          }
        }
      }

      return run
    },
    /** With more files than this, space is short. */
    roomForFiles: Infinity,
    /** The raw values of a workspace's `records`, `outbox` or `local` store. */
    store: part => [...stores].find(([name]) => name.endsWith(`.${part}`))?.[1],
    stores
  }

  return disk
}
