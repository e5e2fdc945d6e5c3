import type { Page } from '@playwright/test'

import { button, field } from './screen'
import type { Server } from './server'

/** From the welcome screen to a filled sign-up form. */
export async function fillSignUp(page: Page, name: string, email: string) {
  await button(page, 'Sign up').click()
  await field(page, 'Full name').fill(name)
  await field(page, 'Email').fill(email)
  await field(page, 'Phone number').fill('(201) 555-0123')
}

/** Asks for a code on the sign-up or sign-in screen, and types it from the terminal. */
export async function enterWithCode(page: Page, server: Server, email: string) {
  await button(page, 'Send me a code').click()
  await field(page, 'Code').fill(await server.readCode(email))
}
