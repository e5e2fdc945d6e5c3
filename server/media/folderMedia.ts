import { access, constants, link, mkdir, open, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { flushFile, flushFolder, ignoring } from './files'
import type { Media } from './types'

export function mediaPath(dataDir: string): string {
  return join(dataDir, 'media')
}

export function folderMedia(dataDir: string): Media {
  const pathOf = (key: string) => join(mediaPath(dataDir), key)

  return {
    check: () => access(dataDir, constants.R_OK | constants.W_OK),
    async read(key) {
      const handle = await open(pathOf(key)).catch(ignoring('ENOENT'))

      return handle && { bytes: (await handle.stat()).size, content: handle.createReadStream() }
    },
    remove: key => rm(pathOf(key), { force: true }),
    async write(key, partial) {
      const path = pathOf(key)
      const firstNewFolder = await mkdir(dirname(path), { mode: 0o700, recursive: true })
      await flushFile(partial)
      // As atomic as a rename, but it never replaces a file.
      await link(partial, path).catch(ignoring('EEXIST'))
      for (let name = path; name.startsWith(firstNewFolder ?? path); name = dirname(name)) {
        await flushFolder(dirname(name))
      }
    }
  }
}
