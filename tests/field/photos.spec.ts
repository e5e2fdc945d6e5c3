import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import Papa from 'papaparse'
import sharp from 'sharp'

import { expect, test } from '../e2e/support/fixtures'
import { choosePhotos, rate, saveWithRestOk } from '../e2e/support/inspecting'
import { addLine, serverRecords } from '../e2e/support/records'
import { button } from '../e2e/support/screen'

const pathOf = name => join(process.env.FIELD_DATA, 'photos', name)
const readTruth = () =>
  Papa.parse(readFileSync(pathOf('truth.csv'), 'utf8'), { header: true, skipEmptyLines: true }).data
const iso = exifTime => exifTime.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T')

/** The one photo with neither a zone nor a satellite date was taken in Seattle, in summer time. */
function expectOrigin({ lat, lon, takenAt }, truth) {
  const hasPlace = Number(truth.lat) !== 0
  const local = iso(truth.DateTimeOriginal) + truth.OffsetTimeOriginal
  const time = truth.GPSDateTime ? iso(truth.GPSDateTime) : /[+-]\d\d:\d\d$/.test(local) ? local : `${local}-07:00`

  expect([lat, lon], truth.file).toEqual(
    hasPlace ? [expect.closeTo(+truth.lat, 6), expect.closeTo(+truth.lon, 6)] : [null, null]
  )
  if (truth.DateTimeOriginal) expect(Math.abs(takenAt - Date.parse(time)), truth.file).toBeLessThan(2000)
  else expect(takenAt, truth.file).toBeNull()
}

/** The mean difference in grey between two small copies, from 0 to 255. */
async function difference(...images) {
  const [a, b] = await Promise.all(
    images.map(image => image.resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer())
  )

  return a.reduce((sum, grey, index) => sum + Math.abs(grey - b[index]), 0) / a.length
}

test('each photo keeps its position, time and orientation from the form to the server', async ({ openApp, server }) => {
  const photos = readTruth()
  const tlc = await server.createCompany()
  const { poleIds } = await addLine(tlc, 'Ridge', [{ number: '1', place: { lat: 40.5, lon: -77.5 } }])
  const phone = await openApp(await server.join(tlc, 'inspector'), {
    // A library photo must not take the inspector's own position.
    geolocation: { latitude: 40.5, longitude: -77.5 },
    path: `/inspect/pole/${poleIds[0]}`,
    permissions: ['geolocation'],
    timezoneId: 'UTC'
  })
  await rate(phone, 'Crossarm', 'Major')
  await choosePhotos(
    phone,
    'Crossarm',
    photos.map(({ file }) => pathOf(file))
  )
  await expect(button(phone, /^Crossarm photo 5/)).toBeVisible({ timeout: 60_000 })
  await saveWithRestOk(phone)
  await expect.poll(() => serverRecords(tlc, 'photos')).toMatchObject(photos.map(() => ({ isUploaded: true })))

  const [[{ photoIds }], records] = [await serverRecords(tlc, 'repairs'), await serverRecords(tlc, 'photos')]
  for (const [index, truth] of photos.entries()) {
    expectOrigin(
      records.find(record => record.id === photoIds[index]),
      truth
    )
    for (const size of ['', '/thumbnail']) {
      const served = await (await tlc.send('GET', `/photos/${photoIds[index]}${size}`)).arrayBuffer()
      const [shape, upright] = await Promise.all([sharp(served).metadata(), sharp(pathOf(truth.file)).metadata()])
      expect(shape.width / shape.height, truth.file + size).toBeCloseTo(
        upright.autoOrient.width / upright.autoOrient.height,
        1
      )
      // sharp reads a HEIC's size, but not its pixels.
      if (truth.file.endsWith('.heic')) continue
      expect(await difference(sharp(served), sharp(pathOf(truth.file)).autoOrient()), truth.file + size).toBeLessThan(8)
    }
  }
})
