import { Overlays } from '@components/Overlays'
import { superviseTracking } from '@modules/location/tracking/superviseTracking'
import { useTracking } from '@modules/location/tracking/tracking'
import { useSession } from '@modules/session/session'
import { HOUR, MINUTE } from '@pli/domain/time'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { Platform } from 'react-native'

import { happen } from '../../../../jest/location/happen'
import { ACCOUNT, drive, north } from '../../../../jest/location/journeys'
import { phone, receive, resetPhone } from '../../../../jest/location/phone'
import { changeQuickSettings, changeSettings, settle } from '../../../../jest/location/system'
import { Consent } from '../Consent'
import { LocationScreen } from '../LocationScreen'
import { TrackingChip } from '../TrackingChip'
import { TrackingRow } from '../TrackingRow'

const isIos = Platform.OS === 'ios'
const FOLLOW_UP = isIos ? 'Continue' : 'Allow the notice'

const ROUTES = {
  _layout: () => (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Overlays />
    </>
  ),
  'location/consent': Consent,
  'location/index': LocationScreen,
  map: TrackingChip,
  profile: TrackingRow
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await act(settle)
}

const expectState = name => expect(screen.getByRole('heading', { name })).toBeOnTheScreen()

async function agree() {
  await press(/Background location/, 'switch')
  await press('Agree and turn on')
}

async function startTracking() {
  await agree()
  await press(FOLLOW_UP)
  await happen(() => receive(north(0)))
}

let executors

beforeAll(() => {
  superviseTracking()
  executors = phone.executors
})

beforeEach(async () => {
  resetPhone({ executors })
  renderRouter(ROUTES, { initialUrl: '/profile' })
  await happen(() => useSession.setState({ account: ACCOUNT, isRestored: true }))
})

afterEach(async () => {
  await happen(() => useSession.setState({ account: null }))
})

it('explains before any prompt, and asks nothing of someone who declines', async () => {
  await press(/Background location/, 'switch')

  for (const promise of ['What is recorded', 'Why', 'Your employer never sees your trail']) {
    expect(screen.getByText(promise)).toBeOnTheScreen()
  }
  await press('Not now')
  expect(screen.getByRole('switch')).not.toBeChecked()
  expect(phone).toMatchObject({ prompts: [], task: null })
})

it('goes from searching to tracking to standing still, and counts the pings', async () => {
  await agree()
  await press(FOLLOW_UP)
  expect(phone.prompts).toEqual(['location', isIos ? 'always' : 'notice'])
  expectState('Searching for GPS')

  await happen(() => receive(north(0)).then(() => drive(3)))
  expectState(/^Tracking · /)
  expect(screen.getByText('4 pings')).toBeOnTheScreen()
  expect(screen.getByText(/^40\.01619, -77\.00000 · ±/)).toBeOnTheScreen()

  await happen(() => jest.advanceTimersByTimeAsync(3 * MINUTE))
  expectState('Standing still')
})

it('tracks on an iPhone without "Always", and waits on Android for its notice', async () => {
  await agree()
  await press('Not now')

  expectState(isIos ? 'Searching for GPS' : 'Notice blocked')
  expect(phone.task !== null).toBe(isIos)
})

it('names a refusal, and starts by itself once Settings allows it', async () => {
  phone.answers.location = 'denied'
  await agree()
  expectState('Location not allowed')

  await press('Open Settings')
  expect(phone.prompts).toEqual(['location', 'settings'])
  await happen(() => changeSettings({ notice: 'granted', permission: 'whenInUse' }))
  expect(phone.task.isRunning).toBe(true)
})

it('asks again when "Allow Once" has run out', async () => {
  phone.answers.location = 'once'
  await startTracking()
  await happen(() => changeSettings({ permission: 'undetermined' }))
  expectState('Location not allowed')

  await press('Allow location')
  await happen(() => drive(2))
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
  await happen(() => changeSettings(fault).then(() => drive(15)))
  expectState(state)
  expect(screen.getByText('1 ping')).toBeOnTheScreen()

  await press('Open Settings')
  expect(phone.prompts.at(-1)).toBe(page)
  await happen(() => changeSettings(cure).then(() => drive(2, 9000)))
  expectState(/^Tracking · /)
})

it('follows location being switched off and on without leaving the app', async () => {
  await startTracking()
  phone.task.isRunning = false
  await happen(() => changeQuickSettings({ isServiceOn: false }))
  expectState('Location services off')

  await happen(() => changeQuickSettings({ isServiceOn: true }).then(() => drive(2)))
  expectState(/^Tracking · /)
})

if (!isIos) {
  it('pauses while the notice is blocked, and opens Settings once Android will not ask', async () => {
    await startTracking()
    await happen(() => changeSettings({ notice: 'never_ask_again' }))
    expectState('Notice blocked')
    expect(phone.task).toBeNull()

    await press('Allow notifications')
    expect(phone.prompts.at(-1)).toBe('settings')
    await happen(() => changeSettings({ notice: 'granted' }).then(() => drive(2)))
    expectState(/^Tracking · /)
  })
}

it('explains battery restrictions after an interruption', async () => {
  await startTracking()
  phone.task.isRunning = false
  await happen(() => drive(15))
  await happen(() => changeSettings({}).then(() => drive(1, 9000)))
  expectState('Interrupted')
  expect(screen.getByText(isIos ? /Low Power Mode/ : /Unrestricted/)).toBeOnTheScreen()

  await press(isIos ? 'Open Settings' : 'Open battery settings')
  expect(phone.prompts.at(-1)).toBe(isIos ? 'settings' : 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS')
  expectState(/^Tracking · /)
})

it('shows the same state on the Profile and on the map', async () => {
  await startTracking()
  await happen(() => changeSettings({ isPrecise: false }))
  await press('Back')
  expect(screen.getByRole('switch', { name: /Approximate only/ })).toBeChecked()

  await press(/Your pings/)
  await press(/trail on the map/)
  await press('Approximate only')
  expectState('Approximate only')
})

it('erases the pings and goes on, then turns off after a question', async () => {
  await startTracking()
  await happen(() => drive(3))
  await press('Erase')
  await press('Erase pings')
  expect(screen.getByText(/^No pings yet/)).toBeOnTheScreen()

  await happen(() => drive(0.5, 1800))
  expect(screen.getByText('1 ping')).toBeOnTheScreen()
  await press(/Background location/, 'switch')
  await press('Turn off and erase')
  expectState('Tracking off')
  expect(phone.task).toBeNull()
  expect(useTracking.getState().filter.pings).toEqual([])
})

it('ends at the time set for the shift', async () => {
  await startTracking()
  await press('4 h', 'radio')
  expect(screen.getByText(/^Tracking turns off/)).toBeOnTheScreen()

  jest.setSystemTime(Date.now() + 4 * HOUR)
  await happen(() => drive(0.5))
  expectState('Tracking off')
  expect(screen.getByText(/^Your shift timer ended tracking/)).toBeOnTheScreen()
})
