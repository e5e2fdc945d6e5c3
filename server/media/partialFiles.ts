import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { DAY } from '@pli/domain/time'

import { newId } from '../database/newId'
import type { Services } from '../services'
import { ignoring } from './files'

function partialsPath(dataDir: string): string {
  return join(dataDir, 'partial')
}

/** Lends a path for a file that is not whole or not checked yet. It is on the media folder's disk. */
export async function withPartialFile<T>(dataDir: string, work: (path: string) => Promise<T>): Promise<T> {
  await mkdir(partialsPath(dataDir), { mode: 0o700, recursive: true })
  const path = join(partialsPath(dataDir), newId())

  return work(path).finally(() => rm(path, { force: true }))
}

/** Removes what killed processes left. Newer files may be another process's. */
export async function sweepPartialFiles(dataDir: string): Promise<void> {
  for (const name of (await readdir(partialsPath(dataDir)).catch(ignoring('ENOENT'))) ?? []) {
    const path = join(partialsPath(dataDir), name)
    const file = await stat(path).catch(ignoring('ENOENT'))
    if (file && file.mtimeMs < Date.now() - DAY) await rm(path, { force: true })
  }
}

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
