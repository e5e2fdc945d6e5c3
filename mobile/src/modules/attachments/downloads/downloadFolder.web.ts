import { openObjectStore } from '@device/storage/objectStore.web'
import { storeBlob, toBlob, type StoredBlob } from '@device/storage/storedBlob.web'

import type { DownloadFolder, Transfer } from './downloadFolder.types'

type Download = { blob: StoredBlob; name: string; savedAt: number }

const objectUrls = new Map<string, string>()
let opening: ReturnType<typeof openObjectStore<Download>> | undefined

function openFiles() {
  if (!opening) {
    opening = openObjectStore<Download>('downloads', 'files')
    opening.catch(() => (opening = undefined))
  }

  return opening
}

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`)
}

async function removeFile(key: string): Promise<void> {
  await (await openFiles()).remove([key])
  URL.revokeObjectURL(objectUrls.get(key) ?? '')
  objectUrls.delete(key)
}

async function fetchBlob({ headers, onProgress, url }: Transfer): Promise<Blob> {
  // The browser's own cache would keep a copy that a wipe cannot reach.
  const response = await fetch(url, { cache: 'no-store', headers })
  if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}.`)
  const total = Number(response.headers.get('content-length'))
  let received = 0
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      received += chunk.length
      if (total > 0) onProgress(Math.min(1, received / total))
      stream.enqueue(chunk)
    }
  })

  return new Response(response.body.pipeThrough(counter), { headers: response.headers }).blob()
}

export function openDownloadFolder(workspaceName: string, kind: string): DownloadFolder {
  const prefix = `${workspaceName}/${kind}/`

  return {
    async list() {
      const files = await (await openFiles()).entries(startingWith(prefix))

      return files.map(([, { blob, name, savedAt }]) => ({ bytes: blob.size, name, savedAt }))
    },
    remove: name => removeFile(prefix + name),
    async save(name, transfer) {
      const blob = await fetchBlob(transfer)
      const files = await openFiles()
      await storeBlob(blob, stored => files.set({ [prefix + name]: { blob: stored, name, savedAt: Date.now() } }))

      return blob.size
    },
    async uriOf(name) {
      const key = prefix + name
      const file = await (await openFiles()).get(key)
      if (!file) return null
      if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(toBlob(file.blob)))

      return objectUrls.get(key)!
    }
  }
}

export async function removeDownloads(workspaceName: string): Promise<void> {
  const files = await (await openFiles()).entries(startingWith(`${workspaceName}/`))
  await Promise.all(files.map(([key]) => removeFile(key)))
}
