import { assetLabel } from '../../assets/assetRef'
import { ITEM_LABELS } from '../../inspections/checklists'
import { RATING_LABELS } from '../../inspections/ratings'
import { lateReceipt } from '../../sync/fields'
import type { Records } from '../../sync/records'
import { holdsOf, timeOnHold } from '../holds'
import { HOLD_LABELS, STATUS_LABELS, type Repair } from '../records'
import { isWaitingOnHold } from './criteria'
import { crewOf, daysLate, doerOf, endOf, inDays, linesOf, repairNumber, positionOf } from './facts'

/** A `time` is in milliseconds, and each export writes it in its own way. */
export type Column =
  | { heading: string; time: (repair: Repair) => number | null | undefined }
  | { heading: string; value: (repair: Repair) => number | string | null | undefined }

/** One value stays as it is, so that a voltage is still a number. */
function joined<T>(values: (T | undefined)[]): string | T | undefined {
  const distinct = [...new Set(values)].filter(value => value !== undefined)

  return distinct.length > 1 ? distinct.join(' / ') : distinct[0]
}

/** What the exports say of a repair. Programs may read a CSV by position, so a new column goes at the end. */
export function columnsOf(records: Records, now: number, zoneName: string): Column[] {
  const nameOf = (id: string | null | undefined) => (id ? records.get('members', id)?.name : null)

  function standingFor({ duplicateOfId }: Repair): string | null {
    const standing = duplicateOfId && records.get('repairs', duplicateOfId)

    return standing ? repairNumber(standing) : null
  }

  function receiptOfWork({ doneAt, id }: Repair): number | null {
    if (doneAt === null) return null
    const done = records.where('events', 'repairId', id).find(event => event.type === 'done' && event.at === doneAt)

    return done ? lateReceipt(done, doneAt) : null
  }

  return [
    { heading: 'Repair', value: repairNumber },
    { heading: 'Status', value: repair => STATUS_LABELS[repair.status] },
    { heading: 'Severity', value: repair => RATING_LABELS[repair.severity] },
    { heading: 'Line', value: repair => joined(linesOf(records, repair).map(line => line.name)) },
    { heading: 'Voltage (kV)', value: repair => joined(linesOf(records, repair).map(line => line.voltageKv)) },
    // "Pole 007" and not "007", which Excel would turn into 7.
    { heading: 'Asset', value: assetLabel },
    { heading: 'Latitude', value: repair => positionOf(repair).lat },
    { heading: 'Longitude', value: repair => positionOf(repair).lon },
    { heading: 'Finding', value: repair => ITEM_LABELS[repair.item] },
    { heading: 'Finding note', value: repair => repair.note },
    { heading: 'Found', time: repair => repair.createdAt },
    { heading: 'Found by', value: repair => nameOf(repair.reporterId) },
    { heading: 'Due', time: repair => repair.dueAt },
    { heading: 'Assigned', time: repair => repair.assignedAt },
    { heading: 'Assigned by', value: repair => nameOf(repair.assignedBy) },
    { heading: 'Assigned to', value: repair => nameOf(repair.assigneeId) },
    { heading: 'Crew', value: repair => crewOf(records, repair) },
    {
      heading: 'On hold for',
      value: repair => (isWaitingOnHold(repair) ? joined(holdsOf(repair).map(hold => HOLD_LABELS[hold.reason])) : null)
    },
    { heading: 'Done', time: repair => repair.doneAt },
    { heading: 'Done by', value: repair => nameOf(doerOf(repair)) },
    { heading: 'Done note', value: repair => repair.doneNote },
    { heading: 'Verified', time: repair => repair.verifiedAt },
    { heading: 'Verified by', value: repair => nameOf(repair.verifiedBy) },
    { heading: 'Found photos', value: repair => repair.photoIds.length },
    { heading: 'Repaired photos', value: repair => repair.donePhotoIds.length },
    { heading: 'Time zone', value: () => zoneName },
    { heading: 'First due', time: repair => repair.firstDueAt },
    { heading: 'Days late', value: repair => daysLate(repair, repair.dueAt, now) },
    { heading: 'Days on hold', value: repair => inDays(timeOnHold(repair, now)) },
    { heading: 'Ended as', value: endOf },
    { heading: 'Days past first due', value: repair => daysLate(repair, repair.firstDueAt, now) },
    { heading: 'First severity', value: repair => repair.firstSeverity && RATING_LABELS[repair.firstSeverity] },
    { heading: 'Withdrawn', time: repair => repair.withdrawnAt },
    { heading: 'Withdrawn by', value: repair => nameOf(repair.withdrawnBy) },
    { heading: 'Withdrawal note', value: repair => repair.withdrawnNote },
    { heading: 'Duplicate of', value: standingFor },
    { heading: 'Finding received', time: repair => lateReceipt(repair, repair.createdAt) },
    { heading: 'Done received', time: receiptOfWork }
  ]
}
