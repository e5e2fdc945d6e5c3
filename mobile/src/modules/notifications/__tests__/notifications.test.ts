import {
  happen,
  inApp,
  kill,
  openApp,
  phone,
  pocket,
  press,
  shownNotifications,
  startRepairCompany,
  swipeAway,
  syncNow,
  tapNotification,
  wait
} from '@rig'

const notifications = () => inApp('@modules/notifications/notifications')
const titles = () => shownNotifications().map(each => each.title)

async function setUp() {
  const server = startRepairCompany()
  const link = `/repair/${server.assign(server.report('2'))}`
  phone.notice = 'granted'
  await openApp(server, { as: 'lineman' })
  const show = details =>
    happen(() =>
      notifications().showNotification({ body: 'Hill', channel: 'jobs', id: 'a', link, title: 'Now', ...details })
    )

  return { link, server, show }
}

it.each([
  ['on screen', () => undefined],
  ['in a pocket', pocket],
  ['swiped away', swipeAway],
  ['killed', kill]
])('opens the screen of a notification that is tapped with the app %s, and Back leads home', async (_, leave) => {
  const { link, show } = await setUp()
  await show()
  await leave()

  const address = await tapNotification('Now')
  expect(address.getPathname()).toBe(link)
  await press('Back')
  expect(address.getPathname()).toBe('/repairs')
})

it('shows users’ text as it was typed, and a scheduled notification at its time unless it is cancelled', async () => {
  const { show } = await setUp()
  await show({ body: 'Gate <b>2</b> &amp; dog\nKey at R&D', title: '<1 kV' })
  expect(shownNotifications()).toMatchObject([{ body: 'Gate <b>2</b> &amp; dog\nKey at R&D', title: '<1 kV' }])

  await show({ at: Date.now() + 60_000, id: 'kept', title: 'Kept' })
  await show({ at: Date.now() + 60_000, id: 'cancelled', title: 'Cancelled' })
  await happen(() => notifications().cancelNotification('cancelled'))
  await kill()
  expect(titles()).toEqual(['<1 kV'])
  await wait(60_000)
  expect(titles()).toEqual(['<1 kV', 'Kept'])
})

it.each([
  ['sign-out', () => happen(() => inApp('@modules/session/session').endSession())],
  [
    'removal',
    server => {
      server.call(server.members.tlc, 'DELETE', `/members/${server.members.lineman.id}`)

      return syncNow()
    }
  ]
])('shows nothing after %s: not what was shown, scheduled or still on its way', async (_, leave) => {
  const { server, show } = await setUp()
  await show()
  await show({ at: Date.now() + 60_000, id: 'later' })

  await leave(server)
  await show({ id: 'late' })
  await wait(60_000)
  expect(titles()).toEqual([])
})
