import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Other apps go by a file's name, so they get a copy under its title. Only the latest copy is kept. */
export async function openInSystemViewer(uri: string, name: string, mimeType: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'opened')
  if (folder.exists) folder.delete()
  folder.create()
  const copy = new File(folder, name)
  await new File(uri).copy(copy)
  await shareAsync(copy.uri, { dialogTitle: name, mimeType })
}
