import { assetRefOf } from '@pli/domain/assets/assetRef'
import { nextPoleNumber, polesOfLine } from '@pli/domain/assets/poleRules'
import { openApp, phone, press, pressLast, seedHazard, startCompany, syncNow, typeInto } from '@rig'
import { screen } from '@testing-library/react-native'

const poleAt = (number, lat = 40) => ({ number, place: { lat, lon: -77 } })

function setUp() {
  const server = startCompany()
  const { inspector, tlc } = server.members
  const addLine = (name, inspectorIds = []) =>
    server.run(tlc, 'createLine', {
      endSubstationId: null,
      inspectorIds,
      name,
      startSubstationId: null,
      voltageKv: 138
    })
  const [lineId, otherId] = [addLine('Ridge–Valley', [inspector.id]), addLine('Quarry')]
  const poleId = `${server.run(tlc, 'addPoles', { lineId, poles: [poleAt('1'), poleAt('2', 40.01)] })}-0`
  const assets = [assetRefOf(server.records, 'pole', poleId)]
  server.run(inspector, 'reportHazard', { assets, description: '', photos: [], severity: 'critical', type: 'washout' })

  return {
    lineId,
    numbers: () => polesOfLine(server.records, lineId).map(pole => pole.number),
    otherId,
    poleId,
    server
  }
}

test('an empty list offers "Add line" to a coordinator alone', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: '/lines' })
  expect(screen.getByText('No lines yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add line' })).toBeOnTheScreen()
  await openApp(server, { as: 'lineman', url: '/lines' })
  expect(screen.getByText('No lines yet')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull()
})

test('an inspector starts on their lines, searches all, and selects some for a hazard', async () => {
  const { lineId, otherId, server } = setUp()
  const app = await openApp(server, { as: 'inspector', url: '/lines' })
  expect(screen.getByText('138 kV · 2 poles · 1 open hazard')).toBeOnTheScreen()
  expect(screen.getByText('Critical')).toBeOnTheScreen()
  expect(screen.queryByText('Quarry')).toBeNull()

  await press(/All lines/, 'tab')
  await press('Select lines')
  await press(/Quarry/, 'checkbox')
  await typeInto('Search lines', 'ridge-val')
  expect(screen.queryByText('Quarry')).toBeNull()
  await press(/Ridge/, 'checkbox')
  await press('Add hazard to selected')
  expect(app.getSearchParams()).toEqual({ assetIds: `${otherId},${lineId}`, assetType: 'line' })
})

test('an inspector gets no edit controls, even by address', async () => {
  const { lineId, server } = setUp()
  await openApp(server, { as: 'inspector', url: `/line/${lineId}` })
  expect(screen.getByRole('button', { name: 'Inspect line' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Edit line|Add pole|Reorder/ })).toBeNull()
  await openApp(server, { as: 'inspector', url: `/line/${lineId}/edit` })
  expect(screen.getByText('Only coordinators edit assets')).toBeOnTheScreen()
})

test("editing a line's name keeps a voltage that someone else changed meanwhile", async () => {
  const { lineId, server } = setUp()
  await openApp(server, { as: 'tlc', url: `/line/${lineId}/edit` })
  await typeInto('Name', 'Ridge East')
  server.run(server.members.tlc, 'editLine', { changes: { voltageKv: 230 }, lineId })
  await syncNow()
  await press('Save line')
  expect(server.records.get('lines', lineId)).toMatchObject({ name: 'Ridge East', voltageKv: 230 })
})

test('a pole needs a real position and a free number, and goes where it is put', async () => {
  const { lineId, numbers, server } = setUp()
  await openApp(server, { as: 'tlc', url: `/pole/new?lineId=${lineId}` })
  await typeInto('Latitude', '0')
  await typeInto('Longitude', '0')
  await press('Save pole')
  expect(screen.getByText(/0, 0 is what devices report/)).toBeOnTheScreen()

  await typeInto('Latitude', '40,005')
  await typeInto('Longitude', '-77')
  await typeInto('Pole number', '2')
  await press('Save pole')
  expect(screen.getByText('This line already has a pole numbered 2.')).toBeOnTheScreen()

  await typeInto('Pole number', '1A')
  await press(/^Order on the line/)
  await press('After pole 1', 'radio')
  await press('Save pole')
  expect(numbers()).toEqual(['1', '1A', '2'])
})

test('a refused renumbering opens as it was asked for, and is corrected under the same command', async () => {
  const { lineId, numbers, poleId, server } = setUp()
  await openApp(server, { as: 'tlc', url: `/pole/${poleId}` })
  server.run(server.members.tlc, 'addPoles', { lineId, poles: [poleAt('3')] })
  await typeInto('Pole number', '3')
  await typeInto('Latitude', '41')
  await press('Save pole')

  await openApp(server, { as: 'tlc', url: `/pole/${poleId}` })
  expect(screen.getByText(/The server refused this: .*numbered 3/)).toBeOnTheScreen()
  await typeInto('Pole number', '4')
  await press('Save pole')
  expect(numbers()).toEqual(['4', '2', '3'])
  expect(server.records.get('poles', poleId).lat).toBe(41)
})

