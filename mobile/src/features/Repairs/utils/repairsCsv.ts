import { assetLabel } from '@pli/domain/assets/assetRef'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { RATING_LABELS } from '@pli/domain/inspections/ratings'
import { HOLD_LABELS, STATUS_LABELS, type Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'
import dayjs from 'dayjs'
import Papa from 'papaparse'

import { repairNumber } from './wording'

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff'

/** Papa Parse's own pattern misses a formula that runs over several lines. */
const FORMULA = /^[=+\-@\t\r]/

type Cell = number | string | null | undefined

/** The one date format that Excel reads in every locale. */
function moment(at: number | null): Cell {
  return at === null ? null : dayjs(at).format('YYYY-MM-DD HH:mm')
}

/** One row for each repair, in the order given, with times in this device's zone. */
export function repairsCsv(records: Records, repairs: readonly Repair[]): string {
  const member = (id: string | null) => (id === null ? undefined : records.get('members', id))
  const columns: [string, (repair: Repair) => Cell][] = [
    ['Repair', repairNumber],
    ['Status', repair => STATUS_LABELS[repair.status]],
    ['Severity', repair => RATING_LABELS[repair.severity]],
    ['Line', repair => repair.lineName],
    ['Voltage (kV)', repair => repair.lineId && records.get('lines', repair.lineId)?.voltageKv],
    // "Pole 007" and not "007", which Excel would turn into 7.
    ['Asset', assetLabel],
    ['Latitude', repair => repair.assetLat],
    ['Longitude', repair => repair.assetLon],
    ['Finding', repair => ITEM_LABELS[repair.item]],
    ['Finding note', repair => repair.note],
    ['Found', repair => moment(repair.createdAt)],
    ['Found by', repair => member(repair.reporterId)?.name],
    ['Due', repair => moment(repair.dueAt)],
    ['Assigned', repair => moment(repair.assignedAt)],
    ['Assigned by', repair => member(repair.assignedBy)?.name],
    ['Assigned to', repair => member(repair.assigneeId)?.name],
    ['Crew', repair => member(repair.assigneeId)?.crew],
    ['On hold for', repair => repair.holdReason && HOLD_LABELS[repair.holdReason]],
    ['Done', repair => moment(repair.doneAt)],
    ['Done by', repair => (repair.doneAt === null ? null : member(repair.assigneeId)?.name)],
    ['Done note', repair => repair.doneNote],
    ['Verified', repair => moment(repair.verifiedAt)],
    ['Verified by', repair => member(repair.verifiedBy)?.name],
    ['Found photos', repair => repair.photoIds.length],
    ['Repaired photos', repair => repair.donePhotoIds.length],
    ['Time zone', repair => `UTC${dayjs(repair.createdAt).format('Z')}`]
  ]
  const table = {
    data: repairs.map(repair => columns.map(([, cellOf]) => cellOf(repair))),
    fields: columns.map(([heading]) => heading)
  }

  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA })
}
