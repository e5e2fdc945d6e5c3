import { writeFile } from 'node:fs/promises'

import type { Services } from '../services'
import { withPartialFile } from './partialFiles'

/** For a file that the server has made itself. */
export function storeBytes(
  { media, settings }: Pick<Services, 'media' | 'settings'>,
  key: string,
  bytes: Uint8Array
): Promise<void> {
  return withPartialFile(settings.DATA_DIR, async path => {
    await writeFile(path, bytes)
    await media.write(key, path)
  })
}
