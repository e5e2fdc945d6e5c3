import { readFileSync } from 'node:fs'

import { filesIn, launch, newId, openApp, press, seedDocument, seedLine, startCompany, tap, typeInto } from '@rig'
import { screen, within } from '@testing-library/react-native'

async function fillSignUp(name) {
  const email = `${newId()}@example.com`
  await press('Sign up')
  await typeInto('Full name', name)
  await typeInto('Email', email)

  return email
}

async function enterWithCode(server, email, number) {
  await typeInto('Phone number', number)
  await press('Send me a code')
  await typeInto('Code', server.codeFor(email))
}

test('check 1: a new user signs up with a flag and a phone number, and founds a company', async () => {
  const server = startCompany()
  await openApp(server)
  const email = await fillSignUp('Coordinator B')
  await press('Country: Germany +49')
  await typeInto('Search countries', 'united k')
  const country = screen.getByRole('button', { name: /^United Kingdom/ })
  expect(within(country).UNSAFE_getByType('ExpoImage').props.source).toHaveLength(1)
  await tap(country)
  await enterWithCode(server, email, '07400 123456')
  await press('Create a company instead')
  await typeInto('Company name', 'Valley Power')
  await press('Create company')

  expect(screen.getByText('No lines yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add line' })).toBeOnTheScreen()
  await press(/Profile/, 'tab')
  for (const text of ['Coordinator (TLC)', 'Valley Power', '+44 7400 123456'])
    expect(screen.getByText(text)).toBeOnTheScreen()
})

test('check 2: a second user joins by code as an inspector, and sees the lines but no edit controls', async () => {
  const server = startCompany()
  seedLine(server)
  async function countEditControls() {
    await press(/Lines/, 'tab')
    const onList = screen.queryAllByRole('button', { name: /^(Add line|Import)$/ }).length
    await press(/^Hill/)
    expect(screen.getByText('Pole 2')).toBeOnTheScreen()

    return onList + screen.queryAllByRole('button', { name: /^(Edit line|Add pole|Reorder)$/ }).length
  }
  await openApp(server, { as: 'tlc', url: '/profile' })
  expect(await countEditControls()).toBe(5)
  await launch('/team')
  const inviteCode = screen.getByTestId('invite-code').props.children

  await openApp(server, { on: "the newcomer's" })
  await enterWithCode(server, await fillSignUp('Inspector B'), '030 123456')
  await typeInto('Invite code', inviteCode)
  await press('Join company')
  await press(/Profile/, 'tab')
  expect(screen.getByText('Inspector')).toBeOnTheScreen()
  expect(await countEditControls()).toBe(0)
})

test("check 12: a removed contractor's device drops the company's data at its next sync", async () => {
  const server = startCompany()
  const documentId = seedDocument(server, seedLine(server, 3, { name: 'Ridge Line' }).lineId)
  const onDisk = () => [...filesIn('documents'), ...filesIn('cache')].map(path => readFileSync(path, 'latin1')).join()
  await openApp(server, { as: 'contractor', url: `/viewer/${documentId}` })
  for (const text of ['Ridge Line', '%PDF']) expect(onDisk()).toContain(text)

  await openApp(server, { as: 'tlc', on: "the coordinator's", url: '/team' })
  await press(/^Contractor A/)
  await press('Remove')
  await press('Remove member')

  await openApp(server, { on: 'first', url: '/lines' })
  expect(screen.getByText(/You were removed from your company/)).toBeOnTheScreen()
  expect(screen.queryByText(/Ridge Line/)).toBeNull()
  expect(onDisk()).not.toMatch(/Ridge Line|Test Power|Coordinator A|%PDF/)
})
