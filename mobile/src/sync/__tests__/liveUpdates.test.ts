import { MINUTE } from '@pli/domain/time'
import {
  hearServer,
  loseSignal,
  openApp,
  openStreams,
  phone,
  pocket,
  press,
  pressLast,
  regainSignal,
  startRepairCompany,
  takeOut,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

async function listen(url = '/repairs') {
  const server = startRepairCompany()
  phone.link.carriesStreams = true
  await openApp(server, { as: 'inspector', url })
  await hearServer()

  return server
}

test('a change shows as soon as the server tells of it, and the app does not poll meanwhile', async () => {
  const server = await listen()
  const syncs = server.sent('POST /sync').length
  await wait(50_000)
  expect(server.sent('POST /sync')).toHaveLength(syncs)

  server.report('2')
  await hearServer()
  await wait()
  expect(screen.getByText(/Pole 2/)).toBeOnTheScreen()
})

test('a stream that falls silent is replaced, and what it missed is fetched', async () => {
  const server = await listen()
  const [silent] = openStreams()
  const id = server.report('2')
  await wait(MINUTE)

  expect(workspace().records.get('repairs', id)).toBeDefined()
  expect(openStreams().map(stream => stream === silent)).toEqual([false])
})

test('nothing is held open off screen, with no signal or after a sign-out', async () => {
  await listen('/profile')
  const counts = []
  for (const step of [
    pocket,
    takeOut,
    loseSignal,
    regainSignal,
    () => press('Sign out').then(() => pressLast('Sign out'))
  ]) {
    await step()
    counts.push(openStreams().length)
  }

  expect(counts).toEqual([0, 1, 0, 1, 0])
})

test('a removed member loses the company at once', async () => {
  const server = await listen()
  server.call(server.members.tlc, 'DELETE', `/members/${server.members.inspector.id}`)
  await hearServer()
  await wait()

  expect(workspace()).toBeNull()
  expect(openStreams()).toEqual([])
})

test('with a server that has no stream, the app polls and does not keep asking for one', async () => {
  const server = startRepairCompany()
  const refuse = jest.fn(() => ({ status: 404 }))
  server.proxy('GET /sync/live', refuse)
  phone.link.carriesStreams = true
  await openApp(server, { as: 'inspector' })
  await wait(MINUTE)
  const id = server.report('2')
  await wait(30_000)

  expect(workspace().records.get('repairs', id)).toBeDefined()
  expect(refuse).toHaveBeenCalledTimes(1)
})
