import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Hands a text file to the user: through the share sheet on a phone, as a download in a browser. */
export async function exportFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { dialogTitle: name, mimeType })
}
