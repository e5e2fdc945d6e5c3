import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'

import { openRoadThread } from '../openRoadThread'
import { MAX_ROAD_FILE_BYTES, readRoads } from '../readRoads'

const ROAD = {
  type: 'LineString',
  coordinates: [
    [11, 49],
    [11.01, 49]
  ]
}
const fileOf = (geometry, properties) => JSON.stringify({ features: [{ geometry: ROAD }, { geometry, properties }] })

function outcomeOf(geoJson) {
  try {
    return `${readRoads({ geoJson }).ways.length} roads`
  } catch (error) {
    return error.message
  }
}

test('a road file one byte over the limit is refused by name', () => {
  const folder = mkdtempSync(join(tmpdir(), 'pli-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const file = join(folder, 'roads.geojson')
  writeFileSync(file, '')
  truncateSync(file, MAX_ROAD_FILE_BYTES + 1)

  expect(() => readRoads({ file })).toThrow('the limit is 256 MB')
})

test('of 501 map requests at once, the last is refused by name', async () => {
  const roads = openRoadThread(() => ({ geoJson: fileOf(ROAD, {}) }))
  onTestFinished(() => roads.close())
  const answers = await Promise.allSettled(Array.from({ length: 501 }, () => roads.reverse({ lat: 49, lon: 11 })))

  expect(answers.filter(answer => answer.status === 'rejected')).toMatchObject([
    { reason: { message: expect.stringContaining('500 map requests') } }
  ])
})

test('a road with any tags is read, and one with any coordinates is read or refused with the cause', () => {
  const tags = fc.dictionary(
    fc.constantFrom('highway', 'oneway', 'maxspeed', 'access', 'name', 'ref', 'junction'),
    fc.oneof(fc.jsonValue(), fc.constantFrom('constructor', '__proto__', '0', '-5 mph'))
  )
  const property = fc.property(tags, fc.jsonValue(), (properties, coordinates) => {
    expect(outcomeOf(fileOf(ROAD, properties))).toBe('2 roads')
    for (const type of ['LineString', 'MultiLineString']) {
      expect(outcomeOf(fileOf({ coordinates, type }, {}))).toMatch(/^\d+ roads$|^feature 2 is not in degrees/)
    }
  })

  fc.assert(property, { numRuns: 500, seed: 1 })
})
