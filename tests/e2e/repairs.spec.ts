import { readFile } from 'node:fs/promises'

import AxeBuilder from '@axe-core/playwright'
import { HOUR } from '@pli/domain/time'

import { DESK, expect, test } from './support/fixtures'
import { expectPinRating } from './support/map'
import { companyWithRepairs, countTaps, rowOf, rows, takePhoto } from './support/repairs'
import { button, field, openTab, shown } from './support/screen'

const REPAIRS = { path: '/repairs' }

test('check 7: a repair is assigned, started, and done only with evidence', async ({ openApp, server }) => {
  const { expectStatuses, lineman, tlc } = await companyWithRepairs(server, 1)
  const office = await openApp(tlc, REPAIRS)
  await button(office, 'Assign').click()
  await button(office, /^Lineman A/).click()
  await expectStatuses(['assigned'])

  const truck = await openApp(lineman, REPAIRS)
  await button(truck, 'Start').click()
  await expect(rowOf(truck, 1)).toContainText('In progress')
  await button(truck, 'Mark done').click()
  await field(truck, 'What was done').fill('   ')
  await button(truck, 'Mark done').click()
  await expect(shown(truck, 'Add a note or a photo of the repair.')).toBeVisible()
  await expectStatuses(['in_progress'])
  await field(truck, 'What was done').fill('Reset and backfilled')
  await button(truck, 'Mark done').click()
  await expect(rowOf(truck, 1)).toContainText('Done')
  await expectStatuses(['done'])
})

test('check 8: verifying a repair closes it and takes the red off its pin', async ({ openApp, server }) => {
  const { expectStatuses, finishAll, poleIds, tlc } = await companyWithRepairs(server, 2)
  await finishAll()
  const page = await openApp(tlc, { path: '/map' })
  await expectPinRating(page, poleIds[0], 'critical')
  await openTab(page, 'Repairs')
  await page.getByRole('tab', { name: 'To verify' }).click()
  await rowOf(page, 1).getByRole('button', { name: 'Review' }).click()
  await expect(shown(page, 'Reset pole 1')).toBeVisible()

  const taps = await countTaps(page)
  await button(page, 'Verify and next').click()
  await expect(shown(page, 'Reset pole 2')).toBeVisible()
  await button(page, 'Verify').click()
  await expect(page.getByRole('img', { name: 'Status: Verified' })).toBeVisible()
  await expectStatuses(['verified', 'verified'])
  expect(await taps(), 'one tap for each repair').toBe(2)

  await button(page, 'Back').click()
  await openTab(page, 'Map')
  await expectPinRating(page, poleIds[0], 'uninspected')
})

test('from the list, starting takes 1 tap, done with a photo 4 and directions 1', async ({ openApp, server }) => {
  const { assignAll, expectStatuses, lineman, repairs } = await companyWithRepairs(server, 2)
  await assignAll()
  const page = await openApp(lineman, REPAIRS)
  await expect(rows(page)).toHaveCount(2)
  const taps = await countTaps(page)
  const SHUTTER = 1

  await rowOf(page, 1).getByRole('button', { name: 'Start' }).click()
  await expectStatuses(['in_progress', 'assigned'])
  expect(await taps()).toBe(1)

  await button(page, 'Mark done').click()
  await takePhoto(page, button(page, 'Take photo'))
  await expect(button(page, /^Repaired photo 1/)).toBeVisible()
  await button(page, 'Mark done').click()
  await expectStatuses(['done', 'assigned'])
  expect((await repairs())[0].donePhotoIds).toHaveLength(1)
  expect((await taps()) + SHUTTER).toBe(4)

  await rowOf(page, 2).getByRole('button', { name: 'Directions' }).click()
  await expect(page).toHaveURL(/\/directions\?/)
  expect(await taps()).toBe(1)
})

