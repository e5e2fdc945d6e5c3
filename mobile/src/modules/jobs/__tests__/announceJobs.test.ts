import {
  kill,
  openApp,
  phone,
  pocket,
  press,
  pressLast,
  runBackgroundTask,
  shownNotifications,
  soundedNotifications,
  startRepairCompany,
  syncNow,
  tapNotification,
  wait
} from '@rig'
import { screen } from '@testing-library/react-native'

async function setUp() {
  const server = startRepairCompany()
  server.assign(server.report('4'))
  phone.notice = 'granted'
  await openApp(server, { as: 'lineman' })

  return server
}

test('a job that a background sync brings sounds once, and a tap opens it', async () => {
  const server = await setUp()
  await pocket()
  await kill()
  const id = server.assign(server.report('2', { severity: 'critical' }))
  server.assign(server.report('3'), server.members.contractor)
  await runBackgroundTask()
  expect(shownNotifications()).toMatchObject([{ body: 'Pole 2, Côte–Nord: Washout', title: 'New critical job' }])

  await kill()
  await runBackgroundTask()
  expect(soundedNotifications()).toHaveLength(1)
  expect((await tapNotification('New critical job')).getPathname()).toBe(`/repair/${id}`)
})

test('several jobs share one notification, which goes when they are given to someone else', async () => {
  const server = await setUp()
  await pocket()
  const ids = []
  for (const pole of ['1', '2']) {
    ids.push(server.assign(server.report(pole)))
    await runBackgroundTask()
  }
  expect(shownNotifications()).toMatchObject([{ title: '2 new jobs' }])

  await wait(1000)
  for (const id of ids) server.assign(id, server.members.contractor)
  await runBackgroundTask()
  expect(shownNotifications()).toEqual([])
})

test('a job that came on screen is not announced, and a sign-out ends the waking', async () => {
  const server = await setUp()
  server.assign(server.report('1'))
  await syncNow()
  await pocket()
  await runBackgroundTask()
  expect(soundedNotifications()).toEqual([])

  await openApp(server, { url: '/profile' })
  expect(phone.backgroundTask).not.toBeNull()
  await press('Sign out')
  await pressLast('Sign out')
  expect(phone.backgroundTask).toBeNull()
})

test('Profile asks for the permission', async () => {
  const server = startRepairCompany()
  await openApp(server, { as: 'lineman', url: '/profile' })
  await press(/^Job alerts/)

  expect(phone.notice).toBe('granted')
  expect(screen.queryByText('Job alerts')).toBeNull()
})
