import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import type { Place } from '@pli/domain/location/alerts'
import type { Fix } from '@pli/domain/location/geo'
import { replayTrace } from '@pli/domain/location/replay'
import Papa from 'papaparse'

const COLUMNS = ['t_ms', 'lat', 'lon', 'accuracy_m']
const USAGE = `Usage: npm run -s replay -- TRACE [--places FILE]
TRACE is a CSV with the columns ${COLUMNS.join(',')}. It prints the pings.
FILE is a CSV with the columns kind,name,lat,lon, where kind is hazard or job. It prints each place that is announced.`

type Row = Record<string, unknown>

function readRows(file: string): Row[] {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', file), 'utf8')

  return Papa.parse<Row>(text, { dynamicTyping: column => column !== 'name', header: true, skipEmptyLines: true }).data
}

function toFix(row: Row, index: number): Fix {
  const { accuracy_m: accuracyM = null, lat, lon, t_ms: at } = row
  const hasNumbers = typeof at === 'number' && typeof lat === 'number' && typeof lon === 'number'
  if (!hasNumbers || (accuracyM !== null && typeof accuracyM !== 'number')) {
    throw new Error(`Fix ${index + 1} needs numbers under ${COLUMNS.join(',')}. Only the accuracy may be blank.`)
  }

  return { accuracyM, at, lat, lon }
}

function toPlace({ kind, lat, lon, name }: Row, index: number): Place & { name: string } {
  if (kind !== 'hazard' && kind !== 'job') throw new Error(`Place ${index + 1} needs the kind hazard or job.`)
  if (typeof name !== 'string' || typeof lat !== 'number' || typeof lon !== 'number') {
    throw new Error(`Place ${index + 1} needs a name, and numbers under lat and lon.`)
  }
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) throw new Error(`Place ${index + 1} is not on Earth.`)

  return { id: `${index}`, kind, lat, lon, name }
}

function replay(): unknown[][] {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { places: { type: 'string' } } })
  const [trace, ...extra] = positionals
  if (!trace || extra.length > 0) throw new Error(USAGE)
  const places = values.places === undefined ? undefined : readRows(values.places).map(toPlace)
  const { announcements, pings } = replayTrace(readRows(trace).map(toFix), places)

  return places
    ? [['t_ms', 'kind', 'name'], ...announcements.map(({ at, place }) => [at, place.kind, place.name])]
    : [COLUMNS, ...pings.map(({ accuracyM, at, lat, lon }) => [at, lat, lon, accuracyM])]
}

try {
  console.log(Papa.unparse(replay(), { newline: '\n' }))
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
}
