import { readFileSync, rmSync, writeFileSync } from 'node:fs'

import { DAY, HOUR, MINUTE } from '@pli/domain/time'
import {
  changeSettings,
  drive,
  failReceiver,
  happen,
  inApp,
  isIos,
  kill,
  loseSignal,
  north,
  openApp,
  phone,
  pocket,
  receive,
  regainSignal,
  restoreOnto,
  runBackgroundTask,
  startCompany,
  startWithNoScreen,
  storedValues,
  syncNow,
  takeOut,
  wait,
  waitForNotification
} from '@rig'

let server

const session = () => inApp('@modules/session/session')
const tracking = () => inApp('@modules/location/tracking/tracking').useTracking.getState()
const switches = () => inApp('@modules/location/tracking/switchTracking')
const pings = () => tracking().filter.pings
const positionForEvidence = () => inApp('@modules/location/position').positionForEvidence()
const trackingFile = () => readFileSync(storedValues('tracking').path, 'utf8')

function status() {
  return inApp('@features/Tracking/describeTracking').describeTracking({
    ...tracking(),
    ...inApp('@modules/location/tracking/taskHealth').useTaskHealth.getState(),
    access: inApp('@modules/location/position').usePositionStore.getState().access,
    now: Date.now()
  })
}

const reopen = () => openApp(server, { url: '/sync-status' })

async function startShift() {
  await happen(switches().turnTrackingOn)
  await receive(north(0))
  await pocket()
}

beforeEach(async () => {
  phone.notice = 'granted'
  server = startCompany()
  await openApp(server, { as: 'inspector', url: '/sync-status' })
})

describe('consent', () => {
  it('is needed on this phone, whatever the account says', async () => {
    phone.permission = 'always'
    const { account } = server.sessionOf(server.members.inspector)
    await happen(() => session().updateAccount({ ...account, bgLocationEnabled: true }))
    await changeSettings({})
    await drive(5)

    expect(phone.task).toBeNull()
    expect(pings()).toEqual([])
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
    await loseSignal()
    await startShift()
    await regainSignal()
    await drive(10)
    await takeOut()
    await changeSettings({})

    expect(server.sent('PATCH /me').map(request => request.body)).toEqual([{ bgLocationEnabled: true }])
    expect(JSON.stringify(server.requests)).not.toMatch(/"lat"|40\.0/)
  })

  it('does not reach back to a position cached before it was given', async () => {
    await happen(switches().turnTrackingOn)
    await receive({ ...north(9000), at: Date.now() - HOUR })

    expect(trackingFile()).not.toContain('lat')
  })
})

describe('ending', () => {
  it.each([
    ['at once', false],
    ['at the next sign-in, if there was no signal', true]
  ])('tells the account that signing out ended it, %s', async (_, isOffline) => {
    const { inspector } = server.members
    const account = server.sessionOf(inspector)
    await startShift()
    await takeOut()
    if (isOffline) await loseSignal()
    await happen(() => inApp('@features/Account/useCases/manageAccount').signOut())
    if (isOffline) {
      await regainSignal()
      await happen(() => session().startSession(server.sessionOf(server.members.lineman)))
      await happen(() => session().startSession(account))
    }

    expect(server.sent('PATCH /me').map(({ body, status }) => [body.bgLocationEnabled, status])).toEqual([
      [true, 200],
      [false, 200]
    ])
  })

  it.each([
    ['turning off', () => happen(switches().turnTrackingOff)],
    ['signing out', () => happen(() => session().endSession())],
    [
      'an expired session',
      () => {
        server.call(server.members.inspector, 'POST', '/auth/sign-out')

        return syncNow()
      }
    ],
    [
      'removal',
      () => {
        server.call(server.members.tlc, 'DELETE', `/members/${server.members.inspector.id}`)

        return syncNow()
      }
    ],
    ['another user signing in', () => happen(() => session().startSession(server.sessionOf(server.members.lineman)))]
  ])('%s stops the task and erases every position', async (_, end) => {
    await startShift()
    await drive(5)
    expect(pings()).toHaveLength(6)

    await end()

    expect(phone.task).toBeNull()
    expect(trackingFile()).not.toContain('lat')
    expect(status().state).toBe('off')
    expect(positionForEvidence()).toBeNull()
  })

  it('leaves no task behind when turned off while it is starting', async () => {
    await startShift()
    const { reconcileTracking } = inApp('@modules/location/tracking/reconcileTracking')
    await takeOut()
    await happen(() => Promise.all([reconcileTracking(), switches().turnTrackingOff()]))

    expect(phone.task).toBeNull()
  })

  it('ends by the shift timer on a phone that lies still', async () => {
    await happen(switches().turnTrackingOn)
    await happen(() => switches().setShiftTimer(8))
    await pocket()
    await wait(8 * HOUR - MINUTE)
    expect(phone.task).not.toBeNull()
    await loseSignal()
    await waitForNotification()

    expect(phone.task).toBeNull()
    expect(status().detail).toContain('shift timer ended')
  })

  it('ends by the shift timer in a process that has only the task', async () => {
    await happen(switches().turnTrackingOn)
    await happen(() => switches().setShiftTimer(8))
    await pocket()
    await kill({ keepsTask: true })
    jest.setSystemTime(Date.now() + 9 * HOUR)
    await drive(2)

    expect(phone.task).toBeNull()
    expect(trackingFile()).not.toContain('lat')
  })

  it('stops, and says why, when a backup brings the task to a phone without its consent', async () => {
    await startShift()
    if (isIos) await restoreOnto('second')
    else await kill().then(() => rmSync(storedValues('tracking').path))
    phone.permission = 'always'
    phone.task.isRunning = true
    await drive(2)

    expect(phone.task).toBeNull()
    expect(status()).toMatchObject({ isFault: true, state: 'off' })
  })
})

