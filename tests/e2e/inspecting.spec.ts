import sharp from 'sharp'

import { allowError, expect, test } from './support/fixtures'
import { choosePhotos, rate, saveWithRestOk } from './support/inspecting'
import { addLine, serverRecords } from './support/records'
import { button, field, openTab, reopenOffline, shown, syncNow } from './support/screen'

const POLES = ['1', '2', '3'].map((number, index) => ({ number, place: { lat: 40.5 + index * 0.002, lon: -77.5 } }))
const AT_POLE_1 = { geolocation: { accuracy: 5, latitude: 40.5, longitude: -77.5 }, permissions: ['geolocation'] }

async function picture(background) {
  const buffer = await sharp({ create: { background, channels: 3, height: 300, width: 400 } })
    .jpeg()
    .toBuffer()

  return { buffer, mimeType: 'image/jpeg', name: `${background}.jpg` }
}

async function openForm({ openApp, server }, options = {}) {
  const tlc = await server.createCompany()
  const { poleIds } = await addLine(tlc, 'Ridge', POLES)
  const phone = await openApp(await server.join(tlc, 'inspector'), { path: `/inspect/pole/${poleIds[0]}`, ...options })
  await expect(phone.getByRole('heading', { name: 'Pole 1' })).toBeVisible()

  return { phone, poleIds, tlc }
}

test('check 5: an offline inspection makes a repair, and its photos follow on reconnection', async ({
  openApp,
  server
}) => {
  const { phone, tlc } = await openForm({ openApp, server }, AT_POLE_1)
  await phone.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
  await phone.context().setOffline(true)
  await rate(phone, 'Crossarm', 'Critical')
  await field(phone, 'Crossarm note').fill('Split at the bolt')
  await choosePhotos(phone, 'Crossarm', [await picture('red'), await picture('blue')])
  await expect(button(phone, /^Crossarm photo 2/)).toBeVisible()

  await test.step('the draft survives the app being closed', async () => {
    await reopenOffline(phone)
    await expect(field(phone, 'Crossarm note')).toHaveValue('Split at the bolt')
    await expect(button(phone, /^Crossarm photo 2/)).toBeVisible()
  })
  await saveWithRestOk(phone)
  await expect(phone.getByRole('heading', { name: 'Pole 2' })).toBeVisible()

  await reopenOffline(phone, '/repairs')
  await expect(shown(phone, 'Offline. 1 change and 2 files pending')).toBeVisible()
  await button(phone, /Critical Open.*Pole 1 · Crossarm/).click()
  await expect(phone.getByRole('button', { name: /^Found photo \d\. Upload pending/ })).toHaveCount(2)
  expect(await serverRecords(tlc, 'repairs')).toEqual([])

  await phone.context().setOffline(false)
  await expect.poll(() => serverRecords(tlc, 'photos')).toMatchObject([{ isUploaded: true }, { isUploaded: true }])
  await expect(phone.getByRole('button', { name: /Upload pending/ })).toHaveCount(0)
  const desk = await openApp(tlc, { path: '/repairs' })
  await button(desk, /Critical Open.*Pole 1 · Crossarm/).click()
  await expect(button(desk, 'Found photo 1').locator('img').last()).toHaveJSProperty('naturalWidth', 400)
})

