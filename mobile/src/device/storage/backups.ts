import { Directory, Paths } from 'expo-file-system'
import BlobUtil from 'react-native-blob-util'

// What the server can replace stays out of the phone's backups. It lies among the documents all the same, since the
// system may empty the cache folder on a day with no signal. On Android the manifest keeps all the app's files out.

const FOLDERS = ['downloads', 'stores'] as const

export function folderOutsideBackups(name: (typeof FOLDERS)[number]): Directory {
  return new Directory(Paths.document, name)
}

/** For iOS, which keeps the mark on the folder, for all that is in it. */
export async function excludeFoldersFromBackups(): Promise<void> {
  for (const folder of FOLDERS.map(folderOutsideBackups)) {
    folder.create({ idempotent: true, intermediates: true })
    // It puts "file://" in front and parses that as it is, so the path stays escaped.
    await BlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''))
  }
}
