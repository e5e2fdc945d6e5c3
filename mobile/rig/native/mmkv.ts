// react-native-mmkv: HybridMMKV.cpp, and HybridMMKVPlatformContext in Swift and Kotlin. MMKV's own MMKV_IO.cpp. Like the real
// one, a store is a log that keeps removed values, with a .crc file beside it. Clearing cuts it to one page, whose old
// bytes stay until new ones are written over them. Here they are a first line that starts with "~".

import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'

import { filesIn, isInContainer } from '../disk'
import { folders, isAndroid, phone } from '../phone'

const PAGE_BYTES = 16_384

const defaultFolder = () => join(folders().documents, 'mmkv')

function readLog(path) {
  const values = new Map()
  for (const line of readFileSync(path, 'utf8')
    .split('\n')
    .filter(each => each.startsWith('['))) {
    const [key, value] = JSON.parse(line)
    if (value === undefined) values.delete(key)
    else values.set(key, value)
  }

  return values
}

/** What the store with this id holds on the disk, wherever it lies, with its `path`. */
export function storedValues(id) {
  const path = [...filesIn('documents'), ...filesIn('cache')].find(each => basename(each) === id)

  return Object.assign(path ? readLog(path) : new Map(), { path })
}

function openStore(id, path) {
  const owner = phone.process
  const isAlive = () => owner !== null && owner === phone.process
  for (const file of [path, `${path}.crc`]) appendFileSync(file, '')
  const values = readLog(path)
  const lineOf = entry => `${JSON.stringify(entry)}\n`
  // A file that is deleted while open takes writes that nobody will read.
  const isWritable = () => isAlive() && existsSync(path)
  let leftOver = /^~(.*)/.exec(readFileSync(path, 'utf8'))?.[1] ?? ''
  const liveLines = () => readFileSync(path, 'utf8').replace(/^~.*\n/, '')
  const rewrite = lines => writeFileSync(path, (leftOver && `~${leftOver}\n`) + lines)

  function log(entry) {
    if (!isWritable()) return
    const line = lineOf(entry)
    if (!leftOver) return appendFileSync(path, line)
    leftOver = leftOver.slice(line.length)
    rewrite(liveLines() + line)
  }

  const getter = type => key => (typeof values.get(key) === type ? values.get(key) : undefined)

  const store = {
    get byteSize() {
      return Buffer.byteLength(liveLines())
    },
    checkContentChanged: () => undefined,
    clearAll() {
      values.clear()
      if (!isWritable()) return
      leftOver = (liveLines() + leftOver).slice(0, PAGE_BYTES).replaceAll('\n', ' ')
      rewrite('')
    },
    contains: key => values.has(key),
    getAllKeys: () => [...values.keys()],
    getBoolean: getter('boolean'),
    getNumber: getter('number'),
    getString: getter('string'),
    id,
    importAllFrom(other) {
      for (const [key, value] of other.values) store.set(key, value)

      return other.values.size
    },
    get length() {
      return values.size
    },
    remove(key) {
      if (values.has(key)) log([key])

      return values.delete(key)
    },
    set(key, value) {
      if (!key) throw new Error('Cannot set a value for an empty key!')
      if (!['boolean', 'number', 'string'].includes(typeof value))
        throw new Error(`Cannot convert ${value} to a variant`)
      if (phone.isDiskFull) throw new Error(`Failed to set value for key "${key}"!`)
      values.set(key, value)
      log([key, value])
    },
    // It may shorten the file, but need not remove any old value.
    trim: () => undefined,
    values
  }

  return store
}

const OBJECTS = {
  MMKVFactory: {
    createMMKV({ id, path: folder = defaultFolder() }) {
      if (!id) throw new Error('Failed to create MMKV instance! `id` cannot be empty!')
      if (!folder.startsWith('/') || !isInContainer(folder)) throw new Error('Failed to create MMKV instance!')
      mkdirSync(folder, { recursive: true })
      const [path, open] = [join(folder, id), phone.process?.stores ?? new Map()]
      if (!open.has(path)) open.set(path, openStore(id, path))

      return open.get(path)
    },
    defaultMMKVInstanceId: 'mmkv.default',
    // These two know only the default folder.
    deleteMMKV(id) {
      const path = join(defaultFolder(), id)
      if (!phone.process || !existsSync(path)) return false
      phone.process.stores.delete(path)
      for (const file of [path, `${path}.crc`]) rmSync(file, { force: true })

      return true
    },
    existsMMKV: id => existsSync(join(defaultFolder(), id)),
    initializeMMKV: () => undefined
  },
  MMKVPlatformContext: {
    getAppGroupDirectory() {
      if (isAndroid) throw new Error('getAppGroupDirectory() is not supported on Android!')
    },
    getBaseDirectory: defaultFolder
  }
}

export const NitroModules = { createHybridObject: name => OBJECTS[name] }
