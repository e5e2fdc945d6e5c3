import {
  happen,
  inApp,
  loseSignal,
  openApp,
  phone,
  pocket,
  press,
  receive,
  regainSignal,
  startRepairCompany,
  takeOut,
  wait
} from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

/** The road's longitude marks the user's positions in any request. */
const onTheRoad = step => ({ lat: 50.02 + step * 0.005, lon: 11.0777 })

/** Every screen that uses the position, as its role, its address and the button that shows its map. */
const SCREENS = {
  asset: ({ poleId }) => ['inspector', `/asset/pole/${poleId}`],
  directions: ({ poleId }) => ['lineman', `/directions?assetType=pole&assetId=${poleId}`],
  inspect: () => ['inspector', '/inspect'],
  inspectionForm: ({ poleId }) => ['inspector', `/inspect/pole/${poleId}`],
  map: () => ['inspector', '/map'],
  newPole: ({ lineId }) => ['tlc', `/pole/new?lineId=${lineId}`],
  repair: ({ repairId }) => ['lineman', `/repair/${repairId}`],
  repairs: () => ['lineman', '/repairs'],
  repairsMap: () => ['lineman', '/repairs', 'Show as map'],
  truck: () => ['inspector', '/location/truck']
}

async function openTracked(name) {
  const server = startRepairCompany()
  const repairId = server.assign(server.report('2'))
  const [as, url, button] = SCREENS[name]({ lineId: server.lineId, poleId: server.get(repairId).assetId, repairId })
  Object.assign(phone, { notice: 'granted', permission: 'whenInUse' })
  await openApp(server, { as, url })
  if (button) await press(button)
  for (const map of screen.queryAllByTestId('map-surface')) fireEvent(map, 'didFinishLoadingStyle')
  await happen(() => inApp('@modules/location/tracking/switchTracking').turnTrackingOn())

  return server
}

/** The signal comes and goes too, since that makes screens ask again. */
async function driveOn() {
  for (let step = 1; step <= 4; step += 1) {
    await wait(45_000)
    await receive(onTheRoad(step))
    await (step % 2 === 1 ? loseSignal() : regainSignal())
  }
}

/** A map fetches the tiles of wherever it is told to look. */
function whatMapsKnow() {
  const drawn = screen.UNSAFE_queryAllByType('GeoJSONSource').filter(({ props }) => /position|route/.test(props.id))

  return JSON.stringify([phone.map.moves, drawn.map(({ props }) => props.data)])
}

const withPosition = requests => requests.filter(request => JSON.stringify(request).includes('11.07'))

describe.each([
  ['in a pocket', pocket],
  ['behind another screen', () => happen(() => inApp('expo-router').router.push('/sync-status'))]
])('%s', (_, leave) => {
  it.each(Object.keys(SCREENS))('%s sends no position and moves no map', async name => {
    const server = await openTracked(name)
    await receive(onTheRoad(0))
    await wait()
    await leave()
    const sentBefore = server.requests.length

    await driveOn()
    expect(inApp('@modules/location/position').positionForEvidence()).toMatchObject(onTheRoad(4))
    expect(withPosition(server.requests.slice(sentBefore))).toEqual([])
    expect(whatMapsKnow()).not.toMatch(/11\.0777,50\.0(2[4-9]|[34])/)
  })
})

it('asks for the route from the new position, and only from there, on coming back', async () => {
  const server = await openTracked('directions')
  await receive(onTheRoad(0))
  await pocket()
  await driveOn()
  await takeOut()

  expect(server.sent('GET /route').map(({ query }) => query.from)).toEqual([
    '50.020000,11.077700',
    '50.040000,11.077700'
  ])
  expect(screen.getByTestId('route-figures')).toBeTruthy()
})

it('does not move a map to a position that was found after the user had left it', async () => {
  await openTracked('map')
  await press('Show my position')
  await pocket()
  await wait(5000)
  await receive(onTheRoad(0))
  await wait()

  expect(JSON.stringify(phone.map.moves)).not.toContain('11.07')
})
