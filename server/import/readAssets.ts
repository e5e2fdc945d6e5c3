import {
  nameKey,
  type Columns,
  type ImportedLine,
  type ImportedPoint,
  type ImportField,
  type Preview
} from '@pli/domain/api/imports'
import { poleNumberKey } from '@pli/domain/assets/poleRules'
import { isNullIsland } from '@pli/domain/location/geo'

import { cellsOf } from './chooseColumns'
import { readCoordinate, readLabel, readVoltage } from './readCells'
import { checkCount, quote, type Table } from './table'

export type Assets = Pick<Preview, 'lines' | 'notes' | 'problems' | 'substations'> & {
  /** Rows that claim an earlier row's number or name, or contradict its voltage. Nothing says which is right. */
  conflicts: Preview['problems']
}

type Group = { line: ImportedLine; rowOf: Map<string, number>; rowCount: number; voltageRow: number }

/** Each field's cells, unless it has no column or an empty one. */
function readColumns(table: Table, columns: Columns): Partial<Record<ImportField, string[]>> {
  const entries = Object.entries(columns).map(
    ([field, header]) => [field, header ? cellsOf(table, header) : []] as const
  )

  return Object.fromEntries(entries.filter(([, cells]) => cells.some(cell => cell !== '')))
}

function readPoint(field: 'name' | 'number', label: string, latText = '', lonText = ''): ImportedPoint | string {
  const [name, lat, lon] = [readLabel(field, label), readCoordinate('lat', latText), readCoordinate('lon', lonText)]
  const problem = lat.problem ?? lon.problem ?? name.problem
  if (problem !== undefined) return problem
  const place = { lat: lat.value!, lon: lon.value! }

  return isNullIsland(place)
    ? 'The position is 0, 0, which means that none was recorded.'
    : [name.value!, place.lat, place.lon]
}

export function readSubstations(table: Table, columns: Columns): Assets {
  checkCount(table.rows.length, 'substations')
  const cells = readColumns(table, columns)
  const assets: Assets = { conflicts: [], lines: [], notes: [], problems: [], substations: [] }
  const rowOf = new Map<string, number>()
  for (const [index, { fault, number: row }] of table.rows.entries()) {
    const point = fault ?? readPoint('name', cells.name?.[index] ?? '', cells.lat?.[index], cells.lon?.[index])
    if (typeof point === 'string') {
      assets.problems.push({ message: point, row })
      continue
    }
    const first = rowOf.get(nameKey(point[0]))
    if (first)
      assets.conflicts.push({ message: `Duplicate substation name ${quote(point[0])}, first in row ${first}.`, row })
    else rowOf.set(nameKey(point[0]), row)
    assets.substations.push(point)
  }

  return assets
}

export function readPoles(table: Table, columns: Columns): Assets {
  const cells = readColumns(table, columns)
  const assets: Assets = { conflicts: [], lines: [], notes: [], problems: [], substations: [] }
  const groups = new Map<string, Group>()
  if (!cells.number) assets.notes.push('The poles are numbered in file order, for lack of numbers.')
  // Programs that hold every number as a decimal write pole 12 as 12.0.
  if (cells.number?.every(number => /^(\d+[.,]0)?$/.test(number)))
    cells.number = cells.number.map(number => number.slice(0, -2))

  function groupOf(name: string | null): Group {
    const key = nameKey(name ?? '')
    if (!groups.has(key))
      groups.set(key, { line: { name, poles: [], voltageKv: null }, rowCount: 0, rowOf: new Map(), voltageRow: 0 })
    checkCount(groups.size, 'lines')

    return groups.get(key)!
  }

  /** Returns why the row is left out, if it is. */
  function readRow(index: number, row: number): string | undefined {
    const name = cells.line && readLabel('line', cells.line[index]!)
    if (name?.problem) return name.problem
    const group = groupOf(name?.value ?? null)
    // A bad row keeps its place in the count, so that mending it later renumbers nothing.
    const number = cells.number?.[index] ?? String(++group.rowCount)
    const point = readPoint('number', number, cells.lat?.[index], cells.lon?.[index])
    if (typeof point === 'string') return point
    const voltage = cells.kv?.[index] ? readVoltage(cells.kv[index]) : undefined
    if (voltage?.problem) return voltage.problem

    const { line, rowOf } = group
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
    line.poles.push(point)

    return undefined
  }

  for (const [index, { fault, number: row }] of table.rows.entries()) {
    const message = fault ?? readRow(index, row)
    if (message) assets.problems.push({ message, row })
  }
  assets.lines = [...groups.values()].map(group => group.line).filter(line => line.poles.length > 0)

  return assets
}
