import { writeCsv, type Separator } from '../../csv'
import type { Records } from '../../sync/records'
import type { Repair } from '../records'
import { columnsOf, type Column } from './columns'
import { localTime, offsetLabel, type Reader } from './localTime'

/** One row for each repair, in the order given. Times are local, and the last columns give each one's UTC offset. */
export function repairsCsv(records: Records, repairs: readonly Repair[], reader: Reader, separator: Separator): string {
  const { now, zone } = reader
  const columns = columnsOf(records, now, zone.name)
  const times = columns.filter(column => 'time' in column)

  function cellOf(repair: Repair, column: Column, writeTime: typeof localTime) {
    if ('time' in column) {
      const at = column.time(repair)

      return at ? writeTime(at, zone) : null
    }

    return column.value(repair)
  }

  const rows = repairs.map(repair => [
    ...columns.map(column => cellOf(repair, column, localTime)),
    ...times.map(column => cellOf(repair, column, offsetLabel))
  ])

  return writeCsv(
    [...columns.map(column => column.heading), ...times.map(column => `${column.heading} offset`)],
    rows,
    separator
  )
}
