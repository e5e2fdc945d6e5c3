import { generateSW } from 'workbox-build'

const LARGEST_FILE = 20 * 1024 * 1024

/**
 * Writes the worker that lets the browser build open with no connection. It holds the build's own files and nothing
 * else, so API replies always come from the server. A new release changes its list, which makes browsers replace it.
 */
export async function writeServiceWorker(webFolder) {
  const { warnings } = await generateSW({
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    globDirectory: webFolder,
    // The default skips node_modules, under which Expo exports fonts and icons. Flags are large, and only sign-up shows them.
    globIgnores: ['**/react-native-country-flag/**', '**/*.map', 'metadata.json'],
    globPatterns: ['**/*'],
    inlineWorkboxRuntime: true,
    maximumFileSizeToCacheInBytes: LARGEST_FILE,
    mode: 'production',
    navigateFallback: '/index.html',
    // Addresses of the API that someone may open in a tab.
    navigateFallbackDenylist: [/^\/(health|ready|openapi\.json|\.well-known)(\/|\?|$)/],
    skipWaiting: true,
    sourcemap: false,
    swDest: `${webFolder}/service-worker.js`
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}