describe('across the death of the process', () => {
  it('records after a headless launch on a locked phone, which keeps its session and sends nothing', async () => {
    await startShift()
    await drive(2.5)
    await kill({ keepsTask: true })
    Object.assign(phone.keychain, { isLocked: true })
    server.attempts.length = 0
    await drive(2.5, 1500)

    expect(pings().map(ping => Math.round((ping.at - pings()[0].at) / MINUTE))).toEqual([0, 1, 2, 3, 4, 5])
    expect(session().useSession.getState().account).not.toBeNull()
    expect(server.attempts).toEqual([])
  })

  it('does not take a locked keychain for a sign-out', async () => {
    await startShift()
    await kill()
    phone.keychain.isLocked = true
    await reopen()

    expect(phone.task.isRunning).toBe(true)
    expect(pings()).toHaveLength(1)
  })

  it('has the place of arrival before the system has answered anything', async () => {
    await startShift()
    await drive(1.5)
    await kill()
    await happen(startWithNoScreen)

    expect(positionForEvidence()).toMatchObject(north(900))
  })

  it('resumes when next opened, and reports the drive that it missed', async () => {
    await startShift()
    await kill()
    await drive(30)
    await reopen()
    await receive(north(18_000))

    expect(status().state).toBe('interrupted')
    expect(status().detail).toMatch(/battery/i)
    await drive(2, 18_000)
    expect(pings()).toHaveLength(3)
  })

  it('reports a task that the system unregistered', async () => {
    await startShift()
    await changeSettings({ task: null })

    expect(phone.task.isRunning).toBe(true)
    expect(status().state).toBe('interrupted')
  })

  it('does not call a long stop an interruption', async () => {
    await startShift()
    jest.setSystemTime(Date.now() + 3 * HOUR)
    await drive(2)

    expect(status().state).toBe('tracking')
  })

  it('drops pings after 24 hours', async () => {
    await startShift()
    await drive(5)
    await kill()
    jest.setSystemTime(Date.now() + DAY + MINUTE)
    await reopen()

    expect(trackingFile()).not.toContain('lat')
  })

  it('drops them from a phone that lies still in a pocket', async () => {
    await startShift()
    await drive(5)
    await wait(DAY + MINUTE)
    // Android runs no timer there, only the system's background task.
    if (!isIos) await runBackgroundTask()

    expect(trackingFile()).not.toContain('lat')
    expect(phone.task.isRunning).toBe(true)
  })

  it.each([
    ['damaged', '{"value":{"consent"'],
    ['from a later version', '{"value":{},"version":2}']
  ])('turns off, and keeps no pings, when its record is %s', async (_, stored) => {
    await startShift()
    await kill()
    writeFileSync(storedValues('tracking').path, `${JSON.stringify(['head', stored])}\n`, { flag: 'a' })
    await reopen()

    expect(phone.task).toBeNull()
    expect(trackingFile()).not.toContain('lat')
    expect(status()).toMatchObject({ isFault: true, state: 'off' })
  })
})

describe('faults', () => {
  it('shows and uses no wild fix from the foreground, and follows a true move once it is borne out', async () => {
    phone.permission = 'whenInUse'
    await openApp(server, { url: '/map' })
    await drive(1)
    await wait(5000)
    await receive(north(90_000))
    expect(positionForEvidence()).toMatchObject(north(600))

    await drive(0.5, 600)
    expect(positionForEvidence()).toMatchObject(north(900))
    await drive(2, 90_000)
    expect(positionForEvidence()).toMatchObject(north(91_200))
  })

  it('keeps its store out of backups', async () => {
    await startShift()
    expect(trackingFile()).toContain('lat')
    await restoreOnto('second')

    expect(storedValues('tracking').path).toBeUndefined()
  })

  it('learns of a revoked permission from an error with no data', async () => {
    await startShift()
    phone.permission = 'denied'
    await failReceiver()

    expect(status().state).toBe('refused')
    expect(positionForEvidence()).toBeNull()
  })

  it('says so when the disk is full, and recovers', async () => {
    await startShift()
    phone.isDiskFull = true
    await drive(1)
    expect(status()).toMatchObject({ detail: expect.stringContaining('Failed to set value'), state: 'failed' })

    phone.isDiskFull = false
    await drive(1, 600)
    expect(status().state).toBe('tracking')
  })

  it('records nothing on Android once its notice is hidden', async () => {
    await startShift()
    phone.notice = 'never_ask_again'
    await drive(3)

    expect(pings()).toHaveLength(isIos ? 4 : 1)
    expect(status().state).toBe(isIos ? 'tracking' : 'noticeBlocked')
  })
})
