import fc from 'fast-check'
import { expect, test } from 'vitest'

import { readImport } from '../readImport'

const read = (poles, choices = {}) => readImport(Buffer.from(['number,lat,lon', ...poles].join('\n')), choices)
const round = degrees => Math.round(degrees * 1e6) / 1e6
/** Poles 1 to `count`, about 300 m apart. */
const lineOf = (count, lat = 40, lon = -80) =>
  Array.from({ length: count }, (_, at) => [String(at + 1), round(lat + at * 0.002), round(lon + at * 0.002)])
const changed = (poles, numbers, change) =>
  poles.map(([number, lat, lon]) =>
    numbers.includes(Number(number)) ? [number, ...change(lat, lon)] : [number, lat, lon]
  )

test('rows that were sorted as text are joined by their numbers, unless the file is to be followed', async () => {
  const poles = lineOf(12)
  const sorted = poles.toSorted((a, b) => (a[0] < b[0] ? -1 : 1))

  expect(await read(sorted)).toMatchObject({
    lines: [{ poles }],
    notes: [expect.stringContaining('order of their numbers')]
  })
  expect((await read(sorted, { order: 'file' })).lines[0].poles).toEqual(sorted)
})

test('a numbered, unbranched line survives any shuffling of its rows', async () => {
  const spans = fc.array(fc.tuple(fc.integer({ min: 80, max: 900 }), fc.integer({ min: -40, max: 40 })), {
    minLength: 3,
    maxLength: 40
  })
  const files = spans.chain(steps => {
    let [lat, lon] = [40, -80]
    const poles = steps.map(([metres, heading], at) => {
      lat += (metres * Math.cos((heading * Math.PI) / 180)) / 111_000
      lon += (metres * Math.sin((heading * Math.PI) / 180)) / 85_000

      return [`T${at + 1}`, round(lat), round(lon)]
    })
    const oneSwap = fc.nat(poles.length - 2).map(at => poles.toSpliced(at, 2, poles[at + 1], poles[at]))

    return fc.tuple(fc.constant(poles), fc.oneof(oneSwap, fc.shuffledSubarray(poles, { minLength: poles.length })))
  })

  await fc.assert(
    fc.asyncProperty(files, async ([poles, rows]) => {
      // Listed from its far end, it is the same line.
      expect([poles, poles.toReversed()]).toContainEqual((await read(rows)).lines[0].poles)
    }),
    { numRuns: 60, seed: 1 }
  )
})

test.each([
  ['a lost sign', 11, [4], (lat, lon) => [lat, -lon], /sign of its longitude/],
  ['a lost sign among three poles', 3, [2], (lat, lon) => [lat, -lon], /sign of its longitude/],
  ['a wrong sign in the first row', 11, [1], (lat, lon) => [-lat, lon], /sign of its latitude/],
  ['signs lost in many rows', 20, [5, 6, 7, 8, 9, 10], (lat, lon) => [lat, -lon], /sign of its longitude/],
  ['one row swapped', 11, [11], (lat, lon) => [lon, lat], /swapped/],
  ['a wrong digit', 11, [6], (lat, lon) => [lat + 4, lon], /Check its position/]
])('%s is named and left out, unless it is to be kept', async (_, count, numbers, change, cause) => {
  const poles = changed(lineOf(count), numbers, change)
  const { lines, problems } = await read(poles)

  expect(problems).toEqual(numbers.map(number => ({ message: expect.stringMatching(cause), row: number + 1 })))
  expect(lines[0].poles).toHaveLength(count - numbers.length)
  expect(await read(poles, { far: 'keep' })).toMatchObject({ lines: [{ poles }], problems: [] })
})

test('a pole that is only some kilometres off is named, and kept', async () => {
  const poles = changed(lineOf(11), [6], (lat, lon) => [round(lat + 0.1), lon])

  expect(await read(poles)).toMatchObject({
    lines: [{ poles }],
    notes: [expect.stringMatching(/^Row 7: .*far from its neighbours/)]
  })
})

test.each([
  ['on the polar ice', 40, -80],
  ['at sea', 51.5, -2.5],
  ['beyond the pole', 35, 139]
])('swapped headers that put a line %s are asked about', async (_, lat, lon) => {
  const poles = lineOf(5, lat, lon)
  const swapped = poles.map(([number, north, east]) => [number, east, north])

  expect(await read(swapped)).toMatchObject({ lines: [], obstacle: expect.stringContaining('swapped') })
  expect(await read(swapped, { axes: 'swapped' })).toMatchObject({ lines: [{ poles }], obstacle: null })
})

const loop = Array.from({ length: 12 }, (_, at) => [
  String(at + 1),
  round(40 + Math.sin(at * 0.52) / 100),
  round(-80 + Math.cos(at * 0.52) / 100)
])
const spur = [1, 2, 3].map(at => [`8-${at}`, round(40.014 + at * 0.002), round(-79.986 - at * 0.002)])

test.each([
  ['a long river crossing', changed(lineOf(10), [9, 10], (lat, lon) => [round(lat + 0.035), lon])],
  ['a branch that is listed last', [...lineOf(12), ...spur]],
  ['a branch that is listed where it leaves', lineOf(12).toSpliced(8, 0, ...spur)],
  ['a loop that starts anywhere', [...loop.slice(5), ...loop.slice(0, 5)]],
  ['a line that is listed from its far end', lineOf(12).toReversed()],
  [
    'a line across the date line',
    lineOf(10, -16.8, 179.991).map(([number, lat, lon]) => [number, lat, round(lon > 180 ? lon - 360 : lon)])
  ],
  ['a line on a small island', lineOf(5, 35.9, 14.4)]
])('%s is read as it is written', async (_, poles) => {
  expect(await read(poles)).toMatchObject({ lines: [{ poles }], notes: [], obstacle: null, problems: [] })
})
