import { byPosition } from '@pli/domain/assets/poleRules'
import iconv from 'iconv-lite'

import { allowError, DESK, expect, test } from './support/fixtures'
import { chooseImport } from './support/import'
import { expectPinsJoined } from './support/map'
import { serverRecords } from './support/records'
import { button, field, shown } from './support/screen'

const survey = secondLatitude =>
  `Survey 2026\n\nTag;Lon;Lat\n007;-77,6;40,9\n008;-77,601;${secondLatitude}\n009;-77,603;40,904\n`

test('a file is previewed, corrected and imported, and importing it again updates', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const page = await openApp(tlc, DESK)
  const poles = async () => (await serverRecords(tlc, 'poles')).sort(byPosition).map(({ lat, number }) => [number, lat])
  async function chooseNumbers() {
    await expect(shown(page, 'Choose the column that holds the pole number')).toBeVisible()
    await button(page, /^Pole number/).click()
    await page.getByRole('radio', { name: /^Tag/ }).click()
  }

  await button(page, 'Import').click()
  allowError(page, /status of 422.*\/imports\/preview/)
  await chooseImport(page, { csv: '\n' })
  await expect(shown(page, 'This file is empty.')).toBeVisible()

  await chooseImport(page, { csv: survey('north') })
  await chooseNumbers()
  await expectPinsJoined(page, 2)
  await expect(shown(page, 'Row 5')).toBeVisible()
  await button(page, 'Import 2 poles').click()
  await expect(shown(page, 'Enter a name.')).toBeVisible()
  await field(page, 'Line name').fill('Ridge–Valley')
  await field(page, 'Voltage (kV)').fill('34,5')
  await button(page, 'Import 2 poles').click()
  expect(await poles()).toEqual([])
  await button(page, 'Import the rest').click()
  await expect(shown(page, 'Import complete')).toBeVisible()
  expect(await poles()).toEqual([
    ['007', 40.9],
    ['009', 40.904]
  ])

  await button(page, 'Import another').click()
  await chooseImport(page, { csv: survey('40,902').replace('40,904', '40,905') })
  await chooseNumbers()
  await field(page, 'Line name').fill('ridge-valley')
  await expect(shown(page, /Existing line · 1 new pole · 1 pole moved .* 1 pole unchanged/)).toBeVisible()
  await button(page, 'Import 3 poles').click()
  await expect(shown(page, 'Import complete')).toBeVisible()
  expect(await poles()).toEqual([
    ['007', 40.9],
    ['008', 40.902],
    ['009', 40.905]
  ])

  await button(page, 'Done').click()
  await expect(button(page, /Ridge–Valley.*34.5 kV · 3 poles/)).toBeVisible()
  expect(await serverRecords(tlc, 'lines')).toHaveLength(1)
})

test('a name in an older encoding is not saved until the encoding is chosen', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const page = await openApp(tlc, { path: '/import-assets' })
  await chooseImport(page, { csv: iconv.encode('line;kv;number;lat;lon\nŁódź–Płock;220;1;51,8;19,5', 'windows-1250') })
  await expect(shown(page, 'does not name its encoding')).toBeVisible()
  await expect(button(page, 'Import')).toBeDisabled()

  await button(page, /^Encoding/).click()
  await page.getByRole('radio', { name: /^Central European.*Łódź–Płock/ }).click()
  await button(page, 'Import 1 pole').click()
  await expect(shown(page, 'Import complete')).toBeVisible()
  expect(await serverRecords(tlc, 'lines')).toMatchObject([{ name: 'Łódź–Płock' }])
})
