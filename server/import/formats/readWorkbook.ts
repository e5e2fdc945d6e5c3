import { Refusal } from '@pli/domain/errors'
import { IMPORT_LIMITS } from '@pli/domain/imports'
import { megabytes } from '@pli/domain/limits'
import { unzipSync } from 'fflate'
import readExcelFile from 'read-excel-file/universal'

import { namesCoordinates } from '../headers'
import { quote, refuseFile, type Table } from '../table'
import { fromGrid, toRow } from './fromGrid'

/** The reader inflates each part into a buffer of its declared size, so the declared sizes bound its memory. */
function checkArchive(bytes: Uint8Array): void {
  const names: string[] = []
  let size = 0
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      names.push(name)
      size += originalSize

      return false
    }
  })
  if (size > IMPORT_LIMITS.unzippedBytes) {
    const limit = megabytes(IMPORT_LIMITS.unzippedBytes)
    throw new Refusal('too_large', {
      message: `This file unzips to more than the limit of ${limit}. Save the sheet as CSV.`
    })
  }
  if (names.some(name => name.endsWith('.kml'))) refuseFile('This is a KMZ archive. Save it as KML and choose that.')
  if (!names.includes('xl/workbook.xml'))
    refuseFile('This archive is not an XLSX workbook. Save the table as XLSX or CSV.')
}

/** A spreadsheet turns "3-12" into a date, and the number is lost. The mark makes that a bad row. */
function textOf(cell: unknown): string {
  if (cell instanceof Date) return '#DATE!'

  return typeof cell === 'string' || typeof cell === 'number' || typeof cell === 'boolean' ? String(cell) : ''
}

export async function readWorkbook(bytes: Uint8Array, chosenSheet: string | undefined): Promise<Table> {
  checkArchive(bytes)
  const tables = (await readExcelFile(new Blob([Uint8Array.from(bytes)])))
    .map(({ data, sheet }) => ({
      ...fromGrid(data.flatMap((cells, index) => toRow(cells.map(textOf), index + 1) ?? [])),
      sheet
    }))
    .filter(table => table.headers.length > 0)
  const sheets = tables.map(table => table.sheet)
  if (sheets.length === 0) refuseFile('This workbook is empty.')
  const located = tables.filter(table => namesCoordinates(table.headers))
  const table = chosenSheet ? tables.find(each => each.sheet === chosenSheet) : (located[0] ?? tables[0])
  if (!table) refuseFile(`There is no sheet ${quote(chosenSheet!)}. The sheets are ${sheets.map(quote).join(', ')}.`)
  const others = located.filter(each => each !== table).map(each => quote(each.sheet))
  if (others.length > 0)
    table.notes.push(`Only the sheet ${quote(table.sheet)} is read. Import ${others.join(', ')} separately.`)

  return { ...table, sheets }
}
