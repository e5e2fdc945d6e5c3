import {
  DEPLOYED,
  happen,
  inApp,
  loseSignal,
  newId,
  openApp,
  phone,
  press,
  pressLast,
  regainSignal,
  startCompany,
  syncNow,
  typeInto,
  wait
} from '@rig'
import { screen } from '@testing-library/react-native'

import { searchCountries } from '../PhoneField/countries'
import { flagOf } from '../PhoneField/Flag'

let email, server

const bodyOf = route => server.sent(route).at(-1)?.body
const session = () => inApp('@modules/session/session')

beforeEach(() => {
  server = startCompany(DEPLOYED)
  email = `inspector.${newId()}@example.com`
})

async function fillSignUp() {
  await press('Sign up')
  await typeInto('Full name', 'Inspector A')
  await typeInto('Email', `${email.toUpperCase()} `)
  await typeInto('Phone number', '030 123456')
}

describe('the country picker', () => {
  it('has a name and a flag for every dialing region', () => {
    const countries = searchCountries('', 'DE')
    expect(countries).toHaveLength(245)
    expect(countries[0].code).toBe('DE')
    expect(countries.filter(({ code, name }) => !name || !flagOf(code))).toEqual([])
  })

  it.each([
    ['us', 'US'],
    ['+49', 'DE'],
    ['0034', 'ES'],
    ['méxi', 'MX'],
    ['kingdom', 'GB']
  ])('puts the best match for "%s" first', (search, code) => {
    expect(searchCountries(search, 'FR')[0].code).toBe(code)
  })
})

