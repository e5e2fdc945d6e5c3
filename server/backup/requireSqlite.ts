import type { Settings } from '../settings'

export function requireSqlite({ DATABASE_URL }: Settings): void {
  if (!DATABASE_URL) return
  throw new Error(
    'DATABASE_URL is set. Back up and restore PostgreSQL with its own tools, and run "new-epoch" after a restore.'
  )
}
