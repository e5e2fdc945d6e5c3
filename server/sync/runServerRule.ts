import { ID_LENGTH } from '@pli/domain/ids'
import type { Member } from '@pli/domain/members/records'
import { runRule, type Context } from '@pli/domain/sync/rules'

import { newId } from '../database/newId'
import type { Database } from '../database/schema'
import { readActor, runBatch } from './runBatch'
import { withCompanyLock } from './withCompanyLock'

type ServerRuleSetup = {
  /** The id of a current member, or a whole member who is not in the company yet. */
  actor: Member | string
  /** When it happened, if that was before now. */
  at?: number
  companyId: string
  now: number
}

/**
 * Runs a rule of the server's own, such as a change of membership, within the caller's transaction if it passes one.
 * Like a command's rule it must be pure, since it runs more than once. Returns its value, or throws its `Refusal`.
 */
export function runServerRule<T>(
  database: Database,
  { actor: who, companyId, now, at = now }: ServerRuleSetup,
  rule: (context: Context) => T
): Promise<T> {
  return withCompanyLock(database, companyId, async (transaction, counters) => {
    const actor = typeof who === 'string' ? await readActor(transaction, companyId, who) : who
    const commandId = newId()
    const fixed = { actor, at, clockOffset: 0, commandId, companyId, deviceId: 'server', isReplay: false }

    return runBatch(transaction, { companyId, now }, counters, batch => {
      let value!: T
      batch.apply((records, version) => {
        const writes = runRule({ ...fixed, records, seen: counters.counter, version }, context => {
          value = rule(context)
        })
        // A timeline entry shows this id to every member, and a command under the same id would overwrite the entry.
        const entry = writes.find(write => write.kind === 'events')
        if (entry) batch.remember({ counter: version, id: entry.record.id.slice(-ID_LENGTH), userId: fixed.deviceId })

        return writes
      })

      return value
    })
  })
}
