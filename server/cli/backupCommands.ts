import type { Command } from 'commander'

import { backUp } from '../backup/backUp'
import { restoreBackup } from '../backup/restoreBackup'
import { startEpoch } from '../backup/startEpoch'
import { listWaiting, nameCoordinator } from '../backup/waiting'
import type { Database } from '../database/schema'
import { readSettings } from '../settings'
import { withDatabase } from './companyCommands'

function print(line: string): void {
  process.stdout.write(`${line}\n`)
}

/** Names go out as JSON, which keeps them from steering the terminal. */
async function printNextStep(database: Database): Promise<void> {
  const companies = await listWaiting(database)
  if (companies.length === 0) return print('No company is waiting for its members to be confirmed.')
  print(`
Members may have been removed or demoted since the backup, so nobody in these companies can sync yet:
${companies.map(company => `  ${JSON.stringify(company)}`).join('\n')}

For each, find out who is a coordinator today, and let them confirm its members:
  power-line-inspection name-coordinator ADDRESS

Everyone then signs in with a code, and phones resend their recent work. Invite codes have changed.`)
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
      print(`Restored the backup of ${createdAt}.`)
      if (keptIn) print(`The data that it replaced is in ${keptIn}`)
      await withDatabase(printNextStep)
    })

  program
    .command('new-epoch')
    .description('tell devices that the database has gone back in time, after restoring it with other tools')
    .action(async () => {
      const { DATA_DIR, DATABASE_URL } = readSettings(process.env)
      await withDatabase(startEpoch)
      print(`Started a new epoch in ${DATABASE_URL ? 'the database at DATABASE_URL' : DATA_DIR}.`)
      await withDatabase(printNextStep)
    })

  program
    .command('name-coordinator')
    .description('after a restore, name who confirms the members of their company, or list the companies that wait')
    .argument('[address-or-id]')
    .action((who?: string) =>
      withDatabase(async database => {
        if (!who) return printNextStep(database)
        const { company, name } = await nameCoordinator(database, who)
        print(`${JSON.stringify(name)} may now confirm the members of ${JSON.stringify(company)}.`)
        print('They sign in on the device that they last worked on, and open Sync.')
      })
    )
}
