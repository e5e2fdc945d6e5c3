import { ID_ALPHABET } from '@pli/domain/ids'

import { newId } from '../../database/newId'
import { newLine } from '../../sync/__tests__/field'
import { TEST_PROFILE } from '../../testing/startTestServer'
import { openSession } from '../../useCases/accounts/sessions'
import { createAuthenticator } from '../softAuthenticator'

// What each caller gets: "ok", or the refusal's code. The outsider coordinates another company, and the newcomer has none.
const PUBLIC = {
  anonymous: 'ok',
  forged: 'ok',
  newcomer: 'ok',
  removed: 'ok',
  outsider: 'ok',
  inspector: 'ok',
  contractor: 'ok',
  lineman: 'ok',
  tlc: 'ok'
}
const SIGNED_IN = { ...PUBLIC, anonymous: 'unauthenticated', forged: 'unauthenticated' }
const MEMBERS = { ...SIGNED_IN, newcomer: 'no_company', removed: 'no_company' }
const COORDINATORS = { ...MEMBERS, contractor: 'forbidden', inspector: 'forbidden', lineman: 'forbidden' }
const NOBODY = { ...COORDINATORS, outsider: 'forbidden', tlc: 'forbidden' }
const OUR_RECORD = { outsider: 'missing_record' }
const OUR_DEVICES = { ...SIGNED_IN, newcomer: 'wrong_account', outsider: 'wrong_account', removed: 'member_removed' }
const WITHOUT_COMPANY = {
  ...SIGNED_IN,
  ...Object.fromEntries(
    ['contractor', 'inspector', 'lineman', 'outsider', 'tlc'].map(each => [each, 'already_member'])
  ),
  // Their session is from before the removal.
  removed: 'forbidden'
}
// For what belongs to the coordinator's own account.
const TLC_ALONE = Object.fromEntries(
  Object.entries(SIGNED_IN).map(([name, gets]) => [name, gets === 'ok' && name !== 'tlc' ? 'missing_record' : gets])
)

const newEmail = () => `${newId()}@example.com`
const ownerOf = ({ tlc }, user) => ({ companyId: tlc.companyId, epoch: tlc.epoch, userId: user.id ?? tlc.id })
const authenticatorFor = ({ server }) => createAuthenticator(server.url.replace('127.0.0.1', 'localhost'))
const proofOf = async ({ server }, email) => ({ code: await server.requestCode(email), email })
const signUp = () => ({ signUp: { email: newEmail(), profile: TEST_PROFILE } })

/**
 * Every route of the OpenAPI document, with what each caller gets for a valid request that names one company's records.
 * `path` and `body` are given that company and the caller.
 */