test('a long filter mounts few rows, is kept, exported, and assigned in 3 taps', async ({ openApp, server }) => {
  const { repairs, tlc } = await companyWithRepairs(server, 300)
  const page = await openApp(tlc, { ...DESK, ...REPAIRS })
  await button(page, 'Filter and sort').click()
  await page.getByRole('checkbox', { name: 'Major' }).click()
  await page.getByRole('checkbox', { name: 'Along the line' }).click()
  await button(page, 'Show 299 repairs').click()
  await expect(page).toHaveURL(/severity=major/)
  await page.goto('/repairs')
  await expect(button(page, 'Remove Major')).toBeVisible()

  await rowOf(page, 2).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 9000)
    await expect(rowOf(page, 300)).toBeInViewport({ timeout: 500 })
  }).toPass()
  expect(await page.getByTestId('repair-row').count()).toBeLessThan(50)

  const taps = await countTaps(page)
  await button(page, 'Assign all 299').click()
  await button(page, /^Lineman A/).click()
  await button(page, 'Assign 299 repairs').click()
  await expect.poll(async () => (await repairs()).filter(repair => repair.status === 'assigned').length).toBe(299)
  expect(await taps()).toBe(3)

  await page.goto('/repairs?severity=critical')
  await expect(rowOf(page, 1)).toBeVisible()
  const download = page.waitForEvent('download')
  await button(page, 'Export').click()
  await button(page, /^Export as CSV/).click()
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n')
  expect(lines).toEqual([
    expect.stringMatching(/^\ufeffRepair,Status/),
    expect.stringContaining(`"'=Split at the bolt"`)
  ])
})

test('the red badge appears after 24 hours without a reload', async ({ openApp, server }) => {
  const { tlc } = await companyWithRepairs(server, 2)
  const page = await openApp(tlc, REPAIRS)
  await page.clock.install({ time: Date.now() + 23 * HOUR })
  await page.reload()
  await expect(rowOf(page, 1).getByText('Open', { exact: true })).toBeVisible()

  await page.clock.fastForward(HOUR + 60_000)
  await expect(rowOf(page, 1)).toContainText('Open 24 h')
  await expect(rowOf(page, 2)).not.toContainText('Open 24 h')
  await expect(page.getByRole('img', { name: '1 over 24 h' })).toBeVisible()
})

test('photos of own jobs are fetched ahead, and open with no signal', async ({ openApp, server }) => {
  const page = await openApp(await server.enterSample('lineman'), { path: '/profile' })
  const fetched = () =>
    page.evaluate(() => performance.getEntriesByType('resource').filter(({ name }) => name.includes('/photos/')).length)
  await expect.poll(fetched).toBeGreaterThan(4)
  await page.context().setOffline(true)

  await openTab(page, 'Repairs')
  await rows(page).first().getByRole('button').first().click()
  await button(page, /^Found photo 1/).click()
  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty('complete', true)
  await expect(shown(page, /^Taken /)).toBeVisible()
})

test('at 320 px a distance stays on its line, and no row moves as the signal comes and goes', async ({
  openApp,
  server
}) => {
  const { assignAll, lineman } = await companyWithRepairs(server, 2)
  await assignAll()
  const page = await openApp(lineman, {
    ...REPAIRS,
    geolocation: { accuracy: 5, latitude: 39.8, longitude: -76.8 },
    permissions: ['geolocation'],
    viewport: { height: 640, width: 320 }
  })
  const top = async locator => (await locator.boundingBox()).y
  const row = rowOf(page, 1)
  await row.getByRole('button', { name: 'Start' }).click()
  await expect(row.getByTestId('distance')).toHaveText(/mi NW$/)
  await expect(shown(page, 'Everything is sent.')).toBeVisible()
  expect(await top(row.getByTestId('distance'))).toBe(await top(row.getByText('In progress')))

  const before = await top(rowOf(page, 2))
  await page.context().setOffline(true)
  await expect(shown(page, /^Offline/)).toBeVisible()
  expect(await top(rowOf(page, 2))).toBe(before)
  await page.context().setOffline(false)
  await expect(shown(page, 'Everything is sent.')).toBeVisible()
  expect(await top(rowOf(page, 2))).toBe(before)
})

