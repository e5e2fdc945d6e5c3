import { existsSync, mkdirSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs'
import { dirname, join, relative } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { folders, phone } from './phone'

export const uriOf = path => pathToFileURL(path).href
export const pathOf = uri => fileURLToPath(uri).replace(/\/$/, '')

export function writeFile(path, bytes, { append = false } = {}) {
  if (phone.isDiskFull) throw new Error('No space left on device.')
  writeFileSync(path, bytes, { flag: append ? 'a' : 'w' })
  // By the phone's clock.
  utimesSync(path, Date.now() / 1000, Date.now() / 1000)
}

/** As a library writes to its own folder in the cache. Gives the file's address. */
export function writeToCache(name, bytes) {
  const path = join(folders().cache, name)
  mkdirSync(dirname(path), { recursive: true })
  writeFile(path, bytes)

  return uriOf(path)
}

/** By `content:` address, the files that other Android apps let this one read. */
export const contentFiles = new Map()

export function offerContent(bytes) {
  const uri = `content://media/${contentFiles.size}`
  contentFiles.set(uri, bytes)

  return uri
}

/** The paths of the files under 'cache' or 'documents', or under a folder of theirs. */
export function filesIn(place, folder = '') {
  const top = join(folders()[place], folder)
  const paths = existsSync(top) ? readdirSync(top, { recursive: true }).map(name => join(top, name)) : []

  return paths.filter(path => statSync(path).isFile())
}

export function isInContainer(path) {
  folders()

  return !relative(phone.container, path).startsWith('..')
}
