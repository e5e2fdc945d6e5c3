import { byPosition } from '@pli/domain/assets/poleRules'
import { isLive } from '@pli/domain/sync/fields'

import { DESK, expect, test } from './support/fixtures'
import { expectPinsJoined, renderedPins } from './support/map'
import { addLine, issue, serverRecords } from './support/records'
import { button, field, openTab, shown, syncNow } from './support/screen'

const poleAt = (number, step) => ({ number, place: { lat: (40_900 + 2 * step) / 1000, lon: -77.6 } })

async function fillPole(page, { number, place }) {
  await field(page, 'Pole number').fill(number)
  await field(page, 'Latitude').fill(String(place.lat))
  await field(page, 'Longitude').fill(String(place.lon))
}

async function polesOnServer(tlc) {
  return (await serverRecords(tlc, 'poles')).filter(isLive).sort(byPosition)
}

const numbersOnServer = async tlc => (await polesOnServer(tlc)).map(pole => pole.number)

test('check 3: a 138 kV line with 3 poles shows as 3 pins joined by a path', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const page = await openApp(tlc, {
    geolocation: { accuracy: 5, latitude: 40.902, longitude: -77.601 },
    permissions: ['geolocation']
  })
  await button(page, 'Add line').click()
  await field(page, 'Name').fill('Ridge–Valley')
  await field(page, 'Voltage (kV)').fill('1380')
  await button(page, 'Save line').click()
  await expect(shown(page, 'between 1 and 1,200 kV')).toBeVisible()
  await field(page, 'Voltage (kV)').fill('138')
  await button(page, 'Save line').click()

  // One position is typed, one taken from the device and one picked on the map.
  await button(page, 'Add pole').click()
  await fillPole(page, poleAt('1', 0))
  await button(page, 'Save and next').click()
  await expect(field(page, 'Pole number')).toHaveValue('2')
  await button(page, 'Use my position').click()
  await expect(field(page, 'Latitude')).toHaveValue('40.902000')
  await button(page, 'Save and next').click()
  await expect(field(page, 'Pole number')).toHaveValue('3')
  await button(page, 'Pick on map').click()
  await expect(async () => {
    await page
      .getByTestId('map-surface')
      .last()
      .click({ position: { x: 40, y: 30 } })
    await expect(field(page, 'Latitude')).toHaveValue(/^40\.9/, { timeout: 1000 })
  }).toPass()
  await button(page, 'Save pole').click()
  await expect(shown(page, '138 kV · 3 poles')).toBeVisible()

  await button(page, 'Back').click()
  await openTab(page, 'Map')
  await expectPinsJoined(page, 3)
  await expect.poll(() => numbersOnServer(tlc)).toEqual(['1', '2', '3'])
})

test('check 4: a second pole numbered 2 is rejected with a message', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const { lineId } = await addLine(tlc, 'Ridge–Valley', [poleAt('1', 0), poleAt('2', 1)])
  const page = await openApp(tlc, { path: `/line/${lineId}` })
  await button(page, 'Add pole').click()
  await fillPole(page, poleAt(' 2 ', 2))
  await button(page, 'Save pole').click()

  await expect(page.getByRole('alert').filter({ hasText: 'This line already has a pole numbered 2.' })).toBeVisible()
  await expect(field(page, 'Latitude')).toHaveValue('40.904')
  expect(await numbersOnServer(tlc)).toEqual(['1', '2'])
})

test('a pole that the server refuses is corrected, and poles are reordered, swapped and deleted', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const { lineId, poleIds } = await addLine(tlc, 'Ridge–Valley', [poleAt('1', 0)])
  const page = await openApp(tlc, { path: `/line/${lineId}` })
  await expect(shown(page, '138 kV · 1 pole')).toBeVisible()

  await expect.poll(() => renderedPins(page)).toHaveLength(1)
  await page.context().setOffline(true)
  await button(page, 'Add pole').click()
  await fillPole(page, poleAt('2', 2))
  await button(page, 'Save pole').click()
  await expect(shown(page, '138 kV · 2 poles')).toBeVisible()
  await issue(tlc, 'addPoles', { lineId, poles: [poleAt('2', 1)] })
  await page.context().setOffline(false)

  await button(page, /Pole 2.*Refused/).click()
  await button(page, /^Correct/).click()
  await field(page, 'Pole number').fill('3')
  await button(page, 'Save pole').click()
  await expect.poll(() => numbersOnServer(tlc)).toEqual(['1', '3', '2'])

  await page.goto(`/line/${lineId}`)
  await button(page, 'Reorder').click()
  await button(page, 'Move pole 3 down').click()
  await expect.poll(() => numbersOnServer(tlc)).toEqual(['1', '2', '3'])

  await page.goto(`/pole/${poleIds[0]}`)
  await field(page, 'Pole number').fill('3')
  await button(page, 'Save pole').click()
  await button(page, 'Swap numbers').click()
  await expect.poll(() => numbersOnServer(tlc)).toEqual(['3', '2', '1'])

  await page.goto(`/pole/${poleIds[0]}`)
  await button(page, 'Delete pole').click()
  await expect(shown(page, 'Delete Pole 3?')).toBeVisible()
  await button(page, 'Delete pole').click()
  await expect(shown(page, '138 kV · 2 poles')).toBeVisible()
  await expect.poll(() => numbersOnServer(tlc)).toEqual(['2', '1'])
})

