import type { IconName } from '@constants/icons'
import { nameWithVoltage } from '@modules/assets/nameWithVoltage'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { Line } from '@pli/domain/assets/records'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import { daysUntil, formatDay, formatDuration } from '@utils/formatTime'

export { repairNumber } from '@pli/domain/repairs/reports/facts'

export function repairTitle(repair: Repair): string {
  return `${assetLabel(repair)} · ${ITEM_LABELS[repair.item]}`
}

export function joinFacts(...facts: (false | string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ')
}

/** "Ridge–Valley 138 kV". A whole-line repair's title has the name already. */
export function describeLine(repair: Repair, line: Line | undefined): string {
  const name = repair.assetType === 'line' ? 'Whole line' : (repair.lineName ?? '')

  return line ? nameWithVoltage(name, line.voltageKv) : name
}

/** "due today", "due in 9 days", "3 h overdue", "done 2 days late". */
export function describeDue(repair: Repair, now: number): string {
  const { doneAt, dueAt } = repair
  if (doneAt !== null) {
    return doneAt > dueAt ? `done ${formatDuration(doneAt - dueAt)} late` : `done ${formatDay(doneAt, now)}, on time`
  }
  if (dueAt < now) return `${formatDuration(now - dueAt)} overdue`
  const days = daysUntil(dueAt, now)

  return days > 1 ? `due in ${formatCount(days, 'day')}` : `due ${formatDay(dueAt, now)}`
}

type Flag = { icon: IconName; kind: 'danger' | 'info' | 'warning'; message: string }

export function sentBackFlag(repair: Repair): Flag | null {
  return repair.sentBackReason && isUnfinished(repair)
    ? { icon: 'undo', kind: 'danger', message: `Sent back: ${repair.sentBackReason}` }
    : null
}
