import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import fastifyStatic from '@fastify/static'
import { Refusal } from '@pli/domain/api/errors'

import type { App } from './types'

// This file and the bundle that it becomes, dist/server/main.js, both lie two folders below the package's root.
const WEB_FOLDER = fileURLToPath(new URL('../../dist/web', import.meta.url))
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@][^/\\]+$/

/** Serves the browser build, and its page for any address that only the app's router knows. */
export async function serveWebApp(app: App): Promise<void> {
  await app.register(async web => {
    web.addHook('onRoute', route => {
      route.config = { ...route.config, isPublic: true }
    })
    await web.register(fastifyStatic, {
      cacheControl: false,
      root: WEB_FOLDER,
      setHeaders: (reply, path) => {
        void reply.header('cache-control', CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
      },
      suppressWarning: true
    })
    web.setNotFoundHandler((request, reply) => {
      if (request.method !== 'GET' || !request.headers.accept?.includes('text/html')) throw new Refusal('not_found')
      if (!existsSync(join(WEB_FOLDER, 'index.html'))) {
        throw new Refusal('not_found', { message: 'The web app is not built. Run "npm run build".' })
      }

      return reply.sendFile('index.html')
    })
  })
}
