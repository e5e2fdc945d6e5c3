import { newId } from '@device/randomId'
import { Refusal } from '@pli/domain/api/errors'
import { ID_ALPHABET } from '@pli/domain/ids'
import { DEFAULT_DUE_DAYS } from '@pli/domain/repairs/openRepair'
import { parseInput, runCommand } from '@pli/domain/sync/commands'
import { KINDS, toTable } from '@pli/domain/sync/tables'

const NAMES = { contractor: 'Contractor A', inspector: 'Inspector A', lineman: 'Lineman A', tlc: 'Coordinator A' }

/**
 * A company in memory, with one member in each role, behind `fetch`. It runs the domain's real rules and speaks the
 * sync protocol. The real server meets the app in the end-to-end tests.
 */
export function startFakeServer() {
  const [companyId, epoch] = [newId(), newId()]
  const tables = Object.fromEntries(KINDS.map(kind => [kind, new Map()]))
  let counter = 0
  const records = {
    all: kind => [...tables[kind].values()],
    get: (kind, id) => tables[kind].get(id),
    where: (kind, field, value) => records.all(kind).filter(record => record[field] === value)
  }

  /** Writes a record as it is, past every rule. */
  function put(kind, record) {
    tables[kind].set(record.id, { ...record, version: (counter += 1) })

    return records.get(kind, record.id)
  }

  function addMember(role, details = {}) {
    const contact = { countryCode: 'US', email: `${role}@example.com`, phoneE164: '+18145550101' }
    const history = { lastSyncAt: null, pastRoles: [], removedAt: null }

    return put('members', { ...contact, ...history, crew: null, id: newId(), name: NAMES[role], role, ...details })
  }

  /** Runs a command as a member, and gives its id. Throws the rule's refusal. */
  function run(member, type, input, { deviceId = epoch, id = newId(), madeAt = Date.now(), seen = counter } = {}) {
    const actor = records.get('members', member.id)
    const setup = { actor, at: madeAt, clockOffset: 0, commandId: id, companyId, deviceId, records, seen }
    const writes = runCommand(type, parseInput(type, input), {
      ...setup,
      isReplay: false,
      version: counter + 1
    })
    counter += 1
    for (const { kind, record } of writes) {
      const isNewRepair = kind === 'repairs' && !record.number
      tables[kind].set(record.id, isNewRepair ? { ...record, number: tables.repairs.size + 1 } : record)
    }

    return id
  }

  function apply({ input, type, ...envelope }, { deviceId, userId }) {
    try {
      return { id: run({ id: userId }, type, input, { ...envelope, deviceId }), counter, outcome: 'applied' }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error

      return { id: envelope.id, outcome: 'refused', reason: error.reason }
    }
  }

  function sync(request) {
    const results = request.commands.map(command => apply(command, request))
    const reply = { changes: {}, cursor: counter, epoch, hasMore: false, results }
    if (request.cursor === null) return { ...reply, copy: KINDS.map(kind => ({ buckets: ID_ALPHABET, kind })) }
    for (const kind of KINDS) {
      const changed = records.all(kind).filter(record => record.version > request.cursor)
      if (changed.length > 0) reply.changes[kind] = toTable(kind, changed)
    }

    return reply
  }

  put('companies', { ...DEFAULT_DUE_DAYS, createdAt: Date.now(), id: companyId, name: 'Test Power' })
  const server = {
    addMember,
    companyId,
    isOffline: false,
    members: Object.fromEntries(Object.keys(NAMES).map(role => [role, addMember(role)])),
    put,
    records,
    /** Each request that got through, as `{ body, route }`. */
    requests: [],
    /** By method and path. A handler takes the body and the URL, and returns the reply or throws a `Refusal`. */
    routes: {
      'GET /health': () => undefined,
      'POST /sync': sync,
      'POST /sync/copy': ({ kind }) => toTable(kind, records.all(kind))
    },
    run
  }

  async function answer(address, { body: sent, method = 'GET' } = {}) {
    const url = new URL(address, 'https://server.test')
    const route = `${method} ${url.pathname}`
    if (server.isOffline || !server.routes[route]) throw new TypeError('Network request failed')
    const body = typeof sent === 'string' ? JSON.parse(sent) : sent
    server.requests.push({ body, route })
    try {
      const reply = await server.routes[route](body, url)

      return { status: reply === undefined ? 204 : 200, text: async () => JSON.stringify(reply) ?? '' }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error

      return { status: 400, text: async () => JSON.stringify(error.reason) }
    }
  }
  globalThis.fetch = answer

  return server
}
