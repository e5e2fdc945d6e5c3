import {
  FIELD_LABELS,
  IMPORT_FIELDS,
  nameKey,
  ORDER_HEADER,
  type Columns,
  type ImportChoices,
  type ImportField,
  type ImportKind
} from '@pli/domain/api/imports'

import { headersFor } from './headers'
import { quote, type Table } from './table'

const LISTED_HEADERS = 30

export function cellsOf({ headers, rows }: Table, header: string): string[] {
  const index = headers.indexOf(header)

  return rows.map(row => row.cells[index] ?? '')
}

function listHeaders({ headers }: Table): string {
  return headers.slice(0, LISTED_HEADERS).map(quote).join(', ') + (headers.length > LISTED_HEADERS ? '…' : '')
}

/** Settles which column holds each field. The question, if there is one, is the first thing that only the user knows. */
export function chooseColumns(
  table: Table,
  kind: ImportKind,
  choices: ImportChoices
): { columns: Columns; question: string | undefined } {
  const { folderHeader, headers, isMap, pointHeader, rows } = table
  const filled = headers.filter(
    (header, index) => header !== pointHeader && header !== ORDER_HEADER && rows.some(row => row.cells[index])
  )
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind]
  const columns: Columns = {}
  const questions: string[] = []
  const find = (chosen: string) =>
    headers.find(header => header === chosen) ?? headers.find(header => nameKey(header) === nameKey(chosen))
  const free = filled.filter(header => !fields.some(field => choices[field] && find(choices[field]) === header))

  for (const field of fields) {
    const [chosen, label] = [choices[field], FIELD_LABELS[field].toLowerCase()]
    const own = isMap || pointHeader ? { lat: headers[0], lon: headers[1] }[field as string] : undefined
    const candidates = own ? [own] : headersFor(field, free)
    if (chosen !== undefined) {
      columns[field] = chosen && find(chosen)
      if (columns[field] === undefined)
        questions.push(`No column is called ${quote(chosen)}. The columns are ${listHeaders(table)}.`)
    } else if (candidates.length > 1 && field !== 'id') {
      questions.push(
        `Both ${quote(candidates[0]!)} and ${quote(candidates[1]!)} could hold the ${label}. Choose its column.`
      )
    } else {
      columns[field] = candidates[0] ?? (field === 'line' ? free.find(header => header === folderHeader) : undefined)
    }
  }

  // One column may be both the number and the utility's id.
  const used = Object.values({ ...columns, id: undefined }).filter(header => !!header)
  const twice = used.find((header, index) => used.indexOf(header) < index)
  if (twice) questions.push(`The column ${quote(twice)} is chosen for two things.`)
  const ask = (field: ImportField, alternative = '') =>
    questions.push(
      `Choose the column that holds the ${FIELD_LABELS[field].toLowerCase()}${alternative}. The columns are ${listHeaders(table)}.`
    )
  for (const field of ['lat', 'lon', 'name'] as const) if (fields.includes(field) && !columns[field]) ask(field)
  if (kind === 'poles' && columns.number === undefined) {
    // In a table, a column that is left over is more likely the number than not.
    if (isMap || filled.every(header => used.includes(header))) columns.number = ''
    else ask('number', ', or none to number the poles in file order')
  }

  return { columns, question: questions[0] }
}
