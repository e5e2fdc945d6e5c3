import { readFileSync } from 'node:fs'

import { moveOn } from '@pli/domain/repairs/moves'
import { HOUR, MINUTE, SECOND } from '@pli/domain/time'
import {
  featuresOf,
  happen,
  inApp,
  isIos,
  kill,
  launch,
  loseSignal,
  openApp,
  phone,
  pocket,
  press,
  rate,
  receive,
  regainSignal,
  shownNotifications,
  soundedNotifications,
  startRepairCompany,
  storedValues,
  tapNotification,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

// The line's poles stand 334 m apart, from pole 1 northwards. The road runs 20 m east of it, so its longitude marks the
// user's positions in any request.
const SPAN_M = 333.6
const poleM = number => (number - 1) * SPAN_M
const at = metres => ({ lat: 50 + metres / 111_195, lon: 11.000277 })
const PING = '11.00027'
const [DRIVING, WALKING] = [20, 1.4]

let server
let whereM

/** With the fixes that each system delivers: iOS one in 25 m (in 100 m on a road, to spare the test), Android in 30 s. */
async function goTo(metres, speed) {
  const stepM = isIos ? Math.max(28, speed * 5) : speed * 30
  while (whereM !== metres) {
    const legM = Math.min(stepM, Math.abs(metres - whereM))
    whereM = legM < stepM ? metres : whereM + Math.sign(metres - whereM) * legM
    await wait((stepM / speed) * SECOND)
    await receive(at(whereM))
  }
}

async function startShift(as, fromM) {
  Object.assign(phone, { notice: 'granted', permission: 'always' })
  await openApp(server, { as, url: '/location' })
  await happen(inApp('@modules/location/tracking/switchTracking').turnTrackingOn)
  await receive(at((whereM = fromM)))
  await pocket()
}

const poleId = number => server.records.all('poles').find(pole => pole.number === `${number}`).id
const titles = () => soundedNotifications().map(each => each.title)
const last = () => soundedNotifications().at(-1)

async function inspect(number, fill = async () => undefined) {
  await launch(`/inspect/pole/${poleId(number)}`)
  await fill()
  await press('Rest are OK')
  await press('Save and close')
  await pocket()
  await wait(2 * MINUTE)
}

beforeEach(() => {
  server = startRepairCompany(['1', '2', '3', '4', '5', '6', '7', '8'])
})

it('serves an inspector through a whole shift in the pocket', async () => {
  const washout = server.report('1', { severity: 'critical' })
  await startShift('inspector', -4000)
  await loseSignal()

  // The drive out, with no signal.
  await goTo(-300, DRIVING)
  expect(titles()).toEqual([expect.stringMatching(/^Hazard ahead: (\d{3} m|1\.[012] km) N$/)])
  expect(last().body).toMatch(/^Pole 1, Côte–Nord, .* N\. Critical: Washout\.$/)
  await goTo(poleM(2), DRIVING)
  await wait(5 * MINUTE)

  // On foot, past pole 3.
  await inspect(2)
  await goTo(poleM(4), WALKING)
  await inspect(4)
  await goTo(poleM(4) + 50, WALKING)
  expect(last()).toMatchObject({
    body: expect.stringMatching(/^Pole 3, Côte–Nord, 3\d\d m S/),
    title: 'You passed a pole'
  })

  // A form is left half filled, and the system kills the app and starts it again for the next fix.
  await goTo(poleM(5), WALKING)
  await launch(`/inspect/pole/${poleId(5)}`)
  await rate('Crossarm', 'Minor')
  await pocket()
  await wait(2 * MINUTE)
  await kill({ keepsTask: true })
  await goTo(poleM(6), WALKING)
  expect(last()).toMatchObject({ body: expect.stringMatching(/^Pole 5.*not saved/), title: 'Left without saving' })

  // A patch of signal, which a process that has just been started for a fix must find by itself.
  await kill({ keepsTask: true })
  phone.link.hasSignal = true
  expect(server.records.all('inspections')).toEqual([])
  await goTo(poleM(6) + 50, WALKING)
  expect(server.records.all('inspections').map(each => each.assetName)).toEqual(['2', '4'])
  await loseSignal()
  expect(titles().slice(1)).toEqual(['You passed a pole', 'Left without saving', 'Your work has been sent'])

  // Only the saved inspections hold a position.
  const withPosition = server.requests.filter(request => JSON.stringify(request).includes(PING))
  expect(withPosition.map(({ body }) => body.commands.map(each => each.type))).toEqual([
    ['submitInspection', 'submitInspection']
  ])
  expect(JSON.stringify(withPosition).split(PING)).toHaveLength(3)

  // Each notice leads to its screen, from a killed app too.
  await kill({ keepsTask: true })
  expect((await tapNotification('Left without saving')).getPathname()).toBe(`/inspect/pole/${poleId(5)}`)
  expect((await tapNotification('You passed')).getPathname()).toBe(`/inspect/pole/${poleId(3)}`)
  expect((await tapNotification('Hazard ahead')).getPathname()).toBe(`/repair/${washout}`)

  // The way back.
  await launch('/map')
  await receive(at(whereM))
  expect(featuresOf('trail').filter(each => each.properties.isInspected)).toHaveLength(2)
  await press(/^Truck/)
  expect(screen.getByText('1.4 km S')).toBeOnTheScreen()
  expect(screen.getByText('Straight line, bearing 180°')).toBeOnTheScreen()
  expect(screen.getByText(/^Where your last drive ended/)).toBeOnTheScreen()
})

describe('a lineman', () => {
  let job

  beforeEach(async () => {
    job = server.assign(server.report('4'))
    server.put('poles', { ...server.records.get('poles', poleId(4)), accessNote: 'Gate code 4711' })
    await startShift('lineman', -1000)
    await happen(() => inApp('@modules/location/tracking/switchTracking').switchAid('hazard', false))
  })

  it('is told on stopping at the job, though no fix comes and the app is dead, and on leaving it in progress', async () => {
    server.run(server.members.tlc, 'holdRepair', {
      ...moveOn(server.get(job)),
      holdReason: 'outage',
      note: 'Line is live'
    })
    await wait(5 * MINUTE)
    await goTo(poleM(4), DRIVING)
    await kill({ keepsTask: true })
    await wait(2 * MINUTE)
    expect(titles()).toEqual([])
    await wait(MINUTE)
    expect(soundedNotifications()).toMatchObject([
      {
        body: 'On hold: Outage. Line is live\nMajor: Washout\nAccess: Gate code 4711',
        title: 'You have arrived: Pole 4, Côte–Nord'
      }
    ])
    expect((await tapNotification('arrived')).getPathname()).toBe(`/repair/${job}`)

    await happen(() => workspace().issue('startRepair', moveOn(workspace().records.get('repairs', job))))
    await pocket()
    await goTo(poleM(4) + 60, WALKING)
    await wait(10 * MINUTE)
    await goTo(poleM(8), DRIVING)
    expect(soundedNotifications().slice(1)).toMatchObject([{ body: expect.stringMatching(/still in progress/) }])
  })

  it('hears nothing when driving past it, or stopping for a minute', async () => {
    await goTo(poleM(4), DRIVING)
    await wait(MINUTE)
    await goTo(poleM(8), DRIVING)
    await wait(10 * MINUTE)

    expect(titles()).toEqual([])
  })

  it('hears nothing of a job that was taken away while the notice waited, or once the aid is off', async () => {
    await goTo(poleM(4), DRIVING)
    await launch()
    await press(/You have arrived/, 'switch')
    expect(phone.notifications.scheduled.size).toBe(0)
    await press(/You have arrived/, 'switch')
    expect(phone.notifications.scheduled.size).toBe(1)

    server.assign(job, server.members.contractor)
    await wait(4 * MINUTE)
    expect(titles()).toEqual([])
  })

  it('keeps and shows nothing of the company once a sync from the pocket learns of a removal', async () => {
    await happen(() => inApp('@modules/location/tracking/switchTracking').switchAid('hazard', true))
    await goTo(poleM(3), DRIVING)
    expect(shownNotifications()).toHaveLength(1)
    const placesFile = () => readFileSync(storedValues('tracking-places').path, 'utf8')
    expect(placesFile()).toContain('4711')

    server.call(server.members.tlc, 'DELETE', `/members/${server.members.lineman.id}`)
    await kill({ keepsTask: true })
    await wait(5 * MINUTE)
    await receive(at(poleM(4)))
    await wait(5 * MINUTE)

    expect(shownNotifications()).toEqual([])
    expect(placesFile()).not.toMatch(/4711|Nord/)
    expect(phone.task).toBeNull()
  })
})

describe('syncing from the pocket', () => {
  it('asks once in five minutes with nothing to send, through kills and changes of network, and never when off', async () => {
    await startShift('inspector', -30_000)
    const before = server.attempts.length
    for (let round = 0; round < 4; round += 1) {
      await goTo(whereM + 2400, DRIVING)
      await loseSignal()
      await regainSignal()
      await goTo(whereM + 2400, DRIVING)
      await kill({ keepsTask: true })
    }
    expect(server.attempts.slice(before)).toEqual(Array(3).fill('POST /sync'))

    await launch('/location')
    await press(/Work leaves/, 'switch')
    await pocket()
    const whenOff = server.attempts.length
    await wait(6 * MINUTE)
    await goTo(whereM + 600, DRIVING)
    expect(server.attempts).toHaveLength(whenOff)
  })

  it('sends the photo of a critical finding before an older one of a minor finding', async () => {
    await startShift('inspector', 0)
    await loseSignal()
    for (const [number, rating] of ['Minor', 'Critical'].entries()) {
      await inspect(number + 1, () => rate('Crossarm', rating).then(() => press(/^Take/)))
    }
    await regainSignal()
    await goTo(50, WALKING)

    const ratingOf = ({ query }) => server.records.all('findings').find(each => each.photoIds.includes(query.id)).rating
    expect(server.sent('POST /photos').map(ratingOf)).toEqual(['critical', 'minor'])
  })
})

it('keeps the trail past midnight, draws a gap as a gap, and lets the user mark the truck', async () => {
  jest.setSystemTime(new Date(Date.now() + 24 * HOUR).setHours(23, 57))
  await startShift('inspector', -20_000)
  await goTo(-17_000, DRIVING)
  await wait(4 * MINUTE)
  whereM = -13_000
  await goTo(-10_000, DRIVING)
  await launch('/location/truck')
  expect(featuresOf('trail').map(each => each.geometry.coordinates.length)).toEqual([3, 3])

  await goTo(-9900, WALKING)
  expect(screen.getByText('100 m S')).toBeOnTheScreen()
  await press('The truck is here')
  expect(screen.getByText(/^Where you marked it/)).toBeOnTheScreen()
  await goTo(-9850, WALKING)
  expect(screen.getByText('50 m S')).toBeOnTheScreen()
})
