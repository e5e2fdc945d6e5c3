import { distinctHeaders, namesCoordinates, namesPoint } from './headers'
import { splitPoint } from './parseCoordinate'
import { quote, type Table } from './table'

const SAMPLE_ROWS = 50
const PRECISE = /^(SRID|(MULTI)?POINT)|°|\d[.,]\d\d.*\d[.,]\d\d/i
const LON_FIRST = /(^|[^a-z])(lo?ng?.*lat|x\W*y($|[^a-z]))/i

/** Gives a table that has each position in one cell a latitude and a longitude column, first, as a map file has them. */
export function splitPoints(table: Table): Table {
  const { headers, isMap, rows } = table
  if (isMap || namesCoordinates(headers)) return table
  const sample = rows.filter(row => !row.fault).slice(0, SAMPLE_ROWS)
  const holding = (isPoint: (cell: string, header: string) => boolean) =>
    headers.find((header, index) => {
      const points = sample
        .map(({ cells }) => cells[index] ?? '')
        .filter(cell => splitPoint(cell) && isPoint(cell, header))

      return points.length > sample.length / 2
    })
  // Under another header, only a position's precision tells it from any two numbers.
  const pointHeader = holding((_, header) => namesPoint([header, ''])) ?? holding(cell => PRECISE.test(cell))
  if (!pointHeader) return table
  const index = headers.indexOf(pointHeader)
  const isLonFirst = LON_FIRST.test(pointHeader)

  return {
    ...table,
    headers: distinctHeaders([`${pointHeader} (latitude)`, `${pointHeader} (longitude)`, ...headers]),
    pointHeader,
    rows: rows.map(({ cells, fault, number }) => {
      const point = splitPoint(cells[index] ?? '', isLonFirst)
      const unread = point ? undefined : `${quote(cells[index] ?? '')} is not a latitude and a longitude.`

      return { cells: [...(point ?? ['', '']), ...cells], fault: fault ?? unread, number }
    })
  }
}
