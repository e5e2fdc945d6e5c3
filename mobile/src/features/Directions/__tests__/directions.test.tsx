import {
  loseSignal,
  openApp,
  phone,
  press,
  receive,
  regainSignal,
  seedHazard,
  seedLine,
  startCompany,
  wait
} from '@rig'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

const HERE = { lat: 50.1, lon: 11 }
const ROUTE = {
  distanceM: 14_200,
  durationS: 3900,
  isEstimate: false,
  lastStretchM: 143,
  path: [HERE, { lat: 50, lon: 11.002 }]
}

/** The road's figures are put in the server's place, which has no roads here. */
function setUp(answer = ROUTE) {
  const server = startCompany()
  server.proxy('GET /route', () => ({ body: answer }))
  const asked = () => server.sent('GET /route').map(request => request.query)

  return { asked, server, ...seedLine(server) }
}

async function openDirections(server, query) {
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'lineman', url: `/directions?${query}` })
  await receive(HERE)
  await wait()
}

it('shows the drive, its ETA, and the last stretch apart', async () => {
  const { asked, poleIds, server } = setUp()
  await openDirections(server, `assetType=pole&assetId=${poleIds[0]}`)

  expect(asked()).toEqual([{ from: '50.100000,11.000000', to: '50.000000,11.000000' }])
  expect(screen.getByText('1 h 5 min · 14 km')).toBeTruthy()
  expect(screen.getByText(/^ETA \w+ \d\d:\d\d$/)).toBeTruthy()
  expect(screen.getByText('Then 143 m W off the road.')).toBeTruthy()
})

it('calls an estimate an estimate, and leads to the nearest pole of a line', async () => {
  const { asked, lineId, server } = setUp({
    ...ROUTE,
    estimateReason: 'no_road_map',
    isEstimate: true,
    lastStretchM: 0
  })
  await openDirections(server, `assetType=line&assetId=${lineId}`)

  expect(asked()[0].to).toBe('50.002000,11.000000')
  expect(screen.getByText('About 1 h 5 min · 14 km')).toBeTruthy()
  expect(screen.getByText('Estimate from the direct line: your company’s server has no road map.')).toBeTruthy()
})

it('gives the straight line and bearing when the call fails, and the route on trying again', async () => {
  const { poleIds, server } = setUp()
  server.proxy('GET /route', () => ({ body: '<h1>Bad gateway</h1>', status: 502 }))
  await openDirections(server, `assetType=pole&assetId=${poleIds[0]}`)
  expect(screen.getByText('Directions unavailable offline')).toBeTruthy()
  expect(screen.getByText('11 km S')).toBeTruthy()
  expect(screen.getByText('Straight line, bearing 180°')).toBeTruthy()

  server.proxy('GET /route', () => ({ body: ROUTE }))
  await press('Try again')
  expect(screen.getByText('1 h 5 min · 14 km')).toBeTruthy()
})

it.each([
  ['a proxy', { body: '<h1>Bad gateway</h1>', status: 502 }, /502/],
  ['the road service', { body: { code: 'unavailable', message: 'No.' }, status: 503 }, /road service is not answering/]
])('names %s as the cause of a failure, and drops it when it has gone', async (_, reply, cause) => {
  const { poleIds, server } = setUp()
  server.proxy('GET /route', () => reply)
  await openDirections(server, `assetType=pole&assetId=${poleIds[0]}`)
  expect(screen.getByText('Directions unavailable offline')).toBeTruthy()
  expect(screen.getByText(cause)).toBeTruthy()

  await loseSignal()
  expect(screen.getByText('Directions unavailable offline')).toBeTruthy()
  expect(screen.queryByText(cause)).toBeNull()
  await regainSignal()
  expect(screen.getByText(cause)).toBeTruthy()

  server.proxy('GET /route', () => ({ body: ROUTE }))
  await wait(21_000)
  expect(screen.getByText('1 h 5 min · 14 km')).toBeTruthy()
  expect(screen.queryByText(cause)).toBeNull()
})

it.each([
  [() => ({ at: Date.now() - 14 * 3_600_000 }), /^Your position is 14 h.* old\. Waiting for a better one/],
  [() => ({ accuracyM: 3000 }), /^Your position is only good to 3\.0 km\. Waiting for a better one/]
])('routes from no old or rough position, and says so: %#', async (fault, message) => {
  const { asked, poleIds, server } = setUp()
  phone.permission = 'whenInUse'
  await receive({ ...HERE, ...fault() })
  await openApp(server, { as: 'lineman', url: `/directions?assetType=pole&assetId=${poleIds[0]}` })
  expect(screen.getByText(message)).toBeTruthy()
  expect(asked()).toEqual([])

  await receive({ lat: 50.1005, lon: 11 })
  await wait()
  expect(screen.getByText('1 h 5 min · 14 km')).toBeTruthy()
  expect(asked()).toHaveLength(1)
})

it('follows a drive with distance and bearing while the link stalls', async () => {
  const { poleIds, server } = setUp()
  await openDirections(server, `assetType=pole&assetId=${poleIds[0]}`)
  phone.link.isStalled = true

  for (let step = 1; step <= 12; step += 1) {
    await wait(5000)
    await receive({ lat: 50.1 - step * 0.0015, lon: 11 })
    if (step > 3) expect(screen.getByText('Directions unavailable offline')).toBeTruthy()
  }
  expect(screen.getByText('9.1 km S')).toBeTruthy()
})

it('follows each fix on the last steps, and gives no bearing within the fix’s accuracy', async () => {
  const { poleIds, server } = setUp()
  await openDirections(server, `assetType=pole&assetId=${poleIds[0]}`)
  const walkTo = lat => wait(5 * 60_000).then(() => receive({ lat, lon: 11 }))

  await walkTo(50.001)
  expect(screen.getByText('111 m S')).toBeTruthy()
  expect(screen.queryByTestId('route-figures')).toBeNull()
  await walkTo(49.9997)
  expect(screen.getByText('33 m N')).toBeTruthy()
  expect(screen.getByText('Straight line, bearing 0°')).toBeTruthy()
  await walkTo(50.00002)
  expect(screen.getByText('within 5 m')).toBeTruthy()
  expect(screen.queryByText(/bearing/)).toBeNull()
})

it("leads to a repair's own position once its pole is purged", async () => {
  const { asked, poleIds, server } = setUp()
  const repair = server.put('repairs', { ...seedHazard(server, 'pole', poleIds[1], 'major'), assetId: 'purged' })
  await openDirections(server, `assetType=pole&assetId=purged&repairId=${repair.id}`)
  expect(asked()[0].to).toBe('50.001000,11.000000')

  await openDirections(server, 'assetType=pole&assetId=purged')
  expect(screen.getByText('This has no position')).toBeTruthy()
})

it('hands over to the navigation app without permission, and says when there is none', async () => {
  const { asked, poleIds, server } = setUp()
  phone.permission = 'denied'
  await openApp(server, { as: 'lineman', url: `/directions?assetType=pole&assetId=${poleIds[0]}` })
  expect(screen.getByText(/^Allow location.* to see the route/)).toBeTruthy()

  await press('Open in navigation app')
  expect(phone.openedLinks.at(-1)).toBe(
    {
      android: 'geo:50.000000,11.000000?q=50.000000,11.000000',
      ios: 'https://maps.apple.com/?daddr=50.000000,11.000000&dirflg=d'
    }[Platform.OS]
  )
  phone.hasAppForLinks = false
  await press('Open in navigation app')
  expect(screen.getByText(/^No navigation app was found/)).toBeTruthy()
  expect(asked()).toEqual([])
})
