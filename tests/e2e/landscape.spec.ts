import { expect, test } from './support/fixtures'
import { rows } from './support/repairs'
import { button } from './support/screen'

const NOTCH = 59
const MARGIN = 16

test('a phone on its side clears its notch once, beside the rail and in the photo viewer', async ({
  openApp,
  server
}) => {
  const page = await openApp(await server.enterSample('lineman'), {
    path: '/repairs',
    viewport: { height: 390, width: 844 }
  })
  const browser = await page.context().newCDPSession(page)
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { left: NOTCH } })
  await page.reload()
  const leftOf = async locator => (await locator.boundingBox()).x

  const tab = await page.getByRole('tab', { name: 'Profile' }).boundingBox()
  expect(tab.x).toBe(NOTCH)
  expect(await leftOf(rows(page).first())).toBeLessThanOrEqual(tab.x + tab.width + MARGIN)

  await rows(page).first().getByRole('button').first().click()
  await button(page, /^Found photo 1/).click()
  await expect.poll(() => leftOf(page.getByRole('dialog').getByRole('heading'))).toBe(NOTCH + MARGIN)
})
