import { can } from '@pli/domain/members/rights'
import type { Repair } from '@pli/domain/repairs/records'
import { dispatchOf, isToAssign } from '@pli/domain/repairs/status'
import { DAY, MINUTE } from '@pli/domain/time'

import type { MailItem } from '../database/mailTables'
import { readRecord, readRecords } from '../database/readRecords'
import type { Services, Store } from '../services'
import { OLDEST_NEWS } from './queueMail'
import { writeDispatchMail } from './writeDispatchMail'

const RETRY_AFTER = 5 * MINUTE

type Recipient = Pick<MailItem, 'companyId' | 'userId'>

function readAddress({ database }: Store, { companyId, userId }: Recipient) {
  return database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where('companyId', '=', companyId)
    .where('isEmailConfirmed', '=', 1)
    .where('id', 'not in', database.selectFrom('mailOptOuts').select('userId'))
    .executeTakeFirst()
}

/** The repairs of those items that are still news to their recipient. */
async function stillNews({ database }: Store, { companyId, userId }: Recipient, items: MailItem[]): Promise<Repair[]> {
  const member = await readRecord(database, companyId, 'members', userId)
  if (!member || member.removedAt !== null) return []
  const keys = new Set(items.map(item => `${item.repairId} ${item.turnId}`))
  const ids = items.map(item => item.repairId)

  return (await readRecords(database, companyId, 'repairs', 'id', ids)).filter(repair => {
    if (!isToAssign(repair)) {
      const isUnseen = !!dispatchOf(repair) && !repair.seenAt

      return isUnseen && repair.assigneeId === userId && keys.has(`${repair.id} ${repair.turnId}`)
    }

    return repair.severity === 'critical' && can(member.role, 'coordinateRepairs') && keys.has(`${repair.id} `)
  })
}

/** Whether the mail server turned down this mail for good, as against being out of order. */
function isRefused(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number }

  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA')
}

async function mailRecipient(services: Services, recipient: Recipient): Promise<void> {
  const { database, mailer, now, settings } = services
  const own = { companyId: recipient.companyId, userId: recipient.userId }
  const due = await database
    .selectFrom('mailItems')
    .selectAll()
    .where(row => row.and(own))
    .where('takenAt', 'is', null)
    .where('dueAt', '<=', now())
    .execute()
  const email = (await readAddress(services, recipient))?.email
  const isWanted = !!email && (await stillNews(services, recipient, due)).length > 0
  // Whatever else waits for them goes in the same mail. Taking the rows first keeps any other process from sending it.
  const taken = await database
    .updateTable('mailItems')
    .set({ takenAt: now() })
    .where(row => row.and(own))
    .where('takenAt', 'is', null)
    .$if(!isWanted, query => query.where('dueAt', '<=', Math.max(0, ...new Set(due.map(item => item.dueAt)))))
    .returningAll()
    .execute()
  if (!isWanted) return
  try {
    const repairs = await stillNews(services, recipient, taken)
    if (repairs.length > 0) await mailer.sendNews(email, writeDispatchMail(repairs, settings.PUBLIC_URL!))
  } catch (error) {
    services.log.error({ err: error }, 'A mail about repairs was not sent')
    if (isRefused(error)) return
    await database.transaction().execute(async transaction => {
      for (const { repairId, turnId } of taken) {
        await transaction
          .updateTable('mailItems')
          .set({ dueAt: now() + RETRY_AFTER, takenAt: null })
          .where(row => row.and({ ...own, repairId, turnId }))
          .execute()
      }
    })
  }
}

/** Sends one mail to each user for whom something is due. */
export async function sendDueMail(services: Services, isClosing: () => boolean): Promise<void> {
  const { database, now } = services
  const recipients = await database
    .selectFrom('mailItems')
    .select(['companyId', 'userId'])
    .distinct()
    .where('takenAt', 'is', null)
    .where('dueAt', '<=', now())
    .execute()
  for (const recipient of recipients) if (!isClosing()) await mailRecipient(services, recipient)
  await database
    .deleteFrom('mailItems')
    .where('takenAt', '<', now() - OLDEST_NEWS - DAY)
    .execute()
}
