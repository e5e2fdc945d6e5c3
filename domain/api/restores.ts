import * as z from 'zod'

import type { Member } from '../members/records'
import { ROLES } from '../members/rights'
import { areDistinct, listSchema, nameSchema, rootIdSchema, textSchema, timeSchema } from '../schemas'
import { inviteSchema } from './accounts'
import { LIMITS } from './limits'

// A restore takes the members back in time too, so a coordinator confirms them before anyone is let in.

const MOST_MEMBERS = 10_000
const MOST_PAST_ROLES = 1000

/** A member's record, as the backup has it or as a device remembers it. */
const memberStateSchema = z.object({
  countryCode: textSchema(2).nullable(),
  crew: textSchema(LIMITS.nameLength).nullable(),
  email: textSchema(254).nullable(),
  id: rootIdSchema,
  joinedAt: timeSchema.nullish(),
  name: nameSchema,
  pastRoles: listSchema(z.object({ role: z.enum(ROLES), until: timeSchema }), MOST_PAST_ROLES, 'past roles'),
  phoneE164: textSchema(40).nullable(),
  removedAt: timeSchema.nullable(),
  role: z.enum(ROLES),
  version: z.int()
})

const verdictSchema = z.object({
  confirmedAs: z.enum([...ROLES, 'removed']),
  id: rootIdSchema,
  /** What became of them after the backup. One who joined since cannot be listed without it. */
  remembered: memberStateSchema.optional()
})

export const backupMembersSchema = z.object({ members: z.array(memberStateSchema) })

export const confirmationSchema = z.object({
  members: listSchema(verdictSchema, MOST_MEMBERS, 'members').refine(
    members => areDistinct(members.map(member => member.id)),
    'Name each member once.'
  )
})

/** `formerId` is the id that this address had on this device, which a restore may have lost. */
export const joinSchema = inviteSchema.extend({ formerId: rootIdSchema.optional() })

export type MemberState = z.output<typeof memberStateSchema>
export type Verdict = z.output<typeof verdictSchema>
export type Proposal = Verdict & { atBackup?: MemberState }

export function standingOf({ removedAt, role }: MemberState): Verdict['confirmedAs'] {
  return removedAt === null ? role : 'removed'
}

/** Roles and removals only add to a member's history. Versions decide the rest, but start again at each restore. */
function isLater(one: MemberState, other: MemberState): boolean {
  const steps = ({ pastRoles, removedAt }: MemberState) => 2 * pastRoles.length + (removedAt === null ? 0 : 1)

  return (steps(one) - steps(other) || one.version - other.version) > 0
}

/** The backup's members, brought up to date by what a device remembers, where it knows more than the backup. */
export function proposeMembers(backup: readonly MemberState[], onDevice: readonly Member[]): Proposal[] {
  const proposals = new Map<string, Proposal>(
    backup.map(member => [member.id, { atBackup: member, confirmedAs: standingOf(member), id: member.id }])
  )
  for (const remembered of onDevice) {
    const { atBackup } = proposals.get(remembered.id) ?? {}
    if (atBackup && !isLater(remembered, atBackup)) continue
    proposals.set(remembered.id, { atBackup, confirmedAs: standingOf(remembered), id: remembered.id, remembered })
  }

  return [...proposals.values()]
}
