import Papa from 'papaparse'

import { namesCoordinates, namesPoint } from '../headers'
import { checkCount, refuseFile, type Row, type Table } from '../table'
import { fromGrid, HEADER_DEPTH, toRow } from './fromGrid'

const DELIMITERS = ['\t', ';', ',', '|']
const HEAD_LENGTH = 64 * 1024

/** The one that splits the header. Papa Parse's own guess is misled by titles and decimal commas, so it comes second. */
function findDelimiter(text: string): string {
  const head = text.slice(0, HEAD_LENGTH)
  const splitting = (isHeader: (cells: string[]) => boolean) =>
    DELIMITERS.find(delimiter => Papa.parse<string[]>(head, { delimiter, preview: HEADER_DEPTH }).data.some(isHeader))

  return (
    splitting(namesCoordinates) ??
    splitting(namesPoint) ??
    Papa.parse(head, { preview: HEADER_DEPTH, skipEmptyLines: true }).meta.delimiter
  )
}

export function readCsv(anyLineEnds: string): Table {
  const text = anyLineEnds.replace(/\r\n?/g, '\n')
  const grid: Row[] = []
  const widths = new Map<number, number>()
  let number = 0
  Papa.parse<string[]>(text, {
    chunkSize: 1024 * 1024,
    delimiter: findDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      const row = toRow(data, ++number)
      if (errors.length > 0) {
        refuseFile(`Row ${number} has a quotation mark out of place, so the rows after it cannot be told apart.`)
      }
      if (!row) return
      checkCount(grid.push(row) - HEADER_DEPTH, 'rows')
      widths.set(number, data.length)
    }
  })

  const table = fromGrid(grid)
  // A separator inside an unquoted value moves every value after it into the wrong column.
  const firstNumber = table.rows[0]?.number ?? 0
  const width = widths.get(grid.findLast(row => row.number < firstNumber)?.number ?? firstNumber) ?? 0
  for (const row of table.rows.filter(({ cells }) => cells.length > width)) {
    row.fault = `It has ${row.cells.length} values for ${width} columns. Put quotation marks around a value that holds the separator.`
  }

  return table
}
