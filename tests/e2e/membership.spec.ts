import Sqlite from 'better-sqlite3'

import { sqlitePath } from '../../server/database/sqlite'
import { enterWithCode, fillSignUp } from './support/accounts'
import { allowError, DESK, expect, test } from './support/fixtures'
import { addLine, serverRecords } from './support/records'
import { button, field, openTab, shown, syncNow } from './support/screen'

const POLES = [1, 2].map(number => ({ number: String(number), place: { lat: 40 + number / 100, lon: -77 } }))

/** Everything that the browser stores for the app, as text. */
function storedText(page) {
  return page.context().storageState({ indexedDB: true }).then(JSON.stringify)
}

test('check 1: a new user signs up with a flag and a phone number, and founds a company', async ({
  openApp,
  server
}) => {
  const email = 'founder@example.com'
  const page = await openApp(null, { locale: 'de-DE' })
  await fillSignUp(page, 'Coordinator A', email)
  await button(page, 'Country: Germany +49').click()
  await field(page, 'Search countries').fill('united k')
  const flag = button(page, /^United Kingdom/).locator('img')
  await expect.poll(() => flag.evaluate(image => image.naturalWidth > 0 && image.src)).toMatch(/\/gb\..*png$/)
  await button(page, /^United Kingdom/).click()
  await field(page, 'Phone number').fill('0740')
  await button(page, 'Send me a code').click()
  await expect(shown(page, 'valid in the chosen country')).toBeVisible()
  await field(page, 'Phone number').fill('07400 123456')
  await button(page, 'Send me a code').click()
  await expect(shown(page, 'printed in the terminal')).toBeVisible()
  await field(page, 'Code').fill(await server.readCode(email))

  await button(page, 'Create a company instead').click()
  await field(page, 'Company name').fill('Valley Power')
  await button(page, 'Create company').click()
  await expect(shown(page, 'No lines yet')).toBeVisible()
  await expect(button(page, 'Add line')).toBeVisible()
  await openTab(page, 'Profile')
  for (const text of ['Coordinator (TLC)', 'Valley Power', '+44 7400 123456'])
    await expect(shown(page, text)).toBeVisible()
})

test('check 2: a second user joins by code as an inspector, and sees the lines but no edit controls', async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany()
  await addLine(tlc, 'Ridge Line', POLES)
  const desk = await openApp(tlc, { ...DESK, path: '/lines' })
  const editControls = async page => {
    await expect(button(page, /^Ridge Line/)).toBeVisible()
    const onList = await page.getByRole('button', { name: /^(Add line|Import)$/ }).count()
    await button(page, /^Ridge Line/).click()
    await expect(shown(page, 'Pole 2')).toBeVisible()

    return onList + (await page.getByRole('button', { name: /^(Edit line|Add pole|Reorder)$/ }).count())
  }
  expect(await editControls(desk)).toBe(5)
  await desk.goto('/profile')
  await button(desk, /^Members/).click()
  const inviteCode = await desk.getByTestId('invite-code').innerText()

  const email = 'joiner@example.com'
  const phone = await openApp()
  allowError(phone, /status of 400.*\/companies\/join$/)
  await fillSignUp(phone, 'Inspector A', email)
  await enterWithCode(phone, server, email)
  await field(phone, 'Invite code').fill('00000000')
  await button(phone, 'Join company').click()
  await expect(shown(phone, 'No company has that invite code.')).toBeVisible()
  await field(phone, 'Invite code').fill(inviteCode.toLowerCase())
  await button(phone, 'Join company').click()

  await openTab(phone, 'Profile')
  await expect(shown(phone, /^Inspector$/)).toBeVisible()
  await expect(button(phone, /^Members/)).toBeHidden()
  await openTab(phone, 'Lines')
  expect(await editControls(phone)).toBe(0)

  await syncNow(desk)
  await button(desk, /^Inspector A/).click()
  await desk.getByRole('radio', { name: /^Lineman/ }).click()
  await field(desk, 'Crew').fill('Crew 2')
  await button(desk, 'Save').click()
  await expect(button(desk, /^Inspector A Lineman, Crew 2/)).toBeVisible()
})