describe('signing up', () => {
  it("starts in the device's region, checks the phone against the chosen country, and joins by code", async () => {
    const app = await openApp(server)
    await fillSignUp()
    await press('Country: Germany +49')
    await typeInto('Search countries', 'canada')
    await press(/Canada/)
    await press('Send me a code')
    expect(screen.getByText(/valid in the chosen country/)).toBeOnTheScreen()
    expect(bodyOf('POST /auth/otp/request')).toBeUndefined()

    await typeInto('Phone number', '506 234 5678')
    await press('Send me a code')
    const code = server.codeFor(email)
    await typeInto('Code', code === '000000' ? '000001' : '000000')
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen()
    await typeInto('Code', `${code.slice(0, 3)} ${code.slice(3)}`)
    expect(bodyOf('POST /auth/otp/verify')).toEqual({
      code,
      device: expect.any(String),
      email,
      profile: { countryCode: 'CA', name: 'Inspector A', phone: '+15062345678' }
    })
    expect(app.getPathname()).toBe('/join')

    const { inviteCode } = server.call(server.members.tlc, 'GET', '/companies/invite')
    await typeInto('Invite code', 'WRONG234')
    await press('Join company')
    expect(screen.getByText(/No company has that invite code/)).toBeOnTheScreen()
    await typeInto('Invite code', `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase())
    expect(screen.queryByText(/No company has that invite code/)).toBeNull()
    await press('Join company')
    await wait()
    expect(screen.getByRole('tab', { name: /Profile/ })).toBeOnTheScreen()
  })

  it('keeps what was typed when the server is out of reach', async () => {
    await openApp(server)
    await fillSignUp()
    await loseSignal()
    await press('Send me a code')
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Inspector A')
    await regainSignal()
    expect(screen.queryByText(/Check your connection/)).toBeNull()
  })

  it.each([
    ['Use what I typed', 'Inspector A'],
    ['Keep as it is', 'Lineman A']
  ])('says that the address has an account, and obeys "%s"', async (choice, name) => {
    const { lineman } = server.members
    email = lineman.email
    await openApp(server)
    await fillSignUp()
    await press('Send me a code')
    await typeInto('Code', server.codeFor(email))
    expect(screen.getByText('This address already has an account')).toBeOnTheScreen()
    expect(screen.getByText(/as:\sLineman A, .*\s+You typed:\sInspector A, \+49 30 123456/)).toBeOnTheScreen()
    await press(choice)
    expect(server.records.get('members', lineman.id).name).toBe(name)
  })

  it('tells a founder of the trial before and after creating a company, and lets them leave it for another', async () => {
    const app = await openApp(server)
    await fillSignUp()
    await press('Send me a code')
    await typeInto('Code', server.codeFor(email))
    await press('Create a company instead')
    expect(screen.getByText(/A new company is on trial.*1 GB/)).toBeOnTheScreen()
    await typeInto('Company name', 'Mistake')
    await press('Create company')
    await press(/Profile/, 'tab')
    expect(screen.getByText(/On trial .* 0 MB of 1 GB/)).toBeOnTheScreen()

    await press('Leave company')
    await pressLast('Leave company')
    expect(app.getPathname()).toBe('/join')
    expect(screen.queryByText(/You were removed/)).toBeNull()
    await typeInto('Invite code', server.call(server.members.tlc, 'GET', '/companies/invite').inviteCode)
    await press('Join company')
    await press(/Profile/, 'tab')
    expect(screen.getByText('Test Power')).toBeOnTheScreen()
  })

  it('offers a passkey only where the server vouches for this app', async () => {
    await openApp(startCompany())
    await press('Sign up')
    expect(screen.queryByRole('button', { name: 'Use passkey' })).toBeNull()
  })

  it('with a passkey survives a cancelled prompt, and then asks to confirm the address', async () => {
    phone.passkeys.isCancelled = true
    await openApp(server)
    await fillSignUp()
    await press('Use passkey')
    expect(screen.getByText(/You can use a code instead/)).toBeOnTheScreen()
    phone.passkeys.isCancelled = false
    await press('Use passkey')
    expect(server.sent('POST /auth/passkey')).toMatchObject([
      { body: { registration: { type: 'public-key' } }, status: 200 }
    ])

    await press(/Confirm your email address/)
    await press('Send me a code')
    await typeInto('Code', server.codeFor(email))
    expect(bodyOf('POST /me/email')).toEqual({ code: server.codeFor(email), email })
    expect(screen.queryByText(/Confirm your email/)).toBeNull()
  })
})

describe('the welcome screen', () => {
  it('asks a phone for its server, and keeps only an address at which one answers', async () => {
    await openApp(server)
    await happen(() => session().setServerUrl(''))
    expect(screen.queryByRole('button', { name: 'Sign up' })).toBeNull()
    await press("Connect to your company's server")
    await typeInto('Server address', ' Server.test/repairs ')
    await loseSignal()
    await press('Connect')
    expect(screen.getByText(/No Power Line Inspection server answers at https:\/\/server.test/)).toBeOnTheScreen()
    expect(session().useSession.getState().serverUrl).toBe('')

    await regainSignal()
    await press('Connect')
    expect(session().useSession.getState().serverUrl).toBe('https://server.test')
    expect(screen.getByRole('button', { name: 'Sign up' })).toBeOnTheScreen()
  })

  it('offers the sample and points to the terminal only on a local server', async () => {
    await openApp(server)
    expect(screen.queryByText(/sample company/)).toBeNull()

    await openApp(startCompany(), { on: 'another' })
    expect(screen.getByRole('button', { name: 'Contractor' })).toBeOnTheScreen()
    await press('Sign in')
    await typeInto('Email', email)
    await press('Send me a code')
    expect(screen.getByText(/printed in the terminal/)).toBeOnTheScreen()
  })

  it('asks for the sample code when the server wants it', async () => {
    const local = startCompany()
    local.proxy('POST /sample/enter', ({ body }) => ({
      body: JSON.stringify(body.code ? local.sessionOf(local.members.tlc) : { code: 'forbidden', message: 'No code.' }),
      status: body.code ? 200 : 403
    }))
    await openApp(local)
    await press('Coordinator (TLC)')
    await typeInto('Sample code', 'abcd 2345')
    await press('Enter the sample')
    expect(screen.getByRole('tab', { name: /Profile/ })).toBeOnTheScreen()
    expect(screen.queryByLabelText('Sample code')).toBeNull()
  })

  it('gives way to Sign in when the token is refused, also after a restart', async () => {
    await openApp(server, { as: 'tlc', url: '/profile' })
    server.call(server.members.tlc, 'POST', '/auth/sign-out')
    await syncNow()
    await wait()
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen()
    await openApp(server)
    expect(screen.getByText(/Your session has ended. Work that was not sent/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen()
  })
})
