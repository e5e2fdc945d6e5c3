import { Refusal } from '@pli/domain/api/errors'
import type { MemberState, Verdict } from '@pli/domain/api/restores'
import { changeMember, removeMember } from '@pli/domain/members/membership'
import type { Member } from '@pli/domain/members/records'
import { ROLES, type Role } from '@pli/domain/members/rights'
import { findRecord, type Context } from '@pli/domain/sync/rules'

import { readRecords } from '../database/readRecords'
import type { Database } from '../database/schema'
import type { Caller } from '../http/types'
import type { Store } from '../services'
import { runServerRule } from '../sync/runServerRule'
import { withCompanyLock } from '../sync/withCompanyLock'
import { releaseUser } from '../useCases/companies/manageMembers'
import { requireCompany } from '../useCases/requireMember'
import { updateAccounts } from './updateAccounts'
import { selectWaiting } from './waiting'

/** One change to a member. One with no time is the coordinator's own, and is made now. */
type Step = { at?: number; rule: (context: Context) => void }

/** The company's members as the backup has them, removed ones too. Only for the one whom the operator has named. */
export async function readBackupMembers(database: Database, caller: Caller): Promise<Member[]> {
  const companyId = requireCompany(caller)
  const named = await selectWaiting(database)
    .selectAll()
    .where('companyId', '=', companyId)
    .where('coordinatorId', '=', caller.userId)
    .executeTakeFirst()
  if (!named) throw new Refusal('forbidden', { message: 'You have not been asked to confirm the members.' })

  return readRecords(database, companyId, 'members', 'role', [...ROLES])
}

function readmit(context: Context, id: string, role: Role): void {
  const member = findRecord(context, 'members', id)
  const ended = { role: member.role, until: member.removedAt!, version: context.version }
  context.put('members', { ...member, crew: null, pastRoles: [...member.pastRoles, ended], removedAt: null, role })
}

function firstRecordOf(remembered: MemberState): Member {
  const role = remembered.pastRoles[0]?.role ?? remembered.role

  return { ...remembered, crew: null, lastSyncAt: null, pastRoles: [], removedAt: null, role }
}

/**
 * What happened since the backup is done again, each change at its own time. So evidence that phones resend is judged
 * by the role that its author had then, and the same repairs go back to the pool.
 */
function stepsFor({ confirmedAs, id, remembered }: Verdict, stored: Member | undefined): Step[] {
  if (!stored && !remembered) throw new Refusal('missing_record', { recordId: id })
  const first = stored ?? { ...firstRecordOf(remembered!), id }
  const steps: Step[] = stored ? [] : [{ at: first.joinedAt ?? 0, rule: context => context.put('members', first) }]
  let [role, isRemoved] = [first.role, first.removedAt !== null]

  function changeRole(next: Role, at?: number): void {
    const isReturning = isRemoved
    steps.push({
      at,
      rule: context => (isReturning ? readmit(context, id, next) : changeMember(context, id, { role: next }))
    })
    ;[role, isRemoved] = [next, false]
  }

  const pastRoles = remembered?.pastRoles ?? []
  for (let index = first.pastRoles.length; index < pastRoles.length; index++) {
    changeRole(pastRoles[index + 1]?.role ?? remembered!.role, pastRoles[index]!.until)
  }
  if (confirmedAs === 'removed') {
    if (!isRemoved) steps.push({ at: remembered?.removedAt ?? undefined, rule: context => removeMember(context, id) })

    return steps
  }
  if (isRemoved || role !== confirmedAs) changeRole(confirmedAs)
  if (remembered && (steps.length > 0 || remembered.crew !== first.crew)) {
    steps.push({ rule: context => changeMember(context, id, { crew: remembered.crew }) })
  }

  return steps
}

/** Sets every member's standing after a restore, and ends the company's wait. */
export function confirmMembers({ database, now }: Store, caller: Caller, verdicts: readonly Verdict[]): Promise<void> {
  const companyId = requireCompany(caller)

  return withCompanyLock(database, companyId, async transaction => {
    const stored = new Map((await readBackupMembers(transaction, caller)).map(member => [member.id, member]))
    const listed = new Set(verdicts.map(verdict => verdict.id))
    const unlisted = [...stored.values()].find(member => member.removedAt === null && !listed.has(member.id))
    if (unlisted)
      throw new Refusal('invalid', { message: `The list leaves out ${unlisted.name}.`, recordId: unlisted.id })

    const time = now()
    const steps = verdicts
      // New coordinators come first, so that the company is at no step without one.
      .toSorted((one, other) => Number(other.confirmedAs === 'tlc') - Number(one.confirmedAs === 'tlc'))
      .flatMap(verdict => {
        let at = 0

        return stepsFor(verdict, stored.get(verdict.id)).map(step => {
          at = Math.min(Math.max(at, step.at ?? time), time)

          return { ...step, at }
        })
      })
      .sort((one, other) => one.at - other.at)
    // The whole record, since the list may remove the one who confirms it.
    const actor = stored.get(caller.userId)!
    for (const { at, rule } of steps) await runServerRule(transaction, { actor, at, companyId, now: time }, rule)
    for (const { confirmedAs, id } of verdicts) {
      if (confirmedAs === 'removed' && stored.get(id)?.removedAt === null) await releaseUser(transaction, companyId, id)
    }
    await updateAccounts({ database: transaction, now }, caller, verdicts, stored)
    await transaction.updateTable('restores').set({ isWaiting: 0 }).where('companyId', '=', companyId).execute()
  })
}
