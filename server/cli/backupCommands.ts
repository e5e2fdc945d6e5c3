import type { Command } from 'commander'

import { backUp } from '../backup/backUp'
import { restoreBackup } from '../backup/restoreBackup'
import { startEpoch } from '../backup/startEpoch'
import { openDatabase } from '../database/openDatabase'
import { readSettings } from '../settings'

const AFTER_RESTORE = `Everyone signs in again, and phones resend their recent work. Invite codes have changed.
Members and roles are as they were at the backup: coordinators should check them.`

function print(line: string): void {
  process.stdout.write(`${line}\n`)
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <dir>')
    .description('copy the SQLite database and the media folder into a new folder, while the server runs')
    .action(async (folder: string) => {
      const settings = readSettings(process.env)
      const { fileCount } = await backUp(settings, folder)
      print(`Backed up the database and ${fileCount} media files to ${folder}`)
      if (settings.S3_URL) print('The files at S3_URL are not included.')
    })

  program
    .command('restore <dir>')
    .description('replace the database and media with a backup, while the server is stopped')
    .action(async (folder: string) => {
      const { createdAt, keptIn } = await restoreBackup(readSettings(process.env), folder)
      print(`Restored the backup of ${createdAt}.\n${AFTER_RESTORE}`)
      if (keptIn) print(`The data that it replaced is in ${keptIn}`)
    })

  program
    .command('new-epoch')
    .description('tell devices that the database has gone back in time, after restoring it with other tools')
    .action(async () => {
      const { DATA_DIR, DATABASE_URL } = readSettings(process.env)
      const database = await openDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL })
      await startEpoch(database).finally(() => database.destroy())
      print(`Started a new epoch in ${DATABASE_URL ? 'the database at DATABASE_URL' : DATA_DIR}.\n${AFTER_RESTORE}`)
    })
}
