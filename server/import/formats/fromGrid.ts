import { distinctHeaders, namesCoordinates, namesPoint } from '../headers'
import { parseCoordinate, splitPoint } from '../parseCoordinate'
import { checkCount, cleanCell, quote, type Row, type Table } from '../table'

/** How far down a header is looked for. */
export const HEADER_DEPTH = 50

const SUMMARY = /^((grand |sub)?totals?|sum|summe|average):?$/i

/** Undefined for a blank row. */
export function toRow(raw: readonly string[], number: number): Row | undefined {
  const cells = raw.map(cleanCell)
  cells.length = cells.findLastIndex(cell => cell !== '') + 1
  checkCount(cells.length, 'columns')

  return cells.length > 0 ? { cells, number } : undefined
}

function holdsCoordinates({ cells }: Row): boolean {
  const isCoordinate = (cell: string) =>
    (['lat', 'lon'] as const).some(axis => !Number.isNaN(parseCoordinate(cell, axis)))

  return cells.filter(isCoordinate).length >= 2 || cells.some(cell => splitPoint(cell))
}

/** The row that names the coordinates, or else the last one above the data. Negative if the data comes first. */
function findHeader(rows: readonly Row[]): number {
  const top = rows.slice(0, HEADER_DEPTH)
  const named = top.findIndex(row => namesCoordinates(row.cells))
  if (named >= 0) return named
  const firstPoint = top.findIndex(row => row.cells.some(cell => splitPoint(cell)))
  const aboveIt = top.findLastIndex((row, index) => index < firstPoint && namesPoint(row.cells))
  if (aboveIt >= 0) return aboveIt
  const firstData = top.findIndex(holdsCoordinates)

  return firstData < 0 ? 0 : firstData - 1
}

/** Says so of a row that is no asset's, which is clearer than naming its first bad cell. */
function withFault(row: Row): Row {
  const filled = row.cells.filter(cell => cell !== '')
  if (SUMMARY.test(filled[0]!)) return { ...row, fault: 'This looks like a row of totals. Remove it.' }
  if ((filled.length > 1 || splitPoint(filled[0]!)) && filled.some(cell => /\p{N}/u.test(cell))) return row

  return {
    ...row,
    fault: `It has no coordinates. If ${quote(filled.join(', '))} is a note or a row of units, remove it.`
  }
}

/** Finds the table in a sheet's rows, under any title. */
export function fromGrid(grid: Row[]): Table {
  const at = findHeader(grid)
  const rows = grid.slice(at + 1)
  const header = grid[at]?.cells ?? rows[0]?.cells.map(() => '') ?? []
  const skipped = grid.slice(0, Math.max(0, at)).filter(holdsCoordinates)
  const notes =
    skipped.length > 0 ? [`The table starts at row ${grid[at]!.number}. What stands above it is not read.`] : []
  const repeated = header.join()

  return {
    headers: distinctHeaders(header),
    isMap: false,
    notes,
    // Printed reports repeat their header on each page.
    rows: rows.filter(({ cells }) => cells[0] !== header[0] || cells.join() !== repeated).map(withFault)
  }
}
