import { openDatabase } from '../database/openDatabase'
import type { Settings } from '../settings'

/** As JSON lines, which also keeps whatever a device sent from steering the terminal. */
export async function printDiagnostics(settings: Settings, options: { email?: string; limit: string }): Promise<void> {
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
