import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import { Platform } from 'react-native'

import { disk } from '../../../../../jest/fakes/mmkv'
import { keychain } from '../../../../../jest/fakes/secureStore'
import { ACCOUNT, drive, north } from '../../../../../jest/location/journeys'
import { failReceiver, killProcess, phone, receive, resetPhone } from '../../../../../jest/location/phone'

jest.mock('expo-router/entry', () => ({}))
jest.mock('expo-file-system', () => ({
  Directory: function Directory(parent, name) {
    this.uri = `${parent}${name}/`
  },
  Paths: { cache: 'file:///App%20Data/Library/Caches/' }
}))

const isIos = Platform.OS === 'ios'
let app
let requests

/** Runs the entry file in a new process, as the system does when it has only fixes to deliver. */
function launchHeadless() {
  jest.useFakeTimers({ now: Date.now() })
  jest.resetModules()
  const system = require('../../../../../jest/location/system')
  system.connectSystem()
  require('../../../../../index')
  const [tracking, position] = [require('@modules/location/tracking/tracking'), require('@modules/location/position')]
  app = {
    ...system,
    ...position,
    ...require('@modules/session/session'),
    ...require('../switchTracking'),
    pings: () => tracking.useTracking.getState().filter.pings,
    status: () =>
      require('@features/Tracking/describeTracking').describeTracking({
        ...tracking.useTracking.getState(),
        ...require('../taskHealth').useTaskHealth.getState(),
        access: position.usePositionStore.getState().access,
        now: Date.now()
      })
  }
}

async function openApp() {
  launchHeadless()
  phone.isOnScreen = true
  await app.restoreSession()
  await app.settle()
}

async function signIn(account = ACCOUNT) {
  await app.startSession({ account, token: 'token' })
  await app.settle()
}

async function startShift() {
  await app.turnTrackingOn()
  await receive(north(0))
  await app.setOnScreen(false)
}

const trackingFile = () => [...disk.files.get('tracking').values()].join()

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 2, 6, 7) })
  resetPhone({ notice: 'granted' })
  requests = []
  globalThis.fetch = async (url, { body, method }) => {
    requests.push({ body, method, url })

    return { status: 200, text: async () => '{}' }
  }
  await openApp()
  await signIn()
})

afterEach(() => jest.useRealTimers())

describe('consent', () => {
  it('is needed on this phone, whatever the account says', async () => {
    phone.permission = 'always'
    await signIn({ ...ACCOUNT, bgLocationEnabled: true })
    await app.changeSettings({})
    await drive(5)

    expect(phone.task).toBeNull()
    expect(app.pings()).toEqual([])
  })

  it('starts a visible task that the system will not pause or buffer', async () => {
    await startShift()

    expect(phone.task.options).toMatchObject({
      foregroundService: { killServiceOnDestroy: false, notificationTitle: 'Background location is on' },
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true
    })
    expect(Object.keys(phone.task.options).join()).not.toContain('deferred')
  })

  it('sends the server the choice and nothing else, later if it was offline', async () => {
    const online = globalThis.fetch
    globalThis.fetch = () => Promise.reject(new Error('Network request failed'))
    await startShift()
    globalThis.fetch = online
    await drive(10)
    await app.setOnScreen(true)
    await app.changeSettings({})

    expect(requests).toEqual([{ body: '{"bgLocationEnabled":true}', method: 'PATCH', url: '/me' }])
  })

  it('does not reach back to a position cached before it was given', async () => {
    await app.turnTrackingOn()
    await receive({ ...north(9000), at: Date.now() - HOUR })

    expect(trackingFile()).not.toContain('lat')
  })
})

describe('ending', () => {
  it.each([
    ['turning off', () => app.turnTrackingOff()],
    ['signing out', () => app.endSession()],
    ['an expired session', () => app.endSession('expired')],
    ['removal', () => app.updateAccount({ ...ACCOUNT, companyId: null, removedFrom: ['company-a'] }, 'removed')],
    ['another user signing in', () => signIn({ ...ACCOUNT, id: 'inspector-b' })]
  ])('%s stops the task and erases every position', async (_, end) => {
    await startShift()
    await drive(5)
    expect(app.pings()).toHaveLength(6)

    await end()
    await app.settle()

    expect(phone.task).toBeNull()
    expect(trackingFile()).not.toContain('lat')
    expect(app.status().state).toBe('off')
    expect(app.positionForEvidence()).toBeNull()
  })

  it('leaves no task behind when turned off while it is starting', async () => {
    await startShift()
    await Promise.all([app.setOnScreen(true), app.turnTrackingOff()])

    expect(phone.task).toBeNull()
  })

  it('ends by the shift timer on a phone that lies still', async () => {
    await startShift()
    await app.setShiftTimer(8)
    await jest.advanceTimersByTimeAsync(8 * HOUR - MINUTE)
    expect(phone.task).not.toBeNull()
    await jest.advanceTimersByTimeAsync(MINUTE)

    expect(phone.task).toBeNull()
    expect(app.status().detail).toContain('shift timer ended')
  })

  it('ends by the shift timer in a process that has only the task', async () => {
    await startShift()
    await app.setShiftTimer(8)
    killProcess({ keepsTask: true })
    launchHeadless()
    jest.setSystemTime(Date.now() + 9 * HOUR)
    await drive(2)

    expect(phone.task).toBeNull()
    expect(trackingFile()).not.toContain('lat')
  })

  it('stops, and says why, when a backup brings the task to a phone without its consent', async () => {
    await startShift()
    disk.files.delete('tracking')
    killProcess({ keepsTask: true })
    launchHeadless()
    await drive(2)

    expect(phone.task).toBeNull()
    expect(app.status()).toMatchObject({ isFault: true, state: 'off' })
  })
})

