import type { Page } from '@playwright/test'

// Screens below the current one stay in the page, hidden, and a dialog comes after what it covers.

export function button(page: Page, name: RegExp | string) {
  return page.getByRole('button', { exact: true, name }).last()
}

export function field(page: Page, name: RegExp | string) {
  return page.getByRole('textbox', { exact: true, name }).last()
}

export function shown(page: Page, text: RegExp | string) {
  return page.getByText(text).filter({ visible: true }).last()
}

export function openTab(page: Page, name: 'Inspect' | 'Lines' | 'Map' | 'Profile' | 'Repairs') {
  return page.getByRole('tab', { name }).click()
}

/** Syncs as a return of the signal does, without waiting for the next round. */
export function syncNow(page: Page) {
  return page.evaluate(() => void dispatchEvent(new Event('online')))
}

/** Starts the app again with no connection. Chromium lets a page that is being left back on line, so it is cut off first. */
export async function reopenOffline(page: Page, address = page.url()) {
  await page.evaluate(() => void (window.fetch = () => new Promise(() => undefined)))
  await page.goto(address)
}
