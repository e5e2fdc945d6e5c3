import { forgetPosition, positionForEvidence } from '@modules/location/position'
import { takeFreshFix } from '@modules/location/receiver'
import { useSteadyPosition } from '@modules/location/usePosition'
import { MINUTE, SECOND } from '@pli/domain/time'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router, Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'

import { happen } from '../../../../jest/location/happen'
import { north } from '../../../../jest/location/journeys'
import { phone, receive, resetPhone } from '../../../../jest/location/phone'
import { changeSettings, setOnScreen, settle } from '../../../../jest/location/system'
import { Distance } from '../Distance'
import { PositionPrompt } from '../PositionPrompt'

let mockRegion
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: mockRegion }] }))

const renderList = jest.fn()

function List() {
  renderList(useSteadyPosition(500))

  return (
    <>
      <PositionPrompt purpose="to see distances" />
      <Distance to={north(2000)} />
    </>
  )
}

const wait = ms => happen(() => jest.advanceTimersByTimeAsync(ms))

async function open(changes = { permission: 'whenInUse' }, initialUrl = '/') {
  resetPhone(changes)
  renderRouter({ _layout: () => <Stack />, index: List, other: () => null }, { initialUrl })
  await act(settle)
}

beforeEach(() => {
  mockRegion = 'DE'
  forgetPosition()
})

it.each([
  ['DE', { ...north(800) }, '1.2 km N'],
  ['US', { ...north(3609) }, '1.0 mi S'],
  ['DE', { ...north(-5000), accuracyM: 3000 }, 'about 7.0 km N'],
  ['DE', { ...north(1995), accuracyM: 12 }, 'within 12 m']
])('in %s, words a fix %j as "%s"', async (region, fix, words) => {
  mockRegion = region
  await open()
  await happen(() => receive(fix))

  expect(screen.getByText(words)).toBeOnTheScreen()
})

it('shows what the system last knew at once, with its age', async () => {
  const coords = { accuracy: 5, latitude: north(0).lat, longitude: north(0).lon }
  await open({ lastKnown: { coords, timestamp: Date.now() - 25.5 * MINUTE }, permission: 'whenInUse' })

  expect(screen.getByText('2.0 km N, 25 min ago')).toBeOnTheScreen()
  expect(positionForEvidence()).toBeNull()
})

it('gives evidence a position for ten minutes, with its own time and accuracy', async () => {
  await open()
  const fix = { ...north(0), accuracyM: 8, at: Date.now() }
  await happen(() => receive(fix))
  await wait(9 * MINUTE)
  expect(positionForEvidence()).toEqual(fix)

  await wait(2 * MINUTE)
  expect(positionForEvidence()).toBeNull()
})

it('asks only on a tap, and hides the distance once permission is gone', async () => {
  await open({})
  expect(phone.prompts).toEqual([])
  fireEvent.press(screen.getByText('Allow location to see distances.'))
  await act(settle)
  await happen(() => receive(north(0)))
  expect(screen.getByText('2.0 km N')).toBeOnTheScreen()

  await happen(() => changeSettings({ permission: 'denied' }))
  expect(screen.queryByText(/km/)).toBeNull()
  expect(screen.getByText('Allow location in Settings to see distances.')).toBeOnTheScreen()
  expect(positionForEvidence()).toBeNull()
})

it('renders the distance again on a fix, but the list only after a long step', async () => {
  await open()
  await happen(() => receive(north(0)))
  renderList.mockClear()
  await wait(SECOND)
  await happen(() => receive(north(300)))
  expect(screen.getByText('1.7 km N')).toBeOnTheScreen()
  expect(renderList).not.toHaveBeenCalled()

  await wait(SECOND)
  await happen(() => receive(north(600)))
  expect(renderList).toHaveBeenLastCalledWith(expect.objectContaining(north(600)))
})

it('runs one receiver, and only while the screen is in front and the app is open', async () => {
  await open()
  expect(phone.watches.size).toBe(1)
  await happen(() => setOnScreen(false))
  expect(phone.watches.size).toBe(0)
  await happen(() => setOnScreen(true))
  expect(phone.watches.size).toBe(1)

  await happen(() => router.push('/other'))
  await act(settle)
  expect(phone.watches.size).toBe(0)
})

describe('a fix for placing an asset', () => {
  it.each([
    ['waits for an accurate one', [60, 6], 6],
    ['settles for a rough one at its time limit', [60], 60],
    ['gives up when none comes', [], undefined]
  ])('%s, then stops the receiver', async (_, accuracies, taken) => {
    await open({}, '/other')
    const fix = takeFreshFix()
    for (const accuracyM of accuracies) await wait(SECOND).then(() => receive({ ...north(0), accuracyM }))
    await wait(20 * SECOND)

    expect((await fix)?.accuracyM).toBe(taken)
    expect(phone.watches.size).toBe(0)
  })
})
