import { assetRefOf } from '@pli/domain/assets/assetRef'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import {
  featuresOf,
  openApp,
  phone,
  press,
  ratingOfPin,
  receive,
  seedHazard,
  seedLine,
  startCompany,
  tap,
  wait
} from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

let server, lineId, poleIds

beforeEach(() => {
  server = startCompany()
  ;({ lineId, poleIds } = seedLine(server, 5))
})

function inspect(type, id, rating, details = {}) {
  const findings = CHECKLISTS[type].map((item, at) => ({
    item,
    note: '',
    photos: [],
    rating: at === 0 ? rating : 'ok'
  }))
  const input = { asset: assetRefOf(server.records, type, id), findings, hazards: [], position: null, startedAt: 0 }

  return server.run(server.members.inspector, 'submitInspection', { ...input, ...details })
}

async function tapAt(lat, lon) {
  fireEvent(screen.getByTestId('map-surface'), 'press', { nativeEvent: { lngLat: [lon, lat] } })
  await wait()
}

test('only a pole that was found OK is green, a label names its pole, and the legend says what each colour means', async () => {
  inspect('pole', poleIds[0], 'ok')
  inspect('pole', poleIds[1], 'minor')
  inspect('pole', poleIds[2], 'critical')
  inspect('pole', poleIds[3], 'major')
  server.put('repairs', { ...server.records.where('repairs', 'assetId', poleIds[3])[0], status: 'verified' })
  await openApp(server, { as: 'lineman', url: '/map' })

  expect(poleIds.map(ratingOfPin)).toEqual(['ok', 'minor', 'critical', 'closed', 'uninspected'])
  expect(featuresOf('labels')[0].properties.text).toBe('Pole 3\nCritical')
  await press('Legend')
  expect(screen.getByText('Inspected, and found OK')).toBeOnTheScreen()
})

test('an inspection that holds a critical hazard is not called OK', async () => {
  const hazards = [{ description: '', photos: [], severity: 'critical', type: 'washout' }]
  const id = inspect('pole', poleIds[0], 'ok', { hazards })
  server.put('inspections', { ...server.records.get('inspections', id), hasMinorFinding: null, worst: 'ok' })
  await openApp(server, { as: 'tlc', url: `/asset/pole/${poleIds[0]}` })

  expect(screen.getByRole('button', { name: /Last inspection/ })).toHaveTextContent(/Critical/)
})

test('a hazard on a whole line colours its path, and a tap on the path opens it', async () => {
  server.run(server.members.tlc, 'addPoles', { lineId, poles: [{ number: '6', place: { lat: 50.02, lon: 11 } }] })
  seedHazard(server, 'line', lineId, 'critical', 'washout')
  await openApp(server, { as: 'lineman', url: '/map' })

  expect(featuresOf('marked-lines')).toMatchObject([{ properties: { id: lineId, rating: 'critical' } }])
  expect(screen.getByRole('img', { name: /Whole lines: 1 critical/ })).toBeTruthy()
  await tapAt(50.012, 11)
  expect(screen.getByRole('button', { name: /Washout/ })).toBeOnTheScreen()
})

test('both poles of one tower can be opened', async () => {
  const other = seedLine(server, 1, { name: 'Dale' })
  seedHazard(server, 'pole', poleIds[0], 'major')
  const app = await openApp(server, { as: 'lineman', url: '/map' })
  await tapAt(50, 11)
  await tap(screen.getByText('Dale'))
  await press('Details')

  expect(app.getPathname()).toBe(`/asset/pole/${other.poleIds[0]}`)
})

test('a whole line’s finding is pinned, measured and driven to where it was found', async () => {
  inspect('line', lineId, 'critical', { position: { accuracyM: 5, at: Date.now(), lat: 50.0035, lon: 11 } })
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'tlc', url: '/map' })
  await receive({ lat: 49.999, lon: 11 })
  expect(featuresOf('pins').map(pin => pin.geometry.coordinates)).toEqual([[11, 50.0035]])

  await press(/Repairs/, 'tab')
  expect(screen.getByText(/^500 m N/)).toBeOnTheScreen()

  const [repair] = server.records.all('repairs')
  await openApp(server, { as: 'tlc', url: `/directions?assetType=line&assetId=${lineId}&repairId=${repair.id}` })
  await receive({ lat: 49.999, lon: 11 })
  expect(screen.getByText('Hill · where it was found')).toBeOnTheScreen()
  expect(featuresOf('pins').map(pin => pin.geometry.coordinates)).toEqual([[11, 50.0035]])
})
