import { copyFileSync, readFileSync, rmSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'

import { build } from 'esbuild'

import { writeNotices } from './notices.js'
import { refresh, ROOT, run } from './run.js'
import { writeServiceWorker } from './serviceWorker.js'

const MOBILE = join(ROOT, 'mobile')
/** Left alone, Metro uses one core of two. */
const EXPORT = `npx expo export --max-workers ${Math.min(availableParallelism(), 8)}`

/** Under the name that webMap.ts asks for, and among the files that a browser keeps for a page of an earlier release. */
function copyMapWorker() {
  const library = join(ROOT, 'node_modules/maplibre-gl')
  const { version } = JSON.parse(readFileSync(join(library, 'package.json'), 'utf8'))
  copyFileSync(
    join(library, 'dist/maplibre-gl-worker.mjs'),
    join(ROOT, `dist/web/assets/maplibre-gl-worker-${version}.mjs`)
  )
}

function buildWeb() {
  const sources = [
    'package-lock.json',
    'domain',
    'scripts',
    'mobile/src',
    'mobile/assets',
    'mobile/index.ts',
    'mobile/app.json',
    'mobile/app.config.js'
  ]

  return refresh(
    { folder: 'dist/web', sources, title: 'Building the web app. The first time takes a minute or two.' },
    async () => {
      run(`${EXPORT} --platform web --output-dir ../dist/web`, { cwd: MOBILE, isQuiet: true })
      copyMapWorker()
      writeNotices('apps', join(ROOT, 'dist/web'))
      await writeServiceWorker(join(ROOT, 'dist/web'))
    }
  )
}

function buildServer() {
  return refresh(
    {
      folder: 'dist/server',
      sources: ['package.json', 'package-lock.json', 'domain', 'scripts', 'server'],
      title: 'Building the server.'
    },
    async () => {
      rmSync(join(ROOT, 'dist/server'), { force: true, recursive: true })
      await build({
        absWorkingDir: ROOT,
        // The domain is a private workspace, so it goes into the bundle; all other packages are installed beside it.
        alias: { '@pli/domain': './domain' },
        bundle: true,
        entryNames: '[name]',
        entryPoints: ['server/cli/main.ts', 'server/**/*Worker.ts', 'server/import/importReader.ts'],
        format: 'esm',
        outdir: 'dist/server',
        packages: 'external',
        platform: 'node',
        splitting: true,
        target: 'node20'
      })
      writeNotices('server', join(ROOT, 'dist/server'))
    }
  )
}

/** Hermes bytecode for both phones. Nothing installs it: it shows that the app compiles for them. */
function buildPhones() {
  run(`${EXPORT} --platform ios --platform android --output-dir ../dist/phones`, { cwd: MOBILE })
}

const TARGETS = { phones: buildPhones, server: buildServer, web: buildWeb }
const named = process.argv.slice(2)

for (const target of named.length > 0 ? named : ['server', 'web']) await TARGETS[target]()
