import { devices } from '@playwright/test'

import { sampleTerritory } from '../../server/sample/territory'
import { allowError, expect, test } from './support/fixtures'
import { expectPinsJoined, renderedOn, renderedPins, tapPin } from './support/map'
import { addLine, serverRecords } from './support/records'
import { button, shown } from './support/screen'

const at = ({ lat, lon }) => ({ geolocation: { latitude: lat, longitude: lon }, permissions: ['geolocation'] })
const waysDrawn = async page => (await renderedOn(page, ['route-road', 'route-direct'])).map(each => each.way)
const roadsDrawn = async page => (await renderedOn(page, ['roads'])).length

test('check 9: directions show a route with distance and ETA, and the straight line offline', async ({
  openApp,
  startServer
}) => {
  const server = await startServer({ LOG_LEVEL: 'info' })
  const lineman = await server.enterSample('lineman')
  const { lines, substations } = sampleTerritory()
  const place = lines[4].poles[6]
  const pole = (await serverRecords(lineman, 'poles')).find(each => each.lat === place.lat && each.lon === place.lon)
  const page = await openApp(lineman, { path: '/map', server, ...at(substations[0]) })

  await expect.poll(() => roadsDrawn(page)).toBeGreaterThan(0)
  await expect(shown(page, 'Invented sample roads')).toBeVisible()
  await page.goto(`/asset/pole/${pole.id}`)
  await expect(shown(page, /^(Near )?\w+ (Road|Lane|Pike)$/)).toBeVisible()
  await button(page, 'Directions').click()

  await expect(page.getByTestId('route-figures')).toHaveText(/^\d+ min · \d+(\.\d)? mi$/)
  await expect(shown(page, /^ETA (today|tomorrow) \d\d:\d\d$/)).toBeVisible()
  await expect(shown(page, /^Then \d+ ft [NESW]+ off the road\.$/)).toBeVisible()
  await expect.poll(() => waysDrawn(page)).toContain('road')

  await page.context().setOffline(true)
  await expect(shown(page, 'Directions unavailable offline')).toBeVisible()
  await expect(shown(page, /^7\.\d mi SE$/)).toBeVisible()
  await expect(shown(page, /^Straight line, bearing 1[34]\d°$/)).toBeVisible()
  await expect.poll(() => waysDrawn(page)).toEqual(['direct'])

  await page.context().setOffline(false)
  await expect(page.getByTestId('route-figures')).toBeVisible()
  expect(server.printed.join('\n')).toContain('"/route"')
  expect(server.printed.join('\n')).not.toMatch(/40\.9420|-77\.[56]|tiles\/\d/)
})

test('a server whose directions are unavailable leaves the map and the straight line', async ({
  openApp,
  startServer
}) => {
  const server = await startServer({ DIRECTIONS: 'unavailable' })
  const tlc = await server.createCompany()
  const poles = [50, 50.005, 50.01].map((lat, index) => ({ number: `${index + 1}`, place: { lat, lon: 11 } }))
  const { poleIds } = await addLine(tlc, 'Hill', poles)
  const page = await openApp(tlc, { locale: 'de-DE', path: '/map', server, ...at({ lat: 49.99, lon: 11 }) })
  allowError(page, /status of 503.*\/route/)

  await expectPinsJoined(page, 3)
  await expect(
    page.getByRole('img', { name: 'Map of poles and substations. 3 pins in view: 3 not inspected.' })
  ).toBeAttached()
  await tapPin(page, poleIds[2])
  await button(page, 'Directions').click()

  await expect(shown(page, 'Directions unavailable offline')).toBeVisible()
  await expect(shown(page, '2.2 km N')).toBeVisible()
})

test("a phone's browser hands the pole to its navigation app, and a computer with none copies it", async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const { poleIds } = await addLine(tlc, 'Hill', [{ number: '1', place: { lat: 50.25, lon: 11.5 } }])
  const path = `/directions?assetType=pole&assetId=${poleIds[0]}`

  const phone = await openApp(tlc, { path, userAgent: devices['Pixel 7'].userAgent })
  await phone.evaluate(() => void (window.open = address => (window.opened = address)))
  await button(phone, 'Open in navigation app').click()
  await expect.poll(() => phone.evaluate(() => window.opened)).toMatch(/^geo:.*50\.250*,11\.5/)

  const desk = await openApp(tlc, { path, userAgent: devices['Desktop Edge'].userAgent })
  await button(desk, 'Copy coordinates').click()
  await expect(shown(desk, /^Copied 50\.250*,11\.5/)).toBeVisible()
  await expect(button(desk, 'Open in navigation app')).toHaveCount(0)
})

test('a small map leaves the wheel to its page, and zooms with Ctrl held', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const { poleIds } = await addLine(tlc, 'Hill', [{ number: '1', place: { lat: 50, lon: 11 } }])
  const page = await openApp(tlc, { path: `/asset/pole/${poleIds[0]}`, viewport: { height: 390, width: 844 } })
  const map = page.getByTestId('map-surface')
  const zoom = () => map.evaluate(({ maplibre }) => maplibre.getZoom())
  await expect.poll(() => renderedPins(page)).toHaveLength(1)
  const framed = await zoom()

  await map.hover()
  await page.mouse.wheel(0, 60)
  await expect.poll(async () => (await map.boundingBox()).y).toBeLessThan(20)
  expect(await zoom()).toBe(framed)

  await page.keyboard.down('Control')
  await page.mouse.wheel(0, 200)
  await expect.poll(zoom).toBeLessThan(framed)
})
