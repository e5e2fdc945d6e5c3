import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { newId } from '../database/newId'
import type { Media } from './types'

export function mediaPath(dataDir: string): string {
  return join(dataDir, 'media')
}

/** Where files are until they are whole. */
export function partialsPath(dataDir: string): string {
  return join(dataDir, 'partial')
}

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error

  return undefined
}

export function folderMedia(dataDir: string): Media {
  const pathOf = (key: string) => join(mediaPath(dataDir), key)

  return {
    async read(key) {
      const handle = await open(pathOf(key)).catch(unlessMissing)

      return handle && { bytes: (await handle.stat()).size, content: handle.createReadStream() }
    },
    remove: key => rm(pathOf(key), { force: true }),
    async write(key, content) {
      const [path, partial] = [pathOf(key), join(partialsPath(dataDir), newId())]
      if (await stat(path).catch(unlessMissing)) return false
      await mkdir(dirname(partial), { recursive: true })
      await mkdir(dirname(path), { recursive: true })
      try {
        await writeFile(partial, content, { flush: true })
        await rename(partial, path)
      } finally {
        await rm(partial, { force: true })
      }
      await flushToDisk(dirname(path))

      return true
    }
  }
}
