import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import Papa from 'papaparse'

import { expect, test } from '../e2e/support/fixtures'
import { expectPinsJoined, renderedOn } from '../e2e/support/map'
import { addLine } from '../e2e/support/records'
import { shown } from '../e2e/support/screen'

const pathOf = name => join(process.env.FIELD_DATA, 'area', name)
const rowsOf = name =>
  Papa.parse(readFileSync(pathOf(name), 'utf8'), { dynamicTyping: true, header: true, skipEmptyLines: true }).data

test('routes on real roads come within 5% of the published distances', async ({ startServer }) => {
  const tlc = await (await startServer({ ROADS_FILE: pathOf('roads.geojson') })).createCompany()
  const routes = rowsOf('routes.csv')

  expect(routes).toHaveLength(4)
  for (const { from_lat, from_lon, published_m, to_lat, to_lon } of routes) {
    const { distanceM, isEstimate } = await tlc.call(
      'GET',
      `/route?from=${from_lat},${from_lon}&to=${to_lat},${to_lon}`
    )
    expect(isEstimate).toBe(false)
    expect(Math.abs(distanceM / published_m - 1), `${distanceM} m for ${published_m} m`).toBeLessThan(0.05)
  }
})

for (const [setting, file] of [
  ['TILES_FILE', 'roads.pmtiles'],
  ['ROADS_FILE', 'roads.geojson']
]) {
  test(`the map draws real roads from ${file}, with their attribution`, async ({ openApp, startServer }) => {
    const server = await startServer({ [setting]: pathOf(file) })
    const tlc = await server.createCompany()
    const [{ from_lat, from_lon, to_lat, to_lon }] = rowsOf('routes.csv')
    await addLine(tlc, 'Along the first route', [
      { number: '1', place: { lat: from_lat, lon: from_lon } },
      { number: '2', place: { lat: to_lat, lon: to_lon } }
    ])
    const page = await openApp(tlc, { path: '/map', server })
    const kindsDrawn = async () => (await renderedOn(page, ['roads', 'roads-tracks'])).map(road => road.highway)

    await expectPinsJoined(page, 2)
    await expect.poll(kindsDrawn).toEqual(expect.arrayContaining(['primary', 'residential', 'track']))
    await expect(shown(page, /^© OpenStreetMap contributors/)).toBeVisible()
  })
}
