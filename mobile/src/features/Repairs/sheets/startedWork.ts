import { askToConfirm } from '@components/Overlays/overlays'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'
import { formatCount } from '@utils/formatCount'

export function isStarted(repair: Repair): boolean {
  return repair.status === 'in_progress' || repair.status === 'done'
}

/** "Lineman A (Crew 1) has started 2 jobs." */
export function describeStarted(records: Records, started: readonly Repair[]): string {
  const sentences = [...new Set(started.map(repair => repair.assigneeId!))].map(id => {
    const member = records.get('members', id)
    const own = started.filter(repair => repair.assigneeId === id)
    const deed = own.every(repair => repair.status === 'done') ? 'finished' : 'started'
    const jobs = started.length === 1 ? 'this job' : formatCount(own.length, 'job')

    return `${member?.name ?? 'A former member'}${member?.crew ? ` (${member.crew})` : ''} has ${deed} ${jobs}.`
  })

  return sentences.join(' ')
}

/** Resolves to true at once if nobody has started any of them. */
export async function confirmWithdrawal(records: Records, repairs: readonly Repair[]): Promise<boolean> {
  const started = repairs.filter(isStarted)
  if (started.length === 0) return true

  return askToConfirm({
    confirmLabel: 'Withdraw started work',
    isDestructive: true,
    message: `${describeStarted(records, started)} A crew that is still on a job is told when its phone syncs.`,
    title: 'Withdraw work that has started?'
  })
}
