import { readFileSync } from 'node:fs'

import { MINUTE } from '@pli/domain/time'
import {
  DEPLOYED,
  filesIn,
  happen,
  kill,
  loseSignal,
  newId,
  openApp,
  press,
  pressLast,
  regainSignal,
  seedLine,
  startCompany,
  syncNow,
  typeInto,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

const LINE = { endSubstationId: null, inspectorIds: [], name: 'North', startSubstationId: null, voltageKv: 138 }
const onDisk = () => [...filesIn('documents'), ...filesIn('cache')].map(path => readFileSync(path, 'latin1')).join()
let server

beforeEach(() => {
  server = startCompany(DEPLOYED)
})

async function giveCode({ email }) {
  await pressLast('Send me a code')
  await typeInto('Code', server.codeFor(email))
}

async function signIn(member) {
  await typeInto('Email', member.email)
  await giveCode(member)
}

/** Opens the app with a sign-in that is too old to count as a proof. */
async function openLater(as, url) {
  await openApp(server, { as })
  await kill()
  await wait(11 * MINUTE)

  return openApp(server, { url })
}

test('a user signs out their lost phone from another, and its unsent work goes out at their next sign-in there', async () => {
  const { tlc } = server.members
  await openApp(server, { as: 'tlc' })
  await loseSignal()
  await happen(() => workspace().issue('createLine', LINE))

  await openApp(server, { on: 'spare' })
  await regainSignal()
  await press('Sign in')
  await signIn(tlc)
  await press(/Profile/, 'tab')
  await press('Devices and passkeys')
  expect(screen.getByText(/^This device\sSigned in today/)).toBeOnTheScreen()
  await press('Sign out')
  await press('Sign out device')
  expect(screen.queryByText(/Last used/)).toBeNull()

  await openApp(server, { on: 'first' })
  await regainSignal()
  expect(screen.getByText(/Your session has ended. Work that was not sent is still/)).toBeOnTheScreen()
  expect(server.records.all('lines')).toEqual([])
  await signIn(tlc)
  expect(server.records.all('lines')).toMatchObject([{ name: 'North' }])
})

test('a phone that a coordinator signed out is still erased when its member is removed later', async () => {
  seedLine(server, 3, { name: 'Ridge Line' })
  await openApp(server, { as: 'lineman' })
  await openApp(server, { as: 'tlc', on: "the coordinator's", url: `/team/${server.members.lineman.id}` })
  await press(/Sign out their devices/)
  await press('Sign out devices')

  await openApp(server, { on: 'first' })
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen()
  expect(onDisk()).toContain('Ridge Line')
  await kill()
  server.call(server.members.tlc, 'DELETE', `/members/${server.members.lineman.id}`)
  await openApp(server)
  expect(onDisk()).not.toMatch(/Ridge Line|Test Power/)
  expect(screen.getByText('Your session has ended.')).toBeOnTheScreen()
})

test("a deleted account's other phone erases its copy", async () => {
  seedLine(server, 3, { name: 'Ridge Line' })
  await openApp(server, { as: 'lineman' })
  expect(onDisk()).toContain('Ridge Line')
  server.call(server.members.lineman, 'DELETE', '/me')
  await syncNow()
  expect(onDisk()).not.toMatch(/Ridge Line|Test Power/)
  expect(screen.getByText('Your session has ended.')).toBeOnTheScreen()
})

test('a removed member gives a code to rejoin', async () => {
  const { lineman, tlc } = server.members
  await openApp(server, { as: 'lineman' })
  server.call(tlc, 'DELETE', `/members/${lineman.id}`)
  await syncNow()
  await typeInto('Invite code', server.call(tlc, 'GET', '/companies/invite').inviteCode)
  await press('Join company')
  await giveCode(lineman)
  expect(screen.getByRole('tab', { name: /Profile/ })).toBeOnTheScreen()
})

test('a new address needs a code from the old one first', async () => {
  const { lineman } = server.members
  const email = `${newId()}@example.com`
  await openLater('lineman', '/profile')
  await press(lineman.email)
  await typeInto('Email', email)
  await press('Send me a code')
  expect(screen.getByText('Confirm that it is you')).toBeOnTheScreen()
  await giveCode(lineman)
  await typeInto('Code', server.codeFor(email))
  expect(server.records.get('members', lineman.id).email).toBe(email)
})

test('a passkey is added after a code, and later removed after showing it', async () => {
  await openLater('lineman', '/devices')
  await press('Add a passkey')
  await giveCode(server.members.lineman)
  expect(screen.getByText(/^Made on /)).toBeOnTheScreen()

  await openLater('lineman', '/devices')
  await press('Remove')
  await press('Remove passkey')
  await press('Use passkey')
  expect(screen.getByText(/None yet/)).toBeOnTheScreen()
})

test('the account is deleted only after a code', async () => {
  const app = await openLater('lineman', '/profile')
  await press('Delete account')
  await pressLast('Delete account')
  expect(server.records.get('members', server.members.lineman.id).removedAt).toBeNull()
  await giveCode(server.members.lineman)
  expect(app.getPathname()).toBe('/welcome')
  expect(screen.queryByText(/session has ended/)).toBeNull()
})

test('the list says when it cannot be fetched, and comes once it can', async () => {
  const end = server.proxy('GET /me/devices', () => ({ body: 'Bad gateway', status: 502 }))
  await openApp(server, { as: 'lineman', url: '/devices' })
  expect(screen.getByText('The list could not be fetched')).toBeOnTheScreen()
  end()
  await wait(MINUTE)
  expect(screen.getByText(/^This device/)).toBeOnTheScreen()
})
