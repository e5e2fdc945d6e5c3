import { nameKey, ORDER_HEADER, type Columns, type ImportField, type Preview } from '@pli/domain/api/imports'
import { poleNumberKey } from '@pli/domain/assets/poleRules'
import { utilityIdSchema } from '@pli/domain/assets/schemas'
import { isNullIsland, type Point } from '@pli/domain/location/geo'

import { cellsOf } from './chooseColumns'
import { readCoordinate, readLabel, readVoltage } from './readCells'
import { checkCount, quote, type Table } from './table'

/** A pole or substation as a row gives it. `id` is empty, and `order` NaN, if the row states none. */
export type Site = Point & { id: string; label: string; order: number; row: number }

export type ReadLine = { name: string | null; poles: Site[]; voltageKv: number | null }

export type Assets = Pick<Preview, 'notes' | 'problems'> & {
  /** Rows that claim an earlier row's number or name, or contradict its voltage. Nothing says which is right. */
  conflicts: Preview['problems']
  lines: ReadLine[]
  substations: Site[]
}

type Cells = Partial<Record<ImportField | 'order', string[]>>
type Group = { line: ReadLine; rowOf: Map<string, number>; rowCount: number; voltageRow: number }

/** Each field's cells, unless it has no column or an empty one. */
function readColumns(table: Table, columns: Columns): Cells {
  const entries = Object.entries({ ...columns, order: ORDER_HEADER }).map(
    ([field, header]) => [field, header ? cellsOf(table, header) : []] as const
  )

  return Object.fromEntries(entries.filter(([, cells]) => cells.some(cell => cell !== '')))
}

function readSite(field: 'name' | 'number', label: string, cells: Cells, index: number, row: number): Site | string {
  const name = readLabel(field, label)
  const [lat, lon] = [readCoordinate('lat', cells.lat?.[index] ?? ''), readCoordinate('lon', cells.lon?.[index] ?? '')]
  const problem = lat.problem ?? lon.problem ?? name.problem
  if (problem !== undefined) return problem
  const [id, order] = [cells.id?.[index] ?? '', Number(cells.order?.[index] || NaN)]
  const site = { id, label: name.value!, lat: lat.value!, lon: lon.value!, order, row }

  return isNullIsland(site) ? 'The position is 0, 0, which means that none was recorded.' : site
}

/** An id must name one asset, and a spreadsheet may have rounded it to 1.2E+15. Gives a note if any is dropped. */
function dropUnfitIds(lists: readonly Site[][]): string[] {
  const unfit = lists.flatMap(sites => {
    const counts = new Map<string, number>()
    for (const { id } of sites) if (id) counts.set(poleNumberKey(id), (counts.get(poleNumberKey(id)) ?? 0) + 1)
    const isFit = (id: string) =>
      counts.get(poleNumberKey(id)) === 1 && !/^#|^\d[.,]\d+E\+\d+$/i.test(id) && utilityIdSchema.safeParse(id).success

    return sites.filter(({ id }) => id && !isFit(id))
  })
  const example = unfit[0] && quote(unfit[0].id)
  for (const site of unfit) site.id = ''

  return example ? [`Asset IDs that repeat or cannot be read, such as ${example}, are not used (${unfit.length}).`] : []
}

/**
 * A name that stands only in its line's first row, as merged cells save it, goes for the rows below. A gap among rows
 * that each name their line stays a gap.
 */
function fillDown(names: readonly string[]): string[] {
  let carried = ''

  return names.map((name, index) => {
    if (name) carried = name === names[index - 1] ? '' : name

    return name || carried
  })
}

export function readSubstations(table: Table, columns: Columns): Assets {
  checkCount(table.rows.length, 'substations')
  const cells = readColumns(table, columns)
  const assets: Assets = { conflicts: [], lines: [], notes: [], problems: [], substations: [] }
  const rowOf = new Map<string, number>()
  for (const [index, { fault, number: row }] of table.rows.entries()) {
    const site = fault ?? readSite('name', cells.name?.[index] ?? '', cells, index, row)
    if (typeof site === 'string') {
      assets.problems.push({ message: site, row })
      continue
    }
    const first = rowOf.get(nameKey(site.label))
    if (first)
      assets.conflicts.push({ message: `Duplicate substation name ${quote(site.label)}, first in row ${first}.`, row })
    else rowOf.set(nameKey(site.label), row)
    assets.substations.push(site)
  }

  return { ...assets, notes: dropUnfitIds([assets.substations]) }
}

export function readPoles(table: Table, columns: Columns): Assets {
  const cells = readColumns(table, columns)
  const assets: Assets = { conflicts: [], lines: [], notes: [], problems: [], substations: [] }
  const groups = new Map<string, Group>()
  if (!cells.number) assets.notes.push('The poles are numbered in file order, for lack of numbers.')
  // Programs that hold every number as a decimal write pole 12 as 12.0. An export has them as they are stored.
  if (!cells.order && cells.number?.every(number => /^(\d+[.,]0)?$/.test(number)))
    cells.number = cells.number.map(number => number.slice(0, -2))
  const names = table.isMap ? cells.line : cells.line && fillDown(cells.line)
  if (names?.some((name, index) => name !== cells.line![index] && !table.rows[index]!.fault))
    assets.notes.push('A row with no line name belongs to the line that is named above it.')
  if (names && columns.line === table.folderHeader) assets.notes.push('Each folder is read as a line.')

  function groupOf(name: string | null): Group {
    const key = nameKey(name ?? '')
    if (!groups.has(key))
      groups.set(key, { line: { name, poles: [], voltageKv: null }, rowCount: 0, rowOf: new Map(), voltageRow: 0 })
    checkCount(groups.size, 'lines')

    return groups.get(key)!
  }

  /** Returns why the row is left out, if it is. */
  function readRow(index: number, row: number): string | undefined {
    const name = names && readLabel('line', names[index]!)
    if (name?.problem) return name.problem
    const group = groupOf(name?.value ?? null)
    // A bad row keeps its place in the count, so that mending it later renumbers nothing.
    const number = cells.number?.[index] ?? String(++group.rowCount)
    const site = readSite('number', number, cells, index, row)
    const voltage = cells.kv?.[index] ? readVoltage(cells.kv[index]) : undefined
    const { line, rowOf } = group
    if (typeof site === 'string') return site
    if (voltage?.problem) return voltage.problem

    const first = rowOf.get(poleNumberKey(number))
    if (first)
      assets.conflicts.push({
        message: `Duplicate pole number ${quote(number)} on one line, first in row ${first}.`,
        row
      })
    else rowOf.set(poleNumberKey(number), row)
    if (voltage && line.voltageKv === null) [line.voltageKv, group.voltageRow] = [voltage.value!, row]
    if (voltage && voltage.value !== line.voltageKv) {
      const message = `The line has two voltages: ${voltage.value} kV here and ${line.voltageKv} kV in row ${group.voltageRow}.`
      assets.conflicts.push({ message, row })
    }
    line.poles.push(site)

    return undefined
  }

  for (const [index, { fault, number: row }] of table.rows.entries()) {
    const message = fault ?? readRow(index, row)
    if (message) assets.problems.push({ message, row })
  }
  assets.lines = [...groups.values()].map(group => group.line).filter(line => line.poles.length > 0)
  assets.notes.push(...dropUnfitIds(assets.lines.map(line => line.poles)))

  return assets
}
