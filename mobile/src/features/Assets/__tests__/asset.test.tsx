import { assetRefOf } from '@pli/domain/assets/assetRef'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import { loseSignal, openApp, press, seedHazard, seedLine, startCompany } from '@rig'
import { screen } from '@testing-library/react-native'

const offered = () =>
  ['Inspect', 'Add hazard', 'Directions', 'Edit pole'].filter(name => screen.queryByRole('button', { name }))

function inspect(server, poleId, rating, madeAt) {
  const findings = CHECKLISTS.pole.map(item => ({
    item,
    note: '',
    photos: [],
    rating: item === 'crossarm' ? rating : 'ok'
  }))
  const input = {
    asset: assetRefOf(server.records, 'pole', poleId),
    findings,
    hazards: [],
    position: null,
    startedAt: madeAt
  }

  return server.run(server.members.inspector, 'submitInspection', input, { madeAt })
}

it('shows coordinates, open work and the last inspection', async () => {
  const server = startCompany()
  const [poleId] = seedLine(server).poleIds
  const last = inspect(server, poleId, 'critical', Date.now() - 1000)
  inspect(server, poleId, 'ok', Date.now() - 2000)
  seedHazard(server, 'pole', poleId, 'minor', 'washout')
  const app = await openApp(server, { as: 'lineman', url: `/asset/pole/${poleId}` })

  expect(screen.getByText('50.00000, 11.00000')).toBeTruthy()
  expect(screen.getAllByText(/^(Crossarm|Washout)$/).map(row => row.props.children)).toEqual(['Crossarm', 'Washout'])
  expect(screen.queryByText('Earlier inspection')).toBeNull()
  await press('Show earlier')
  expect(screen.getByText('Earlier inspection')).toBeTruthy()
  await press(/Last inspection/)
  expect(app.getPathname()).toBe(`/inspection/${last}`)
})

it('offers each role its actions, and only Directions once the pole is deleted', async () => {
  const server = startCompany()
  const [poleId] = seedLine(server).poleIds
  const url = `/asset/pole/${poleId}`

  await openApp(server, { as: 'tlc', url })
  expect(offered()).toEqual(['Directions', 'Edit pole'])
  await openApp(server, { as: 'inspector', url })
  expect(offered()).toEqual(['Inspect', 'Add hazard', 'Directions'])

  server.run(server.members.tlc, 'deletePole', { poleId })
  await openApp(server, { as: 'inspector', url })
  expect(offered()).toEqual(['Directions'])
  expect(screen.getByText('This pole was deleted. Its history stays.')).toBeTruthy()
})

it('remembers an address for offline, and says when it has none', async () => {
  const server = startCompany({ DIRECTIONS: 'stand-in' })
  const { poleIds } = seedLine(server)
  await openApp(server, { as: 'lineman', url: `/asset/pole/${poleIds[0]}` })

  await loseSignal()
  await openApp(server, { as: 'lineman', url: `/asset/pole/${poleIds[0]}` })
  expect(screen.getByText('1 Stand-in Road')).toBeTruthy()
  await openApp(server, { as: 'lineman', url: `/asset/pole/${poleIds[1]}` })
  expect(screen.getByText('Address unavailable offline')).toBeTruthy()
})

it("shows a substation's typed address without asking, and the lines that end there", async () => {
  const server = startCompany()
  const site = { address: 'Gate 2, Quarry Lane', name: 'North', place: { lat: 50.1, lon: 11 } }
  const id = server.run(server.members.tlc, 'createSubstation', site)
  seedLine(server, 3, { endSubstationId: id })
  await openApp(server, { as: 'lineman', url: `/asset/substation/${id}` })

  expect(screen.getByText('Gate 2, Quarry Lane')).toBeTruthy()
  expect(screen.getByRole('button', { name: /Hill/ })).toBeTruthy()
  expect(server.requests.map(request => request.route)).not.toContain('GET /reverse')
})
