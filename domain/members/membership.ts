import { putMove, withoutAssignee } from '../repairs/moves'
import { isInField, takesRepairs } from '../repairs/status'
import { findRecord, type Context, type RuleSetup } from '../sync/rules'
import type { Member } from './records'
import { can, type Role } from './rights'

// Membership needs a connection, so the server runs these rules from its own routes and they are not commands.

/** A role that the device had seen end is over, whatever its clock says. */
export function roleAt(member: Member, at: number, seen = 0): Role {
  return member.pastRoles.find(past => at < past.until && seen < (past.version ?? Infinity))?.role ?? member.role
}

/**
 * Phones name this id in their next move on each repair that the change took away. So that those moves still fit when
 * the change is made again after a restore, it follows from the member and from how many roles they have had.
 */
function nextChangeId({ id, pastRoles }: Member, index = pastRoles.length): string {
  return id.slice(0, -4).concat(index.toString(36).padStart(4, '0'))
}

/** A restore repeats changes of membership before phones resend the commands that came first. These are those changes. */
function lostChanges(member: Member, { at, lost }: RuleSetup) {
  if (!lost) return []
  const { pastRoles, removedAt, role } = member
  const ended = removedAt === null ? pastRoles : [...pastRoles, { role, until: removedAt }]
  const changes = ended
    .map((past, index) => ({
      id: nextChangeId(member, index),
      next: ended[index + 1]?.role ?? (removedAt === null ? role : undefined),
      ...past
    }))
    .filter(change => at < change.until)

  return changes.every(change => change.until >= lost.from) ? changes.filter(change => change.until <= lost.to) : []
}

/** The repeated change that took away the repairs which a resent command gave to this member, if one did. */
export function findLostRelease(member: Member, setup: RuleSetup): { id: string; until: number } | undefined {
  const isCrew = (role?: Role) => !!role && can(role, 'workOnRepairs')
  const changes = lostChanges(member, setup)

  return isCrew(changes[0]?.role) ? changes.find(change => !isCrew(change.next)) : undefined
}

function putMember(context: Context, member: Member): void {
  const coordinators = context.records.where('members', 'role', 'tlc').filter(other => other.id !== member.id)
  const keepsCoordinator = [member, ...coordinators].some(each => each.role === 'tlc' && each.removedAt === null)
  context.check(keepsCoordinator, 'last_tlc', { recordId: member.id })
  context.put('members', member)
  if (takesRepairs(member)) return
  const change = { ...context, commandId: nextChangeId(findRecord(context, 'members', member.id)) }
  for (const repair of context.records.where('repairs', 'assigneeId', member.id).filter(isInField)) {
    putMove(change, withoutAssignee(change, repair), { assigneeId: member.id, type: 'reopened' })
  }
}

function findCurrentMember(context: Context, memberId: string): Member {
  const member = findRecord(context, 'members', memberId)
  context.check(member.removedAt === null, 'deleted', { message: 'This member has been removed.', recordId: memberId })

  return member
}

export function changeMember(
  context: Context,
  memberId: string,
  changes: Partial<Pick<Member, 'crew' | 'role'>>
): void {
  const member = findCurrentMember(context, memberId)
  const { crew = member.crew, role = member.role } = changes
  const ended = { role: member.role, until: context.at, version: context.version }
  const pastRoles = role === member.role ? member.pastRoles : [...member.pastRoles, ended]
  const changed = { ...member, pastRoles, role }
  putMember(context, { ...changed, crew: takesRepairs(changed) ? crew || null : null })
}

export function removeMember(context: Context, memberId: string): void {
  putMember(context, { ...findCurrentMember(context, memberId), removedAt: context.at })
}
