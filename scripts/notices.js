import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'

import { ROOT } from './run.js'

const LEGAL_FILE = /licen[cs]e|^copying|^notice|^third.?party/i

const PRODUCTS = {
  apps: {
    // The service worker is made from Workbox.
    extras: ['workbox-precaching'],
    folder: 'mobile',
    fonts: { 'Public Sans': 'mobile/assets/fonts/OFL.txt' },
    intro: 'The web and phone apps are built from these packages. Some of them serve only the build.'
  },
  server: {
    extras: ['@pli/domain'],
    folder: '.',
    intro: 'The server includes these packages, or is installed with them.'
  }
}

const readManifest = folder => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))

/** As Node would find it. Undefined for an optional package that is for another platform. */
function findPackage(name, fromFolder) {
  const folders = createRequire(join(fromFolder, 'package.json')).resolve.paths('any')
  const found = folders.map(folder => join(folder, name)).find(folder => existsSync(join(folder, 'package.json')))

  return found && realpathSync(found)
}

/** The folders of all that a package needs, directly or not. A Set's loop also visits what is added during it. */
function findDependencies(start, extras) {
  const folders = new Set([start, ...extras.map(name => findPackage(name, start))])
  for (const folder of folders) {
    const { dependencies, optionalDependencies, peerDependencies = {}, peerDependenciesMeta } = readManifest(folder)
    const peers = Object.keys(peerDependencies).filter(name => !peerDependenciesMeta?.[name]?.optional)
    for (const name of [...Object.keys({ ...dependencies, ...optionalDependencies }), ...peers]) {
      folders.add(findPackage(name, folder) ?? start)
    }
  }

  return [...folders].filter(folder => folder.slice(ROOT.length).includes('node_modules'))
}

function describePackage(folder) {
  const { author, homepage, license, name, repository, version } = readManifest(folder)
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter(entry => entry.isFile() && LEGAL_FILE.test(entry.name) && !/\.[cm]?[jt]s(on)?$/.test(entry.name))
    .map(entry => readFileSync(join(folder, entry.name), 'utf8').trim())
  const facts = {
    Author: author?.name ?? author,
    Licence: license?.type ?? license,
    Source: repository?.url ?? repository ?? homepage
  }
  const lines = Object.entries(facts).flatMap(([label, value]) =>
    typeof value === 'string' ? `${label}: ${value}` : []
  )

  return [[`${name} ${version}`, ...lines].join('\n'), ...texts].join('\n\n')
}

/** Writes third-party-notices.txt for the `server` or the `apps`, with each package's own licence and notice files. */
export function writeNotices(product, outputFolder) {
  const { extras, folder, fonts = {}, intro } = PRODUCTS[product]
  const entries = new Set(findDependencies(join(ROOT, folder), extras).map(describePackage))
  for (const [name, path] of Object.entries(fonts))
    entries.add(`${name}\n\n${readFileSync(join(ROOT, path), 'utf8').trim()}`)
  const sections = [
    `Power Line Inspection: third-party notices\n\n${intro}`,
    ...[...entries].sort((a, b) => a.localeCompare(b))
  ]
  writeFileSync(join(outputFolder, 'third-party-notices.txt'), `${sections.join(`\n\n${'='.repeat(100)}\n`)}\n`)
}
