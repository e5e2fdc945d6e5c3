import { Refusal } from '@pli/domain/api/errors'
import type { Member } from '@pli/domain/members/records'
import { can, type Right } from '@pli/domain/members/rights'

import { requireConfirmed } from '../backup/waiting'
import { readRecord } from '../database/readRecords'
import type { Caller } from '../http/types'
import type { Store } from '../services'

export function requireCompany({ companyId }: Caller): string {
  if (!companyId) throw new Refusal('no_company')

  return companyId
}

/** The caller as a current member of their company, who holds `right` if one is named. */
export async function requireMember(
  { database }: Pick<Store, 'database'>,
  caller: Caller,
  right?: Right
): Promise<{ companyId: string; member: Member }> {
  const companyId = requireCompany(caller)
  await requireConfirmed(database, companyId)
  const member = await readRecord(database, companyId, 'members', caller.userId)
  if (!member || member.removedAt !== null) throw new Refusal('member_removed')
  if (right && !can(member.role, right)) throw new Refusal('forbidden')

  return { companyId, member }
}
