import { MINUTE } from '@pli/domain/time'
import {
  choiceOf,
  loseSignal,
  openApp,
  phone,
  press,
  rate,
  receive,
  regainSignal,
  seedLine,
  startCompany,
  syncNow,
  typeInto
} from '@rig'
import { screen } from '@testing-library/react-native'

const AT_POLE_1 = { accuracyM: 4, lat: 50.0001, lon: 11 }

function setUp() {
  const server = startCompany()
  const { lineId, poleIds } = seedLine(server)
  const substation = server.run(server.members.tlc, 'createSubstation', { name: 'East', place: { lat: 51, lon: 11 } })
  const ids = { line: lineId, pole: poleIds[0], substation }
  const open = (type = 'pole', as = 'inspector') => openApp(server, { as, url: `/inspect/${type}/${ids[type]}` })

  return { all: server.records.all, ids, open, server }
}

it.each([
  ['pole', ['Structure', 'Crossarm', 'Insulators', 'Hardware', 'Grounding', 'Vegetation']],
  ['line', ['Conductor', 'Clearance', 'Right-of-way']],
  ['substation', ['Fence', 'Equipment', 'Signage', 'Vegetation']]
])('opens the checklist of a %s with nothing rated, and saves it only when all is', async (type, items) => {
  const { all, ids, open } = setUp()
  await open(type)
  expect(screen.getAllByRole('radio')).toHaveLength(4 * items.length)
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([])

  await press(/^Save( and next)?$/)
  expect(screen.getByText(`Still to rate: ${items.join(', ')}.`)).toBeOnTheScreen()
  for (const item of items) await rate(item, 'Minor')
  await press(/^Save( and next)?$/)
  await syncNow()
  expect(all('inspections')).toMatchObject([{ assetId: ids[type], assetType: type, worst: 'minor' }])
  expect(all('findings')).toHaveLength(items.length)
  expect(all('repairs')).toEqual([])
})

it('saves a healthy pole in two taps with its position, and opens the next one unrated', async () => {
  const { all, open } = setUp()
  phone.permission = 'whenInUse'
  await open()
  await receive(AT_POLE_1)
  await press('Rest are OK')
  await press('Save and next')

  expect(screen.getByText('Pole 2')).toBeOnTheScreen()
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([])
  await syncNow()
  expect(all('inspections')).toMatchObject([{ ...AT_POLE_1, assetName: '1', worst: 'ok' }])
})

it('creates a repair for Major and for Critical, offline too', async () => {
  const { all, open } = setUp()
  await open()
  await loseSignal()
  await rate('Structure', 'Minor')
  await rate('Crossarm', 'Major')
  await typeInto('Crossarm note', 'Split at the bolt')
  await rate('Insulators', 'Critical')
  expect(screen.getAllByText('Creates a repair')).toHaveLength(2)
  await press('Rest are OK')
  await press('Save and close')
  expect(screen.getByText(/2 repairs created\.$/)).toBeOnTheScreen()

  await regainSignal()
  await syncNow()
  expect(all('repairs')).toMatchObject([
    { item: 'crossarm', note: 'Split at the bolt', severity: 'major', status: 'open' },
    { item: 'insulators', severity: 'critical', status: 'open' }
  ])
})

it.each([
  ['location is denied', 'denied', 0],
  ['the last fix is old', 'whenInUse', 11 * MINUTE]
])('saves with "no position" when %s', async (_, permission, age) => {
  const { all, open, server } = setUp()
  phone.permission = permission
  await open()
  await receive({ ...AT_POLE_1, at: Date.now() - age })
  expect(screen.getByText('No position')).toBeOnTheScreen()
  await press('Rest are OK')
  await press('Save and close')
  expect(screen.getByText('Pole 1 saved with no position.')).toBeOnTheScreen()

  await syncNow()
  expect(all('inspections')).toMatchObject([{ lat: null, lon: null }])
  await openApp(server, { as: 'tlc', url: `/inspection/${all('inspections')[0].id}` })
  expect(screen.getByText('No position')).toBeOnTheScreen()
})

it('keeps a draft through a kill, lists it, and discards it only after a question', async () => {
  const { open, server } = setUp()
  await open()
  await rate('Crossarm', 'Major')
  await typeInto('Crossarm note', 'Split')
  await loseSignal()
  await openApp(server, { as: 'inspector', url: '/inspect' })
  expect(screen.getByText(/1 of 6 rated/)).toBeOnTheScreen()
  await press(/^Pole 1/)
  expect(choiceOf('Crossarm', 'Major')).toBeChecked()
  expect(screen.getByLabelText('Crossarm note')).toHaveDisplayValue('Split')

  await press('Discard draft')
  await press('Discard')
  await open()
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([])
})

it('saves a hazard within an inspection, once it has a type and a severity', async () => {
  const { all, ids, open } = setUp()
  await open()
  await press('Rest are OK')
  await press('Add hazard')
  await press('Save and close')
  expect(screen.getByText('Give each hazard a type and a severity, or remove it.')).toBeOnTheScreen()

  await rate('Type', 'Washout')
  await rate('Severity', 'Critical')
  await typeInto('Description', 'Footing exposed')
  await press('Save and close')
  await syncNow()
  const inspectionId = all('inspections')[0].id
  expect(all('hazards')).toMatchObject([{ assetId: ids.pole, description: 'Footing exposed', inspectionId }])
  expect(all('repairs')).toMatchObject([{ item: 'washout', severity: 'critical', sourceType: 'hazard' }])
})

it('gives no form to another role', async () => {
  await setUp().open('pole', 'lineman')

  expect(screen.getByText('Only inspectors inspect')).toBeOnTheScreen()
})
