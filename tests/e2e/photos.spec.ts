import { join } from 'node:path'

import sharp from 'sharp'

import { expect, test } from './support/fixtures'
import { choosePhotos, rate, saveWithRestOk } from './support/inspecting'
import { addLine, serverRecords } from './support/records'
import { button, shown } from './support/screen'

test('a HEIC photo is added with no connection, and arrives as an upright JPEG', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const { poleIds } = await addLine(tlc, 'Ridge', [{ number: '1', place: { lat: 40.5, lon: -77.5 } }])
  const page = await openApp(await server.join(tlc, 'inspector'), { path: `/inspect/pole/${poleIds[0]}` })
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
  await rate(page, 'Crossarm', 'Major')

  await page.context().setOffline(true)
  await choosePhotos(page, 'Crossarm', { buffer: Buffer.from('no photo'), mimeType: 'image/heic', name: 'cut.heic' })
  await expect(shown(page, 'cut.heic cannot be read as a photo.')).toBeVisible()
  await choosePhotos(page, 'Crossarm', join(import.meta.dirname, 'support/redOverBlue.heic'))
  await expect(button(page, /^Crossarm photo 1/)).toBeVisible()
  await saveWithRestOk(page)

  await page.context().setOffline(false)
  await expect.poll(() => serverRecords(tlc, 'photos')).toMatchObject([{ isUploaded: true }])
  const [{ id }] = await serverRecords(tlc, 'photos')
  const served = sharp(await (await tlc.send('GET', `/photos/${id}`)).arrayBuffer())
  expect(await served.metadata()).toMatchObject({ format: 'jpeg', height: 256, width: 128 })
  const pixels = await served.resize(1, 2, { kernel: 'nearest' }).raw().toBuffer()
  expect([...pixels].map(level => Math.round(level / 255))).toEqual([1, 0, 0, 0, 0, 1])
})
