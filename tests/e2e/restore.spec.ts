import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { enterWithCode } from './support/accounts'
import { allowError, DESK, expect, test } from './support/fixtures'
import { button, field, shown, syncNow } from './support/screen'

const MAIN = join(import.meta.dirname, '../../dist/server/main.js')

test('after a new epoch, the coordinator whom the operator names corrects the members and lets them in', async ({
  openApp,
  startServer
}) => {
  const server = await startServer()
  const operate = (...args) =>
    promisify(execFile)(process.execPath, [MAIN, ...args], { env: { DATA_DIR: server.dataDir } })
  const tlc = await server.createCompany()
  const [lineman, inspector] = [await server.join(tlc, 'lineman'), await server.join(tlc)]
  const page = await openApp(tlc, { ...DESK, path: '/sync-status', server })
  allowError(page, /status of (401|409).*\/(sync|me)$/)
  await expect(shown(page, 'Everything is sent.')).toBeVisible()

  expect((await operate('new-epoch')).stdout).toContain(tlc.account.email)
  await operate('name-coordinator', tlc.account.email)
  await syncNow(page)
  await field(page, 'Email').fill(tlc.account.email)
  await enterWithCode(page, server, tlc.account.email)
  await button(page, /Confirm the members/).click()
  await button(page, /^Test lineman/).click()
  await page.getByRole('radio', { name: 'Removed' }).click()
  await button(page, 'Confirm members').click()
  await button(page, 'Let them in').click()
  await expect(shown(page, 'Everything is sent.')).toBeVisible()

  expect((await server.signUp(lineman.account)).account.removedFrom).toEqual([tlc.companyId])
  expect(await (await server.signUp(inspector.account)).sync()).toMatchObject({ hasMore: false })
})