test("check 12: a removed contractor's device drops the company's data at its next sync", async ({
  openApp,
  server
}) => {
  const tlc = await server.createCompany('Valley Power')
  await addLine(tlc, 'Ridge Line', POLES)
  const phone = await openApp(await server.join(tlc, 'contractor', 'Contractor A'), { path: '/lines' })
  allowError(phone, /status of 403.*\/sync$/)
  await button(phone, /^Ridge Line/).click()
  await expect(shown(phone, 'Pole 2')).toBeVisible()
  await expect.poll(() => storedText(phone)).toContain('Ridge Line')

  const desk = await openApp(tlc, { ...DESK, path: '/profile' })
  await button(desk, /^Members/).click()
  await button(desk, /^Contractor A/).click()
  await button(desk, 'Remove').click()
  await expect(shown(desk, /^Last synced .* Work not yet sent from their phone will be lost/)).toBeVisible()
  await button(desk, 'Remove member').click()
  await expect(shown(desk, /^1 member$/)).toBeVisible()

  await syncNow(phone)
  await expect(shown(phone, 'You were removed from your company')).toBeVisible()
  await expect(phone.getByText(/Ridge Line|Pole 2/)).toHaveCount(0)
  await expect.poll(() => storedText(phone)).not.toMatch(/Ridge Line|Valley Power|Coordinator A/)
  await phone.goto('/lines')
  await expect(field(phone, 'Invite code')).toBeVisible()
})

test('an expired token returns to Sign in, and the queue is sent after it', async ({ openApp, server }) => {
  const tlc = await server.createCompany()
  const { email } = tlc.account
  const page = await openApp(tlc, { path: '/lines' })
  allowError(page, /status of 401/)
  await button(page, 'Add line').click()
  await page.context().setOffline(true)
  await field(page, 'Name').fill('Queued Line')
  await field(page, 'Voltage (kV)').fill('138')
  await button(page, 'Save line').click()
  await expect(shown(page, '1 change pending')).toBeVisible()

  const database = new Sqlite(sqlitePath(server.dataDir))
  database.prepare('update sessions set expiresAt = 0 where userId = ?').run(tlc.id)
  database.close()
  await page.context().setOffline(false)
  await expect(shown(page, 'Your session has ended.')).toBeVisible()
  await page.reload()
  await expect(shown(page, 'Work that was not sent is still on this device')).toBeVisible()
  const elsewhere = await server.signUp({ email })
  expect(await serverRecords(elsewhere, 'lines')).toEqual([])

  await field(page, 'Email').fill(email)
  await enterWithCode(page, server, email)
  await expect.poll(() => serverRecords(elsewhere, 'lines')).toMatchObject([{ name: 'Queued Line' }])
})

test('deleting an account erases the company from the device', async ({ openApp, server }) => {
  const tlc = await server.createCompany('Valley Power')
  const user = await server.join(tlc, 'lineman', 'Lineman A')
  const page = await openApp(user, { path: '/profile' })
  // A sync may be under way as the session ends.
  allowError(page, /status of 40[13].*\/sync$/)
  await expect.poll(() => storedText(page)).toContain('Valley Power')
  await button(page, 'Delete account').click()
  await expect(shown(page, 'This cannot be undone.')).toBeVisible()
  await button(page, 'Delete account').click()

  await expect(button(page, 'Sign up')).toBeVisible()
  await expect.poll(() => storedText(page)).not.toMatch(/Valley Power|Lineman A/)
  expect(await serverRecords(tlc, 'members')).toContainEqual(
    expect.objectContaining({ email: null, name: 'Lineman A', phoneE164: null })
  )
})

test('Members says that it needs a connection, and shows the code when one returns', async ({ openApp, server }) => {
  const page = await openApp(await server.createCompany(), { path: '/profile' })
  await expect(shown(page, 'Everything is sent.')).toBeVisible()
  await page.context().setOffline(true)
  await button(page, /^Members/).click()
  await expect(shown(page, 'Inviting or changing a member needs a connection.')).toBeVisible()

  await page.context().setOffline(false)
  await expect(page.getByTestId('invite-code')).toHaveText(/^\w{8}$/)
})
