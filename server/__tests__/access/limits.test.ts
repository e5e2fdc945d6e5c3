import { readFile } from 'node:fs/promises'

import { ERRORS } from '@pli/domain/api/errors'
import { IMPORT_LIMITS } from '@pli/domain/api/imports'
import { LIMITS } from '@pli/domain/api/limits'
import { childId } from '@pli/domain/ids'
import { COMMANDS } from '@pli/domain/sync/commands'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { newId } from '../../database/newId'
import { readImport } from '../../import/readImport'
import { command, newPoles, recordsIn } from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'
import { ATTEMPT_LIMITS, countAttempt } from '../../useCases/countAttempt'
import { COMMAND_TABLE } from './commandTable'
import { requestFor, ROUTE_TABLE } from './routeTable'
import { apply, assetOf, createWorld } from './world'

const times = (length, make) => Array.from({ length }, (_, index) => make(index))
const newPhoto = () => ({ id: newId(), place: null, takenAt: null })

let server, world
beforeAll(async () => {
  server = await startTestServer()
  world = await createWorld(server)
})
afterAll(() => server.close())

/** The limit, a command that it bounds, and the part of its input at a given size. */
const COMMAND_LIMITS = [
  ['dueDays', 'setDueDays', majorDays => ({ majorDays })],
  ['hazardsPerInspection', 'submitInspection', (size, valid) => ({ hazards: times(size, () => valid.hazards[0]) })],
  ['inspectorsPerLine', 'createLine', size => ({ inspectorIds: times(size, () => world.inspector.id) })],
  ['linesPerHazard', 'reportHazard', size => ({ assets: times(size, () => assetOf(newId())) })],
  ['nameLength', 'createLine', size => ({ name: 'é'.repeat(size) })],
  ['noteLength', 'commentOnRepair', size => ({ note: 'é'.repeat(size) })],
  [
    'photosPerFinding',
    'submitInspection',
    (size, { findings }) => ({ findings: findings.map(each => ({ ...each, photos: times(size, newPhoto) })) })
  ],
  [
    'poleNumberLength',
    'editPoles',
    size => ({ edits: [{ changes: { number: 'A'.repeat(size) }, poleId: world.poleIds[0] }] })
  ],
  ['polesPerCommand', 'addPoles', size => newPoles(world.lineId, size, 10).input],
  [
    'polesPerCommand',
    'editPoles',
    size => ({ edits: times(size, index => ({ changes: {}, poleId: childId(world.lineId, index) })) }),
    'missing_record'
  ],
  [
    'polesPerRevision',
    'revisePoles',
    size => ({ deletedIds: times(size, index => childId(world.lineId, index)), edits: [], runs: [] })
  ],
  ['utilityIdLength', 'createSubstation', size => ({ utilityId: 'A'.repeat(size) })],
  [
    'repairsPerCommand',
    'assignRepairs',
    size => ({ moves: times(size, () => ({ repairId: newId(), turnId: null })) }),
    'missing_record'
  ]
]

test.each(COMMAND_LIMITS)(
  '%s: %s passes at the limit, and one more is refused by name',
  async (name, type, sized, atLimit) => {
    const { input, roles } = COMMAND_TABLE[type]
    const commands = [LIMITS[name] + 1, LIMITS[name]].map(size =>
      command(type, { ...input(world), ...sized(size, input(world)) })
    )
    const [over, within] = (await world[roles[0]].sync(commands)).results

    expect(over.reason).toMatchObject({ code: 'invalid', message: expect.stringContaining(` ${LIMITS[name]} `) })
    expect(within.reason?.code).toBe(atLimit)
  }
)

test('photos past the limit of an attempt stay on the timeline', async () => {
  const move = world.repairsOf('lineman').started
  await world.tlc.sync([], { cursor: null })
  await apply(
    world.lineman,
    times(LIMITS.photosPerAttempt + 1, () => command('addRepairPhotos', { ...move, photos: [newPhoto()] }))
  )
  const reply = await world.tlc.sync()

  expect(recordsIn(reply, 'repairs')[0].donePhotoIds).toHaveLength(LIMITS.photosPerAttempt)
  expect(recordsIn(reply, 'events').flatMap(event => event.photoIds)).toHaveLength(LIMITS.photosPerAttempt + 1)
})

