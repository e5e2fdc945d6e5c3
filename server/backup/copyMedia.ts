import { constants } from 'node:fs'
import { copyFile, mkdir, readdir } from 'node:fs/promises'
import { join } from 'node:path'

import { flushFile, flushFolder, ignoring } from '../media/files'

/** Copies a folder durably, and counts its files. A file that a running server purges meanwhile is left out. */
export async function copyMedia(from: string, to: string): Promise<number> {
  await mkdir(to, { mode: 0o700 })
  const entries = (await readdir(from, { withFileTypes: true }).catch(ignoring('ENOENT'))) ?? []
  let fileCount = 0
  for (const entry of entries) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)]
    if (entry.isDirectory()) fileCount += await copyMedia(source, target)
    else {
      await copyFile(source, target, constants.COPYFILE_FICLONE)
        .then(() => flushFile(target))
        .then(() => fileCount++, ignoring('ENOENT'))
    }
  }
  await flushFolder(to)

  return fileCount
}
