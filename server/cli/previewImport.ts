import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'

import {
  ENCODING_LABELS,
  ENCODINGS,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type Columns,
  type ImportChoices,
  type Preview
} from '@pli/domain/api/imports'
import Papa from 'papaparse'

import { readApart } from '../import/readApart'
import { readLabel, readVoltage, type Reading } from '../import/readCells'
import { cleanCell, quote } from '../import/table'

type Options = Pick<ImportChoices, 'axes' | 'encoding' | 'far' | 'order' | 'sheet'> & {
  column?: string[]
  kv?: string
  line?: string
}

const LISTED_PROBLEMS = 20
const PRINTED_FIELDS = ['line', 'kv', 'number', 'lat', 'lon']

function parseColumns(pairs: readonly string[]): Columns {
  const entries = pairs.map(pair => {
    const field = IMPORT_FIELDS.poles.find(each => pair.startsWith(`${each}=`))
    if (!field) throw new Error(`--column takes FIELD=HEADER, where FIELD is one of ${IMPORT_FIELDS.poles.join(', ')}.`)

    return [field, pair.slice(field.length + 1)]
  })

  return Object.fromEntries(entries)
}

function valueOf<T>(option: string, { problem, value }: Reading<T>): T {
  if (problem !== undefined) throw new Error(`${option}: ${problem}`)

  return value
}

function checkReadable({
  lines,
  obstacle,
  overrulings = [],
  problemCount,
  problems,
  rowWord,
  spellings
}: Preview): void {
  if (!obstacle && problemCount === 0) return
  const listed = problems.slice(0, LISTED_PROBLEMS).map(({ message, row }) => `${rowWord} ${row}: ${message}`)
  const rest = problemCount - listed.length
  const isAboutColumns = (lines.length === 0 && !spellings) || obstacle?.includes('column')
  const causes = [
    obstacle,
    ...listed.filter(problem => !obstacle?.startsWith(problem)),
    rest > 0 && `${rest} more cannot be read.`,
    isAboutColumns &&
      `Choose a column with --column FIELD=HEADER (${IMPORT_FIELDS.poles.join(', ')}); an empty HEADER means none.`,
    overrulings.includes('axes') && 'Give --axes swapped to read them the other way round, or --axes as-written.',
    overrulings.includes('far') && '--far keep takes a far pole as it is written.',
    ...(spellings ? ENCODINGS.map(each => `--encoding ${each} for ${ENCODING_LABELS[each]}: ${spellings[each]}`) : [])
  ]
  throw new Error(causes.filter(Boolean).join('\n'))
}

/** Prints the poles that the app's preview would show. What was assumed goes to the standard error. */
export async function previewImport(file: string, { column = [], kv, line, ...rest }: Options): Promise<void> {
  const givenName = line === undefined ? undefined : valueOf('--line', readLabel('line', cleanCell(line)))
  const givenKv = kv === undefined ? undefined : valueOf('--kv', readVoltage(kv))
  const choices = { ...parseColumns(column), ...rest }
  // One byte past the limit is enough to refuse the file.
  const preview = await readApart(await buffer(createReadStream(file, { end: IMPORT_LIMITS.bytes })), choices)
  checkReadable(preview)

  const { lines, notes, overrulings } = preview
  const unrated = lines.find(each => each.voltageKv === null)
  const missing = [
    !givenName && lines[0]!.name === null && 'The file names no line. Give --line NAME or --column line=HEADER.',
    !givenKv &&
      unrated &&
      `The file gives no voltage${unrated.name ? ` for ${quote(unrated.name)}` : ''}. Give --kv N or --column kv=HEADER.`
  ].filter(Boolean)
  if (missing.length > 0) throw new Error(missing.join('\n'))
  if (givenName && lines[0]!.name !== null)
    notes.push('--line is not used, since the file names its lines. --column line= ignores those.')
  if (givenKv && !unrated) notes.push('--kv is not used, since the file gives voltages. --column kv= ignores those.')

  if (overrulings?.includes('order') && rest.order !== 'file') notes.push("--order file keeps the file's order.")

  const data = lines.flatMap(({ name, poles, voltageKv }) =>
    poles.map(pole => [name ?? givenName, voltageKv ?? givenKv, ...pole])
  )
  for (const note of notes) process.stderr.write(`${note}\n`)
  process.stdout.write(`${Papa.unparse({ data, fields: PRINTED_FIELDS }, { escapeFormulae: true, newline: '\n' })}\n`)
}
