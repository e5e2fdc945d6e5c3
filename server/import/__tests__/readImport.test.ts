import { Refusal } from '@pli/domain/api/errors'
import { IMPORT_LIMITS, previewSchema, type ImportChoices } from '@pli/domain/api/imports'
import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import { describe, expect, test } from 'vitest'

import { parseCoordinate } from '../parseCoordinate'
import { readVoltage } from '../readCells'
import { readImport } from '../readImport'
import { workbook } from './workbook'

const HEADER = 'line,kv,number,lat,lon'
const ROWS = ['Mühle–Süd,138,007,40.5,-77.25', 'Mühle–Süd,138,12A,40.75,-77.5']
const CSV = [HEADER, ...ROWS].join('\n')
const POLES = [
  ['007', 40.5, -77.25],
  ['12A', 40.75, -77.5]
]
const LINES = [{ name: 'Mühle–Süd', voltageKv: 138, poles: POLES }]
const GRID = [HEADER.split(','), ...POLES.map(pole => ['Mühle–Süd', 138, ...pole])]
const EUROPEAN = CSV.replaceAll(',', ';').replaceAll('.', ',')
const GEOJSON = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: {},
      geometry: {
        type: 'LineString',
        coordinates: [
          [1, 2],
          [3, 4]
        ]
      }
    },
    ...POLES.map(([ref, lat, lon]) => ({
      type: 'Feature',
      properties: { ref, line: 'Mühle–Süd', voltage: '138000' },
      geometry: { type: 'Point', coordinates: [lon, lat, 310] }
    }))
  ]
})
const KML = `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${POLES.map(
  ([name, lat, lon]) =>
    `<Placemark><name>${name}</name><ExtendedData><Data name="Circuit"><value>Mühle–Süd</value></Data><Data name="kV"><value>138</value></Data></ExtendedData><Point><coordinates>${lon},${lat},0</coordinates></Point></Placemark>`
).join('')}</Document></kml>`

const read = (file: string | Uint8Array, choices: ImportChoices = {}) => readImport(Buffer.from(file), choices)

