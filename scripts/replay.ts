import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'

import type { Fix } from '@pli/domain/location/geo'
import { replayTrace } from '@pli/domain/location/replay'
import Papa from 'papaparse'

const COLUMNS = ['t_ms', 'lat', 'lon', 'accuracy_m']

function toFix(row: Record<string, unknown>, index: number): Fix {
  const { accuracy_m: accuracyM = null, lat, lon, t_ms: at } = row
  const hasNumbers = typeof at === 'number' && typeof lat === 'number' && typeof lon === 'number'
  if (!hasNumbers || (accuracyM !== null && typeof accuracyM !== 'number')) {
    throw new Error(`Fix ${index + 1} needs numbers under ${COLUMNS.join(',')}. Only the accuracy may be blank.`)
  }

  return { accuracyM, at, lat, lon }
}

function replay(file: string | undefined): string {
  if (!file) throw new Error(`Usage: npm run -s replay -- FILE\nFILE is a CSV with the columns ${COLUMNS.join(',')}.`)
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', file), 'utf8')
  const { data } = Papa.parse<Record<string, unknown>>(text, {
    dynamicTyping: true,
    header: true,
    skipEmptyLines: true
  })
  const pings = replayTrace(data.map(toFix)).map(({ accuracyM, at, lat, lon }) => [at, lat, lon, accuracyM])

  return Papa.unparse([COLUMNS, ...pings], { newline: '\n' })
}

try {
  console.log(replay(process.argv[2]))
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
}
