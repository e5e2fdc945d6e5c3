import { existsSync } from 'node:fs'
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { basename, join } from 'node:path'

import Sqlite from 'better-sqlite3'

import { openDatabase } from '../database/openDatabase'
import { isBusy, sqlitePath } from '../database/sqlite'
import { flushFile, flushFolder } from '../media/files'
import { mediaPath } from '../media/folderMedia'
import type { Settings } from '../settings'
import { copyMedia } from './copyMedia'
import { readManifest, type Manifest } from './manifest'
import { requireSqlite } from './requireSqlite'
import { startEpoch } from './startEpoch'

/** Any open connection, even an idle one, holds a lock that an exclusive one cannot pass. */
function refuseIfInUse(dataDir: string): void {
  if (!existsSync(sqlitePath(dataDir))) return
  const file = new Sqlite(sqlitePath(dataDir), { timeout: 0 })
  try {
    file.exec('pragma locking_mode = exclusive; begin exclusive; rollback')
  } catch (error) {
    // Any other failure means a damaged database, which is what a restore is for.
    if (isBusy(error)) {
      throw new Error(`A server is using ${dataDir}. Stop it, then restore.`, { cause: error })
    }
  } finally {
    file.close()
  }
}

function refuseIfDamaged(path: string): void {
  const file = new Sqlite(path)
  try {
    // An empty file passes the check.
    if (file.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('The check failed.')
    file.exec('select * from epoch')
  } catch (error) {
    throw new Error("The backup's database is damaged.", { cause: error })
  } finally {
    file.close()
  }
}

/** Makes a checked, migrated data folder of the backup, in a new epoch. */
async function stage(folder: string, manifest: Manifest, dataDir: string): Promise<void> {
  await copyFile(sqlitePath(folder), sqlitePath(dataDir))
  refuseIfDamaged(sqlitePath(dataDir))
  const database = await openDatabase({ dataDir })
  await startEpoch(database).finally(() => database.destroy())
  await flushFile(sqlitePath(dataDir))
  const fileCount = await copyMedia(mediaPath(folder), mediaPath(dataDir))
  if (fileCount < manifest.fileCount) {
    throw new Error(`The backup has only ${fileCount} of its ${manifest.fileCount} media files.`)
  }
}

/** The database comes last, so that it never stands without its media or its log. */
function contentsOf(dataDir: string): string[] {
  const database = sqlitePath(dataDir)

  return [mediaPath(dataDir), `${database}-shm`, `${database}-wal`, database].filter(path => existsSync(path))
}

async function moveContents(from: string, to: string): Promise<void> {
  for (const path of contentsOf(from)) await rename(path, join(to, basename(path)))
  await flushFolder(to)
}

/** Touches nothing until the backup has proved whole, and deletes nothing: what it replaces goes to `keptIn`. */
export async function restoreBackup(settings: Settings, folder: string): Promise<Manifest & { keptIn?: string }> {
  const { DATA_DIR } = settings
  requireSqlite(settings)
  const manifest = await readManifest(folder)
  refuseIfInUse(DATA_DIR)
  await mkdir(DATA_DIR, { mode: 0o700, recursive: true })
  const staging = await mkdtemp(join(DATA_DIR, 'restoring-'))
  try {
    await stage(folder, manifest, staging)
    // A supervisor may have started the server again during the copy.
    refuseIfInUse(DATA_DIR)
    const keptIn = contentsOf(DATA_DIR).length > 0 ? await mkdtemp(join(DATA_DIR, 'replaced-')) : undefined
    if (keptIn) await moveContents(DATA_DIR, keptIn)
    await moveContents(staging, DATA_DIR)

    return { ...manifest, keptIn }
  } finally {
    await rm(staging, { force: true, recursive: true })
  }
}