test('the desk is worked by keyboard', async ({ openApp, server }) => {
  const { expectStatuses, finishAll, tlc } = await companyWithRepairs(server, 3)
  await finishAll()
  const page = await openApp(tlc, { ...DESK, path: '/repairs?queue=verify&sort=line' })
  const pane = page.getByRole('region', { name: 'Repair' })
  await expect(rows(page)).toHaveCount(3)
  await expect(shown(page, 'Getting your company')).toBeHidden()

  for (const pole of [1, 2]) {
    await page.keyboard.press('ArrowDown')
    await expect(pane).toContainText(`Reset pole ${pole}`)
  }
  await expect(button(page, 'Verify and next')).toBeEnabled()
  await page.keyboard.press('Control+Enter')
  await expect(pane).toContainText('Reset pole 3')
  await expectStatuses(['done', 'verified', 'done'])
  await expect(rowOf(page, 3).getByRole('button', { name: /^Pole 3/ })).toBeFocused()

  await page.keyboard.press('/')
  await expect(field(page, 'Search repairs')).toBeFocused()
  await page.keyboard.type('POLE 1')
  await expect(rows(page)).toHaveText([/Pole 1 ·/])
})

test('the keys go on after an assignment, and Back and a reload keep the open repair', async ({ openApp, server }) => {
  const { expectStatuses, repairs, tlc } = await companyWithRepairs(server, 4)
  const page = await openApp(tlc, { ...DESK, path: '/repairs?queue=assign&sort=line' })
  const pane = page.getByRole('region', { name: 'Repair' })
  await expect(rows(page)).toHaveCount(4)
  await expect(shown(page, 'Everything is sent.')).toBeVisible()
  await rowOf(page, 2)
    .getByRole('button', { name: /^Pole 2/ })
    .click()
  await page.keyboard.press('Control+Enter')
  await button(page, /^Lineman A/).press('Enter')
  await expectStatuses(['open', 'assigned', 'open', 'open'])
  await expect(rowOf(page, 3).getByRole('button', { name: /^Pole 3/ })).toBeFocused()
  await page.keyboard.press('ArrowDown')
  await expect(pane).toContainText('Pole 3 ·')

  await expect(page).toHaveURL(/open=/)
  await page.keyboard.press('ArrowDown')
  await expect(pane).toContainText('Pole 4 ·')
  await expect(rowOf(page, 4).getByRole('button', { name: /^Pole 4/ })).toBeFocused()
  await button(page, 'Directions').click()
  await expect(page).toHaveURL(/\/directions/)
  await page.goBack()
  await expect(pane).toContainText('Pole 4 ·')
  await expect(page).toHaveURL(new RegExp(`open=${(await repairs())[3].id}`))
  await page.reload()
  await expect(pane).toContainText('Pole 4 ·')
})

test('the desk shows 15 rows, sorts by a column, and ticks a range', async ({ openApp, server }) => {
  const { tlc } = await companyWithRepairs(server, 30)
  const page = await openApp(tlc, { path: '/repairs?queue=assign', viewport: { height: 900, width: 1440 } })
  await button(page, 'Search').click()
  await button(page, 'Sort by No.').click()
  await rowOf(page, 1).getByText('R-1').click()
  await expect(page.getByRole('region', { name: 'Repair' })).toContainText('Pole 1 ·')
  await expect(rowOf(page, 15)).toBeInViewport({ ratio: 1 })

  await button(page, 'Sort by No.').click()
  await expect(page.getByRole('columnheader', { name: 'No.' })).toHaveAttribute('aria-sort', 'descending')
  await rowOf(page, 29).getByRole('checkbox').click()
  await rowOf(page, 25)
    .getByRole('checkbox')
    .click({ modifiers: ['Shift'] })
  await expect(button(page, 'Assign 5 selected')).toBeVisible()
  await rowOf(page, 22)
    .getByText('R-22')
    .click({ modifiers: ['Shift'] })
  await expect(button(page, 'Assign 8 selected')).toBeVisible()
})

