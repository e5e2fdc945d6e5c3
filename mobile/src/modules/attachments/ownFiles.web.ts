import { FileMissing, Unreachable, type RawReply, type Upload } from '@api/http'
import { openObjectStore } from '@device/storage/objectStore.web'
import { storeBlob, toBlob, type StoredBlob } from '@device/storage/storedBlob.web'

const stores = new Map<string, ReturnType<typeof openObjectStore<StoredBlob>>>()
const uris = new Map<string, string>()

function openFiles(workspaceName: string) {
  if (!stores.has(workspaceName)) {
    const opening = openObjectStore<StoredBlob>(`${workspaceName}.attachments`)
    stores.set(workspaceName, opening)
    opening.catch(() => stores.delete(workspaceName))
  }

  return stores.get(workspaceName)!
}

export async function eraseAttachments(workspaceName: string): Promise<void> {
  await (await openFiles(workspaceName)).clear()
  uris.forEach(uri => URL.revokeObjectURL(uri))
  uris.clear()
}

export async function keepAttachment(workspaceName: string, id: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob()
  const files = await openFiles(workspaceName)
  await storeBlob(blob, stored => files.set({ [id]: stored }))
}

export async function attachmentUri(workspaceName: string, id: string): Promise<string | null> {
  const blob = uris.has(id) ? undefined : await (await openFiles(workspaceName)).get(id)
  if (blob && !uris.has(id)) uris.set(id, URL.createObjectURL(toBlob(blob)))

  return uris.get(id) ?? null
}

export async function removeAttachment(workspaceName: string, id: string): Promise<void> {
  await (await openFiles(workspaceName)).remove([id])
  URL.revokeObjectURL(uris.get(id) ?? '')
  uris.delete(id)
}

/** XMLHttpRequest, because `fetch` does not report upload progress. */
export async function uploadAttachment(workspaceName: string, upload: Upload): Promise<RawReply> {
  const { headers, id, onProgress, signal, url } = upload
  const blob = await (await openFiles(workspaceName)).get(id)
  if (!blob) throw new FileMissing()
  const form = new FormData()
  form.append('file', toBlob(blob), id)

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
    request.onload = () => resolve({ body: request.responseText, status: request.status })
    request.onerror = request.onabort = () => reject(new Unreachable())
    signal.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}
