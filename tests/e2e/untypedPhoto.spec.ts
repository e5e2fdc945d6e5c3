import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from './support/fixtures'
import { choosePhotos, rate } from './support/inspecting'
import { addLine } from './support/records'
import { button, shown } from './support/screen'

test('a HEIC that the browser knows no type for is added, and an odd file spoils nothing', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const { poleIds } = await addLine(tlc, 'Ridge', [{ number: '1', place: { lat: 40.5, lon: -77.5 } }])
  const page = await openApp(await server.join(tlc, 'inspector'), { path: `/inspect/pole/${poleIds[0]}` })
  await rate(page, 'Crossarm', 'Major')
  const heic = readFileSync(join(import.meta.dirname, 'support/redOverBlue.heic'))

  await choosePhotos(page, 'Crossarm', [
    { buffer: Buffer.from('no photo'), mimeType: 'text/plain', name: 'notes.txt' },
    { buffer: heic, mimeType: 'application/octet-stream', name: 'IMG_0001.HEIC' }
  ])

  await expect(button(page, /^Crossarm photo 1/)).toBeVisible()
  await expect(shown(page, 'notes.txt cannot be read as a photo.')).toBeVisible()
})
