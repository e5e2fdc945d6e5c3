import { happen, loseSignal, openApp, press, regainSignal, startCompany, syncNow, workspace } from '@rig'
import { screen } from '@testing-library/react-native'

const LINE = { endSubstationId: null, inspectorIds: [], name: 'Ridge', startSubstationId: null, voltageKv: 138 }

it('sends someone who is signed out to the welcome screen', async () => {
  const app = await openApp(startCompany(), { url: '/profile' })

  expect(app.getPathname()).toBe('/welcome')
})

it.each([
  ['inspector', true],
  ['lineman', false]
])('opens the map for the %s, with the Inspect tab only if they inspect', async (role, canInspect) => {
  const server = startCompany()
  server.run(server.members.tlc, 'createLine', LINE)
  await openApp(server, { as: role, url: '/profile' })
  await press('Map', 'tab')

  expect(screen.getByRole('button', { name: 'Tracking off' })).toBeOnTheScreen()
  expect(screen.queryByRole('tab', { name: 'Inspect' }) !== null).toBe(canInspect)
})

it('starts offline from what it holds, and sends its work on reconnection', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: '/profile' })
  await loseSignal()
  await happen(() => workspace().issue('createLine', LINE))

  await openApp(server, { as: 'tlc', url: '/profile' })
  expect(screen.getByText('Test Power')).toBeOnTheScreen()
  expect(server.records.all('lines')).toEqual([])

  await regainSignal()
  await syncNow()
  expect(server.records.all('lines')).toMatchObject([{ name: 'Ridge' }])
  expect(workspace().outbox.waiting()).toEqual([])
})

test('an inspector who is made a lineman leaves the Inspect tab for their repairs', async () => {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: '/inspect' })
  server.put('members', { ...server.members.inspector, role: 'lineman' })
  await syncNow()
  expect(screen.getByText('No jobs for you')).toBeOnTheScreen()
})
