import { IMPORT_LIMITS } from '@pli/domain/api/imports'
import { assetRefOf } from '@pli/domain/assets/assetRef'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import { loseSignal, openApp, phone, press, regainSignal, startCompany, syncNow, typeInto, workspace } from '@rig'
import { screen } from '@testing-library/react-native'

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

describe('a question about the reading', () => {
  test('shows the names in each encoding', async () => {
    const server = await openImport(Buffer.from('line;kv;pole;lat;lon\nS\xe0laukis;110;1;55;24', 'latin1'))
    await press('Choose file')
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()
    await press(/^Encoding/)
    await press('Sąlaukis', 'radio')
    await press('Import 1 pole')
    expect(server.records.all('lines')).toMatchObject([{ name: 'Sąlaukis' }])
  })

  test('turns swapped headers round, and then names a lost sign', async () => {
    const rows = [1, 2, 3, 4].map(at => `Ridge,138,${at},${at === 3 ? 77 : -77},40.00${at}`)
    const server = await openImport(['line,kv,pole,lat,lon', ...rows].join('\n'))
    await press('Choose file')
    expect(screen.getByText(/seem to be swapped/)).toBeOnTheScreen()
    await press(/^Latitude and longitude/)
    await press('The other way round', 'radio')
    expect(screen.getByText(/Row 4: .*far from its neighbours/)).toBeOnTheScreen()
    await press('Import 3 poles')
    await press('Import the rest')
    expect(server.records.all('poles')).toMatchObject(Array(3).fill({ lon: -77 }))
  })
})

describe('a corrected file', () => {
  const fileOf = (name, poles) =>
    ['line,kv,pole,lat,lon', ...poles.map(([number, at]) => `${name},138,${number},40.0${at},-77`)].join('\n')
  const FIRST = [
    [1, 1],
    [2, 2],
    [3, 3],
    [4, 4]
  ]

  function addLine(server, name) {
    const { tlc } = server.members
    const lineId = server.run(tlc, 'createLine', {
      endSubstationId: null,
      inspectorIds: [],
      name,
      startSubstationId: null,
      voltageKv: 138
    })
    const poles = FIRST.map(([number, at]) => ({
      number: String(number),
      place: { lat: Number(`40.0${at}`), lon: -77 }
    }))

    return server.run(tlc, 'addPoles', { lineId, poles })
  }

  /** Ridge is stored, with a repair at pole 4. */
  async function preview(name, poles) {
    const server = await openImport(fileOf(name, poles))
    const assets = [assetRefOf(server.records, 'pole', `${addLine(server, 'Ridge')}-3`)]
    server.run(server.members.inspector, 'reportHazard', {
      assets,
      description: '',
      photos: [],
      severity: 'critical',
      type: 'washout'
    })
    await syncNow()
    await press('Choose file')

    return server
  }

  test('moves a pole with history, and deletes a missing one, only when that is ticked', async () => {
    const server = await preview('Ridge', [
      [1, 1],
      [3, 3],
      [4, 5]
    ])
    expect(screen.queryByText(/Nothing to change/)).toBeNull()
    expect(screen.getByRole('button', { name: 'Import 3 poles' })).toBeDisabled()
    await press(/^Delete pole 2/, 'checkbox')
    await press('Import 3 poles')
    expect(numbersOn(server)).toEqual([[1, 3, 4]])
    expect(server.records.all('repairs')).toMatchObject([{ assetLat: 40.04 }])

    await press('Import another')
    await press('Choose file')
    expect(screen.getByText(/history would go with it.*1 unclosed repair/)).toBeOnTheScreen()
    await press(/^Move pole 4/, 'checkbox')
    await press('Import 3 poles')
    expect(server.records.all('repairs')).toMatchObject([{ assetLat: 40.05 }])
  })

  test.each([
    [/^The same line, renamed/, ['Crest']],
    [/^Another circuit/, ['Crest', 'Ridge']]
  ])('under another name asks, and %s gives %j', async (answer, names) => {
    const server = await preview('Crest', FIRST)
    expect(screen.getByRole('button', { name: 'Import 4 poles' })).toBeDisabled()
    await press(answer, 'radio')
    await press('Import 4 poles')
    expect(
      server.records
        .all('lines')
        .map(line => line.name)
        .sort()
    ).toEqual(names)
    expect(numbersOn(server)).toEqual(names.map(() => [1, 2, 3, 4]))
  })

  test('that another coordinator confirmed a moment ago gives one line', async () => {
    const server = await openImport(fileOf('Ridge', FIRST))
    await press('Choose file')
    addLine(server, 'Ridge')
    await press('Import 4 poles')

    expect(screen.getByText(/^Nothing to change/)).toBeOnTheScreen()
    expect(numbersOn(server)).toEqual([[1, 2, 3, 4]])
    expect(workspace().records.all('lines')).toHaveLength(1)
    expect(workspace().outbox.parked()).toEqual([])
  })
})
