import Papa from 'papaparse'

import type { Records } from '../../sync/records'
import type { Repair } from '../records'
import { columnsOf, type Column } from './columns'
import { localTime, offsetLabel, type Reader } from './localTime'

/** Where numbers have a decimal comma, Excel expects semicolons between the columns. */
export type Separator = ',' | ';'

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff'

/** Papa Parse's own pattern misses a formula that runs over several lines. A number such as -77,5 is no formula. */
const FORMULA = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/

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
    const value = column.value(repair)

    return typeof value === 'number' && separator === ';' ? String(value).replace('.', ',') : value
  }

  const table = {
    data: repairs.map(repair => [
      ...columns.map(column => cellOf(repair, column, localTime)),
      ...times.map(column => cellOf(repair, column, offsetLabel))
    ]),
    fields: [...columns.map(column => column.heading), ...times.map(column => `${column.heading} offset`)]
  }

  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter: separator, escapeFormulae: FORMULA })
}
