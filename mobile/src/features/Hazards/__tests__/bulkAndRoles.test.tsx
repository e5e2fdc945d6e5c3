import { openApp, press, rate, seedHazard, seedLine, startCompany, syncNow, typeInto } from '@rig'
import { screen } from '@testing-library/react-native'

async function openHazard(severity, as) {
  const server = startCompany()
  seedHazard(server, 'pole', seedLine(server).poleIds[0], severity)
  await openApp(server, { as, url: `/hazard/${server.records.all('hazards')[0].id}` })

  return server
}

it('saves one hazard and one repair for each line of a bulk hazard, from a draft that outlived a kill', async () => {
  const server = startCompany()
  const lineIds = ['Hill', 'Dale'].map(name => seedLine(server, 1, { name }).lineId)
  await openApp(server, { as: 'inspector', url: `/hazard/new?assetType=line&assetIds=${lineIds.join()}` })
  await press('Save 2 hazards')
  expect(screen.getByText('Choose a type of hazard.')).toBeOnTheScreen()
  expect(screen.getByText('Choose a severity.')).toBeOnTheScreen()
  await rate('Type', 'Encroachment')
  await rate('Severity', 'Major')
  await typeInto('Description', 'Crane under both')

  await openApp(server, { as: 'inspector', url: '/inspect' })
  await press(/^Hazard on 2 lines/)
  await press('Save 2 hazards')
  expect(screen.getByText('2 hazards saved. 2 repairs created.')).toBeOnTheScreen()
  expect(screen.queryByText('Hazard on 2 lines')).toBeNull()
  await syncNow()

  const hazards = server.records.all('hazards')
  const grouped = lineIds.map(assetId => ({ assetId, bulkGroupId: hazards[0].bulkGroupId, severity: 'major' }))
  expect(hazards[0]).toMatchObject({ bulkGroupId: expect.any(String), description: 'Crane under both' })
  expect(hazards).toMatchObject(grouped)
  expect(server.records.all('repairs')).toMatchObject(grouped)
})

it.each(['inspector', 'tlc'])('lets the %s resolve a minor hazard', async role => {
  const server = await openHazard('minor', role)
  await press('Mark resolved')
  await press('Resolve')
  await syncNow()

  expect(screen.getByText(/^Resolved by /)).toBeOnTheScreen()
  expect(server.records.all('hazards')).toMatchObject([{ status: 'resolved' }])
})

it.each([
  ['minor', 'lineman', 'Open'],
  ['major', 'inspector', 'Resolved when its repair is verified']
])('does not offer to resolve a %s hazard to the %s', async (severity, role, text) => {
  await openHazard(severity, role)

  expect(screen.getByText(text)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Mark resolved' })).toBeNull()
})
