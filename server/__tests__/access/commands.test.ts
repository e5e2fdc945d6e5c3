import { ROLES } from '@pli/domain/members/rights'
import { COMMANDS } from '@pli/domain/sync/commands'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { command, download, outcomesOf, takeCopy } from '../../sync/__tests__/field'
import { startTestServer } from '../../testing/startTestServer'
import { createTestUser } from '../../testing/testUser'
import { COMMAND_TABLE } from './commandTable'
import { pathsIn, valueAt, withValueAt } from './jsonPaths'
import { createWorld } from './world'

let now = Date.now()
let server, other
beforeAll(async () => {
  server = await startTestServer({ now: () => now })
  other = await createWorld(server)
})
afterAll(() => server.close())

const outcomeOf = (user, type, input, owner) =>
  user.sync([command(type, input)], owner).then(
    reply => outcomesOf(reply)[0],
    refusal => refusal.code
  )

test('every command has an entry', () => {
  expect(Object.keys(COMMAND_TABLE).toSorted()).toEqual(Object.keys(COMMANDS).toSorted())
})

test.each(Object.entries(COMMAND_TABLE))(
  '%s is open to its roles, within their company',
  async (type, { anyId, input, roles }) => {
    const world = await createWorld(server)
    const [role] = roles
    const [valid, foreign] = [input(world, role), input(other, role)]
    const [before, otherBefore] = [await takeCopy(world.tlc), await takeCopy(other.tlc)]
    const owner = { companyId: world.tlc.companyId, userId: world[role].id }
    const anonymous = createTestUser(server.url, { account: world[role].account, token: '' }, () => now)

    for (const each of ROLES.filter(each => !roles.includes(each))) {
      expect(await outcomeOf(world[each], type, input(world, each)), each).toBe('forbidden')
    }
    expect(await outcomeOf(anonymous, type, valid, owner)).toBe('unauthenticated')
    expect(await outcomeOf(world.removed, type, valid)).toBe('member_removed')
    expect(await outcomeOf(other[role], type, valid, owner)).toBe('wrong_account')
    expect(await outcomeOf(other[role], type, valid, { companyId: owner.companyId })).toBe('wrong_account')
    expect(await takeCopy(world.tlc)).toEqual(before)

    // The two inputs differ only in their ids. Each in turn is swapped for the other company's.
    const idPaths = pathsIn(valid).filter(
      path => typeof valueAt(valid, path) === 'string' && valueAt(valid, path) !== valueAt(foreign, path)
    )
    const swapped = path => outcomeOf(world[role], type, withValueAt(valid, path, valueAt(foreign, path)))
    const isTolerated = path => anyId?.test(path.join())
    for (const path of idPaths.filter(each => !isTolerated(each)))
      expect(await swapped(path), path.join()).toBe('missing_record')
    for (const each of roles) expect(await outcomeOf(world[each], type, input(world, each)), each).toBe('applied')
    for (const path of idPaths.filter(isTolerated)) expect(await swapped(path), path.join()).toBe('applied')

    expect(await takeCopy(other.tlc)).toEqual(otherBefore)
    expect(JSON.stringify(await takeCopy(world.tlc))).not.toContain(other.secret)
    expect((await download(world.tlc, `/photos/${other.photoId}`)).status).toBe(404)
  }
)

test("a crew member cannot move someone else's repair", async () => {
  for (const type of ['addRepairPhotos', 'completeRepair', 'holdRepair', 'reportProblem', 'startRepair']) {
    expect(await outcomeOf(other.contractor, type, COMMAND_TABLE[type].input(other, 'lineman')), type).toBe(
      'not_assignee'
    )
  }
})

test('after a change of role, only evidence from before it is accepted', async () => {
  const world = await createWorld(server)
  now += 1000
  for (const { id } of [world.inspector, world.colleague])
    await world.tlc.call('PATCH', `/members/${id}`, { role: 'lineman' })
  const made = (type, madeAt) => command(type, COMMAND_TABLE[type].input(world), { madeAt })

  expect(outcomesOf(await world.inspector.sync([made('reportHazard', now - 1), made('reportHazard', now)]))).toEqual([
    'applied',
    'forbidden'
  ])
  expect(outcomesOf(await world.colleague.sync([made('deleteLine', now - 1)]))).toEqual(['forbidden'])
})
