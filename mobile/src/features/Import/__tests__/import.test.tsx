import { Refusal } from '@pli/domain/api/errors'
import { IMPORT_LIMITS } from '@pli/domain/api/imports'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import { screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'

import { happen, openApp, press, startFakeServer, syncNow, typeInto, wait, workspace } from '../../../../jest/openApp'
import { countChanges, planImport } from '../useCases/planImport'
import { saveImport } from '../useCases/saveImport'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('@device/readFileBytes', () => ({ readFileBytes: async () => new Uint8Array(3) }))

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

async function openImport(answer, size = 3) {
  const server = startFakeServer()
  server.routes['POST /imports/preview'] = (_, url) => answer(url.searchParams)
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'towers.csv', size, uri: 'file:///towers.csv' }] })
  await openApp(server, { as: 'tlc', url: '/import-assets' })

  return server
}

/** The request starts only once the press has been drawn. */
async function pressAndRead(name, role) {
  await press(name, role)
  await wait()
}

describe('the screen', () => {
  test('corrects a column, asks for what is missing, and saves only on confirmation', async () => {
    const server = await openImport(query =>
      query.get('number') === 'Tag'
        ? {
            ...lineOf([1, 2], { name: null, voltageKv: null }),
            problemCount: 1,
            problems: [{ message: 'Latitude is empty.', row: 7 }]
          }
        : { ...EMPTY, obstacle: 'Row 3: Duplicate pole number.' }
    )
    await pressAndRead('Choose file')
    expect(screen.getByText('Row 3: Duplicate pole number.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()

    await press(/^Pole number/)
    await pressAndRead('Tag', 'radio')
    expect(screen.getByText('Row 7')).toBeOnTheScreen()
    await press('Import 2 poles')
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen()
    await typeInto('Line name', 'Ridge')
    await typeInto('Voltage (kV)', '34,5')
    await press('Import 2 poles')
    expect(server.records.all('lines')).toEqual([])

    server.isOffline = true
    await press('Import the rest')
    expect(screen.getByText('Saved on this device')).toBeOnTheScreen()
    server.isOffline = false
    await syncNow()
    expect(screen.getByText('Import complete')).toBeOnTheScreen()
    expect(server.records.all('lines')).toMatchObject([{ name: 'Ridge', voltageKv: 34.5 }])
    expect(numbersOn(server)).toEqual([[1, 2]])
  })

  test('says why a file was not read, and tries again after a lost connection', async () => {
    const server = await openImport(() => Promise.reject(new Refusal('bad_file', { message: 'This file is empty.' })))
    server.isOffline = true
    await pressAndRead('Choose file')
    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen()
    server.isOffline = false
    await pressAndRead('Try again')
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen()
  })

  test('refuses a file over the limit without sending it', async () => {
    const server = await openImport(() => EMPTY, IMPORT_LIMITS.bytes + 1)
    await pressAndRead('Choose file')
    expect(screen.getByText(/limit of 25 MB/)).toBeOnTheScreen()
    expect(server.requests.map(request => request.route)).not.toContain('POST /imports/preview')
  })

  test('is for coordinators', async () => {
    await openApp(startFakeServer(), { as: 'inspector', url: '/import-assets' })
    expect(screen.getByText('Only coordinators import assets')).toBeOnTheScreen()
  })
})

describe('importing again', () => {
  async function apply(preview) {
    const plan = planImport(workspace().records, preview, '')
    const saving = saveImport(workspace(), plan, { givenKv: NaN, onIssued: () => {} })
    await wait(1000)
    await happen(() => saving)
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
