import { randomBytes } from 'node:crypto'

import { Refusal } from '@pli/domain/api/errors'
import { makeId } from '@pli/domain/ids'

import { network, SERVER_URL } from '../network/link'
import { callServer } from './callServer'

const NAMES = { tlc: 'Coordinator A', contractor: 'Contractor A', inspector: 'Inspector A', lineman: 'Lineman A' }
const descriptions = new Map()

export const newId = () => makeId(randomBytes)

/** The settings of a server that mails its codes, and vouches for both apps' passkeys. */
export const DEPLOYED = {
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
  ANDROID_PACKAGE: 'com.example.app',
  APPLE_APP_ID: 'ABCDE12345.com.example.app',
  PUBLIC_URL: SERVER_URL
}

/** The settings of a server that can be backed up, whatever the other tests run on. */
export const ON_SQLITE = { DATABASE_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '', S3_URL: '' }

const inOrderOfWriting = (a, b) => a.version - b.version || a.id.localeCompare(b.id, 'en', { numeric: true })

/** The company's records as the server's database has them, in the order in which they were first seen here. */
function mirror(read) {
  const tables = {}
  let isStale = true

  function table(kind) {
    if (isStale) {
      for (const [name, records] of Object.entries(read())) {
        tables[name] ??= new Map()
        for (const record of records.sort(inOrderOfWriting)) tables[name].set(record.id, record)
      }
      isStale = false
    }

    return tables[kind]
  }

  const all = kind => [...table(kind).values()]
  const where = (kind, field, value) => all(kind).filter(record => record[field] === value)

  return { markStale: () => (isStale = true), records: { all, get: (kind, id) => table(kind).get(id), where } }
}

/** The ways to seed and read a company. `ids` pairs each role with a member's id. */
function reachCompany(env, companyId, ids) {
  const { markStale, records } = mirror(() => callServer(env, 'read', companyId))
  const sessions = new Map()

  function change(name, input) {
    markStale()

    return callServer(env, name, input)
  }

  /** Writes a record as it is, past every rule. */
  function put(kind, record) {
    change('put', { actor: server.members.tlc.id, companyId, kind, record })

    return records.get(kind, record.id)
  }

  function addMember(role, { name = NAMES[role], ...details } = {}) {
    const member = records.get('members', change('addMember', { companyId, name, role }))

    return Object.keys(details).length > 0 ? put('members', { ...member, ...details }) : member
  }

  function sessionOf({ id }) {
    if (!sessions.has(id)) sessions.set(id, callServer(env, 'openSession', id))

    return sessions.get(id)
  }

  function request(member, method, path, content) {
    const { body, status } = change('request', { ...content, method, path, token: sessionOf(member).token })
    const bytes = Buffer.from(body, 'base64')
    if (status < 400) return bytes
    const reason = JSON.parse(bytes.toString())

    throw new Refusal(reason.code, reason)
  }

  const key = JSON.stringify(env)
  if (!descriptions.has(key)) descriptions.set(key, callServer(env, 'describe'))
  network.server = { ...descriptions.get(key), prepare: () => change('setClock') }

  const server = {
    addMember,
    attempts: network.attempts,
    /** Needs `ON_SQLITE`. Returns the function that restores this backup, and names a member to confirm the others. */
    backUp() {
      const folder = callServer(env, 'backUp')

      return named => {
        sessions.clear()
        change('restore', { coordinatorId: named.id, folder })
      }
    },
    /** Calls the API as a member from some other device. Gives the reply's JSON, or throws its refusal. */
    call: (member, method, path, body) => JSON.parse(request(member, method, path, { body }).toString() || 'null'),
    /** The last sign-in code for an address. */
    codeFor: email => callServer(env, 'codeFor', email),
    companyId,
    download: (member, path) => request(member, 'GET', path),
    members: Object.fromEntries(ids.map(([role, id]) => [role, records.get('members', id)])),
    /**
     * Answers a route, or '*' for all, in the server's place. `reply` takes the request and gives `{ body, status }`, or
     * nothing to let it through. Returns the function that ends this.
     */
    proxy(route, reply) {
      network.proxies.set(route, reply)

      return () => network.proxies.delete(route)
    },
    put,
    records,
    requests: network.requests,
    /** Runs a command as a member, and gives its id. Throws the rule's refusal. */
    run(member, type, input, { id = newId(), madeAt = Date.now(), ...envelope } = {}) {
      change('run', { command: { ...envelope, id, input, madeAt, type }, companyId, userId: member.id })

      return id
    },
    /** The requests that reached a route, which is named as in docs/api.md. */
    sent: route => network.requests.filter(each => each.route === route),
    sessionOf,
    upload: (member, kind, id, bytes) =>
      request(member, 'POST', `/${kind}?id=${id}`, { file: bytes.toString('base64') })
  }

  return server
}

/** A new company on the real server, with one member in each role. `env` holds the server's settings. */
export function startCompany(env = {}) {
  const companyId = newId()
  const ids = Object.entries(NAMES).map(([role, name]) => [
    role,
    callServer(env, 'addMember', { companyId, isFounder: role === 'tlc', name, role })
  ])

  return reachCompany(env, companyId, ids)
}

/** The sample company, untouched. A server has only one, so settings that no other test has start a new server. */
export function startSampleCompany() {
  const env = { ...ON_SQLITE, RIG_SERVER: newId() }
  const accounts = Object.keys(NAMES).map(role => {
    const { body } = callServer(env, 'request', { body: { role }, method: 'POST', path: '/sample/enter' })

    return [role, JSON.parse(Buffer.from(body, 'base64').toString()).account]
  })
  const ids = accounts.map(([role, account]) => [role, account.id])

  return reachCompany(env, accounts[0][1].companyId, ids)
}
