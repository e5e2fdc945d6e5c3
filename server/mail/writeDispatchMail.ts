import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Repair } from '@pli/domain/repairs/records'
import { repairNumber } from '@pli/domain/repairs/reports/facts'

const MOST_LISTED = 20

export type News = { subject: string; text: string }

function describe(repair: Repair): string {
  const place = repair.assetType === 'pole' ? `${assetLabel(repair)}, ${repair.lineName}` : assetLabel(repair)

  return `${repairNumber(repair)}: ${place}, ${ITEM_LABELS[repair.item]}`
}

function describeInFull(repair: Repair): string {
  const details = [
    repair.sentBackReason && `Sent back: ${repair.sentBackReason}`,
    repair.instructions && `Instructions: ${repair.instructions}`,
    repair.holdReason && 'On hold: see the app before you start.'
  ]

  return [`${describe(repair)} (${repair.severity})`, ...details.filter(Boolean)].join('\n  ')
}

function subjectOf(repairs: Repair[]): string {
  const first = repairs[0]!
  if (first.status === 'open') {
    return repairs.length > 1 ? `${repairs.length} new critical repairs` : `New critical repair ${describe(first)}`
  }
  if (repairs.length > 1) return `${repairs.length} jobs wait for you`

  return `${first.sentBackReason ? 'Sent back' : 'New job'} ${describe(first)}`
}

/** Plain text, for either a coordinator's new critical repairs or an assignee's unseen jobs. */
export function writeDispatchMail(unsorted: Repair[], publicUrl: string): News {
  const repairs = unsorted.toSorted((a, b) => a.severity.localeCompare(b.severity) || a.number! - b.number!)
  const first = repairs[0]!
  const list = first.status === 'open' ? '/repairs?queue=assign&severity=critical' : '/repairs?queue=mine'
  const unlisted = repairs.length - MOST_LISTED
  const paragraphs = [
    new URL(repairs.length > 1 ? list : `/repair/${first.id}`, publicUrl).href,
    ...repairs.slice(0, MOST_LISTED).map(describeInFull),
    ...(unlisted > 0 ? [`And ${unlisted} more.`] : []),
    'To stop these mails, turn them off in Profile.'
  ]

  return { subject: subjectOf(repairs), text: paragraphs.join('\n\n') }
}
