import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from '@playwright/test'
import Papa from 'papaparse'

import { DELIVERIES, faultsOf, setPlaces } from '../../domain/location/__tests__/traces'
import { replayTrace } from '../../domain/location/replay'

const WRONG_LINES = { 'android-day': [47, 48, 49, 50, 51, 52, 53, 54, 55, 56, 338] }

const pathOf = name => join(process.env.FIELD_DATA, 'traces', `${name}.csv`)
const rowsOf = csv => Papa.parse(csv, { dynamicTyping: true, header: true, skipEmptyLines: true }).data

function replay(name) {
  const printed = execFileSync('npm', ['run', '-s', 'replay', '--', pathOf(name)], { encoding: 'utf8' })
  const pings = rowsOf(printed)
  const fixes = rowsOf(readFileSync(pathOf(name), 'utf8'))

  expect(printed.split('\n')[0]).toBe('t_ms,lat,lon,accuracy_m')
  expect(fixes).toEqual(expect.arrayContaining(pings))
  expect(pings.filter((ping, index) => index > 0 && ping.t_ms - pings[index - 1].t_ms < 60_000)).toEqual([])

  return { fixes, pings }
}

test('a drive through a city gives at least 24 pings', () => {
  expect(replay('drive-city').pings.length).toBeGreaterThanOrEqual(24)
})

test('riding and walking for 46 minutes gives a ping in most of them', () => {
  expect(replay('ride-walk-ride').pings.length).toBeGreaterThanOrEqual(35)
})

test('standing still gives one ping', () => {
  expect(replay('stop-clean').pings).toHaveLength(1)
})

test('a day on a real phone keeps none of its far-off fixes, and at most 2 pings in its long stop', () => {
  const { fixes, pings } = replay('android-day')
  const atLine = line => fixes[line - 2].t_ms
  const farOff = WRONG_LINES['android-day'].map(atLine)
  const during = (from, to) => pings.filter(ping => ping.t_ms >= from && ping.t_ms <= to)

  expect(pings.filter(ping => farOff.includes(ping.t_ms))).toEqual([])
  expect(during(atLine(390), atLine(390) + 174 * 60_000).length).toBeLessThanOrEqual(2)
  // The true fixes on either side of the wrong ones are still recorded.
  expect(during(atLine(2), atLine(46)).length).toBeGreaterThanOrEqual(3)
  expect(during(atLine(57), atLine(337)).length).toBeGreaterThanOrEqual(20)
})

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1)

for (const name of ['drive-city', 'ride-walk-ride', 'stop-clean', 'android-day']) {
  for (const [delivery, deliver] of Object.entries(DELIVERIES)) {
    test(`${name}, ${delivery}: places on the path are announced once and in time, and no others`, () => {
      const rows = rowsOf(readFileSync(pathOf(name), 'utf8'))
      const trace = rows.map(({ accuracy_m: accuracyM, lat, lon, t_ms: at }) => ({ accuracyM, at, lat, lon }))
      const wrong = (WRONG_LINES[name] ?? []).map(line => trace[line - 2])
      const delivered = deliver(trace)
      const sets = SEEDS.map(seed => setPlaces(trace, delivered, seed, wrong))
      expect(sets.flat().filter(place => place.expects === 'once').length).toBeGreaterThanOrEqual(SEEDS.length)

      for (const places of sets) {
        const announced = replayTrace(delivered, places).announcements.map(({ at, place }) => ({ at, id: place.id }))
        expect(faultsOf(places, announced)).toEqual([])
      }

      // The command, on the first set.
      const [traceFile, placesFile] = ['trace.csv', 'places.csv'].map(file => test.info().outputPath(file))
      writeFileSync(traceFile, Papa.unparse(delivered.map(fix => rows[trace.indexOf(fix)])))
      writeFileSync(placesFile, Papa.unparse(sets[0].map(({ id, kind, lat, lon }) => ({ kind, lat, lon, name: id }))))
      const printed = execFileSync('npm', ['run', '-s', 'replay', '--', traceFile, '--places', placesFile], {
        encoding: 'utf8'
      })
      expect(printed.split('\n')[0]).toBe('t_ms,kind,name')
      expect(
        faultsOf(
          sets[0],
          rowsOf(printed).map(row => ({ at: row.t_ms, id: row.name }))
        )
      ).toEqual([])
    })
  }
}
