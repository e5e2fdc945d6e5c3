import { openApp, press, startCompany, syncNow, typeInto } from '@rig'
import { screen } from '@testing-library/react-native'

function formFor(server, count) {
  const line = { endSubstationId: null, inspectorIds: [], startSubstationId: null, voltageKv: 138 }
  const ids = Array.from({ length: count }, (_, index) =>
    server.run(server.members.tlc, 'createLine', { ...line, name: `Line ${index}` })
  )

  return `/hazard/new?assetType=line&assetIds=${ids.join()}`
}

test('a hazard survives a kill, and a minor one is resolved without a repair', async () => {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: formFor(server, 1) })
  await press('Encroachment', 'radio')
  await press('Minor', 'radio')
  await typeInto('Description', 'Shed under the line')
  await openApp(server, { as: 'inspector', url: '/inspect' })
  await press(/Hazard on Line 0/)
  await press('Save hazard')
  await syncNow()
  const [hazard] = server.records.all('hazards')
  expect(hazard).toMatchObject({ description: 'Shed under the line', status: 'open', type: 'encroachment' })

  await openApp(server, { as: 'tlc', url: `/hazard/${hazard.id}` })
  await press('Mark resolved')
  await press('Resolve')
  await syncNow()
  expect(server.records.get('hazards', hazard.id).status).toBe('resolved')
  expect(server.records.all('repairs')).toEqual([])
})

test('51 lines are refused before anything is typed', async () => {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: formFor(server, 51) })

  expect(screen.getByText('The limit is 50 lines at a time.')).toBeTruthy()
})
