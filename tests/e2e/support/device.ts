import type { BrowserContext, Page } from '@playwright/test'

import type { TestUser } from '../../../server/testing/testUser'

/** Chromium logs each request that fails. This one comes only from a test's own `setOffline`. */
const OFFLINE = /net::ERR_INTERNET_DISCONNECTED/

/** Collects what no test may cause: a request to another host, an uncaught error, or an error in the console. */
export function watchDevice(context: BrowserContext, serverUrl: string) {
  const problems: string[] = []
  const allowed = [OFFLINE]
  context.on('request', request => {
    const { origin, protocol } = new URL(request.url())
    if (/^(http|ws)s?:$/.test(protocol) && origin !== serverUrl) problems.push(`Outside request: ${request.url()}`)
  })
  context.on('console', message => {
    if (message.type() === 'error') problems.push(`Console: ${message.text()} ${message.location().url}`)
  })
  context.on('weberror', error => problems.push(`Uncaught: ${error.error().stack}`))

  return {
    allow: (pattern: RegExp) => void allowed.push(pattern),
    unexpected: () =>
      problems.filter(problem => problem.startsWith('Outside') || !allowed.some(each => each.test(problem)))
  }
}

/** Leaves in the browser what signing in would, from a page of the server that does not start the app. */
export async function storeSession(page: Page, serverUrl: string, user: TestUser) {
  const account = await user.call('GET', '/me')
  await page.goto(`${serverUrl}/auth/info`)
  await page.evaluate(
    ([token, session]) =>
      new Promise((resolve, reject) => {
        localStorage.setItem('session-token', token)
        const opening = indexedDB.open('session', 1)
        opening.onupgradeneeded = () => opening.result.createObjectStore('values').put(session, 'session.v1')
        opening.onsuccess = () => resolve(opening.result.close())
        opening.onerror = () => reject(opening.error)
      }),
    [user.token, JSON.stringify({ account, serverUrl })]
  )
}
