import { eventIdOf } from '@pli/domain/ids'
import type { Move } from '@pli/domain/repairs/moves'
import type { CommandType } from '@pli/domain/sync/commands'
import type { Received } from '@pli/domain/sync/fields'
import type { Envelope } from '@pli/domain/sync/protocol'
import type { Records, Write } from '@pli/domain/sync/records'
import { FIELDS } from '@pli/domain/sync/tables'

import type { Database } from '../database/schema'

// A device's clock can be set to anything, so a command's time is moved up to the earliest that is possible.

/** For each counter value that these commands' authors had seen, when it was written. */
export async function readSeenTimes(
  database: Database,
  companyId: string,
  commands: readonly Envelope[]
): Promise<Map<number, number>> {
  const times = new Map<number, number>()
  for (const seen of new Set(commands.map(command => command.seen))) {
    const write = await database
      .selectFrom('writeTimes')
      .select('at')
      .where('companyId', '=', companyId)
      .where('counter', '<=', seen)
      .orderBy('counter', 'desc')
      .limit(1)
      .executeTakeFirst()
    times.set(seen, write?.at ?? 0)
  }

  return times
}

function previousStepAt(records: Records, type: CommandType, { repairId, turnId }: Partial<Move>): number {
  const repair = repairId && records.get('repairs', repairId)
  if (!repair) return 0
  const turn = turnId ? records.get('events', eventIdOf(repair.id, turnId)) : undefined
  const begunAt = Math.max(repair.createdAt, turn?.at ?? 0)
  if (!turn || repair.turnId !== turnId) return begunAt
  if (type === 'verifyRepair' || type === 'sendBackRepair') return Math.max(begunAt, repair.doneAt ?? 0)
  if (type !== 'completeRepair') return begunAt
  // Of two starts from two phones, the work may follow either.
  const starts = records
    .where('events', 'repairId', repair.id)
    .filter(event => event.type === 'started' && event.version > turn.version)

  return starts.length > 0 ? Math.max(begunAt, Math.min(...starts.map(start => start.at))) : begunAt
}

/** The time of the last step that a command builds on, in the repairs that it names. It may be the device's own. */
export function builtOnAt(records: Records, type: CommandType, input: unknown): number {
  const { moves = [input as Partial<Move>] } = input as { moves?: Move[] }

  return Math.max(0, ...moves.map(move => previousStepAt(records, type, move)))
}

/** A stored record has the field, if only as null, so one that lacks it is new. */
export function stampReceipts(writes: readonly Write[], receivedAt: number): readonly Write[] {
  for (const { kind, record } of writes) {
    if ('serverReceivedAt' in FIELDS[kind] && !('serverReceivedAt' in record)) {
      ;(record as Received).serverReceivedAt = receivedAt
    }
  }

  return writes
}