test('a line shows its first pole at once on a small phone', async ({ openApp, server }) => {
  const page = await openApp(await server.enterSample('tlc'), { path: '/lines', viewport: { height: 640, width: 320 } })
  await button(page, /^Quarry–Ridge/).click()

  await expect(page.getByRole('button', { name: /^Pole / }).first()).toBeInViewport({ ratio: 0.99 })
})

test('a list behind another screen mounts few rows, however many arrive', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const poles = Array.from({ length: 400 }, (_, at) => poleAt(String(at + 1), at))
  const { lineId } = await addLine(tlc, 'Ridge–Valley', poles.slice(0, 200))
  const page = await openApp(tlc, { path: '/lines' })
  await button(page, /^Ridge–Valley/).click()
  await button(page, /^Pole 1 /).click()
  await expect(button(page, 'Edit pole')).toBeVisible()

  await issue(tlc, 'addPoles', { lineId, poles: poles.slice(200) })
  for (let at = 0; at < 60; at++) await addLine(tlc, `Spur ${at}`)
  await syncNow(page)
  // Text locators also find what is hidden.
  await expect(page.getByText(/^138 kV · 400 poles · [\d.]+ mi$/)).toBeAttached()
  await expect(page.getByText('61', { exact: true })).toBeAttached()
  expect(await page.getByText(/^Pole \d+$/).count()).toBeLessThan(40)
  expect(await page.getByText(/^Spur \d+$/).count()).toBeLessThan(40)
})

test('a long list in a sheet mounts few rows, also before the sheet is measured', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const poles = Array.from({ length: 300 }, (_, at) => ({
    number: `${at + 1}`,
    place: { lat: 50 + at / 1e3, lon: 11 }
  }))
  const page = await openApp(tlc, { path: `/pole/new?lineId=${(await addLine(tlc, 'Ridge', poles)).lineId}` })
  await button(page, /^Order on the line/).waitFor()
  await page.evaluate(() => {
    const count = () => (window.most = Math.max(window.most ?? 0, document.querySelectorAll('[role="radio"]').length))
    new MutationObserver(count).observe(document.body, { childList: true, subtree: true })
  })
  await button(page, /^Order on the line/).click()
  await page.getByRole('radio', { name: 'First' }).click()

  expect(await page.evaluate(() => window.most)).toBeLessThan(40)
})

test('the Tab key follows a list from top to bottom, also after a search has recycled its rows', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const names = ['Ash', 'Birch', 'Cedar', 'Dogwood']
  for (const name of names) await addLine(tlc, name)
  const page = await openApp(tlc, { ...DESK, path: '/lines' })
  await field(page, 'Search lines').fill('Dogwood')
  await expect(button(page, /^Ash/)).toBeHidden()
  await field(page, 'Search lines').fill('')

  await button(page, /^Ash/).focus()
  for (const name of names.slice(1)) {
    await page.keyboard.press('Tab')
    await expect(button(page, new RegExp(`^${name}`))).toBeFocused()
  }
})

test('the rail stays beside every screen at a desk, and asks before it drops typed text', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  const { lineId } = await addLine(tlc, 'Ridge–Valley', [poleAt('1', 0)])
  const page = await openApp(tlc, { ...DESK, path: `/line/${lineId}` })
  await openTab(page, 'Lines')
  await button(page, /^Ridge–Valley/).click()
  await button(page, 'Edit line').click()
  await field(page, 'Name').fill('Ridge East')
  await expect(page.getByRole('tab', { exact: true, name: 'Lines' })).toHaveAttribute('aria-selected', 'true')

  await openTab(page, 'Repairs')
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Name')).toHaveValue('Ridge East')
  await openTab(page, 'Repairs')
  await button(page, 'Discard').click()
  await expect(shown(page, 'Nothing to assign')).toBeVisible()
  await expect(page).toHaveURL('/repairs')
  await expect(page.getByText('Edit line')).toHaveCount(0)
})
