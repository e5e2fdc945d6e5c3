import { setServerUrl, useSession } from '@modules/session/session'
import { Refusal } from '@pli/domain/api/errors'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import * as passkeys from 'react-native-passkeys'

import { accountOf, happen, openApp, press, startFakeServer, syncNow, typeInto, wait } from '../../../../jest/openApp'
import { searchCountries } from '../PhoneField/countries'
import { flagOf } from '../PhoneField/Flag'

let server, info, newcomer

const bodyOf = route => server.requests.findLast(request => request.route === route)?.body

beforeEach(() => {
  server = startFakeServer()
  info = { codeDelivery: 'email', hasSample: false, passkeys: { host: 'server.test', platforms: ['web'] } }
  newcomer = { ...accountOf(server, server.members.inspector), companyId: null }
  passkeys.isSupported.mockReturnValue(true)
  Object.assign(server.routes, {
    'GET /auth/info': () => info,
    'POST /auth/otp/request': () => undefined,
    'POST /auth/otp/verify': ({ code }) => {
      if (code !== '123456') throw new Refusal('bad_code')

      return { account: newcomer, token: 'token' }
    }
  })
})

async function fillSignUp() {
  await press('Sign up')
  await typeInto('Full name', 'Inspector A')
  await typeInto('Email', 'Inspector@Example.com ')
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
    await typeInto('Code', '000000')
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen()
    await typeInto('Code', '123 456')
    expect(bodyOf('POST /auth/otp/verify')).toEqual({
      code: '123456',
      email: 'inspector@example.com',
      profile: { countryCode: 'CA', name: 'Inspector A', phone: '+15062345678' }
    })
    expect(app.getPathname()).toBe('/join')

    server.routes['POST /companies/join'] = ({ inviteCode }) => {
      if (inviteCode !== 'ABCD2345') throw new Refusal('bad_invite')

      return accountOf(server, server.members.inspector)
    }
    await typeInto('Invite code', 'WRONG234')
    await press('Join company')
    expect(screen.getByText(/No company has that invite code/)).toBeOnTheScreen()
    await typeInto('Invite code', 'abcd 2345')
    await press('Join company')
    await wait()
    expect(screen.getByRole('tab', { name: /Profile/ })).toBeOnTheScreen()
  })

  it('keeps what was typed when the server is out of reach', async () => {
    await openApp(server)
    await fillSignUp()
    server.isOffline = true
    await press('Send me a code')
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Inspector A')
  })

  it('offers a passkey only where the server vouches for this app', async () => {
    await openApp(server)
    await press('Sign up')
    expect(screen.queryByRole('button', { name: 'Use passkey' })).toBeNull()
  })

  it('with a passkey survives a cancelled prompt, and then asks to confirm the address', async () => {
    info.passkeys.platforms.push(Platform.OS)
    server.routes['POST /auth/passkey/options'] = () => ({ challenge: 'abc' })
    server.routes['POST /auth/passkey'] = () => ({ account: { ...newcomer, isEmailConfirmed: false }, token: 'token' })
    server.routes['POST /me/email'] = () => newcomer
    passkeys.create.mockRejectedValueOnce(new Error('UserCancelled')).mockResolvedValueOnce({ id: 'key' })
    await openApp(server)
    await fillSignUp()
    await press('Use passkey')
    expect(screen.getByText(/You can use a code instead/)).toBeOnTheScreen()
    await press('Use passkey')
    expect(bodyOf('POST /auth/passkey')).toEqual({ registration: { id: 'key' } })

    await press(/Confirm your email address/)
    await press('Send me a code')
    await typeInto('Code', '123456')
    expect(bodyOf('POST /me/email')).toEqual({ code: '123456', email: 'inspector@example.com' })
    expect(screen.queryByText(/Confirm your email/)).toBeNull()
  })
})

describe('the welcome screen', () => {
  it('asks a phone for its server, and keeps only an address at which one answers', async () => {
    await openApp(server)
    await happen(() => setServerUrl(''))
    expect(screen.queryByRole('button', { name: 'Sign up' })).toBeNull()
    await press("Connect to your company's server")
    await typeInto('Server address', ' Lines.example.com/repairs ')
    server.isOffline = true
    await press('Connect')
    expect(screen.getByText(/No Power Line Inspection server answers at https:\/\/lines.example.com/)).toBeOnTheScreen()
    expect(useSession.getState().serverUrl).toBe('')

    server.isOffline = false
    await press('Connect')
    expect(useSession.getState().serverUrl).toBe('https://lines.example.com')
    expect(screen.getByRole('button', { name: 'Sign up' })).toBeOnTheScreen()
  })

  it('offers the sample and points to the terminal only on a local server', async () => {
    await openApp(server)
    expect(screen.queryByText(/sample company/)).toBeNull()

    info = { ...info, codeDelivery: 'terminal', hasSample: true }
    await openApp(server)
    expect(screen.getByRole('button', { name: 'Contractor' })).toBeOnTheScreen()
    await press('Sign in')
    await typeInto('Email', 'a@example.com')
    await press('Send me a code')
    expect(screen.getByText(/printed in the terminal/)).toBeOnTheScreen()
  })

  it('gives way to Sign in when the token is refused', async () => {
    await openApp(server, { as: 'tlc', url: '/profile' })
    server.routes['POST /sync'] = () => Promise.reject(new Refusal('unauthenticated'))
    await syncNow()
    await wait()
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen()
  })
})
