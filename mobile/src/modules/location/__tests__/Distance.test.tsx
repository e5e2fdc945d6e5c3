import { MINUTE, SECOND } from '@pli/domain/time'
import {
  changeSettings,
  inApp,
  launch,
  north,
  openApp,
  phone,
  pocket,
  receive,
  startCompany,
  takeOut,
  tap,
  wait
} from '@rig'
import { screen } from '@testing-library/react-native'

const positionForEvidence = () => inApp('@modules/location/position').positionForEvidence()
const renderList = jest.fn()

// One route is put to this use, so that the distance shows apart from any screen's own.
jest.mock('@features/Diagnostics/ErrorLogScreen', () => ({ ErrorLogScreen: () => <MockList /> }))

function MockList() {
  const { Distance } = inApp('@modules/location/Distance')
  const { PositionPrompt } = inApp('@modules/location/PositionPrompt')
  const { useSteadyPosition } = inApp('@modules/location/usePosition')
  renderList(useSteadyPosition(500))

  return (
    <>
      <PositionPrompt purpose="to see distances" />
      <Distance to={north(2000)} />
    </>
  )
}

function open(changes = { permission: 'whenInUse' }, url = '/error-log') {
  Object.assign(phone, changes)

  return openApp(startCompany(), { as: 'lineman', url })
}

it.each([
  ['DE', { ...north(800) }, '1.2 km N'],
  ['US', { ...north(3609) }, '1.0 mi S'],
  ['DE', { ...north(-5000), accuracyM: 3000 }, 'about 7.0 km N'],
  ['DE', { ...north(1995), accuracyM: 12 }, 'within 12 m']
])('in %s, words a fix %j as "%s"', async (region, fix, words) => {
  phone.region = region
  await open()
  await receive(fix)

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
  await receive(fix)
  await wait(9 * MINUTE)
  expect(positionForEvidence()).toEqual(fix)

  await wait(2 * MINUTE)
  expect(positionForEvidence()).toBeNull()
})

it('asks only on a tap, and hides the distance once permission is gone', async () => {
  await open({})
  expect(phone.prompts).toEqual([])
  await tap(screen.getByText('Allow location to see distances.'))
  await receive(north(0))
  expect(screen.getByText('2.0 km N')).toBeOnTheScreen()

  await changeSettings({ permission: 'denied' })
  expect(screen.queryByText(/km/)).toBeNull()
  expect(screen.getByText('Allow location in Settings to see distances.')).toBeOnTheScreen()
  expect(positionForEvidence()).toBeNull()
})

it('renders the distance again on a fix, but the list only after a long step', async () => {
  await open()
  await receive(north(0))
  renderList.mockClear()
  await wait(10 * SECOND)
  await receive(north(300))
  expect(screen.getByText('1.7 km N')).toBeOnTheScreen()
  expect(renderList).not.toHaveBeenCalled()

  await wait(10 * SECOND)
  await receive(north(600))
  expect(renderList).toHaveBeenLastCalledWith(expect.objectContaining(north(600)))
})

it('runs one receiver, and only while the screen is in front and the app is open', async () => {
  await open()
  expect(phone.process.watches.size).toBe(1)
  await pocket()
  expect(phone.process.watches.size).toBe(0)
  await takeOut()
  expect(phone.process.watches.size).toBe(1)

  await launch('/sync-status')
  expect(phone.process.watches.size).toBe(0)
})

describe('a fix for placing an asset', () => {
  it.each([
    ['waits for an accurate one', [60, 6], 6],
    ['settles for a rough one at its time limit', [60], 60],
    ['gives up when none comes', [], undefined]
  ])('%s, then stops the receiver', async (_, accuracies, taken) => {
    await open({}, '/sync-status')
    const fix = inApp('@modules/location/receiver').takeFreshFix()
    for (const accuracyM of accuracies) await wait(SECOND).then(() => receive({ ...north(0), accuracyM }))
    await wait(20 * SECOND)

    expect((await fix)?.accuracyM).toBe(taken)
    expect(phone.process.watches.size).toBe(0)
  })
})
