import { existsSync } from 'node:fs'
import { chmod, mkdir, readdir } from 'node:fs/promises'
import { resolve, sep } from 'node:path'

import Sqlite from 'better-sqlite3'

import { sqlitePath } from '../database/sqlite'
import { flushFile } from '../media/files'
import { mediaPath } from '../media/folderMedia'
import type { Settings } from '../settings'
import { copyMedia } from './copyMedia'
import { writeManifest, type Manifest } from './manifest'
import { requireSqlite } from './requireSqlite'

/** Copies the SQLite database and the media folder into a new or empty folder. The server may be running. */
export async function backUp(settings: Settings, folder: string): Promise<Manifest> {
  const { DATA_DIR } = settings
  requireSqlite(settings)
  if (!existsSync(sqlitePath(DATA_DIR))) throw new Error(`There is no database in ${DATA_DIR}. Set DATA_DIR.`)
  if ((resolve(folder) + sep).startsWith(mediaPath(DATA_DIR) + sep)) {
    throw new Error('A backup cannot go inside the media folder.')
  }
  await mkdir(folder, { mode: 0o700, recursive: true })
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty. Name a new folder for each backup.`)

  const createdAt = new Date().toISOString()
  const database = new Sqlite(sqlitePath(DATA_DIR))
  try {
    // One snapshot, which blocks no writer. SQLite's backup call would start again at each write.
    database.prepare('vacuum into ?').run(sqlitePath(resolve(folder)))
  } finally {
    database.close()
  }
  await chmod(sqlitePath(folder), 0o600)
  await flushFile(sqlitePath(folder))
  // After the database, so that each file which the snapshot calls uploaded is there to be copied.
  const fileCount = await copyMedia(mediaPath(DATA_DIR), mediaPath(folder))

  return writeManifest(folder, { createdAt, fileCount })
}