test('a line links to its open and overdue repairs', async ({ openApp, server }) => {
  const { tlc } = await companyWithRepairs(server, 3)
  const page = await openApp(tlc, { ...DESK, path: '/lines' })
  await page.clock.install({ time: Date.now() + 48 * HOUR })
  await page.reload()
  await page.getByRole('link', { name: '1 overdue repair on Ridge–Valley' }).click()
  await expect(rows(page)).toHaveText([/Pole 1 ·/])
  await openTab(page, 'Lines')
  await page.getByRole('link', { name: '3 open repairs on Ridge–Valley' }).click()
  await expect(rows(page)).toHaveCount(3)
})

test('the close-out record is a page of its own, with its photos', async ({ openApp, server }) => {
  const page = await openApp(await server.enterSample('tlc'), { ...DESK, path: '/repairs?queue=verify' })
  await expect(shown(page, 'Everything is sent.')).toBeVisible()
  await button(page, 'Export').click()
  await button(page, /^Close-out record/).click()
  const record = page.frameLocator('iframe')

  await expect(record.locator('h3', { hasText: 'Who did what' }).first()).toBeAttached()
  await expect
    .poll(() =>
      record
        .locator('img')
        .first()
        .evaluate(image => image.naturalWidth)
    )
    .toBeGreaterThan(0)
  await expect(record.getByText('Photo not available')).toHaveCount(0)
})

/** Doubles the type as a system setting does, leaving boxes and icons as they are. */
function doubleText() {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-doubled]), textarea:not([data-doubled])')
  ]
  const sizes = texts.map(text => [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight])
  texts.forEach((text, at) => {
    // Screen titles stop at one and a half times.
    const scale = text.tagName === 'H1' ? 1.5 : 2
    const [fontSize, lineHeight] = sizes[at].map(size => `${parseFloat(size) * scale}px`)
    Object.assign(text.style, { fontSize, lineHeight })
    text.dataset.doubled = ''
  })
}

/** Text that runs off the side of the screen, outside the strips that scroll sideways. */
function cutOffText() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(text => text.checkVisibility() && !text.closest('[role=tablist], [aria-hidden=true]'))
    .filter(text => text.getBoundingClientRect().right > innerWidth + 1)
    .map(text => text.textContent)
}

test('the screens pass axe, and hold at 320 px with text at 200%', async ({ openApp, server }) => {
  test.slow()
  async function check(page, landmark) {
    await expect(landmark).toBeInViewport()
    const { violations } = await new AxeBuilder({ page }).analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect.soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([])
    await page.evaluate(doubleText)
    expect.soft(await page.evaluate(cutOffText)).toEqual([])
    await expect(landmark).toBeInViewport()
  }
  const small = { ...REPAIRS, viewport: { height: 640, width: 320 } }

  const truck = await openApp(await server.enterSample('lineman'), small)
  await check(truck, rows(truck).first())
  await button(truck, 'Filter and sort').click()
  await check(truck, button(truck, /^Show \d+ repair/))
  await button(truck, 'Close').click()
  await rows(truck).filter({ hasText: 'In progress' }).first().getByRole('button').first().click()
  await check(truck, truck.getByRole('img', { name: /^Status/ }))
  await button(truck, 'Mark done').click()
  await check(truck, button(truck, 'Take photo'))

  const office = await openApp(await server.enterSample('tlc'), small)
  await check(office, rows(office).first())
  await button(office, 'More').click()
  await check(office, button(office, /^Closed/))
  await button(office, /^Export/).click()
  await check(office, button(office, /^Export as CSV/))
  await button(office, 'Close').click()
  await button(office, /^Assign all/).click()
  await check(office, button(office, /^Contractor A/))

  const desk = await openApp(await server.enterSample('tlc'), { ...DESK, path: '/repairs?queue=verify' })
  await check(desk, shown(desk, 'Backlog'))
  await desk.keyboard.press('ArrowDown')
  await expect(button(desk, 'Verify and next')).toBeEnabled()
  await check(desk, button(desk, 'Send back'))
  await desk.getByRole('tab', { name: 'Needs attention' }).click()
  await check(desk, rows(desk).first())
  await openTab(desk, 'Lines')
  await check(desk, desk.getByRole('link', { name: /open repair/ }).first())
})
