import { FileMissing, Unreachable, type RawReply, type Upload } from '@api/http'
import { isOnScreen } from '@device/onScreen'
import { Directory, File, Paths, UploadType } from 'expo-file-system'

// The files that wait to be uploaded, or were lately. They lie among the documents, since the system empties the cache,
// and are found by id, since iOS moves the app's folder at each update.

function folderOf(workspaceName: string): Directory {
  return new Directory(Paths.document, 'attachments', workspaceName)
}

export async function eraseAttachments(workspaceName: string): Promise<void> {
  const folder = folderOf(workspaceName)
  if (folder.exists) folder.delete()
}

/** Moves a picked file into the app's keeping. Call it before storing anything that names the id. */
export async function keepAttachment(workspaceName: string, id: string, uri: string): Promise<void> {
  const folder = folderOf(workspaceName)
  folder.create({ idempotent: true, intermediates: true })
  await new File(uri).move(new File(folder, id))
}

export async function attachmentUri(workspaceName: string, id: string): Promise<string | null> {
  const file = new File(folderOf(workspaceName), id)

  return file.exists ? file.uri : null
}

export async function removeAttachment(workspaceName: string, id: string): Promise<void> {
  const file = new File(folderOf(workspaceName), id)
  if (file.exists) file.delete()
}

export async function uploadAttachment(workspaceName: string, upload: Upload): Promise<RawReply> {
  const { headers, id, onProgress, signal, url } = upload
  const file = new File(folderOf(workspaceName), id)
  if (!file.exists) throw new FileMissing()

  return file
    .upload(url, {
      // Left out, both systems name the form's part after the file.
      fieldName: 'file',
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      // iOS finishes a background transfer in a pocket, but may put off one that starts there until Wi-Fi and power.
      sessionType: isOnScreen() ? 'background' : 'foreground',
      signal,
      uploadType: UploadType.MULTIPART
    })
    .catch(() => Promise.reject(new Unreachable()))
}