export const ROUTE_TABLE = {
  'DELETE /me': { gives: SIGNED_IN },
  'DELETE /me/devices/{id}': {
    gives: TLC_ALONE,
    async path({ server, tlc }) {
      await openSession(server.services, tlc.id)

      return `/me/devices/${(await tlc.call('GET', '/me/devices')).devices.find(each => !each.isCurrent).id}`
    }
  },
  'DELETE /me/passkeys/{id}': {
    gives: TLC_ALONE,
    async path(world) {
      const registration = authenticatorFor(world).create(await world.tlc.call('POST', '/me/passkeys/options'))
      await world.tlc.call('POST', '/me/passkeys', { registration })

      return `/me/passkeys/${(await world.tlc.call('GET', '/me/devices')).passkeys[0].id}`
    }
  },
  'DELETE /members/{id}/devices': {
    gives: { ...COORDINATORS, ...OUR_RECORD },
    path: world => `/members/${world.colleague.id}/devices`
  },
  'DELETE /members/{id}': {
    gives: { ...COORDINATORS, ...OUR_RECORD },
    path: world => `/members/${world.colleague.id}`
  },
  'GET /.well-known/apple-app-site-association': { gives: PUBLIC },
  'GET /.well-known/assetlinks.json': { gives: PUBLIC },
  'GET /auth/info': { gives: PUBLIC },
  'GET /companies/invite': { gives: COORDINATORS },
  'GET /documents/{id}': { gives: { ...MEMBERS, ...OUR_RECORD }, path: world => `/documents/${world.documentId}` },
  'GET /health': { gives: PUBLIC },
  'GET /ready': { gives: PUBLIC },
  'GET /me': { gives: SIGNED_IN },
  'GET /me/devices': { gives: SIGNED_IN },
  'GET /me/mail': { gives: SIGNED_IN },
  'GET /openapi.json': { gives: PUBLIC },
  'GET /photos/{id}': { gives: { ...MEMBERS, ...OUR_RECORD }, path: world => `/photos/${world.photoId}` },
  'GET /photos/{id}/thumbnail': {
    gives: { ...MEMBERS, ...OUR_RECORD },
    path: world => `/photos/${world.photoId}/thumbnail`
  },
  // Only for the one whom the operator names after a restore: see server/backup/__tests__/members.test.ts.
  'GET /restore/members': { gives: NOBODY },
  'POST /restore/members': { gives: NOBODY, body: () => ({ members: [] }) },
  'GET /reverse': { gives: MEMBERS, path: () => '/reverse?lat=49.5&lon=11.5' },
  'GET /route': { gives: MEMBERS, path: () => '/route?from=49.5,11.5&to=49.6,11.6' },
  'GET /sample': { gives: PUBLIC },
  'GET /sync/live': { gives: MEMBERS },
  'GET /tiles': { gives: MEMBERS },
  'GET /tiles/style': { gives: MEMBERS, path: () => '/tiles/style?url=tiles' },
  'GET /tiles/{z}/{x}/{y}': { gives: MEMBERS, path: () => '/tiles/14/8717/5559?v=1' },
  'PATCH /documents/{id}': {
    gives: { ...COORDINATORS, ...OUR_RECORD },
    path: world => `/documents/${world.documentId}`,
    body: () => ({ fileFailure: 'given_up' })
  },
  'PATCH /photos/{id}': {
    gives: { ...COORDINATORS, ...OUR_RECORD, inspector: 'ok', tlc: 'forbidden' },
    path: world => `/photos/${world.photoId}`,
    body: () => ({ fileFailure: 'lost' })
  },
  'PATCH /me': { gives: SIGNED_IN, body: () => ({ bgLocationEnabled: true, profile: TEST_PROFILE }) },
  'PATCH /me/mail': { gives: SIGNED_IN, body: () => ({ isOn: false }) },
  'PATCH /members/{id}': {
    gives: { ...COORDINATORS, ...OUR_RECORD },
    path: world => `/members/${world.colleague.id}`,
    body: () => ({ crew: 'North', role: 'lineman' })
  },
  'POST /auth/otp/request': { gives: PUBLIC, body: () => ({ email: newEmail() }) },
  'POST /auth/otp/verify': {
    gives: PUBLIC,
    body: async world => ({ ...(await proofOf(world, newEmail())), profile: TEST_PROFILE })
  },
  'POST /auth/passkey': {
    gives: PUBLIC,
    body: async world => ({
      registration: authenticatorFor(world).create(await world.server.call('POST', '/auth/passkey/options', signUp()))
    })
  },
  'POST /auth/passkey/options': { gives: PUBLIC, body: signUp },
  'POST /auth/sign-out': { gives: SIGNED_IN },
  'POST /companies': { gives: WITHOUT_COMPANY, body: () => ({ name: 'New Power' }) },
  'POST /companies/invite': { gives: COORDINATORS },
  'POST /companies/join': { gives: WITHOUT_COMPANY, body: world => world.tlc.call('GET', '/companies/invite') },
  'POST /companies/leave': { gives: COORDINATORS },
  'POST /diagnostics': {
    gives: SIGNED_IN,
    body: () => ({ entries: [{ appVersion: '1', at: 1, id: newId(), message: 'Failed', platform: 'ios', stack: '' }] })
  },
  'POST /documents': {
    gives: { ...COORDINATORS, ...OUR_RECORD },
    path: world => `/documents?id=${world.documentId}`,
    body: () => new FormData()
  },
  // The reader runs, and finds the file empty.
  'POST /imports/preview': { gives: { ...COORDINATORS, outsider: 'bad_file', tlc: 'bad_file' } },
  'POST /me/email': {
    gives: SIGNED_IN,
    body: (world, user) => proofOf(world, (user.account ?? world.tlc.account).email)
  },
  'POST /me/passkeys': {
    gives: SIGNED_IN,
    body: async (world, user) => ({
      registration: authenticatorFor(world).create(
        await (user.id ? user : world.tlc).call('POST', '/me/passkeys/options')
      )
    })
  },
  'POST /me/passkeys/options': { gives: SIGNED_IN },
  'POST /me/proof': {
    gives: SIGNED_IN,
    body: async (world, user) => ({ code: await world.server.requestCode((user.account ?? world.tlc.account).email) })
  },
  'POST /photos': {
    gives: { ...COORDINATORS, ...OUR_RECORD, inspector: 'ok', tlc: 'forbidden' },
    path: world => `/photos?id=${world.photoId}`,
    body: () => new FormData()
  },
  'POST /sample/enter': { gives: PUBLIC, body: () => ({ role: 'lineman' }) },
  'POST /sync': {
    gives: OUR_DEVICES,
    body: (world, user) => ({
      ...ownerOf(world, user),
      commands: [{ ...newLine(), madeAt: 1, seen: 0, version: 1 }],
      cursor: 0,
      deviceId: newId(),
      sentAt: 1
    })
  },
  'POST /sync/copy': {
    gives: OUR_DEVICES,
    body: (world, user) => ({ ...ownerOf(world, user), buckets: ID_ALPHABET, kind: 'members' })
  }
}

/** The arguments for `send`. */
export async function requestFor(route, world, user) {
  const [method, plainPath] = route.split(' ')
  const { body, path } = ROUTE_TABLE[route]

  return [method, (await path?.(world)) ?? plainPath, await body?.(world, user)]
}
