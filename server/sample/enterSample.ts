import type { Session } from '@pli/domain/api/accounts'
import { Refusal } from '@pli/domain/api/errors'
import { ROLE_LABELS, type Role } from '@pli/domain/members/rights'

import { readRecords } from '../database/readRecords'
import type { Store } from '../services'
import { openSession } from '../useCases/accounts/sessions'
import { sampleCompany } from './sampleCompany'

/** Signs in as the first of the generated members who has the role now. People who joined since are never offered. */
export async function enterSample(store: Store, role: Role): Promise<Session> {
  const { companyId, people } = sampleCompany(store.now())
  const ids = people.map(person => person.id)
  const members = await readRecords(store.database, companyId, 'members', 'id', ids)
  const userId = ids.find(id => members.some(each => each.id === id && each.role === role && each.removedAt === null))
  if (!userId) {
    throw new Refusal('missing_record', { message: `No sample member has the role ${ROLE_LABELS[role]} any more.` })
  }

  return openSession(store, userId)
}
