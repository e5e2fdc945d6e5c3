import { Refusal } from '@pli/domain/api/errors'
import type { Member } from '@pli/domain/members/records'
import type { Repair } from '@pli/domain/repairs/records'
import { createOverlay } from '@pli/domain/sync/overlay'
import type { Records, Write } from '@pli/domain/sync/records'

import { storedColumns } from '../database/columns'
import { readRecord } from '../database/readRecords'
import type { Counters, Database } from '../database/schema'
import { upsertRows } from '../database/upsertRows'
import { createLoader } from './createLoader'

const MEMORY_COLUMNS = [
  ['id', 'text'],
  ['counter', 'integer'],
  ['userId', 'text']
] as const

export type AppliedCommand = { counter: number; id: string; userId: string }

export type Batch = {
  /** Runs one rule under the next counter value, and returns that. If the rule throws, nothing of it is kept. */
  apply(rule: (records: Records, version: number) => readonly Write[]): number
  /** Keeps a command's id for good, so that it cannot be applied again. */
  remember(command: AppliedCommand): void
}

export async function readActor(transaction: Database, companyId: string, userId: string): Promise<Member> {
  const member = await readRecord(transaction, companyId, 'members', userId)
  if (!member) throw new Refusal('wrong_account')
  if (member.removedAt !== null) throw new Refusal('member_removed')

  return member
}

function startBatch(stored: Records, { counter, repairNumber }: Counters) {
  const overlay = createOverlay(stored)
  const counters = { counter, repairNumber }
  const remembered: AppliedCommand[] = []
  const batch: Batch = {
    apply(rule) {
      const writes = rule(overlay, counters.counter + 1)
      for (const { kind, record } of writes) {
        if (kind === 'repairs') (record as Repair).number ??= ++counters.repairNumber
      }
      overlay.apply(writes)

      return ++counters.counter
    },
    remember: command => remembered.push(command)
  }

  return { batch, counters, overlay, remembered }
}

/**
 * The one way in which records are written, within `withCompanyLock`. `play` must be pure: it runs in memory, again and
 * again until all that it reads is loaded, and only its last run counts.
 */
export async function runBatch<T>(
  transaction: Database,
  { companyId, now }: { companyId: string; now: number },
  before: Counters,
  play: (batch: Batch) => T
): Promise<T> {
  const loader = createLoader(transaction, companyId)
  for (;;) {
    const { batch, counters, overlay, remembered } = startBatch(loader.records, before)
    let value: T
    try {
      value = play(batch)
    } catch (error) {
      if (await loader.loadMissed()) continue
      throw error
    }
    if (await loader.loadMissed()) continue
    if (counters.counter === before.counter) return value

    for (const [kind, { byId }] of overlay.written) {
      await upsertRows(transaction, { columns: storedColumns(kind), companyId, table: kind }, [...byId.values()])
    }
    await upsertRows(transaction, { columns: MEMORY_COLUMNS, companyId, table: 'appliedCommands' }, remembered)
    await transaction
      .insertInto('writeTimes')
      .values({ at: now, companyId, counter: before.counter + 1 })
      .execute()
    await transaction.updateTable('counters').set(counters).where('companyId', '=', companyId).execute()

    return value
  }
}
