import { Refusal } from '@pli/domain/api/errors'
import { checkImportSize, IMPORT_LIMITS, type Columns, type ImportChoices, type Preview } from '@pli/domain/api/imports'

import { checkCoordinates } from './checkCoordinates'
import { checkSpelling } from './checkSpelling'
import { cellsOf, chooseColumns } from './chooseColumns'
import { readTable } from './formats/readTable'
import { headersFor } from './headers'
import { readPoles, readSubstations, type Assets } from './readAssets'
import { checkCount, quote, refuseFile, type Table } from './table'

const EXAMPLE_ROWS = 3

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

/** Reads a file of poles or substations, and saves nothing. Throws a `Refusal` if no choice of columns could help. */
export async function readImport(bytes: Buffer, choices: ImportChoices): Promise<Preview> {
  checkImportSize(bytes.length)
  const table = await readTable(bytes, choices).catch((error: unknown) => {
    // The parsers report damage with errors of their own.
    throw error instanceof Refusal
      ? error
      : new Refusal('bad_file', { message: 'This file is damaged. Save it again as CSV, XLSX, GeoJSON or KML.' })
  })
  const { headers, isLegacyText = false, isMap, notes, rows, sheet = null, sheets = [] } = table
  checkCount(rows.length, 'rows')
  if (rows.length === 0 && sheets.length < 2) refuseFile('This file has no rows below its header.')

  const kind = choices.kind ?? 'poles'
  const { columns, question } = chooseColumns(table, kind, choices)
  const examples = headers.map(header => examplesOf(table, header))
  const outline = {
    columns,
    examples,
    headers,
    isLegacyText,
    kind,
    notes,
    rowWord: isMap ? 'Feature' : 'Row',
    sheet,
    sheets
  } as const
  const obstacle = (columns.lat && columns.lon && checkCoordinates(table, columns.lat, columns.lon)) || question
  if (obstacle) return { ...outline, lines: [], obstacle, problemCount: 0, problems: [], substations: [] }

  const assets = (kind === 'poles' ? readPoles : readSubstations)(table, columns)
  const problems = [...assets.conflicts, ...assets.problems].sort((a, b) => a.row - b.row)

  return {
    ...outline,
    lines: assets.lines,
    notes: [...notes, ...assets.notes],
    obstacle:
      (isLegacyText && !choices.encoding && checkSpelling(table, columns)) || findObstacle(table, columns, assets),
    problemCount: problems.length,
    problems: problems.slice(0, IMPORT_LIMITS.listedProblems),
    substations: assets.substations
  }
}
