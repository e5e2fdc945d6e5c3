import { bearerHeaders, Unreachable } from '@api/http'
import { queryClient } from '@api/queryClient'
import { currentConnection, request } from '@modules/session/request'
import type { AttachmentKind, LineDocument } from '@pli/domain/attachments/records'
import type { Records } from '@pli/domain/sync/records'
import { queryOptions } from '@tanstack/react-query'
import { create } from 'zustand'

import type { DownloadFolder, StoredFile } from './downloadFolder.types'

const MB = 1024 * 1024

/** Each kind has its own cap, so that browsing photos never pushes out a drawing. */
const CAPS = { documents: { bytes: 500 * MB, files: 500 }, photos: { bytes: 300 * MB, files: 2000 } }

export type RemoteFile = { kind: AttachmentKind; name: string; path: string }
export type Downloads = ReturnType<typeof createDownloads>

/** From 0 to 1, by path, for the files that are being fetched. */
export const useDownloadProgress = create<Record<string, number | undefined>>(() => ({}))

/** Counts the files that have been fetched, for whatever shows what is on the device. */
export const useDownloadCount = create<number>(() => 0)

export function remoteDocument({ id, mimeType }: LineDocument): RemoteFile {
  return { kind: 'documents', name: `${id}.${mimeType.split('/')[1]}`, path: `/documents/${id}` }
}

export function remotePhoto(id: string, size: 'full' | 'thumbnail'): RemoteFile {
  const path = size === 'full' ? `/photos/${id}` : `/photos/${id}/thumbnail`

  return { kind: 'photos', name: `${id}.${size}.jpg`, path }
}

/** Files from the server, kept for use with no signal. Past a kind's cap, those used longest ago make room. */
export function createDownloads(openFolder: (kind: AttachmentKind) => DownloadFolder, records: Records, caps = CAPS) {
  const indexes = new Map<AttachmentKind, Promise<Map<string, number>>>()
  let spared = new Set<string>()

  /** Each file's size, from the least recently used to the most. */
  function indexOf(kind: AttachmentKind): Promise<Map<string, number>> {
    const toIndex = (files: StoredFile[]) =>
      new Map(files.sort((a, b) => a.savedAt - b.savedAt).map(file => [file.name, file.bytes]))
    if (!indexes.has(kind)) indexes.set(kind, openFolder(kind).list().then(toIndex))

    return indexes.get(kind)!
  }

  async function find({ kind, name }: RemoteFile): Promise<string | null> {
    const index = await indexOf(kind)
    const bytes = index.get(name)
    if (bytes === undefined) return null
    index.delete(name)
    index.set(name, bytes)

    return openFolder(kind).uriOf(name)
  }

  async function makeRoom(kind: AttachmentKind, newest: string): Promise<void> {
    const index = await indexOf(kind)
    let total = [...index.values()].reduce((sum, bytes) => sum + bytes, 0)
    const evicted: string[] = []
    for (const [name, bytes] of index) {
      if (total <= caps[kind].bytes && index.size <= caps[kind].files) break
      if (spared.has(name) || name === newest) continue
      index.delete(name)
      evicted.push(name)
      total -= bytes
    }
    await Promise.all(evicted.map(name => openFolder(kind).remove(name)))
  }

  async function transfer(file: RemoteFile): Promise<string> {
    const { kind, name, path } = file
    const kept = await find(file)
    if (kept) return kept
    // Throws `Unreachable` offline, and keeps a captive portal's page from being stored as the file.
    await request('/health')
    const folder = openFolder(kind)
    const connection = currentConnection()
    const onProgress = (fraction?: number) => useDownloadProgress.setState({ [path]: fraction })
    const bytes = await folder
      .save(name, { headers: bearerHeaders(connection), onProgress, url: connection.serverUrl + path })
      .catch(cause => {
        throw new Error('The download did not finish. Try again.', { cause })
      })
      .finally(onProgress)
    const index = await indexOf(kind)
    index.set(name, bytes)
    await makeRoom(kind, name)
    useDownloadCount.setState(count => count + 1, true)

    return (await folder.uriOf(name))!
  }

  /** The file's address on this device, after fetching it if need be. Callers who ask at once share one transfer. */
  function queryOf(file: RemoteFile) {
    return queryOptions({ queryFn: () => transfer(file), queryKey: ['download', file.path] })
  }

  /** Takes the most wanted first, and stops at half the cap, so that it never pushes out what it has just fetched. */
  async function prefetchPhotos(photoIds: readonly string[], signal?: AbortSignal): Promise<void> {
    const uploaded = photoIds.filter(id => records.get('photos', id)?.isUploaded)
    const files = uploaded.flatMap(id => [remotePhoto(id, 'thumbnail'), remotePhoto(id, 'full')])
    const index = await indexOf('photos')
    let total = 0
    for (const file of files.slice(0, caps.photos.files / 2)) {
      if (signal?.aborted || total >= caps.photos.bytes / 2) return
      const failure: unknown = await queryClient.fetchQuery(queryOf(file)).catch(error => error)
      if (failure instanceof Unreachable) return
      total += index.get(file.name) ?? 0
    }
  }

  /** Those that the folder does not hold now, whatever took them. */
  async function missing<T extends RemoteFile>(files: readonly T[]): Promise<T[]> {
    const kinds = [...new Set(files.map(file => file.kind))]
    const stored = await Promise.all(kinds.map(kind => openFolder(kind).list()))
    const names = new Set(stored.flat().map(file => file.name))

    return files.filter(file => !names.has(file.name))
  }

  /** Names the files that never make room for others, in place of those named before. */
  function spare(files: readonly RemoteFile[]): void {
    spared = new Set(files.map(file => file.name))
  }

  return { find, missing, prefetchPhotos, queryOf, spare }
}
