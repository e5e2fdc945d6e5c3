import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from '@playwright/test'
import { distanceM } from '@pli/domain/location/geo'
import Papa from 'papaparse'

import { readImport } from '../../server/import/readImport'

const GIVEN = ['--line', 'Given', '--kv', '230']
const pathOf = name => join(process.env.FIELD_DATA, name)
const parse = csv =>
  Papa.parse(csv, { header: true, skipEmptyLines: true, dynamicTyping: { kv: true, lat: true, lon: true } }).data

function previewImport(name, ...options) {
  const { status, stderr, stdout } = spawnSync(
    process.execPath,
    ['dist/server/main.js', 'preview-import', pathOf(name), ...options],
    { encoding: 'utf8' }
  )
  const poles = parse(stdout)
  const lines = [...new Set(poles.map(pole => pole.line))].map(line => poles.filter(pole => pole.line === line))

  return { lines, poles, status, stderr }
}

test('the Bayreuth towers are two lines of their published lengths', () => {
  const { lines, poles } = previewImport('area/poles.csv')
  const lengthOf = line => line.slice(1).reduce((sum, pole, index) => sum + distanceM(line[index], pole), 0)

  expect(lines.map(line => [line.length, Math.round(lengthOf(line))])).toEqual([
    [78, 18_777],
    [52, 12_581]
  ])
  expect(poles[0]).toEqual({
    line: expect.stringContaining(';'),
    kv: 110,
    number: '1',
    lat: 49.9566606,
    lon: 11.5482809
  })
})

test('the Bayreuth substations', async () => {
  const file = readFileSync(pathOf('area/substations.csv'))
  const { obstacle, problems, substations } = await readImport(file, { kind: 'substations' })

  expect({ count: substations.length, obstacle, problems }).toEqual({ count: 15, obstacle: null, problems: [] })
  expect(substations).toEqual(parse(file.toString()).map(({ lat, lon, name }) => [name, lat, lon]))
})

test("a KML file gives its pylons, and not its paths' vertices", () => {
  const { poles } = previewImport('structures/es-atlas-lines-and-pylons.kml', ...GIVEN)

  expect(poles).toHaveLength(50)
  expect(poles[0]).toEqual({ line: 'Given', kv: 230, number: '1', lat: 38.1427678, lon: -3.1785035 })
})

test('UTM coordinates are refused as projected', () => {
  expect(previewImport('structures/es-pajares-400kv-utm.csv', ...GIVEN)).toMatchObject({
    poles: [],
    status: 1,
    stderr: expect.stringContaining('projected')
  })
})

test('an attribute table whose NUMBER repeats points to Name, which gives two lines', () => {
  const name = 'structures/ph-ngcp-towers.csv'
  expect(previewImport(name, '--kv', '230')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Duplicate.*“Name”/)
  })
  const { lines, poles } = previewImport(name, '--kv', '230', '--column', 'number=Name')

  expect(lines.map(line => line.length)).toEqual([6, 6])
  expect(poles[0]).toEqual({ line: 'Calaca - Amadeo', kv: 230, number: 'AC-099', lat: 13.9383216, lon: 120.8044642 })
})

test('degrees, minutes and seconds match the decimal answers', () => {
  const answers = parse(readFileSync(pathOf('structures/us-faa-towers-decimal.csv'), 'utf8'))

  expect(answers).toHaveLength(399)
  expect(previewImport('structures/us-faa-towers-dms.csv', ...GIVEN, '--column', 'number=OAS#').poles).toMatchObject(
    answers
  )
  expect(previewImport('structures/us-faa-towers-decimal.csv', ...GIVEN).poles).toMatchObject(answers)
})

test('GeoJSON towers with no numbers are numbered in file order', () => {
  const { poles, stderr } = previewImport('structures/us-boulder-osm-towers.geojson', ...GIVEN)

  expect(poles.map(pole => pole.number)).toEqual(['1', '2', '3', '4', '5'])
  expect(poles[0]).toMatchObject({ lat: 40.0215473, lon: -105.3210111 })
  expect(stderr).toContain('numbered in file order')
})
