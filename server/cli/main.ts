#!/usr/bin/env node
import { ENCODINGS, OVERRULINGS } from '@pli/domain/api/imports'
import { Option, program } from 'commander'

import { description, name, version } from '../../package.json'
import { openDatabase } from '../database/openDatabase'
import { readSettings, type Settings } from '../settings'
import { addBackupCommands } from './backupCommands'
import { addCompanyCommands } from './companyCommands'
import { previewImport } from './previewImport'
import { serve } from './serve'

/** As JSON lines, which also keeps whatever a device sent from steering the terminal. */
async function printDiagnostics(settings: Settings, options: { email?: string; limit: string }): Promise<void> {
  if (!/^[1-9]\d{0,5}$/.test(options.limit)) throw new Error('--limit must be a whole number from 1 to 999999.')
  const database = await openDatabase({ dataDir: settings.DATA_DIR, databaseUrl: settings.DATABASE_URL })
  const all = database
    .selectFrom('diagnostics')
    .innerJoin('users', 'users.id', 'diagnostics.userId')
    .select(['at', 'userId', 'name', 'platform', 'appVersion', 'message', 'stack'])
    .orderBy('at', 'desc')
    .limit(Number(options.limit))
  const chosen = options.email ? all.where('email', '=', options.email.toLowerCase()) : all
  const rows = await chosen.execute().finally(() => database.destroy())
  for (const row of rows) process.stdout.write(`${JSON.stringify({ ...row, at: new Date(row.at) })}\n`)
  if (rows.length === 0) process.stderr.write('No errors have been reported.\n')
}

program
  .name(name)
  .description(description)
  .version(version)
  .addHelpText(
    'after',
    `
Settings are environment variables. The main ones:
  PORT, HOST    where to listen (3000, localhost)
  DATA_DIR      the database and media (./data)
  PUBLIC_URL    the https:// address of a deployed server; needs SMTP_URL
docs/operation.md lists them all.`
  )

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(() => serve(readSettings(process.env)))

program
  .command('diagnostics')
  .description("print the errors that users' apps have reported, newest first, as JSON lines")
  .option('--email <address>', 'only those of this user')
  .option('--limit <count>', 'how many to print', '100')
  .action((options: { email?: string; limit: string }) => printDiagnostics(readSettings(process.env), options))

program
  .command('preview-import')
  .description('print the poles of a CSV, XLSX, GeoJSON, KML, KMZ or GPX file as the app would read them')
  .argument('<file>')
  .option('--line <name>', 'the line, if the file names none')
  .option('--kv <n>', 'the voltage, where the file gives none')
  .option(
    '--column <field=header>',
    'the column that holds line, kv, number, lat or lon; repeatable',
    (pair, earlier?: string[]) => [...(earlier ?? []), pair]
  )
  .addOption(new Option('--encoding <name>', 'the encoding of text that is not Unicode').choices(ENCODINGS))
  .addOption(
    new Option('--axes <reading>', 'the answer if latitude and longitude seem swapped').choices(OVERRULINGS.axes)
  )
  .addOption(new Option('--far <action>', 'what to do with a pole that is far from its line').choices(OVERRULINGS.far))
  .addOption(
    new Option('--order <source>', "what joins the poles if the file's order zigzags").choices(OVERRULINGS.order)
  )
  .option('--sheet <name>', 'the sheet of a workbook')
  .action(previewImport)

addCompanyCommands(program)
addBackupCommands(program)

try {
  await program.parseAsync()
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error))
}
