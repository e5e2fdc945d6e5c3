import { HOUR, MINUTE } from '@pli/domain/time'
import {
  changeQuickSettings,
  changeSettings,
  drive,
  inApp,
  isIos,
  north,
  openApp,
  phone,
  press,
  receive,
  startCompany,
  wait
} from '@rig'
import { screen } from '@testing-library/react-native'

const FOLLOW_UPS = isIos ? ['Continue', 'Allow notifications'] : ['Allow the notice']

const expectState = name => expect(screen.getByRole('heading', { name })).toBeOnTheScreen()

async function agree() {
  await press(/Background location/, 'switch')
  await press('Agree and turn on')
}

async function startTracking() {
  await agree()
  for (const name of FOLLOW_UPS) await press(name)
  await receive(north(0))
}

beforeEach(() => openApp(startCompany(), { as: 'inspector', url: '/profile' }))

it('explains before any prompt, and asks nothing of someone who declines', async () => {
  await press(/Background location/, 'switch')

  for (const promise of [
    'What is recorded',
    'Why',
    'Your employer never sees your trail',
    /Silence does not mean safe/
  ]) {
    expect(screen.getByText(promise)).toBeOnTheScreen()
  }
  await press('Not now')
  expect(screen.getByRole('switch')).not.toBeChecked()
  expect(phone).toMatchObject({ prompts: [], task: null })
})

it('goes from searching to tracking, tells a lost signal from standing still, and counts the pings', async () => {
  await agree()
  for (const name of FOLLOW_UPS) await press(name)
  expect(phone.prompts).toEqual(isIos ? ['location', 'always', 'notice'] : ['location', 'notice'])
  expectState('Searching for GPS')

  await receive(north(0))
  await drive(3)
  expectState(/^Tracking · /)
  expect(screen.getByText('4 pings')).toBeOnTheScreen()
  expect(screen.getByText(/^40\.01619, -77\.00000 · ±/)).toBeOnTheScreen()

  await wait(3 * MINUTE)
  expectState('Searching for GPS')

  await receive(north(1800))
  expectState('Standing still')
})

it('tracks on an iPhone without "Always", and waits on Android for its notice', async () => {
  await agree()
  for (const _ of FOLLOW_UPS) await press('Not now')

  expect(screen.queryByText(/no warning can reach you/) !== null).toBe(isIos)
  expectState(isIos ? 'Searching for GPS' : 'Notice blocked')
  expect(phone.task !== null).toBe(isIos)
})

it('names a refusal, and starts by itself once Settings allows it', async () => {
  phone.answers.location = 'denied'
  await agree()
  expectState('Location not allowed')

  await press('Open Settings')
  expect(phone.prompts).toEqual(['location', 'settings'])
  await changeSettings({ notice: 'granted', permission: 'whenInUse' })
  expect(phone.task.isRunning).toBe(true)
})

it('asks again when "Allow Once" has run out', async () => {
  phone.answers.location = 'once'
  await startTracking()
  await changeSettings({ permission: 'undetermined' })
  expectState('Location not allowed')

  await press('Allow location')
  await drive(2)
  expectState(/^Tracking · /)
})

it.each([
  ['Location not allowed', { permission: 'denied' }, { permission: 'whenInUse' }, 'settings'],
  ['Approximate only', { isPrecise: false }, { isPrecise: true }, 'settings'],
  [
    'Location services off',
    { isServiceOn: false },
    { isServiceOn: true },
    isIos ? 'settings' : 'android.settings.LOCATION_SOURCE_SETTINGS'
  ]
])('shows "%s" on return to the app, and its button leads to the cure', async (state, fault, cure, page) => {
  await startTracking()
  await changeSettings(fault)
  await drive(15)
  expectState(state)
  expect(screen.getByText('1 ping')).toBeOnTheScreen()

  await press('Open Settings')
  expect(phone.prompts.at(-1)).toBe(page)
  await changeSettings(cure)
  await drive(2, 9000)
  expectState(/^Tracking · /)
})

it('follows location being switched off and on without leaving the app', async () => {
  await startTracking()
  phone.task.isRunning = false
  await changeQuickSettings({ isServiceOn: false })
  expectState('Location services off')

  await changeQuickSettings({ isServiceOn: true })
  await drive(2)
  expectState(/^Tracking · /)
})

if (!isIos) {
  it('pauses while the notice is blocked, and opens Settings once Android will not ask', async () => {
    await startTracking()
    await changeSettings({ notice: 'never_ask_again' })
    expectState('Notice blocked')
    expect(phone.task).toBeNull()

    await press('Allow notifications')
    expect(phone.prompts.at(-1)).toBe('settings')
    await changeSettings({ notice: 'granted' })
    await drive(2)
    expectState(/^Tracking · /)
  })
}

it('explains battery restrictions after an interruption', async () => {
  await startTracking()
  phone.task.isRunning = false
  await drive(15)
  await changeSettings({})
  await drive(1, 9000)
  expectState('Interrupted')
  expect(screen.getByText(isIos ? /Low Power Mode/ : /Unrestricted/)).toBeOnTheScreen()

  await press(isIos ? 'Open Settings' : 'Open battery settings')
  expect(phone.prompts.at(-1)).toBe(isIos ? 'settings' : 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS')
  expectState(/^Tracking · /)
})

it('shows the same state on the Profile and on the map', async () => {
  await startTracking()
  await changeSettings({ isPrecise: false })
  await press('Back')
  expect(screen.getByRole('switch', { name: /Approximate only/ })).toBeChecked()

  await press(/Your pings/)
  await press(/trail on the map/)
  await press('Approximate only')
  expectState('Approximate only')
})

it('erases the pings and goes on, then turns off after a question', async () => {
  await startTracking()
  await drive(3)
  await press('Erase')
  await press('Erase pings')
  expect(screen.getByText(/^No pings yet/)).toBeOnTheScreen()

  await drive(0.5, 1800)
  expect(screen.getByText('1 ping')).toBeOnTheScreen()
  await press(/Background location/, 'switch')
  await press('Turn off and erase')
  expectState('Tracking off')
  expect(phone.task).toBeNull()
  expect(inApp('@modules/location/tracking/tracking').useTracking.getState().filter.pings).toEqual([])
})

it('ends at the time set for the shift, which choosing it again does not put off', async () => {
  await startTracking()
  await press('4 h', 'radio')
  expect(screen.getByText(/^Tracking turns off/)).toBeOnTheScreen()

  jest.setSystemTime(Date.now() + 2 * HOUR)
  await press('4 h', 'radio')
  jest.setSystemTime(Date.now() + 2 * HOUR)
  await drive(0.5)
  expectState('Tracking off')
  expect(screen.getByText(/^Your shift timer ended tracking/)).toBeOnTheScreen()
})