describe('files as people save them', () => {
  test.each<[string, string | Uint8Array]>([
    ['plain', CSV],
    ['semicolons and decimal commas', EUROPEAN],
    [
      'a title, a separator hint and blank rows',
      `sep=;\nPoles, by line, 2026\n\n${EUROPEAN.replaceAll('\n', '\n;;;;\n \n')}`
    ],
    ['tabs in UTF-16', iconv.encode(CSV.replaceAll(',', '\t'), 'utf16le', { addBOM: true })],
    ['UTF-8 with a mark', `\ufeff${CSV}`],
    ['mixed line ends', `${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}\n`],
    ['accents as separate characters', CSV.normalize('NFD')],
    ['headers as words', ['Line Name,VOLTAGE (kV),Pole #, Latitude ,Long.', ...ROWS].join('\n')],
    [
      'longitude first',
      CSV.split('\n')
        .map(row => row.split(',').reverse().join())
        .join('\n')
    ],
    ['a header on each page', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
    [
      'degrees, minutes and seconds',
      `${HEADER}\nMühle–Süd,138 kV,007,40°30'00"N,77°15'00"W\nmühle - süd,,12A,N 40 45,W 077 30`
    ],
    ['XLSX behind a cover sheet', workbook({ Cover: [['Survey']], Poles: [['Survey 2026'], [], ...GRID] })],
    [
      'XLSX whose number format adds the zeros and hides the decimals',
      workbook({ Poles: [GRID[0], ['Mühle–Süd', 138, { padded: 7 }, { padded: 40.5 }, -77.25], GRID[2]] })
    ],
    ['XLSX with a chart sheet', workbook({ Chart: [], Poles: GRID })],
    ['GeoJSON', GEOJSON],
    ['KML', KML],
    ['KML with a prefix that it does not declare', KML.replace('<Document>', '<Document xsi:schemaLocation="a b">')],
    ['KMZ', zipSync({ 'files/icon.png': strToU8('x'), 'Layer.KML': strToU8(KML) })],
    ['a line named in its first row', `${HEADER}\n${ROWS[0]}\n,,12A,40.75,-77.5`],
    ['a line named in merged cells', workbook({ Poles: [GRID[0], GRID[1], [null, null, ...POLES[1]]] })],
    ...[
      ['WKT', (lat, lon) => `SRID=4326;Point Z (${lon} ${lat} 3)`],
      ['Where', (lat, lon) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`],
      ['GPS', (lat, lon) => `(${lat},${lon})`],
      ['Lon/Lat', (lat, lon) => `${lon} ${lat}`],
      ['Position', (lat, lon) => `${-lon}°W ${lat}°N`],
      ['Coordinates', (lat, lon) => `${lat}; ${lon}`.replaceAll('.', ',')]
    ].map(([header, write]) => [
      `both coordinates in one cell, as ${write(1.5, -2.5)}`,
      [
        'Survey',
        `line;kv;number;${String(header)}`,
        ...POLES.map(([number, lat, lon]) => `Mühle–Süd;138;${number};"${write(lat, lon)}"`)
      ].join('\n')
    ])
  ])('%s', async (_, file) => {
    expect(await read(file)).toMatchObject({ lines: LINES, obstacle: null, problems: [] })
  })

  test('whole numbers written as decimals lose the decimal, and other numbers keep theirs', async () => {
    const numbers = async (a: string, b: string) =>
      (await read(`number,lat,lon\n${a},1,1\n${b},2,2`)).lines[0].poles.map(pole => pole[0])
    expect(await numbers('1.0', '20.0')).toEqual(['1', '20'])
    expect(await numbers('1.0', '1.1')).toEqual(['1.0', '1.1'])
  })

  test('each folder of a KML file is a line, whatever folders they share', async () => {
    const point = (name, lat) =>
      `<Placemark><name>${name}</name><Point><coordinates>-77,${lat}</coordinates></Point></Placemark>`
    const folder = (name, ...parts) => `<Folder><name>${name}</name>${parts.join('')}</Folder>`
    const lines = ['North', 'South'].map((name, at) =>
      folder(name, folder('Towers', point(1, 41 - at), point(2, 41.002 - at)))
    )
    const namesIn = async (...parts) =>
      (await read(`<kml><Document><name>Grid</name>${parts.join('')}</Document></kml>`)).lines.map(line => [
        line.name,
        line.poles.length
      ])

    expect(await namesIn(...lines)).toEqual([
      ['North', 2],
      ['South', 2]
    ])
    expect(await namesIn(lines[0])).toEqual([[null, 2]])
  })

  test('GPX gives its waypoints, and not its track', async () => {
    const waypoints = POLES.map(([name, lat, lon]) => `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`)
    const track = '<trk><trkseg><trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/></trkseg></trk>'

    expect((await read(`<gpx>${waypoints.join('')}${track}</gpx>`)).lines).toMatchObject([{ name: null, poles: POLES }])
    await expect(read(`<gpx>${waypoints[0]}<wpt lat="x" lon="2"/></gpx>`)).rejects.toThrow(/1 of this file's waypoints/)
  })

  test("the utility's ids are kept, unless they repeat or only count the rows", async () => {
    const idsOf = async (header, ...ids) =>
      (await read([`Pole,lat,lon,${header}`, ...ids.map((id, at) => `${at},40.00${at},-77,${id}`)].join('\n'))).lines[0]
        .ids

    expect(await idsOf('Asset ID', 'T-1', '', 'T-3', 't-3')).toEqual(['T-1', '', '', ''])
    expect(await idsOf('ID', 1, 2)).toBeUndefined()
  })

  test('substations', async () => {
    const preview = await read('Substation;X;Y\nNorth;-77,5;40,5\n;1;2', { kind: 'substations' })
    expect(preview).toMatchObject({
      substations: [['North', 40.5, -77.5]],
      problems: [{ row: 3, message: 'Substation name is empty.' }]
    })
  })
})

test.each([
  ['42 47 10.00N', 'lat', 42.7861111],
  ['072 31 06.00W', 'lon', -72.5183333],
  ['S 0° 30′ 00″', 'lat', -0.5],
  ['-0:30:00', 'lat', -0.5],
  ['42-47-10N', 'lat', 42.7861111],
  ['11°32,5’E', 'lon', 11.5416667],
  ['11.5E', 'lon', 11.5],
  ['−77,25', 'lon', -77.25],
  ['1.39383216496e+001', 'lat', 13.9383216]
] as const)('%s is a coordinate', (text, axis, degrees) => {
  expect(parseCoordinate(text, axis)).toBeCloseTo(degrees, 6)
})

test.each([
  '',
  '40 61 00N',
  '40.5 30N',
  '-40.5N',
  '40.5W',
  'N40S',
  '42d47m10s',
  '49.956.660',
  '0x10',
  'Infinity',
  'ca. 40'
])('"%s" is no latitude', text => expect(parseCoordinate(text, 'lat')).toBeNaN())

test('a voltage is read in kV or volts, unless it could be two things', () => {
  const read = ['138', '34,5 kV', '110000', '110.000', '13,800 V', '4160V', '1,100', '1201', '400 V', '110000;220000']
  expect(read.map(text => readVoltage(text).value ?? null)).toEqual([
    138,
    34.5,
    110,
    110,
    13.8,
    4.16,
    null,
    null,
    null,
    null
  ])
})

describe('what only the user knows', () => {
  test('a missing line name and voltage are left open', async () => {
    const { lines, notes } = await read('lat,lon\n1,2\nx,2\n3,4')
    expect(lines).toEqual([
      {
        name: null,
        voltageKv: null,
        poles: [
          ['1', 1, 2],
          ['3', 3, 4]
        ]
      }
    ])
    expect(notes).toEqual([expect.stringContaining('numbered in file order'), expect.stringContaining('314 km')])
  })

  test.each<[string, string, RegExp]>([
    ['an unknown number column', 'OAS,lat,lon\n5,1,2', /Choose the column that holds the pole number.*“OAS”/],
    ['two numbers in a cell that are no position', 'Pole,Arms,N,E\n12/3,"2.5, 3",40.5,-77.2', /holds the latitude/],
    ['projected WKT', 'Pole,geom\n1,POINT (274101.61 4766898.64)', /projected/],
    ['two latitudes', 'number,lat,latitude,lon\n1,1,2,3', /Both “lat” and “latitude”/],
    ['no header', '1,40.5,-77.2\n2,40.6,-77.3', /holds the latitude.*“Column 1”/],
    ['projected coordinates', 'label,x,y\nN01,274101.61,4766898.64', /“274101.61”.*projected/],
    ['swapped coordinates', 'number,lat,lon\n1,-105.3,40.1', /swapped/],
    ['a duplicate number', 'number,lat,lon\n12a,1,2\n\n 12A ,3,4', /Row 4: Duplicate pole number “12A”.*row 2/],
    ['a number column that repeats', 'Name,NUMBER,lat,lon\nA,0,1,2\nB,0,3,4', /“Name” has no repeats/],
    ['two voltages', `${HEADER}\nA,138,1,1,2\nA,69,2,3,4`, /Row 3: .*69 kV here and 138 kV in row 2/],
    ['unquoted decimal commas', 'number,lat,lon\n1,40,5,77,2', /None of the rows/]
  ])('%s is an obstacle', async (_, file, cause) => {
    expect((await read(file)).obstacle).toMatch(cause)
  })

  test('chosen columns replace the guess, in any letter case', async () => {
    const file = 'Survey\nTag,number,N,E\nA,0,1,2\nB,0,3,4'
    expect((await read(file, { number: 'tag', lat: 'N', lon: 'E' })).lines[0].poles).toEqual([
      ['A', 1, 2],
      ['B', 3, 4]
    ])
    expect((await read(file, { number: '', lat: 'N', lon: 'E' })).lines[0].poles).toEqual([
      ['1', 1, 2],
      ['2', 3, 4]
    ])
    expect((await read(file, { lat: 'North' })).obstacle).toMatch(/No column is called “North”/)
    expect((await read(file, { lat: 'N', lon: 'N' })).obstacle).toMatch(/chosen for two things/)
  })

  test('a second sheet of poles is named, and can be chosen', async () => {
    const file = workbook({
      North: GRID,
      South: [
        ['number', 'lat', 'lon'],
        [9, 1, 2]
      ]
    })
    expect((await read(file)).notes).toEqual([expect.stringContaining('“South”')])
    expect((await read(file, { sheet: 'South' })).lines[0].poles).toEqual([['9', 1, 2]])
  })
})

test('bad rows are listed by the number that a spreadsheet shows', async () => {
  const rows = [
    'A,138,1,1,2',
    '',
    'A,138,2,91,2',
    'A,138,3,0,0',
    ',138,4,1,2',
    'A,138,#REF!,1,2',
    'A,0,6,1,2',
    'A,138,7,1,5,2,5',
    'Total,138,7,1,2',
    ',kV,,deg,deg'
  ]
  const { lines, obstacle, problems } = await read(['Title', HEADER, ...rows].join('\n'))
  expect({ obstacle, poles: lines[0].poles }).toEqual({ obstacle: null, poles: [['1', 1, 2]] })
  expect(problems.map(({ message, row }) => `${row} ${message}`)).toEqual(
    [
      /^5 Latitude is “91”/,
      /^6 .*0, 0/,
      /^7 Line name is empty/,
      /^8 .*#REF!/,
      /^9 Voltage/,
      /^10 .*7 values for 5/,
      /^11 .*totals/,
      /^12 .*“kV, deg, deg” is a note or a row of units/
    ].map(cause => expect.stringMatching(cause))
  )
})

test('a name with letters that were lost is a bad row', async () => {
  expect((await read(CSV.replace('ü', '\ufffd'), { encoding: 'utf-8' })).problems).toEqual([
    { row: 2, message: expect.stringContaining('UTF-8') }
  ])
})

test('a date or an error in a workbook is a bad row', async () => {
  const file = workbook({
    Poles: [
      ['number', 'lat', 'lon'],
      [1, 1, 2],
      [{ dateSerial: 45_000 }, 1, 2],
      [3, { error: '#N/A' }, 2]
    ]
  })
  expect((await read(file)).problems).toEqual([
    { row: 3, message: expect.stringContaining('turned into a date') },
    { row: 4, message: expect.stringContaining('Latitude') }
  ])
})

test.each<[string, () => string | Uint8Array, RegExp]>([
  ['an empty file', () => '', /empty/],
  ['a header alone', () => HEADER, /no rows/],
  ['an open quotation', () => `${HEADER}\n"A,138,1,1,2\nA,138,2,1,2`, /Row 2 has a quotation mark/],
  ['cut JSON', () => GEOJSON.slice(0, 90), /not valid JSON/],
  ['JSON in a code fence', () => `\`\`\`json\n${GEOJSON}\n\`\`\``, /starts with ```/],
  ['cut KML', () => KML.slice(0, 200), /not valid KML/],
  ['paths alone', () => '{"features":[{"geometry":{"type":"LineString"}}]}', /no points/],
  ['another archive', () => zipSync({ 'poles.shp': strToU8('x') }), /not an XLSX workbook or a KMZ/],
  [
    'an archive that unzips past the limit',
    () => zipSync({ 'doc.kml': new Uint8Array(IMPORT_LIMITS.unzippedBytes + 1) }, { level: 1 }),
    /limit of 150 MB/
  ],
  ['XLS', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(200, '0003'), 'hex'), /old or password-protected Excel/],
  ['a cut workbook', () => workbook({ Poles: GRID }).subarray(0, 300), /damaged/],
  ['too many bytes', () => new Uint8Array(IMPORT_LIMITS.bytes + 1), /limit of 25 MB/],
  ['too many rows', () => `lat,lon\n${'1,2\n'.repeat(IMPORT_LIMITS.rows + 1)}`, /more than 200,000 rows/],
  ['too many columns', () => 'a,'.repeat(600), /more than 500 columns/],
  [
    'a cell in the far corner',
    () =>
      workbook(
        { Poles: [] },
        {
          'xl/worksheets/sheet0.xml': strToU8(
            '<worksheet><sheetData><row r="1000000"><c r="XFD1000000"><v>1</v></c></row></sheetData></worksheet>'
          )
        }
      ),
    /limit of 20 million cells/
  ]
])('%s is refused with the cause', async (_, makeFile, cause) => {
  await expect(read(makeFile())).rejects.toThrow(cause)
})

test('a damaged file gives a refusal or a sound preview', async () => {
  const samples = [CSV, EUROPEAN, GEOJSON, KML, workbook({ Poles: GRID })].map(file => Buffer.from(file))
  const insert = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom('"', '\n', ',', '<', '[', 'null', '1e999', '\0').map(text => strToU8(text))
  )
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(12), insert), { minLength: 1, maxLength: 4 })
  const damaged = fc.tuple(fc.constantFrom(...samples), damage).map(([sample, cuts]) =>
    cuts.reduce((file, [at, length, bytes]) => {
      const start = at % (file.length + 1)

      return Buffer.concat([file.subarray(0, start), bytes, file.subarray(start + length)])
    }, sample)
  )
  const features = fc.array(
    fc.record({
      geometry: fc.oneof(fc.jsonValue(), fc.record({ type: fc.constant('Point'), coordinates: fc.jsonValue() })),
      properties: fc.jsonValue()
    })
  )
  const files = fc.oneof(
    { arbitrary: damaged, weight: 4 },
    fc.uint8Array(),
    features.map(list => JSON.stringify({ features: list }))
  )

  await fc.assert(
    fc.asyncProperty(files, fc.constantFrom('poles', 'substations'), async (file, kind) => {
      const outcome = await read(file, { kind }).catch((error: unknown) => error)
      if (outcome instanceof Refusal) expect(outcome.status).toBeLessThan(500)
      else expect(previewSchema.safeParse(outcome).error).toBeUndefined()
    }),
    { numRuns: 1500, seed: 1 }
  )
})
