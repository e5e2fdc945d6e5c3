import { Unreachable, type RawReply, type Upload } from '@api/http'
import { Directory, File, Paths, UploadType } from 'expo-file-system'

// Files that wait to be uploaded, or were lately. They lie among the documents, since the system empties the cache,
// and are found by id, since iOS moves the app's folder at each update.

let selected = 'none'

function folderOf(workspaceName: string): Directory {
  return new Directory(Paths.document, 'attachments', workspaceName)
}

function fileOf(id: string): File {
  return new File(folderOf(selected), id)
}

export function selectAttachments(workspaceName: string): void {
  selected = workspaceName
}

export async function eraseAttachments(workspaceName: string): Promise<void> {
  const folder = folderOf(workspaceName)
  if (folder.exists) folder.delete()
}

/** Moves a picked file into the app's keeping. Call it before storing anything that names the id. */
export async function keepAttachment(id: string, uri: string): Promise<void> {
  folderOf(selected).create({ idempotent: true, intermediates: true })
  await new File(uri).move(fileOf(id))
}

export async function attachmentUri(id: string): Promise<string | null> {
  const file = fileOf(id)

  return file.exists ? file.uri : null
}

export async function removeAttachment(id: string): Promise<void> {
  const file = fileOf(id)
  if (file.exists) file.delete()
}

export async function uploadAttachment({ headers, id, onProgress, signal, url }: Upload): Promise<RawReply> {
  const file = fileOf(id)
  if (!file.exists) throw new Error('The file is no longer on this device.')

  return file
    .upload(url, {
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      signal,
      uploadType: UploadType.MULTIPART
    })
    .catch(() => Promise.reject(new Unreachable()))
}