test('every shared limit is tested here, or with the sync or the uploads', () => {
  const elsewhere = ['commandsPerSync', 'documentBytes', 'photoBytes', 'photoPixels', 'photosPerAttempt', 'syncBytes']

  expect(new Set([...COMMAND_LIMITS.map(([name]) => name), ...elsewhere])).toEqual(new Set(Object.keys(LIMITS)))
})

test.each([
  ['columns', size => `number,lat,lon${times(size - 3, index => `,c${index}`).join('')}\n1,1,2`, {}],
  ['lines', size => `line,kv,number,lat,lon\n${times(size, index => `L${index},138,1,1,2`).join('\n')}`, {}],
  ['substations', size => `name,lat,lon\n${times(size, index => `S${index},1,2`).join('\n')}`, { kind: 'substations' }]
])('an import takes its limit of %s, and one more is refused by name', async (name, csvOf, choices) => {
  const read = size => readImport(Buffer.from(csvOf(size)), { kind: 'poles', ...choices })

  await expect(read(IMPORT_LIMITS[name] + 1)).rejects.toThrow(`${IMPORT_LIMITS[name].toLocaleString('en-US')} ${name}`)
  expect((await read(IMPORT_LIMITS[name])).problemCount).toBe(0)
})

test('a long email address, and a third import at once, are refused by name', async () => {
  const email = `${'a'.repeat(243)}@example.com`
  await expect(server.call('POST', '/auth/otp/request', { email })).rejects.toThrow('254 characters')
  const replies = await Promise.allSettled(times(3, () => world.tlc.call('POST', '/imports/preview')))

  expect(replies.map(reply => reply.reason.message)).toContainEqual(expect.stringContaining('2 files at a time'))
})

describe('attempts', () => {
  /** The status and message of a valid request that says it was forwarded for these addresses. */
  async function forward(route, user, addresses) {
    const response = await user.send(...(await requestFor(route, world, user)), { 'x-forwarded-for': addresses })

    return [response.status, response.ok ? undefined : (await response.json()).message]
  }
  const leaveOne = async (name, subject) => {
    for (let count = 1; count < ATTEMPT_LIMITS[name].most; count++) await countAttempt(server.services, name, subject)
  }
  const named = name => [429, expect.stringContaining(`The limit is ${ATTEMPT_LIMITS[name].most} `)]

  test.each([
    ['codeRequestsPerNetwork', 'POST /auth/otp/request', 204],
    ['invitesPerNetwork', 'POST /companies/join', 200],
    ['passkeysPerNetwork', 'POST /auth/passkey/options', 200]
  ])('%s counts the address that the proxy saw, and no other network', async (name, route, success) => {
    await leaveOne(name, '203.0.113.7')

    expect(await forward(route, await server.signUp(), '203.0.113.7')).toEqual([success, undefined])
    expect(await forward(route, await server.signUp(), '198.51.100.1, 203.0.113.7')).toEqual(named(name))
    expect(await forward(route, await server.signUp(), '203.0.113.8')).toEqual([success, undefined])
  })

  test('diagnosticsPerUser stops one user, and not their depot', async () => {
    await leaveOne('diagnosticsPerUser', world.lineman.id)

    expect(await forward('POST /diagnostics', world.lineman, '203.0.113.9')).toEqual([204, undefined])
    expect(await forward('POST /diagnostics', world.lineman, '203.0.113.10')).toEqual(named('diagnosticsPerUser'))
    expect(await forward('POST /diagnostics', world.contractor, '203.0.113.9')).toEqual([204, undefined])
  })

  test('a client that is no trusted proxy cannot name its own address', async () => {
    await server.restart({ env: { TRUST_PROXY: '192.0.2.1' } })
    await leaveOne('passkeysPerNetwork', '127.0.0.1')
    await forward('POST /auth/passkey/options', server, '203.0.113.11')

    expect(await forward('POST /auth/passkey/options', server, '203.0.113.12')).toEqual(named('passkeysPerNetwork'))
  })
})

test('the API page names every route, command and error', async () => {
  const page = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8')
  const names = [ROUTE_TABLE, COMMANDS, ERRORS].flatMap(table => Object.keys(table))

  expect(names.filter(name => !page.includes(`\`${name}\``))).toEqual([])
})
