import { join } from 'node:path'

import { DESK, expect, test } from '../e2e/support/fixtures'
import { chooseImport } from '../e2e/support/import'
import { expectPinRating, renderedPins } from '../e2e/support/map'
import { serverRecords } from '../e2e/support/records'
import { rowOf } from '../e2e/support/repairs'
import { button, field, openTab, shown, syncNow } from '../e2e/support/screen'

const FIRST_TOWER = { lat: 49.9566606, lon: 11.5482809 }
const pathOf = name => join(process.env.FIELD_DATA, name)

test('130 real towers go from import, through an offline inspection, to a verified repair', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const desk = await openApp(tlc, DESK)
  const repairs = () => serverRecords(tlc, 'repairs')

  await test.step('the coordinator imports the towers and substations', async () => {
    await button(desk, 'Import').click()
    await chooseImport(desk, { path: pathOf('area/poles.csv') })
    await expect(shown(desk, 'New line · 78 new poles')).toBeVisible()
    await expect(shown(desk, 'New line · 52 new poles')).toBeVisible()
    await button(desk, 'Import 130 poles').click()
    await expect(shown(desk, 'Import complete')).toBeVisible()

    await button(desk, 'Import another').click()
    await chooseImport(desk, { path: pathOf('area/poles.csv') })
    await expect(shown(desk, 'Nothing to change')).toBeVisible()
    await desk.getByRole('radio', { name: 'Substations' }).click()
    await chooseImport(desk, { path: pathOf('area/substations.csv') })
    await button(desk, 'Import 15 substations').click()
    await expect(shown(desk, 'Import complete')).toBeVisible()
    await button(desk, 'Done').click()
    await openTab(desk, 'Map')
    await expect.poll(() => renderedPins(desk)).toHaveLength(145)
  })
  const poles = await serverRecords(tlc, 'poles')
  const tower = poles.find(pole => pole.lat === FIRST_TOWER.lat && pole.number === '1')
  expect(poles).toHaveLength(130)

  await test.step('an inspector finds a split crossarm with no signal', async () => {
    const phone = await openApp(await server.join(tlc, 'inspector', 'Inspector A'), {
      geolocation: { accuracy: 5, latitude: FIRST_TOWER.lat, longitude: FIRST_TOWER.lon },
      path: '/lines',
      permissions: ['geolocation']
    })
    await expect(button(phone, /110 kV · 78 poles/)).toBeVisible()
    await phone.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
    await phone.context().setOffline(true)
    await button(phone, /110 kV · 78 poles/).click()
    await button(phone, /^Pole 1 /).click()
    await button(phone, 'Inspect').click()
    await phone.getByRole('radiogroup', { name: 'Crossarm' }).getByRole('radio', { name: 'Critical' }).click()
    await field(phone, 'Crossarm note').fill('Split at the through bolt')
    const chooser = phone.waitForEvent('filechooser')
    await button(phone, 'Choose photos: Crossarm').click()
    await (await chooser).setFiles(pathOf('photos/madrid-NW.jpg'))
    await expect(button(phone, /^Crossarm photo 1/)).toBeVisible()
    await button(phone, 'Rest are OK').click()
    await button(phone, 'Save and next').click()
    await expect(phone.getByRole('heading', { name: 'Pole 2' })).toBeVisible()
    expect(await repairs()).toEqual([])

    await phone.context().setOffline(false)
    await expect.poll(() => serverRecords(tlc, 'photos')).toMatchObject([{ isUploaded: true }])
    expect(await serverRecords(tlc, 'inspections')).toMatchObject([{ ...FIRST_TOWER, assetId: tower.id }])
  })

  await test.step('the coordinator assigns it, and a lineman repairs it', async () => {
    const phone = await openApp(await server.join(tlc, 'lineman', 'Lineman A'))
    await syncNow(desk)
    await expectPinRating(desk, tower.id, 'critical')
    await openTab(desk, 'Repairs')
    await button(desk, /^Assign/).click()
    await button(desk, /^Lineman A/).click()
    await expect.poll(repairs).toMatchObject([{ severity: 'critical', status: 'assigned' }])

    await syncNow(phone)
    await button(phone, /^Start/).click()
    await button(phone, /^Mark done/).click()
    await field(phone, 'What was done').fill('Replaced the arm')
    await button(phone, 'Mark done').click()
    await expect.poll(repairs).toMatchObject([{ doneNote: 'Replaced the arm', status: 'done' }])
  })

  await test.step('the coordinator verifies it, and the pin shows it closed', async () => {
    await syncNow(desk)
    await desk.getByRole('tab', { name: /To verify/ }).click()
    await rowOf(desk, 1).getByRole('button').first().click()
    await button(desk, 'Verify').click()
    await expect.poll(repairs).toMatchObject([{ assetId: tower.id, status: 'verified' }])
    await openTab(desk, 'Map')
    await expectPinRating(desk, tower.id, 'closed')
  })
})
