import type { Member } from '@pli/domain/members/records'
import { formatCount } from '@utils/formatCount'
import { formatAgo } from '@utils/formatTime'

export function describeLastSync({ lastSyncAt }: Member, now: number): string {
  return lastSyncAt === null ? 'Never synced' : `Last synced ${formatAgo(lastSyncAt, now)}`
}

/** What a coordinator should weigh before a member stops taking repairs, by removal or by a change of role. */
export function describeConsequences(member: Member, unfinished: number, now: number, isRemoval: boolean): string {
  const repairs = `${formatCount(unfinished, 'unfinished repair')} will go back to Open.`
  const unsent = isRemoval
    ? 'Work not yet sent from their phone will be lost. The invite code changes.'
    : 'Status changes not yet sent from their phone will be lost; their notes and photos still arrive.'

  return [`${describeLastSync(member, now)}.`, unfinished > 0 && repairs, unsent].filter(Boolean).join(' ')
}