test('check 6: a bulk hazard on 3 lines makes 3 hazards and 3 repairs in one group', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  for (const name of ['Lake', 'Quarry', 'Ridge', 'Valley']) await addLine(tlc, name, POLES)
  const phone = await openApp(await server.join(tlc, 'inspector'), { path: '/lines' })
  await button(phone, 'Select lines').click()
  for (const name of [/Lake/, /Ridge/, /Valley/]) await phone.getByRole('checkbox', { name }).click()
  await button(phone, 'Add hazard to selected').click()
  await rate(phone, 'Type', 'Vegetation')
  await rate(phone, 'Severity', 'Major')
  await field(phone, 'Description').fill('Storm fall along the corridor')
  await button(phone, 'Save 3 hazards').click()

  await openTab(phone, 'Repairs')
  await expect(phone.getByTestId('repair-row')).toHaveCount(3)
  await expect.poll(() => serverRecords(tlc, 'hazards')).toHaveLength(3)
  const records = [...(await serverRecords(tlc, 'hazards')), ...(await serverRecords(tlc, 'repairs'))]
  expect(records.map(record => record.lineName).join()).toBe('Lake,Ridge,Valley,Lake,Ridge,Valley')
  expect(records).toMatchObject(Array(6).fill({ bulkGroupId: records[0].id.split('-')[0], severity: 'major' }))
})

test('check 11: with location denied, a healthy pole is saved in two taps with "no position"', async ({
  openApp,
  server
}) => {
  const { phone, tlc } = await openForm({ openApp, server }, { permissions: [] })
  await expect(shown(phone, 'No position')).toBeVisible()
  await button(phone, 'Rest are OK').click()
  await button(phone, 'Save and next').click()

  await expect(phone.getByRole('heading', { name: 'Pole 2' })).toBeVisible()
  await expect.poll(() => serverRecords(tlc, 'inspections')).toMatchObject([{ lat: null, lon: null, worst: 'ok' }])
  await phone.goto(`/inspection/${(await serverRecords(tlc, 'inspections'))[0].id}`)
  await expect(shown(phone, 'No position')).toBeVisible()
})

test('a photo shows as failed after five retries, and arrives when retried by hand', async ({ openApp, server }) => {
  const { phone, tlc } = await openForm({ openApp, server }, { serviceWorkers: 'block' })
  let attempts = 0
  allowError(phone, /status of 502.*\/photos/)
  await phone.route('**/photos?id=*', route => route.fulfill({ body: `Bad gateway ${++attempts}`, status: 502 }))
  await rate(phone, 'Crossarm', 'Major')
  await choosePhotos(phone, 'Crossarm', await picture('green'))
  await expect(button(phone, /^Crossarm photo 1/)).toBeVisible()
  await saveWithRestOk(phone)
  await expect.poll(() => attempts).toBeGreaterThan(0)

  for (let minutes = 5; attempts < 6 && minutes < 500; minutes += 5) {
    await phone.clock.setSystemTime(Date.now() + minutes * 60_000)
    await syncNow(phone)
    await phone.waitForTimeout(300)
  }
  await phone.waitForTimeout(1000)
  await phone.goto('/sync-status')
  await expect(shown(phone, '1 file could not be sent')).toBeVisible()
  expect(attempts).toBe(6)

  await phone.unroute('**/photos?id=*')
  await button(phone, 'Retry').click()
  await expect(shown(phone, 'Nothing is waiting')).toBeVisible()
  expect(await serverRecords(tlc, 'photos')).toMatchObject([{ isUploaded: true }])
})

test('a double click saves one pole, and not the next one’s draft too', async ({ openApp, server }) => {
  const { phone, poleIds, tlc } = await openForm({ openApp, server })
  await button(phone, 'Rest are OK').click()
  await phone.goto(`/inspect/pole/${poleIds[1]}`)
  await button(phone, 'Rest are OK').click()
  await expect(button(phone, 'Discard draft')).toBeVisible()
  await phone.goto(`/inspect/pole/${poleIds[0]}`)

  await button(phone, 'Save and next').click()
  await expect(phone.getByRole('heading', { name: 'Pole 2' })).toBeVisible()
  await phone.mouse.down({ clickCount: 2 })
  await phone.mouse.up({ clickCount: 2 })
  await rate(phone, 'Crossarm', 'Minor')

  await expect(phone.getByRole('heading', { name: 'Pole 2' })).toBeVisible()
  await expect.poll(() => serverRecords(tlc, 'inspections')).toMatchObject([{ assetName: '1' }])
})
