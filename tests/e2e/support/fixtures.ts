/* oxlint-disable no-unused-vars -- Playwright orders fixtures by the names that each one destructures. */
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test'

import type { TestUser } from '../../../server/testing/testUser'
import { storeSession, watchDevice } from './device'
import { launchServer, type Server } from './server'

export { expect }

export const DESK = { viewport: { height: 800, width: 1280 } }

type DeviceOptions = BrowserContextOptions & {
  /** Where the app opens. */
  path?: string
  /** In place of the shared one. */
  server?: Server
}

type Fixtures = {
  /** Opens the app in a browser context of its own, phone-sized: as this user, or as a fresh install. */
  openApp: (user?: TestUser | null, options?: DeviceOptions) => Promise<Page>
  /** A server for this test alone, with other settings or a sample company that nothing else has changed. */
  startServer: (env?: Record<string, string>) => Promise<Server>
}

const watches = new WeakMap<Page, ReturnType<typeof watchDevice>>()

/** Permits console errors that the test causes on purpose. The line ends in the address: `/status of 403.*\/sync$/`. */
export function allowError(page: Page, pattern: RegExp) {
  watches.get(page)!.allow(pattern)
}

export const test = base.extend<Fixtures, { server: Server }>({
  // It names `startServer` so that devices close before their servers do.
  async openApp({ browser, server: shared, startServer: _ }, provide) {
    const pages: Page[] = []
    await provide(async (user, { path = '/', server = shared, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options })
      const page = await context.newPage()
      pages.push(page)
      watches.set(page, watchDevice(context, server.url))
      if (user) await storeSession(page, server.url, user)
      await page.goto(path)

      return page
    })
    const problems = pages.flatMap(page => watches.get(page)!.unexpected())
    await Promise.all(pages.map(page => page.context().close()))
    expect(problems).toEqual([])
  },
  /** Shared by a worker's tests, each of which makes its own company. */
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await launchServer()
      await provide(server)
      await server.close()
    },
    { scope: 'worker' }
  ],
  async startServer({ browserName: _ }, provide) {
    const servers: Server[] = []
    await provide(async env => {
      const server = await launchServer(env)
      servers.push(server)

      return server
    })
    await Promise.all(servers.map(server => server.close()))
  }
})
