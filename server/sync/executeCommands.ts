import { Refusal } from '@pli/domain/api/errors'
import { isKnownCommand, runCommand } from '@pli/domain/sync/commands'
import type { CommandResult, Envelope, Owner } from '@pli/domain/sync/protocol'

import { findLostSpan } from '../backup/lostSpan'
import { dialectOf } from '../database/dialects'
import type { Database } from '../database/schema'
import { chargeRecords } from '../useCases/storage/trials'
import { builtOnAt, stampReceipts } from './commandTimes'
import { parseInputs } from './parseInputs'
import { readActor, runBatch, type AppliedCommand } from './runBatch'
import { withCompanyLock } from './withCompanyLock'

export type Sender = Owner & {
  deviceId: string
  /** A generated past, in which each command arrived as it was made. */
  isHistory?: boolean
  now: number
  /** Told of a rule that failed for a reason other than a refusal. */
  onFault?: (error: unknown, type: string) => void
  /** From `readSeenTimes`, for a device's commands. The server's own keep the times that they have. */
  seenTimes?: ReadonlyMap<number, number>
  /** By the device's clock. */
  sentAt: number
}

async function readApplied(database: Database, companyId: string, ids: string[]): Promise<AppliedCommand[]> {
  return database
    .selectFrom('appliedCommands')
    .select(['counter', 'id', 'userId'])
    .where('companyId', '=', companyId)
    .where(dialectOf(database).isAmong('id', ids))
    .execute()
}

/** Applies each command whole or not at all, in order, and commits them together. */
export function executeCommands(
  database: Database,
  { companyId, deviceId, isHistory, now, onFault, seenTimes, sentAt, userId }: Sender,
  envelopes: readonly Envelope[]
): Promise<CommandResult[]> {
  const clockOffset = now - sentAt
  const inputs = parseInputs(envelopes)

  return withCompanyLock(database, companyId, async (transaction, counters) => {
    const actor = await readActor(transaction, companyId, userId)
    const ids = envelopes.map(envelope => envelope.id)
    const earlier = await readApplied(transaction, companyId, ids)
    // A device sends `seen: 0` with what it made before a restore.
    const lost = envelopes.some(({ seen }) => seen === 0) ? await findLostSpan(transaction, companyId, now) : undefined

    const { faults, results } = await runBatch(transaction, { companyId, now }, counters, batch => {
      const applied = new Map(earlier.map(command => [command.id, command]))
      const failed: [error: unknown, type: string][] = []

      function execute(envelope: Envelope): CommandResult {
        const { id, madeAt, seen } = envelope
        const remembered = applied.get(id)
        if (remembered && remembered.userId !== userId) throw new Refusal('conflict')
        if (remembered) return { counter: remembered.counter, id, outcome: 'applied' }
        if (!isKnownCommand(envelope)) return { id, outcome: 'unsupported' }

        const { error, input } = inputs.get(envelope)!
        if (error) throw error
        const counter = batch.apply((records, version) => {
          const earliest = seenTimes
            ? Math.max(actor.joinedAt ?? 0, seenTimes.get(seen)!, builtOnAt(records, envelope.type, input))
            : 0
          const at = Math.min(Math.max(madeAt + clockOffset, earliest), now)
          const writes = runCommand(envelope.type, input, {
            actor,
            at,
            clockOffset,
            commandId: id,
            companyId,
            deviceId,
            isReplay: false,
            lost: seen === 0 ? lost : undefined,
            records,
            seen,
            version
          })

          return stampReceipts(writes, isHistory ? at : now)
        })
        applied.set(id, { counter, id, userId })
        batch.remember({ counter, id, userId })

        return { counter, id, outcome: 'applied' }
      }

      function attempt(envelope: Envelope): CommandResult {
        try {
          return execute(envelope)
        } catch (error) {
          if (!(error instanceof Refusal)) failed.push([error, envelope.type])
          const { reason } = error instanceof Refusal ? error : new Refusal('internal')

          return { id: envelope.id, outcome: 'refused', reason }
        }
      }

      return { faults: failed, results: envelopes.map(attempt) }
    })
    await chargeRecords(transaction, companyId, counters.counter)
    for (const [error, type] of faults) onFault?.(error, type)

    return results
  })
}