describe('across the death of the process', () => {
  it('records after a headless launch on a locked phone, off the keychain and the network', async () => {
    await startShift()
    await drive(2.5)
    killProcess({ keepsTask: true })
    Object.assign(keychain, { isLocked: true, reads: 0 })
    requests.length = 0
    launchHeadless()
    await drive(2.5, 1500)

    expect(app.pings().map(ping => Math.round((ping.at - app.pings()[0].at) / MINUTE))).toEqual([0, 1, 2, 3, 4, 5])
    expect(keychain.reads).toBe(0)
    expect(requests).toEqual([])
  })

  it('does not take a locked keychain for a sign-out', async () => {
    await startShift()
    killProcess()
    keychain.isLocked = true
    await openApp()

    expect(phone.task.isRunning).toBe(true)
    expect(app.pings()).toHaveLength(1)
  })

  it('has the place of arrival before the system has answered anything', async () => {
    await startShift()
    await drive(1.5)
    killProcess()
    launchHeadless()

    expect(app.positionForEvidence()).toMatchObject(north(900))
  })

  it('resumes when next opened, and reports the drive that it missed', async () => {
    await startShift()
    killProcess()
    await drive(30)
    await openApp()
    await receive(north(18_000))

    expect(app.status().state).toBe('interrupted')
    expect(app.status().detail).toMatch(/battery/i)
    await drive(2, 18_000)
    expect(app.pings()).toHaveLength(3)
  })

  it('reports a task that the system unregistered', async () => {
    await startShift()
    await app.changeSettings({ task: null })

    expect(phone.task.isRunning).toBe(true)
    expect(app.status().state).toBe('interrupted')
  })

  it('does not call a long stop an interruption', async () => {
    await startShift()
    jest.setSystemTime(Date.now() + 3 * HOUR)
    await drive(2)

    expect(app.status().state).toBe('tracking')
  })

  it('drops pings after 24 hours', async () => {
    await startShift()
    await drive(5)
    killProcess()
    jest.setSystemTime(Date.now() + DAY + MINUTE)
    await openApp()

    expect(trackingFile()).not.toContain('lat')
  })

  it.each([
    ['damaged', '{"value":{"consent"'],
    ['from a later version', '{"value":{},"version":2}']
  ])('turns off, and keeps no pings, when its record is %s', async (_, stored) => {
    await startShift()
    disk.files.get('tracking').set('head', stored)
    await openApp()

    expect(phone.task).toBeNull()
    expect(trackingFile()).not.toContain('lat')
    expect(app.status()).toMatchObject({ isFault: true, state: 'off' })
  })
})

describe('faults', () => {
  it('keeps its store in a folder that is not backed up', () => {
    expect(disk.paths.get('tracking')).toBe(isIos ? '/App Data/Library/Caches/tracking/' : undefined)
  })

  it('learns of a revoked permission from an error with no data', async () => {
    await startShift()
    phone.permission = 'denied'
    await failReceiver()

    expect(app.status().state).toBe('refused')
    expect(app.positionForEvidence()).toBeNull()
  })

  it('says so when the disk is full, and recovers', async () => {
    await startShift()
    disk.isFull = true
    await drive(1)
    expect(app.status()).toMatchObject({ detail: expect.stringContaining('No space left'), state: 'failed' })

    disk.isFull = false
    await drive(1, 600)
    expect(app.status().state).toBe('tracking')
  })

  it('records nothing on Android once its notice is hidden', async () => {
    await startShift()
    phone.notice = 'never_ask_again'
    await drive(3)

    expect(app.pings()).toHaveLength(isIos ? 4 : 1)
    expect(app.status().state).toBe(isIos ? 'tracking' : 'noticeBlocked')
  })
})
