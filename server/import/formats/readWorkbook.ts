import { Refusal } from '@pli/domain/api/errors'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { formatValue, readXlsx, type CellValue, type Sheet } from 'hucre'

import { namesCoordinates, namesPoint } from '../headers'
import { quote, refuseFile, type Table } from '../table'
import { fromGrid, toRow } from './fromGrid'

const SHEET_LIST = 'xl/_rels/workbook.xml.rels'
const TOO_SPREAD = 'A sheet spans more than the limit of 20 million cells. Copy the table to a new workbook.'
/** A format for whole numbers, such as 000, which shows 7 as 007. */
const WHOLE_FORMAT = /^[^.,%#?+]*0[^.,%#?+]*$/

/** fflate holds each part to its declared size, where the reader's own unzipping would go up to 2 GB. */
function repack(bytes: Uint8Array): Uint8Array {
  const parts = unzipSync(bytes)
  // The reader throws at a sheet that is only a chart. Called a worksheet, it reads as an empty one.
  const sheetList = strFromU8(parts[SHEET_LIST]!).replaceAll('/chartsheet"', '/worksheet"')

  return zipSync({ ...parts, [SHEET_LIST]: strToU8(sheetList) }, { level: 0 })
}

/** A spreadsheet turns "3-12" into a date, and the number is lost. The mark makes that a bad row. */
function textOf(value: CellValue, format = ''): string {
  if (value instanceof Date) return '#DATE!'

  return Number.isInteger(value) && WHOLE_FORMAT.test(format) ? formatValue(value, format) : String(value ?? '')
}

function readSheet({ cells, name, rows }: Sheet) {
  const grid = rows.flatMap((values, row) => {
    const texts = values.map((value, column) => textOf(value, cells?.get(`${row},${column}`)?.style?.numFmt))

    return toRow(texts, row + 1) ?? []
  })

  return { ...fromGrid(grid), sheet: name }
}

export async function readWorkbook(bytes: Uint8Array, chosenSheet: string | undefined): Promise<Table> {
  const workbook = await readXlsx(repack(bytes), { readStyles: true }).catch((error: Error) => {
    throw /over the \d+ limit/.test(error.message) ? new Refusal('too_large', { message: TOO_SPREAD }) : error
  })
  const tables = workbook.sheets.map(readSheet).filter(table => table.headers.length > 0)
  const sheets = tables.map(table => table.sheet)
  if (sheets.length === 0) refuseFile('This workbook is empty.')
  const located = tables.filter(({ headers }) => namesCoordinates(headers) || namesPoint(headers))
  const table = chosenSheet
    ? tables.find(each => each.sheet === chosenSheet)
    : (located.find(each => namesCoordinates(each.headers)) ?? located[0] ?? tables[0])
  if (!table) refuseFile(`There is no sheet ${quote(chosenSheet!)}. The sheets are ${sheets.map(quote).join(', ')}.`)
  const others = located.filter(each => each !== table).map(each => quote(each.sheet))
  if (others.length > 0)
    table.notes.push(`Only the sheet ${quote(table.sheet)} is read. Import ${others.join(', ')} separately.`)

  return { ...table, sheets }
}
