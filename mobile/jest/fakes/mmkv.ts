/** The phone's storage. It is on the global object, so that it outlives `jest.resetModules()` as it does a process. */
export const disk = (globalThis.fakeDisk ??= { files: new Map(), isFull: false, paths: new Map() })

export function resetDisk() {
  for (const file of disk.files.values()) file.clear()
  disk.isFull = false
}

export function createMMKV({ id, path }) {
  const file = disk.files.get(id) ?? new Map()
  disk.files.set(id, file)
  disk.paths.set(id, path)

  return {
    clearAll: () => file.clear(),
    getAllKeys: () => [...file.keys()],
    getString: key => file.get(key),
    get length() {
      return file.size
    },
    remove: key => file.delete(key),
    set(key, value) {
      if (disk.isFull) throw new Error('No space left on device.')
      file.set(key, value)
    }
  }
}
