import { formatPhone } from '@pli/domain/members/phone'
import {
  happen,
  inApp,
  kill,
  loseSignal,
  openApp,
  press,
  regainSignal,
  startCompany,
  syncNow,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

jest.mock('@pli/domain/members/phone', () => ({
  ...jest.requireActual('@pli/domain/members/phone'),
  formatPhone: jest.fn(String)
}))

let server

const recordError = error => inApp('@features/Diagnostics/errorLog').recordError(error)
const reported = () => server.sent('POST /diagnostics').flatMap(({ body }) => body.entries)

beforeEach(() => {
  server = startCompany()
})

describe('diagnostics', () => {
  it('keep the last 50 errors through a restart, and send them once, without positions', async () => {
    await openApp(server, { as: 'lineman', url: '/profile' })
    await loseSignal()
    await happen(async () => {
      for (let count = 0; count < 60; count++) await recordError(new Error(`Failure ${count} at 49.95666, 11.54828`))
    })
    await openApp(server, { as: 'lineman', url: '/error-log' })
    expect(screen.getAllByText(/Not sent yet/)).toHaveLength(50)

    await regainSignal()
    await syncNow()
    await syncNow()
    expect(reported()).toHaveLength(50)
    expect(reported()[0].message).toBe('Error: Failure 59 at …, …')
    expect(JSON.stringify(reported())).not.toContain('49.95666')
  })

  it("neither show nor send one user's errors as another's", async () => {
    await openApp(server, { as: 'lineman', url: '/profile' })
    await loseSignal()
    await happen(() => recordError(new Error('Private')))
    await kill()
    await regainSignal()
    await openApp(server, { as: 'contractor', url: '/error-log' })
    expect(screen.getByText('No errors')).toBeOnTheScreen()
    expect(reported()).toEqual([])
  })

  it('report a rejected promise that nothing handles', async () => {
    const enablePromiseRejectionTracker = jest.fn()
    const standardHandler = jest.fn()
    await openApp(server, { as: 'lineman', url: '/profile' })
    globalThis.HermesInternal = { enablePromiseRejectionTracker }
    ErrorUtils.setGlobalHandler(standardHandler)
    inApp('@features/Diagnostics/uncaughtErrors').watchUncaughtErrors(recordError)
    delete globalThis.HermesInternal
    const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall
    await happen(() => onUnhandled(1, new Error('Forgotten')))
    await syncNow()

    expect(allRejections).toBe(true)
    expect(reported()).toMatchObject([{ message: 'Error: Forgotten' }])
    expect(standardHandler).toHaveBeenCalledWith(new Error('Forgotten'), false)
  })

  it('stand in for a screen that crashes, and lose no queued work', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined)
    await openApp(server, { as: 'tlc', url: '/lines' })
    await loseSignal()
    await happen(() =>
      workspace().issue('createSubstation', { address: null, name: 'North', place: { lat: 40, lon: -77 } })
    )
    formatPhone.mockImplementation(() => {
      throw new TypeError('Cannot draw')
    })
    await press(/Profile/, 'tab')
    expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen()

    await regainSignal()
    await syncNow()
    await wait()
    expect(server.records.all('substations')).toMatchObject([{ name: 'North' }])
    expect(reported()).toMatchObject([{ message: 'TypeError: Cannot draw' }])
    formatPhone.mockImplementation(String)
    await press('Try again')
    expect(screen.getByText('Test Power')).toBeOnTheScreen()
    consoleError.mockRestore()
  })
})
