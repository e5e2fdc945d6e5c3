import { polesOfLine } from '@pli/domain/assets/poleRules'
import { happen, loseSignal, openApp, press, regainSignal, startCompany, syncNow, typeInto, workspace } from '@rig'
import { screen } from '@testing-library/react-native'

test('a pole saved offline waits, is refused for its number, and is corrected from the list', async () => {
  const server = startCompany()
  const { tlc } = server.members
  const ends = { endSubstationId: null, startSubstationId: null }
  const lineId = server.run(tlc, 'createLine', { ...ends, inspectorIds: [], name: 'Quarry', voltageKv: 138 })
  const input = { lineId, poles: [{ number: '1', place: { lat: 40, lon: -77 } }] }
  await openApp(server, { as: 'tlc', url: '/sync-status' })
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen()

  await loseSignal()
  await happen(() => workspace().issue('addPoles', input))
  await syncNow()
  expect(screen.getByText('Offline. 1 change pending.')).toBeOnTheScreen()
  expect(screen.getByText('Add pole 1 to Quarry')).toBeOnTheScreen()

  server.run(tlc, 'addPoles', input)
  await regainSignal()
  await syncNow()
  expect(screen.getByText(/already has a pole numbered 1/)).toBeOnTheScreen()

  await press('Correct it')
  await typeInto('Pole number', '2')
  await press('Save pole')
  await syncNow()
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen()
  expect(new Set(polesOfLine(server.records, lineId).map(pole => pole.number))).toEqual(new Set(['1', '2']))
})

test('a proxy’s error is named, and is not taken for a lack of signal', async () => {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: '/sync-status' })
  server.proxy('POST /sync', () => ({ body: '<h1>Bad Gateway</h1>', status: 502 }))
  await syncNow()

  expect(screen.getByText(/^Sync failed\. The server is not answering \(error 502\)/)).toBeOnTheScreen()
})
