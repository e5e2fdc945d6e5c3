import type { Account, Session } from '@pli/domain/api/accounts'
import type { Role } from '@pli/domain/members/rights'

import { newId } from '../database/newId'
import { createTestClient, createTestUser, type TestUser } from './testUser'

export const TEST_PROFILE = { countryCode: 'US', name: 'Test User', phone: '201 555 0123' }

export function findPrintedCode(lines: readonly string[], email: string): string | undefined {
  return lines
    .findLast(line => line.startsWith(`Sign-in code for ${email}: `))
    ?.trim()
    .split(' ')
    .at(-1)
}

/** Makes users and companies through the API of any running server whose codes can be read. */
export function createTestAccounts(
  url: string,
  readCode: (email: string) => Promise<string | undefined>,
  now: () => number = Date.now
) {
  const anonymous = createTestClient(url)

  async function requestCode(email: string): Promise<string> {
    await anonymous.call('POST', '/auth/otp/request', { email })
    const code = await readCode(email)
    if (!code) throw new Error(`No code came for ${email}.`)

    return code
  }

  /** Signs in, if the address has an account already. */
  async function signUp({ email = `${newId()}@example.com`, name = TEST_PROFILE.name } = {}): Promise<TestUser> {
    const proof = { code: await requestCode(email), email, profile: { ...TEST_PROFILE, name } }

    return createTestUser(url, await anonymous.call<Session>('POST', '/auth/otp/verify', proof), now)
  }

  return {
    ...anonymous,
    /** Returns its coordinator. */
    async createCompany(name = 'Test Power'): Promise<TestUser> {
      const tlc = await signUp({ name: 'Coordinator A' })
      tlc.companyId = (await tlc.call<Account>('POST', '/companies', { name })).companyId!

      return tlc
    },
    async enterSample(role: Role): Promise<TestUser> {
      return createTestUser(url, await anonymous.call<Session>('POST', '/sample/enter', { role }), now)
    },
    /** Adds a new user to the coordinator's company. */
    async join(tlc: TestUser, role: Role = 'inspector', name = `Test ${role}`): Promise<TestUser> {
      const user = await signUp({ name })
      await user.call('POST', '/companies/join', await tlc.call('GET', '/companies/invite'))
      user.companyId = tlc.companyId
      if (role !== 'inspector') await tlc.call('PATCH', `/members/${user.id}`, { role })

      return user
    },
    requestCode,
    signUp
  }
}
