import { folderOutsideBackups } from '@device/storage/backups'
import { Directory, File } from 'expo-file-system'

import type { DownloadFolder } from './downloadFolder.types'

function rootOf(workspaceName: string): Directory {
  return new Directory(folderOutsideBackups('downloads'), workspaceName)
}

function removeIfThere(entry: Directory | File): void {
  if (entry.exists) entry.delete()
}

export function openDownloadFolder(workspaceName: string, kind: string): DownloadFolder {
  const folder = new Directory(rootOf(workspaceName), kind)

  return {
    async list() {
      const files = folder.exists ? folder.list().filter(entry => entry instanceof File) : []

      return files.map(file => ({ bytes: file.size, name: file.name, savedAt: file.lastModified ?? 0 }))
    },
    async remove(name) {
      removeIfThere(new File(folder, name))
    },
    async save(name, { headers, onProgress, url }) {
      folder.create({ idempotent: true, intermediates: true })
      // A failed download leaves part of a file on Android, so the file gets its name only when it is whole.
      const partial = new File(folder, `${name}.part`)
      try {
        // On Android a task waits 60 s for the next byte, where `downloadFileAsync` gives up after 10.
        await File.createDownloadTask(url, partial, {
          headers,
          onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && onProgress(bytesWritten / totalBytes),
          // iOS's background session never fails for want of a network, so the screen would wait without a word.
          sessionType: 'foreground'
        }).downloadAsync()
      } catch (error) {
        removeIfThere(partial)
        throw error
      }
      await partial.move(new File(folder, name), { overwrite: true })

      return partial.size
    },
    async uriOf(name) {
      const file = new File(folder, name)

      return file.exists ? file.uri : null
    }
  }
}

export async function removeDownloads(workspaceName: string): Promise<void> {
  removeIfThere(rootOf(workspaceName))
}
