import { moveOn } from '@pli/domain/repairs/moves'

import { expect, test } from './support/fixtures'
import { companyWithRepairs, rows } from './support/repairs'
import { button, reopenOffline } from './support/screen'

test('a job reaches an open app whose timers never poll', async ({ openApp, server }) => {
  const { lineman, repairs, tlc } = await companyWithRepairs(server, 1)
  const page = await openApp(lineman, { path: '/auth/info' })
  await page.addInitScript(() => (window.setInterval = () => 0))
  const listening = page.waitForResponse('**/sync/live')
  await page.goto('/repairs')
  await listening
  await tlc.sync([{ input: { assigneeId: lineman.id, moves: (await repairs()).map(moveOn) }, type: 'assignRepairs' }])

  await expect(rows(page)).toHaveCount(1)
})

test("a crew fetches its jobs' files and map, and is still ready with no signal", async ({ openApp, startServer }) => {
  const server = await startServer()
  const page = await openApp(await server.enterSample('lineman'), { path: '/repairs', server })
  const line = page.getByTestId('readiness')
  await expect(line).toContainText(/Not ready for no signal.*map/)
  await button(page, /^Fetch/).click()
  await expect(line).toContainText(/^Ready for no signal/, { timeout: 60_000 })

  await reopenOffline(page)
  await expect(line).toContainText(/^Ready for no signal/)
})
