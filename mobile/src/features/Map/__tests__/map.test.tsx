import { loseSignal, openApp, phone, press, receive, seedHazard, seedLine, startCompany, syncNow, wait } from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

const sourceOf = id => screen.UNSAFE_getAllByType('GeoJSONSource').find(source => source.props.id === id)
const sent = id => sourceOf(id).props.data
const featuresOf = source => JSON.parse(sent(source)).features
const ratingsOf = source => featuresOf(source).map(feature => feature.properties.rating)

async function tapAt(lat, lon) {
  fireEvent(screen.getByTestId('map-surface'), 'press', { nativeEvent: { lngLat: [lon, lat] } })
  await wait()
}

it('draws pins by their worst open severity, joined by a path', async () => {
  const server = startCompany()
  const { poleIds } = seedLine(server, 4)
  seedHazard(server, 'pole', poleIds[0], 'critical')
  seedHazard(server, 'pole', poleIds[0], 'minor')
  seedHazard(server, 'pole', poleIds[1], 'minor')
  const closed = seedHazard(server, 'pole', poleIds[2], 'major')
  server.put('repairs', { ...closed, status: 'verified' })
  server.put('hazards', { ...server.records.get('hazards', closed.sourceId), status: 'resolved' })
  await openApp(server, { as: 'lineman', url: '/map' })

  expect([ratingsOf('pins'), ratingsOf('poles')]).toEqual([
    ['minor', 'critical'],
    ['uninspected', 'uninspected']
  ])
  expect(featuresOf('paths')[0].geometry.coordinates.map(([, lat]) => lat)).toEqual([50, 50.001, 50.002, 50.003])
  expect(screen.getByRole('img', { name: /4 pins in view: 1 critical, 1 minor/ })).toBeTruthy()
})

it('sends one changed pin to the renderer without the rest', async () => {
  const server = startCompany()
  const { poleIds } = seedLine(server, 200)
  for (const id of poleIds.slice(0, 10)) seedHazard(server, 'pole', id, 'major')
  await openApp(server, { as: 'lineman', url: '/map' })
  const before = ['poles', 'pins', 'paths'].map(sent)

  seedHazard(server, 'pole', poleIds[50], 'critical')
  await syncNow()

  expect(['poles', 'pins', 'paths'].map(sent)).toEqual(before)
  expect(featuresOf('changed-pins')).toMatchObject([{ properties: { id: poleIds[50], rating: 'critical' } }])
  expect(sourceOf('poles').props.children[0].props.filter).toContainEqual([poleIds[50]])
})

it('opens a sheet on a pin, which leads to Asset Detail', async () => {
  const server = startCompany()
  const { poleIds } = seedLine(server)
  seedHazard(server, 'pole', poleIds[1], 'critical', 'washout')
  const app = await openApp(server, { as: 'inspector', url: '/map' })

  await tapAt(50.001, 11)
  expect(screen.getByText('Pole 2')).toBeTruthy()
  expect(screen.getByText(/Hill 138 kV\sNot inspected yet/)).toBeTruthy()
  expect(screen.getByRole('button', { name: /Washout/ })).toBeTruthy()
  await tapAt(50.001, 11.01)
  expect(screen.queryByText('Pole 2')).toBeNull()

  await tapAt(50.001, 11)
  await press('Details')
  expect(app.getPathname()).toBe(`/asset/pole/${poleIds[1]}`)
})

it('calls no pole OK before it is inspected, and states its line’s voltage once', async () => {
  const server = startCompany()
  const { lineId } = seedLine(server)
  server.put('lines', { ...server.records.get('lines', lineId), name: 'Hill 138kV feeder' })
  await openApp(server, { as: 'inspector', url: '/map' })

  await tapAt(50.001, 11)
  expect(screen.getByText('Hill 138kV feeder Not inspected yet')).toBeTruthy()
  expect(screen.queryByText('OK')).toBeNull()
})

it('says when it is offline, and leads to the Sync screen', async () => {
  const server = startCompany()
  const app = await openApp(server, { as: 'lineman', url: '/map' })
  await loseSignal()
  await syncNow()

  await press(/^Offline/)
  expect(app.getPathname()).toBe('/sync-status')
})

it('says where to allow a location that was refused', async () => {
  phone.permission = 'denied'
  await openApp(startCompany(), { as: 'lineman', url: '/map' })

  await press('Show my position')
  expect(screen.getByText('Allow location in Settings to see where you are.')).toBeTruthy()
})

it('shows the own position, and moves there and zooms by button', async () => {
  const server = startCompany()
  seedLine(server)
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'lineman', url: '/map' })
  fireEvent(screen.getByTestId('map-surface'), 'didFinishLoadingStyle')
  await receive({ lat: 50.2, lon: 11.3 })

  await press('Show my position')
  await press('Zoom out')

  expect(featuresOf('position')[0].geometry.coordinates).toEqual([11.3, 50.2])
  expect(phone.map.moves.at(-1)).toMatchObject({ center: [11.3, 50.2], zoom: 15 })
})

it('says what to do with an empty map, by role', async () => {
  const server = startCompany()
  await openApp(server, { as: 'lineman', url: '/map' })
  expect(screen.getByText('Nothing on the map yet')).toBeTruthy()
  expect(screen.queryByText('Add line')).toBeNull()

  const app = await openApp(server, { as: 'tlc', url: '/map' })
  await press('Add line')
  expect(app.getPathname()).toBe('/line/new')
})

it('asks the backend for tiles with the session, and for the same ones after a restart offline', async () => {
  const server = startCompany()
  const tileSet = {
    attribution: 'Survey office',
    layers: ['roads'],
    maxZoom: 14,
    minZoom: 6,
    type: 'vector',
    version: 'a1'
  }
  server.proxy('GET /tiles', () => ({ body: { tileSet } }))
  await openApp(server, { as: 'lineman', url: '/map' })
  expect(phone.map.headers).toEqual({ authorization: `Bearer ${server.sessionOf(server.members.lineman).token}` })

  await loseSignal()
  await openApp(server, { as: 'lineman', url: '/map' })

  expect(screen.getByTestId('tiles').props.tiles).toEqual(['https://server.test/tiles/{z}/{x}/{y}?v=a1'])
  expect(screen.getByText('Survey office')).toBeTruthy()
  expect(screen.getByTestId('map-surface').props.mapStyle).not.toMatch(/https?:/)
})
