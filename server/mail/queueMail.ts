import { can } from '@pli/domain/members/rights'
import { DAY, MINUTE } from '@pli/domain/time'

import type { MailItem } from '../database/mailTables'
import type { Store } from '../services'

/** Lets the rest of an inspector's day arrive, for the same mail. */
const CRITICAL_WAITS = MINUTE
const UNSEEN_WAITS = 5 * MINUTE
/** Older news is not mailed, so its rows can go. */
export const OLDEST_NEWS = 30 * DAY
const ROWS_PER_INSERT = 1000

/** When mail began for this database. After a restore it begins anew, without the queue that the backup held. */
async function readStart({ database, now }: Store): Promise<number> {
  const { id: epoch } = await database.selectFrom('epoch').select('id').executeTakeFirstOrThrow()
  const start = database.selectFrom('mailEpochs').select('startedAt').where('epoch', '=', epoch)
  const known = await start.executeTakeFirst()
  if (known) return known.startedAt
  await database.transaction().execute(async transaction => {
    const first = await transaction
      .insertInto('mailEpochs')
      .values({ epoch, startedAt: now() })
      .onConflict(conflict => conflict.doNothing())
      .returning('epoch')
      .executeTakeFirst()
    if (first) await transaction.deleteFrom('mailItems').execute()
  })

  return (await start.executeTakeFirstOrThrow()).startedAt
}

async function findNews({ database, now }: Store, companyId: string, after: number, since: number) {
  const changed = database
    .selectFrom('repairs')
    .where('companyId', '=', companyId)
    .where('version', '>', after)
    .where('withdrawnAt', 'is', null)
  const critical = await changed
    .select('id')
    .where('status', '=', 'open')
    .where('firstSeverity', '=', 'critical')
    .where('createdAt', '>=', since)
    .execute()
  const unseen = await changed
    .select(['id', 'assigneeId', 'turnId'])
    .where('status', '=', 'assigned')
    .where('seenAt', 'is', null)
    .where('turnAt', '>=', since)
    .execute()
  const members = database.selectFrom('members').select(['id', 'role']).where('companyId', '=', companyId)
  const current = critical.length > 0 ? await members.where('removedAt', 'is', null).execute() : []
  const coordinators = current.filter(member => can(member.role, 'coordinateRepairs'))
  const item = (repairId: string, userId: string, turnId: string, waits: number): MailItem => ({
    companyId,
    dueAt: now() + waits,
    repairId,
    takenAt: null,
    turnId,
    userId
  })

  return [
    ...critical.flatMap(repair => coordinators.map(({ id }) => item(repair.id, id, '', CRITICAL_WAITS))),
    ...unseen.map(repair => item(repair.id, repair.assigneeId!, repair.turnId!, UNSEEN_WAITS))
  ]
}

/**
 * Queues what has become worth a mail. It reads the records after the fact, so no sync waits for it. `scanned` has the
 * counter up to which this process has read each company, and only saves work: an item's key keeps it from repeating.
 */
export async function queueMail(store: Store, scanned: Map<string, number>): Promise<void> {
  const { database, now } = store
  const since = Math.max(await readStart(store), now() - OLDEST_NEWS)
  for (const { companyId, counter } of await database
    .selectFrom('counters')
    .select(['companyId', 'counter'])
    .execute()) {
    if (scanned.get(companyId) === counter) continue
    const items = await findNews(store, companyId, scanned.get(companyId) ?? 0, since)
    for (let from = 0; from < items.length; from += ROWS_PER_INSERT) {
      await database
        .insertInto('mailItems')
        .values(items.slice(from, from + ROWS_PER_INSERT))
        .onConflict(conflict => conflict.doNothing())
        .execute()
    }
    scanned.set(companyId, counter)
  }
}