test('deleting a line names its unclosed repairs, and its history can still be read', async () => {
  const { lineId, server } = setUp()
  const repairIds = [seedHazard(server, 'line', lineId, 'major').id]
  server.run(server.members.tlc, 'withdrawRepairs', { duplicateOfId: null, note: '', reason: 'no_defect', repairIds })
  await openApp(server, { as: 'tlc', url: `/line/${lineId}/edit` })
  await press('Delete line')
  expect(screen.getByText(/It has 1 unclosed repair/)).toBeOnTheScreen()
  await pressLast('Delete line')
  expect(screen.getByText('Quarry')).toBeOnTheScreen()
  expect(screen.queryByText('Ridge–Valley')).toBeNull()

  await openApp(server, { as: 'tlc', url: `/line/${lineId}` })
  expect(screen.getByText(/This line was deleted/)).toBeOnTheScreen()
  await press(/Hazards/, 'tab')
  expect(screen.getByText('Pole 1 · Washout')).toBeOnTheScreen()
})

test('a substation is added, linked to a line and renamed', async () => {
  const { lineId, server } = setUp()
  await openApp(server, { as: 'tlc', url: '/substation/new' })
  await typeInto('Name', 'North')
  await typeInto('Latitude', '40.1')
  await typeInto('Longitude', '-77.1')
  await press('Save substation')
  const [{ id }] = server.records.all('substations')

  await openApp(server, { as: 'tlc', url: `/line/${lineId}/edit` })
  await press(/^End substation/)
  await press('North', 'radio')
  await press('Save line')
  await openApp(server, { as: 'tlc', url: `/substation/${id}` })
  await typeInto('Name', 'North Yard')
  await press('Save substation')
  await openApp(server, { as: 'lineman', url: `/line/${lineId}` })
  expect(screen.getByRole('button', { name: /North Yard/ })).toBeOnTheScreen()
})

test('the next pole number follows the last', () => {
  expect([undefined, '9', '12A', 'AC-099', '007', 'Gantry'].map(nextPoleNumber)).toEqual([
    '1',
    '10',
    '13',
    'AC-100',
    '008',
    ''
  ])
})

test('a new pole is offered a free number, also by a link that opens before the poles have arrived', async () => {
  const { lineId, poleId, server } = setUp()
  server.run(server.members.tlc, 'movePole', { afterPoleId: poleId.replace(/0$/, '1'), poleId })
  // So many that the first sync brings the poles later than the lines.
  for (const start of [1000, 2000, 3000, 4000, 5000, 6000]) {
    const poles = Array.from({ length: 1000 }, (_, index) => poleAt(String(start + index)))
    server.run(server.members.tlc, 'addPoles', { afterPoleId: null, lineId, poles })
  }
  await openApp(server, { as: 'tlc', url: `/pole/new?lineId=${lineId}` })

  expect(screen.getByLabelText('Pole number')).toHaveDisplayValue('3')
})

test('the line form warns of a name that exists, and a long name is shown in full', async () => {
  const { server } = setUp()
  const name = 'Ridge–Valley, second circuit, from the river crossing to the old quarry'
  await openApp(server, { as: 'tlc', url: '/line/new' })
  await typeInto('Name', 'ridge - valley')
  expect(screen.getByText(/already have a line called Ridge–Valley/)).toBeOnTheScreen()
  await typeInto('Name', name)
  expect(screen.queryByText(/already have a line/)).toBeNull()
  await typeInto('Voltage (kV)', '69')
  await press('Save line')

  expect(screen.getByRole('heading', { name }).props.numberOfLines).toBeUndefined()
})

test("the utility's id finds a pole", async () => {
  const { poleId, server } = setUp()
  server.run(server.members.tlc, 'editPoles', { edits: [{ changes: { utilityId: 'TX-884' }, poleId }] })
  await openApp(server, { as: 'tlc', url: '/lines' })
  await typeInto('Search lines', 'tx-884')
  expect(screen.queryByText('Quarry')).toBeNull()
  await press(/Ridge/)

  expect(screen.getByText(/^TX-884/)).toBeOnTheScreen()
})

test.each([
  ['All lines', 'Export lines and poles', 'CSV'],
  ['All lines', 'Export lines and poles', 'GeoJSON'],
  ['Substations', 'Export substations', 'CSV'],
  ['Substations', 'Export substations', 'GeoJSON']
])('from %s, "%s" as %s imports again as nothing to change', async (tab, label, format) => {
  const { lineId, poleId, server } = setUp()
  const { tlc } = server.members
  // A zigzag that was put there by hand, and text that a spreadsheet would run.
  const poles = [{ ...poleAt('=3', 40.020000049), utilityId: '-7' }, poleAt('10', 40.03)]
  server.run(tlc, 'addPoles', { afterPoleId: poleId, lineId, poles })
  server.run(tlc, 'createSubstation', { name: '+North; "yard"', place: { lat: 40.1, lon: -77.1 }, utilityId: 'S1' })
  await openApp(server, { as: 'tlc', url: '/lines' })
  await press(new RegExp(tab), 'tab')
  await press(label)
  await press(new RegExp(`^${format}`))
  phone.nextDocument = phone.shared[0]
  expect(String(phone.nextDocument.bytes)).toMatch(/Asset ID.*(-7|S1)/s)
  await press('Import')
  await press('Choose file')

  expect(screen.getByText(/^Nothing to change/)).toBeOnTheScreen()
})
