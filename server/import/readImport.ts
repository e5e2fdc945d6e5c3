import { Refusal } from '@pli/domain/api/errors'
import {
  checkImportSize,
  IMPORT_FORMATS,
  IMPORT_LIMITS,
  type Columns,
  type ImportChoices,
  type ImportedPoint,
  type Preview
} from '@pli/domain/api/imports'

import { cellsOf, chooseColumns } from './chooseColumns'
import { readTable } from './formats/readTable'
import { believeGeometry } from './geometry/believeGeometry'
import { checkAxes, checkProjection } from './geometry/checkCoordinates'
import { headersFor } from './headers'
import { readPoles, readSubstations, type Assets, type Site } from './readAssets'
import { splitPoints } from './splitPoints'
import { checkCount, quote, refuseFile, type Table } from './table'

const EXAMPLE_ROWS = 3
const ENCODING_QUESTION =
  'The file is not Unicode and does not name its encoding. Choose the encoding that spells its names right, or save the file as CSV UTF-8.'
const NO_TABLE: Table = { headers: [], isMap: false, notes: [], rows: [] }

function examplesOf(table: Table, header: string): string {
  const cells = cellsOf({ ...table, rows: table.rows.slice(0, EXAMPLE_ROWS) }, header)

  return [...new Set(cells.filter(Boolean))].map(quote).join(', ')
}

/** Repeats are often a sign of the wrong column, so this names one that would do. */
function suggestNumbers(table: Table, columns: Columns): string {
  const unused = table.headers.filter(header => !Object.values(columns).includes(header))
  const better = headersFor('number', unused).find(header => new Set(cellsOf(table, header)).size === table.rows.length)

  return better ? ` The column ${quote(better)} has no repeats: choose it if it holds the pole numbers.` : ''
}

function findObstacle(table: Table, columns: Columns, { conflicts, lines, substations }: Assets): string | null {
  const [conflict] = conflicts
  if (conflict) {
    const hint = columns.number && conflict.message.startsWith('Duplicate') ? suggestNumbers(table, columns) : ''

    return `${table.isMap ? 'Feature' : 'Row'} ${conflict.row}: ${conflict.message} Correct the file or the columns.${hint}`
  }

  return lines.length + substations.length === 0 ? 'None of the rows can be read. Check the columns.' : null
}

function pointsOf(sites: readonly Site[]): ImportedPoint[] {
  return sites.map(({ label, lat, lon }) => [label, lat, lon])
}

function idsOf(sites: readonly Site[]): string[] | undefined {
  return sites.some(site => site.id) ? sites.map(site => site.id) : undefined
}

/** Reads a file of poles or substations, and saves nothing. Throws a `Refusal` if no choice could help. */
export async function readImport(bytes: Buffer, choices: ImportChoices): Promise<Preview> {
  checkImportSize(bytes.length)
  const { spellings, table: read } = await readTable(bytes, choices).catch((error: unknown) => {
    // The parsers report damage with errors of their own.
    throw error instanceof Refusal
      ? error
      : new Refusal('bad_file', { message: `This file is damaged. Save it again as ${IMPORT_FORMATS}.` })
  })
  const table = splitPoints(read ?? NO_TABLE)
  const { headers, isMap, notes, rows, sheet = null, sheets = [] } = table
  checkCount(rows.length, 'rows')
  if (read && rows.length === 0 && sheets.length < 2) refuseFile('This file has no rows below its header.')

  const { axes, far, kind = 'poles', order } = choices
  const { columns, question } = chooseColumns(table, kind, choices)
  const { lat, lon, number } = columns
  const projection = lat && lon ? checkProjection(table, { lat, lon }) : undefined
  const swap = lat && lon && !projection ? checkAxes(table, { lat, lon }) : undefined
  const outline: Preview = {
    columns,
    examples: headers.map(header => examplesOf(table, header)),
    headers,
    isLegacyText: !!spellings,
    kind,
    lines: [],
    notes,
    obstacle: read ? (projection ?? (axes ? undefined : swap) ?? question ?? null) : ENCODING_QUESTION,
    overrulings: swap || axes ? ['axes'] : [],
    problemCount: 0,
    problems: [],
    rowWord: isMap ? 'Feature' : 'Row',
    sheet,
    sheets,
    spellings,
    substations: []
  }
  if (outline.obstacle) return outline

  const asRead = (kind === 'poles' ? readPoles : readSubstations)(
    table,
    axes === 'swapped' ? { ...columns, lat: lon, lon: lat } : columns
  )
  const isNumbered = !!number && cellsOf(table, number).some(Boolean)
  const assets = believeGeometry(asRead, { far, isNumbered, order, rowWord: outline.rowWord })
  const problems = [...assets.conflicts, ...assets.problems].sort((a, b) => a.row - b.row)

  return {
    ...outline,
    // The app tells by this that the numbers are only a count.
    columns: kind === 'poles' && !isNumbered ? { ...columns, number: '' } : columns,
    lines: assets.lines.map(line => ({ ...line, ids: idsOf(line.poles), poles: pointsOf(line.poles) })),
    notes: [...notes, ...assets.notes],
    obstacle: findObstacle(table, columns, assets),
    overrulings: [...outline.overrulings!, ...assets.overrulings],
    problemCount: problems.length,
    problems: problems.slice(0, IMPORT_LIMITS.listedProblems),
    substationIds: idsOf(assets.substations),
    substations: pointsOf(assets.substations)
  }
}
