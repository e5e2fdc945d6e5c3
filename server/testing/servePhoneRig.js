import { Refusal } from '@pli/domain/api/errors'

import { fromTable, KINDS } from '@pli/domain/sync/tables'
import { sql } from 'kysely'

import { createAuthenticator } from '../__tests__/softAuthenticator'
import { backUp } from '../backup/backUp'
import { restoreBackup } from '../backup/restoreBackup'
import { nameCoordinator } from '../backup/waiting'
import { storedColumns } from '../database/columns'
import { newId } from '../database/newId'
import { jsonRowsOf } from '../database/readRecords'
import { executeCommands } from '../sync/executeCommands'
import { runServerRule } from '../sync/runServerRule'
import { createUser } from '../useCases/accounts/createUser'
import { openSession } from '../useCases/accounts/sessions'
import { admitUser } from '../useCases/companies/admitUser'
import { createCompany } from '../useCases/companies/createCompany'
import { startMailServer } from './startMailServer.js'
import { startTestServer } from './startTestServer'
import { findPrintedCode } from './testAccounts'

// The real server for the phone rig (docs/phone-rig.md), with a back door through which tests seed and read it. It
// keeps the phone's time.

/** One for each set of settings. */
const servers = new Map()
const authenticators = []
let clock = Date.now()

async function start(env) {
  const mail = env.PUBLIC_URL && (await startMailServer())
  const server = await startTestServer({ env: { ...env, ...(mail && { SMTP_URL: mail.url }) }, now: () => clock })

  return Object.assign(server, { mail })
}

const CALLS = {
  async addMember({ services }, { companyId, isFounder, name, role }) {
    const profile = { countryCode: 'US', name, phone: '+18145550101' }
    const id = await createUser(services, { email: `${newId()}@example.com`, isEmailConfirmed: true, profile })
    await (isFounder ? createCompany(services, id, 'Test Power', companyId) : admitUser(services, companyId, id, role))

    return id
  },
  async backUp({ dataDir, services }) {
    const folder = `${dataDir}/backup-${newId()}`
    await backUp(services.settings, folder)

    return folder
  },
  codeFor: ({ mail, printed }, email) => (mail ? mail.codeFor(email) : findPrintedCode(printed, email)),
  createPasskey(_, { options, origin }) {
    authenticators.push(createAuthenticator(origin))

    return { credential: authenticators.at(-1).create(options), handle: authenticators.length - 1 }
  },
  describe: async server => ({ api: await server.call('GET', '/openapi.json'), port: new URL(server.url).port }),
  openSession: ({ services }, userId) => openSession(services, userId),
  presentPasskey: (_, { handle, options }) => authenticators[handle].get(options),
  put: ({ services }, { actor, companyId, kind, record }) =>
    runServerRule(services.database, { actor, companyId, now: clock }, context => context.put(kind, record)),
  async read({ services: { database } }, companyId) {
    const tables = {}
    for (const kind of KINDS) {
      const columns = storedColumns(kind)
      const query = jsonRowsOf(database, { columns, companyId, condition: sql`true`, kind })
      const { rows } = await database.selectNoFrom(query.as('rows')).executeTakeFirstOrThrow()
      tables[kind] = fromTable(kind, { fields: columns.map(([name]) => name), rows: JSON.parse(rows ?? '[]') })
    }

    return tables
  },
  async request(server, { body, file, method, path, token }) {
    const form = file && new FormData()
    form?.set('file', new Blob([Buffer.from(file, 'base64')]), 'file')
    const response = await server.send(method, path, form ?? body, { authorization: `Bearer ${token}` })

    return { body: Buffer.from(await response.arrayBuffer()).toString('base64'), status: response.status }
  },
  async restore(server, { coordinatorId, folder }) {
    await server.restart({ whileStopped: () => restoreBackup(server.services.settings, folder) })
    await nameCoordinator(server.services.database, coordinatorId)
  },
  async run({ services }, { command, companyId, userId }) {
    const sender = { companyId, deviceId: userId, now: clock, sentAt: clock, userId }
    const envelope = { seen: Number.MAX_SAFE_INTEGER, version: 1, ...command }
    const [result] = await executeCommands(services.database, sender, [envelope])
    if (result.outcome !== 'applied') throw new Refusal(result.reason?.code ?? 'invalid', result.reason)
  },
  setClock: () => null
}

async function answer({ env, input, name, now }) {
  clock = now
  const key = JSON.stringify(env)
  if (!servers.has(key)) servers.set(key, await start(env))

  return CALLS[name](servers.get(key), input)
}

process.on('message', text => {
  answer(JSON.parse(text)).then(
    value => process.send({ json: JSON.stringify(value ?? null) }),
    error => process.send({ error: { message: error.message, reason: error.reason } })
  )
})

process.on('disconnect', () => {
  void Promise.all([...servers.values()].map(server => server.close())).finally(() => process.exit())
})
