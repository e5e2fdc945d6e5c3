import { colors } from '@constants/theme'
import { eventIdOf } from '@pli/domain/ids'
import type { Member } from '@pli/domain/members/records'
import { can } from '@pli/domain/members/rights'
import { holdsOf } from '@pli/domain/repairs/holds'
import { ATTENTION_LABELS, HOLD_LABELS, STATUS_LABELS, type Repair } from '@pli/domain/repairs/records'
import { isWaitingOnHold } from '@pli/domain/repairs/reports/criteria'
import { endOf, repairNumber } from '@pli/domain/repairs/reports/facts'
import { dispatchOf, isUnfinished, isWithdrawn } from '@pli/domain/repairs/status'
import type { Records } from '@pli/domain/sync/records'
import { formatAgo, formatDuration } from '@utils/formatTime'

import { isUnconfirmed } from '../query/steadyRows'
import { isUnreportedCritical } from '../utils/nextAction'
import { likenessOf } from '../utils/relatedWork'
import { decisionsOf } from './rowActions'

export const FLAG_LOOKS = {
  danger: { backgroundColor: colors.dangerFill, color: colors.dangerText },
  quiet: { backgroundColor: colors.panel, color: colors.ink },
  warning: { backgroundColor: colors.warningFill, color: colors.ink }
}

export type RowFlag = {
  kind: keyof typeof FLAG_LOOKS
  /** Short enough for a table's cell. */
  label: string
  /** Who said so, and why. */
  message: string
}

function withNote(words: string, note: string | null | undefined): string {
  return note ? `${words}: ${note}` : words
}

function holdFlagOf(records: Records, repair: Repair): RowFlag {
  const holds = holdsOf(repair)
  const { by, note } = holds[0]!
  const label = `On hold for ${[...new Set(holds.map(hold => HOLD_LABELS[hold.reason].toLowerCase()))].join(' and ')}`
  const name = by && records.get('members', by)?.name

  return { kind: 'warning', label, message: withNote(name ? `${label}, by ${name}` : label, note) }
}

/** Marks the later of two repairs for what seems to be one defect. */
function repeatFlagOf(records: Records, repair: Repair): RowFlag | null {
  const earlier = records
    .where('repairs', 'assetId', repair.assetId)
    .find(other => (other.number ?? Infinity) < (repair.number ?? Infinity) && likenessOf(repair, other) === 'repeat')
  if (!earlier) return null
  const message = withNote(`Likely a repeat of ${repairNumber(earlier)}`, repair.note)

  return { kind: 'quiet', label: 'Likely a repeat', message }
}

/** The one thing that a row says in a band of its own. */
export function rowFlagOf(records: Records, repair: Repair, me: Member, now: number): RowFlag | null {
  if (isUnreportedCritical(repair)) {
    return { kind: 'danger', label: 'Not sent', message: 'This critical finding has not left this device' }
  }
  const [decision, ...others] = decisionsOf(repair, me, now)
  if (decision) {
    const label = ATTENTION_LABELS[decision.cause] + (others.length > 0 ? `, and ${others.length} more` : '')
    const entry = decision.cause === 'unseen' ? undefined : records.get('events', eventIdOf(repair.id, decision.id))

    return { kind: 'danger', label, message: withNote(label, entry?.note) }
  }
  if (isWithdrawn(repair)) {
    return {
      kind: 'quiet',
      label: endOf(repair)!,
      message: [endOf(repair), repair.withdrawnNote].filter(Boolean).join('. ')
    }
  }
  if (isWaitingOnHold(repair)) return holdFlagOf(records, repair)
  if (!isUnfinished(repair)) return null
  if (repair.sentBackReason) {
    return { kind: 'danger', label: 'Sent back', message: withNote('Sent back', repair.sentBackReason) }
  }

  return can(me.role, 'coordinateRepairs') ? repeatFlagOf(records, repair) : null
}

/** What a glance must not miss takes the status's place. */
export function statusOf(repair: Repair): { isAlarming: boolean; label: string } {
  if (isWithdrawn(repair)) return { isAlarming: false, label: 'Withdrawn' }
  if (isWaitingOnHold(repair)) return { isAlarming: true, label: 'On hold' }
  if (repair.status === 'assigned' && repair.sentBackReason) return { isAlarming: true, label: 'Sent back' }

  return { isAlarming: false, label: STATUS_LABELS[repair.status] }
}

/** "sent 5 min ago", "on phone for 2 h", "seen just now". Nothing while the assignment is still on this device. */
export function describeDispatch(repair: Repair, now: number): string | null {
  const dispatch = isUnconfirmed(repair) ? null : dispatchOf(repair)
  if (!dispatch) return null
  const { since, stage } = dispatch

  return stage === 'on_phone'
    ? `on phone for ${formatDuration(Math.max(0, now - since))}`
    : `${stage} ${formatAgo(since, now)}`
}
