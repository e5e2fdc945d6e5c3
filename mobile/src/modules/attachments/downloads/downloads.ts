import { authHeaders, request, serverUrl, Unreachable } from '@api/client'
import type { Records } from '@pli/domain/sync/records'

import type { DownloadFolder, StoredFile } from './downloadFolder.types'

const MB = 1024 * 1024

/** Each shelf has its own cap, so that browsing photos never pushes out a drawing. */
const SHELF_CAPS = { documents: { bytes: 500 * MB, files: 500 }, photos: { bytes: 300 * MB, files: 2000 } }

export type Shelf = keyof typeof SHELF_CAPS
export type RemoteFile = { name: string; path: string; shelf: Shelf }
export type Downloads = ReturnType<typeof createDownloads>

type OnProgress = (fraction: number) => void

export function remotePhoto(id: string, size: 'full' | 'thumbnail'): RemoteFile {
  const path = size === 'full' ? `/photos/${id}` : `/photos/${id}/thumbnail`

  return { name: `${id}.${size}.jpg`, path, shelf: 'photos' }
}

/** Files from the server, kept for use with no signal. Past a shelf's cap, those used longest ago make room. */
export function createDownloads(openFolder: (shelf: Shelf) => DownloadFolder, records: Records, caps = SHELF_CAPS) {
  const indexes = new Map<Shelf, Promise<Map<string, number>>>()
  const running = new Map<string, { done: Promise<string>; watchers: Set<OnProgress> }>()

  /** Each file's size, from the least recently used to the most. */
  function indexOf(shelf: Shelf): Promise<Map<string, number>> {
    const toIndex = (files: StoredFile[]) =>
      new Map(files.sort((a, b) => a.savedAt - b.savedAt).map(file => [file.name, file.bytes]))
    if (!indexes.has(shelf)) indexes.set(shelf, openFolder(shelf).list().then(toIndex))

    return indexes.get(shelf)!
  }

  async function find({ name, shelf }: RemoteFile): Promise<string | null> {
    const index = await indexOf(shelf)
    const bytes = index.get(name)
    if (bytes === undefined) return null
    index.delete(name)
    index.set(name, bytes)

    return openFolder(shelf).uriOf(name)
  }

  async function makeRoom(shelf: Shelf): Promise<void> {
    const index = await indexOf(shelf)
    let total = [...index.values()].reduce((sum, bytes) => sum + bytes, 0)
    const evicted: string[] = []
    for (const [name, bytes] of index) {
      if (index.size === 1 || (total <= caps[shelf].bytes && index.size <= caps[shelf].files)) break
      index.delete(name)
      evicted.push(name)
      total -= bytes
    }
    await Promise.all(evicted.map(name => openFolder(shelf).remove(name)))
  }

  async function transfer(file: RemoteFile, onProgress: OnProgress): Promise<string> {
    const { name, path, shelf } = file
    const kept = await find(file)
    if (kept) return kept
    // Throws `Unreachable` offline, and keeps a captive portal's page from being stored as the file.
    await request('/health')
    const folder = openFolder(shelf)
    const bytes = await folder
      .save(name, { headers: authHeaders(), onProgress, url: serverUrl() + path })
      .catch(cause => {
        throw new Error('The download did not finish. Try again.', { cause })
      })
    const index = await indexOf(shelf)
    index.set(name, bytes)
    await makeRoom(shelf)

    return (await folder.uriOf(name))!
  }

  /** The file's address on this device, after fetching it if need be. Callers who ask at once share one transfer. */
  function obtain(file: RemoteFile, onProgress?: OnProgress): Promise<string> {
    if (!running.has(file.path)) {
      const watchers = new Set<OnProgress>()
      const done = transfer(file, fraction => watchers.forEach(watcher => watcher(fraction)))
      running.set(file.path, { done: done.finally(() => running.delete(file.path)), watchers })
    }
    const { done, watchers } = running.get(file.path)!
    if (onProgress) watchers.add(onProgress)

    return done
  }

  /** Takes the most wanted first, and stops at half the cap, so that it never pushes out what it has just fetched. */
  async function prefetchPhotos(photoIds: readonly string[], signal?: AbortSignal): Promise<void> {
    const uploaded = photoIds.filter(id => records.get('photos', id)?.isUploaded)
    const files = uploaded.flatMap(id => [remotePhoto(id, 'thumbnail'), remotePhoto(id, 'full')])
    const index = await indexOf('photos')
    let total = 0
    for (const file of files.slice(0, caps.photos.files / 2)) {
      if (signal?.aborted || total >= caps.photos.bytes / 2) return
      const failure: unknown = await obtain(file).catch(error => error)
      if (failure instanceof Unreachable) return
      total += index.get(file.name) ?? 0
    }
  }

  return { find, obtain, prefetchPhotos }
}
