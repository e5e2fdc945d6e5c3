import { once } from 'node:events'
import { createServer } from 'node:net'

import AxeBuilder from '@axe-core/playwright'

import { startMailServer } from '../../server/testing/startMailServer'
import { enterWithCode, fillSignUp } from './support/accounts'
import { allowError, expect, test } from './support/fixtures'
import { button, field, openTab, shown } from './support/screen'

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')

  return String(port)
}

test('a passkey signs up and signs in, and its address is then confirmed', async ({ openApp, server }) => {
  const email = 'passkey@example.com'
  const page = await openApp()
  const browser = await page.context().newCDPSession(page)
  await browser.send('WebAuthn.enable')
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      protocol: 'ctap2',
      transport: 'internal'
    }
  })
  await fillSignUp(page, 'Coordinator P', email)
  await button(page, 'Use passkey').click()
  await button(page, 'Create a company instead').click()
  await field(page, 'Company name').fill('Passkey Power')
  await button(page, 'Create company').click()

  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await expect(shown(page, 'only your passkey can sign you in again')).toBeVisible()
  await button(page, 'Sign out').click()
  await button(page, 'Sign in').click()
  await button(page, 'Use passkey').click()
  await openTab(page, 'Profile')
  await expect(shown(page, 'Passkey Power')).toBeVisible()

  await button(page, /^Confirm your email address/).click()
  await enterWithCode(page, server, email)
  await expect(button(page, /^Confirm your email address/)).toBeHidden()
  expect((await server.signUp({ email })).account).toMatchObject({ isEmailConfirmed: true, name: 'Coordinator P' })
})

test('a deployed server mails the code over SMTP, and a new address goes on to sign up', async ({
  openApp,
  startServer
}) => {
  const email = 'mailed@example.com'
  const mail = await startMailServer()
  try {
    const PORT = await freePort()
    const server = await startServer({ PORT, PUBLIC_URL: `http://localhost:${PORT}`, SMTP_URL: mail.url })
    const page = await openApp(null, { server })
    allowError(page, /status of 40[04].*\/auth\/otp\/verify$/)
    await button(page, 'Sign in').click()
    await field(page, 'Email').fill(email)
    await button(page, 'Send me a code').click()
    await expect(shown(page, `We sent a code to ${email}.`)).toBeVisible()
    const code = mail.codeFor(email)
    await field(page, 'Code').fill(code === '000000' ? '111111' : '000000')
    await expect(shown(page, 'That code is wrong or has expired.')).toBeVisible()
    await field(page, 'Code').fill(code)

    await expect(shown(page, 'No account uses this address yet.')).toBeVisible()
    await field(page, 'Full name').fill('Inspector M')
    await field(page, 'Phone number').fill('201 555 0123')
    await button(page, 'Create account').click()
    await expect(shown(page, 'Signed in as Inspector M')).toBeVisible()
    expect(mail.messages).toHaveLength(1)
    expect(server.printed.filter(line => line.includes(email) || line.includes('Sign-in code'))).toEqual([])
  } finally {
    await mail.close()
  }
})

test('one tap enters the sample company', async ({ openApp }) => {
  const page = await openApp()
  await button(page, 'Lineman').click()
  await openTab(page, 'Profile')
  await expect(shown(page, /^Lineman, /)).toBeVisible()
  await expect(button(page, /^Members/)).toBeHidden()
})

test('a sheet sits at the foot, ties an error to its field, and is hidden under another', async ({
  openApp,
  server
}) => {
  const page = await openApp(await server.createCompany(), { path: '/profile' })
  await button(page, 'Edit your details').click()
  await field(page, 'Full name').fill('')
  await button(page, 'Save').click()
  await expect(field(page, 'Full name')).toHaveAttribute('aria-invalid', 'true')
  await expect(field(page, 'Full name')).toHaveAccessibleDescription('Enter a name.')
  const gapUnder = async () => {
    const { height, y } = await button(page, 'Save').boundingBox()

    return Math.round(page.viewportSize().height - y - height)
  }
  await expect.poll(gapUnder).toBe(12)

  await button(page, /^Country/).click()
  await expect(page.getByRole('dialog', { name: 'Country' })).toBeVisible()
  expect((await new AxeBuilder({ page }).include('[aria-modal]').analyze()).violations).toEqual([])
  await page.keyboard.press('Escape')
  await expect(button(page, /^Country/)).toBeFocused()
})

test('the desk signs out a lost phone from the list of devices', async ({ openApp, server }) => {
  const phone = await server.createCompany()
  const desk = await openApp(await server.signUp({ email: phone.account.email }), { path: '/profile' })
  await button(desk, 'Devices and passkeys').click()
  await expect(shown(desk, /^Last used today/)).toBeVisible()
  await button(desk, 'Sign out').click()
  await button(desk, 'Sign out device').click()

  await expect(desk.getByText(/^Last used/)).toHaveCount(0)
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthenticated' })
})
