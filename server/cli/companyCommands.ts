import type { Command } from 'commander'

import { openDatabase } from '../database/openDatabase'
import type { Database } from '../database/schema'
import { openMedia } from '../media/openMedia'
import { readSettings } from '../settings'
import { deleteTrial } from '../useCases/storage/deleteTrial'
import { endTrial, readTrial } from '../useCases/storage/trials'

export async function withDatabase(work: (database: Database) => Promise<void>): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings(process.env)
  const database = await openDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL })
  await work(database).finally(() => database.destroy())
}

/** As JSON lines, which also keeps a name from steering the terminal. */
async function printCompanies(database: Database): Promise<void> {
  const companies = await database
    .selectFrom('companies')
    .select(['id', 'name', 'createdAt'])
    .orderBy('createdAt')
    .execute()
  for (const company of companies) {
    const coordinators = await database
      .selectFrom('members')
      .select(['name', 'email'])
      .where('companyId', '=', company.id)
      .where('role', '=', 'tlc')
      .where('removedAt', 'is', null)
      .execute()
    const trial = (await readTrial(database, company.id)) ?? null
    process.stdout.write(
      `${JSON.stringify({ ...company, coordinators, createdAt: new Date(company.createdAt), trial })}\n`
    )
  }
  if (companies.length === 0) process.stderr.write('There are no companies yet.\n')
}

async function approve(database: Database, id: string): Promise<void> {
  const company = await database.selectFrom('companies').select('name').where('id', '=', id).executeTakeFirst()
  if (!company) throw new Error('No company has that id. `power-line-inspection companies` lists them.')
  await endTrial(database, id)
  process.stdout.write(`${JSON.stringify(company.name)} is approved. To give it roads, add ${id} to ROADS_COMPANIES.\n`)
}

export function addCompanyCommands(program: Command): void {
  program
    .command('companies')
    .description('print each company with its id, its coordinators and what its trial has used, as JSON lines')
    .action(() => withDatabase(printCompanies))

  program
    .command('approve <company-id>')
    .description("end a company's trial and lift its limits, while the server runs")
    .action((id: string) => withDatabase(database => approve(database, id)))

  program
    .command('delete-trial <company-id>')
    .description('delete a company on trial for good, with its records and files, while the server runs')
    .action(async (id: string) => {
      const media = await openMedia(readSettings(process.env))
      await withDatabase(database => deleteTrial({ database, media }, id))
      process.stdout.write(`Company ${id} is deleted.\n`)
    })
}
