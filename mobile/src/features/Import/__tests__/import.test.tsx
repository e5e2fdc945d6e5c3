import { IMPORT_LIMITS } from '@pli/domain/api/imports'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import {
  happen,
  loseSignal,
  openApp,
  phone,
  press,
  regainSignal,
  startCompany,
  syncNow,
  typeInto,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

import { countChanges, planImport } from '../useCases/planImport'
import { saveImport } from '../useCases/saveImport'

const EMPTY = {
  columns: { lat: 'Y', lon: 'X', number: 'No' },
  examples: [],
  headers: ['No', 'Tag', 'X', 'Y'],
  isLegacyText: false,
  kind: 'poles',
  lines: [],
  notes: [],
  obstacle: null,
  problemCount: 0,
  problems: [],
  rowWord: 'Row',
  sheet: null,
  sheets: [],
  substations: []
}
const lineOf = (numbers, details = {}) => ({
  ...EMPTY,
  lines: [
    {
      name: 'Ridge',
      voltageKv: 138,
      poles: numbers.map(number => [String(number), 40 + number / 1e4, -77]),
      ...details
    }
  ]
})
const numbersOn = server =>
  server.records.all('lines').map(line => polesOfLine(server.records, line.id).map(pole => Number(pole.number)))

async function openImport(content = '') {
  const server = startCompany()
  phone.nextDocument = { bytes: Buffer.from(content), mimeType: 'text/csv', name: 'towers.csv' }
  await openApp(server, { as: 'tlc', url: '/import-assets' })

  return server
}

describe('the screen', () => {
  test('corrects a column, asks for what is missing, and saves only on confirmation', async () => {
    const server = await openImport('Pole,Tag,Longitude,Latitude\nA,1,-77,40.001\nA,2,-77,40.002\nA,3,-77,\n')
    await press('Choose file')
    expect(screen.getByText(/^Row 3: .*(duplicate|already)/i)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()

    await press(/^Pole number/)
    await press('Tag', 'radio')
    expect(screen.getByText('Row 4')).toBeOnTheScreen()
    await press('Import 2 poles')
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen()
    await typeInto('Line name', 'Ridge')
    await typeInto('Voltage (kV)', '34,5')
    await press('Import 2 poles')
    expect(server.records.all('lines')).toEqual([])

    await loseSignal()
    await press('Import the rest')
    expect(screen.getByText('Saved on this device')).toBeOnTheScreen()
    await regainSignal()
    await syncNow()
    expect(screen.getByText('Import complete')).toBeOnTheScreen()
    expect(server.records.all('lines')).toMatchObject([{ name: 'Ridge', voltageKv: 34.5 }])
    expect(numbersOn(server)).toEqual([[1, 2]])
  })

  test('says why a file was not read, and tries again after a lost connection', async () => {
    await openImport(' ')
    await loseSignal()
    await press('Choose file')
    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen()
    phone.link.hasSignal = true
    await press('Try again')
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen()
  })

  test('refuses a file over the limit without sending it, though its provider gives no size', async () => {
    const server = await openImport(Buffer.alloc(IMPORT_LIMITS.bytes + 1))
    phone.nextDocument.size = null
    await press('Choose file')
    expect(screen.getByText(/limit of 25 MB/)).toBeOnTheScreen()
    expect(server.requests.map(request => request.route)).not.toContain('POST /imports/preview')
  })

  test('is for coordinators', async () => {
    await openApp(startCompany(), { as: 'inspector', url: '/import-assets' })
    expect(screen.getByText('Only coordinators import assets')).toBeOnTheScreen()
  })
})

describe('importing again', () => {
  async function apply(preview) {
    const plan = planImport(workspace().records, preview, '')
    await happen(() => saveImport(workspace(), plan, { givenKv: NaN, onIssued: () => {} }))
    await syncNow()

    return plan
  }

  test('puts new poles where the file has them, and deletes none', async () => {
    const server = await openImport()
    await apply(lineOf([1, 3, 6, 9]))
    await apply(lineOf([2, 3, 4, 5, 6, 7], { name: 'RIDGE', voltageKv: null }))
    await apply(lineOf([0, 1]))
    await apply(lineOf([10]))
    expect(numbersOn(server)).toEqual([[0, 1, 2, 3, 4, 5, 6, 7, 9, 10]])
    expect(server.records.all('lines')).toMatchObject([{ name: 'Ridge', voltageKv: 138 }])
  })

  test('splits a long line under the limit, keeps its order, and then finds nothing to change', async () => {
    const server = await openImport()
    const numbers = Array.from({ length: 2002 }, (_, index) => index)
    await apply(lineOf([0, 2001]))
    await apply(lineOf(numbers))
    expect(numbersOn(server)).toEqual([numbers])
    expect(countChanges(await apply(lineOf(numbers)))).toBe(0)
  })

  test('moves poles and substations, and changes a voltage', async () => {
    const server = await openImport()
    await apply({ ...lineOf([1]), substations: [['North', 41, -77]] })
    await apply({ ...lineOf([], { poles: [['1', 42, -76]], voltageKv: 230 }), substations: [['north', 43, -75]] })
    expect(server.records.all('lines')).toMatchObject([{ voltageKv: 230 }])
    expect(server.records.all('poles')).toMatchObject([{ lat: 42, lon: -76 }])
    expect(server.records.all('substations')).toMatchObject([{ lat: 43, name: 'North' }])
  })

  test('will not choose between two lines of one name', async () => {
    const server = await openImport()
    const line = { endSubstationId: null, inspectorIds: [], startSubstationId: null, voltageKv: 69 }
    for (const name of ['Ridge', 'ridge']) server.run(server.members.tlc, 'createLine', { ...line, name })
    await syncNow()
    expect(planImport(workspace().records, lineOf([1]), '').obstacle).toMatch(/Two of your lines/)
  })
})
