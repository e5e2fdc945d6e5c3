import { createHash } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'

import { generateSW, getManifest } from 'workbox-build'

const FILES = {
  // The default skips node_modules, under which Expo exports fonts and icons. Flags are large, and only sign-up shows them.
  globIgnores: ['**/react-native-country-flag/**', '**/*.map', '*.txt', 'metadata.json', 'service-worker.js'],
  globPatterns: ['**/*'],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024
}

/**
 * Runs in the worker, ahead of Workbox. The page that finds a new release is itself the old one, and loads its chunks
 * later, when the server has none. So each release has a cache of its own, which stays until no page can need it.
 */
function keepEarlierReleases(cacheId) {
  async function dropEarlierReleases(openingId) {
    const names = await caches.keys()
    const pages = await self.clients.matchAll({ includeUncontrolled: true })
    if (pages.some(page => page.id !== openingId) || self.registration.installing || self.registration.waiting) return
    const earlier = names.filter(name => name.includes('-precache-') && !name.startsWith(cacheId))
    await Promise.all(earlier.map(name => caches.delete(name)))
  }

  self.addEventListener('fetch', event => {
    const { request } = event
    if (request.mode === 'navigate') event.waitUntil(dropEarlierReleases(event.resultingClientId))
    // The names of these files hold a hash or a version, so any release's copy is right.
    else if (/^\/(_expo|assets)\//.test(new URL(request.url).pathname))
      event.respondWith(caches.match(request, { ignoreSearch: true }).then(kept => kept ?? fetch(request)))
  })
}

/**
 * Writes the worker that lets the browser build open with no connection. It holds the build's own files and nothing
 * else, so API replies always come from the server. A new release changes its list, which makes browsers replace it.
 */
export async function writeServiceWorker(webFolder) {
  const files = { ...FILES, globDirectory: webFolder }
  const { manifestEntries } = await getManifest(files)
  const cacheId = `release-${createHash('sha256').update(JSON.stringify(manifestEntries)).digest('hex').slice(0, 16)}`
  const swDest = `${webFolder}/service-worker.js`
  const { warnings } = await generateSW({
    ...files,
    cacheId,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    navigateFallback: '/index.html',
    // Addresses outside the app that someone may open in a tab.
    navigateFallbackDenylist: [/^\/(health|ready|openapi\.json|[\w-]+\.txt|\.well-known)(\/|\?|$)/],
    skipWaiting: true,
    sourcemap: false,
    swDest
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
  writeFileSync(swDest, `(${keepEarlierReleases.toString()})('${cacheId}');\n${readFileSync(swDest, 'utf8')}`)
}
