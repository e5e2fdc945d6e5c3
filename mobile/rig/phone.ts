import { randomUUID } from 'node:crypto'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export const isAndroid = process.env.EXPO_OS === 'android'
export const isIos = !isAndroid

/** All that outlasts the app's process. A test changes these fields to set the scene. */
function newPhone(name) {
  return {
    /** What the user will answer to each prompt. */
    answers: { always: true, camera: true, library: true, location: 'whenInUse', notice: 'granted' },
    /** The registered background task: `{ name, options }`. */
    backgroundTask: null,
    camera: {
      /** After so many photos, the next conversion never ends, as when it runs the app out of memory. */
      conversionsBeforeKill: Infinity,
      /** While true, the picker never answers, as when the system kills the app behind it. */
      killsApp: false,
      /** The photos that the user will take or pick next. native/imagePicker.ts describes them. */
      next: [{}],
      opened: [],
      permissions: { camera: 'undetermined', library: 'undetermined' }
    },
    clipboard: '',
    /** The app's own folder, made at first use. */
    container: null,
    freeBytes: 2 ** 34,
    hasAppForLinks: true,
    isDiskFull: false,
    isOnScreen: false,
    isPrecise: true,
    isServiceOn: true,
    keyboardHeight: 0,
    /** `isLocked` is the time from a restart to the first unlock. */
    keychain: { isLocked: false, items: new Map(), reads: 0 },
    lastKnown: null,
    /** `silenceMs` passes before each reply. A stalled link has bars, and carries nothing. See `streams.ts`. */
    link: { bytesPerSecond: Infinity, carriesStreams: false, hasSignal: true, isStalled: false, silenceMs: 0 },
    map: { cacheClearings: 0, headers: {}, moves: [] },
    name,
    /** The file that the user will pick next: `{ bytes, mimeType, name }`, or null to back out. */
    nextDocument: null,
    /** The folders that iOS leaves out of backups, by their path in the container. */
    notBackedUp: new Set(),
    /** The notification permission: 'granted', 'denied' (the system will still ask) or 'never_ask_again'. */
    notice: 'denied',
    /** rig/notifications.ts reads these. */
    notifications: { channels: new Set(), log: [], scheduled: new Map(), shown: new Map() },
    openedLinks: [],
    passkeys: { isCancelled: false, kept: [] },
    /** For location: 'undetermined', 'denied', 'once', 'whenInUse' or 'always'. */
    permission: 'undetermined',
    /** The app's process, or null. */
    process: null,
    /** Each prompt and settings page that the system has shown. */
    prompts: [],
    region: 'DE',
    /** What went to the share sheet: `{ bytes, mimeType, name }`. */
    shared: [],
    /** The registered location task: `{ isRunning, lastTimestamp, name, options }`. */
    task: null,
    /** The background task that tracking registers beside the sync's: `{ name, options }`. */
    wakeTask: null,
    window: { fontScale: 1, height: 844, scale: 3, width: 390 }
  }
}

/** The phone in hand. */
export const phone = newPhone('first')
const putAside = new Map()
let root = null

export function swapPhone(name) {
  putAside.set(phone.name, { ...phone })
  Object.assign(phone, putAside.get(name) ?? newPhone(name))
}

export function discardPhones() {
  if (root) rmSync(root, { force: true, recursive: true })
  root = null
  putAside.clear()
  Object.assign(phone, newPhone('first'))
}

/** The space in the name catches a file address that is used as a path. */
export function newContainerPath() {
  root ??= mkdtempSync(join(tmpdir(), 'pli phones '))

  return join(root, randomUUID().toUpperCase())
}

const LAYOUT = isIos ? { cache: 'Library/Caches', documents: 'Documents' } : { cache: 'cache', documents: 'files' }

export function folders() {
  if (!phone.container) {
    phone.container = newContainerPath()
    for (const folder of Object.values(LAYOUT)) mkdirSync(join(phone.container, folder), { recursive: true })
  }

  return { cache: join(phone.container, LAYOUT.cache), documents: join(phone.container, LAYOUT.documents) }
}
