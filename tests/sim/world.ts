import { join } from 'node:path'

import { DAY } from '@pli/domain/time'

import { backUp } from '../../server/backup/backUp'
import { restoreBackup } from '../../server/backup/restoreBackup'
import { createRandom } from '../../server/sample/random'
import { startTestServer } from '../../server/testing/startTestServer'
import { openSession } from '../../server/useCases/accounts/sessions'
import { purgeDeleted } from '../../server/useCases/purgeDeleted'
import { createDevice } from './device'

const CAST = ['tlc', 'inspector', 'inspector', 'lineman', 'contractor']

/** A real server with one company: two lines, six people, and a phone each. The lineman has two. */
export async function createWorld(seed) {
  const random = createRandom(seed)
  let time = Date.UTC(2027, 0, 4)
  let backups = 0
  const clock = () => time
  const server = await startTestServer({ now: clock })
  const founder = await server.createCompany()
  const users = [founder]
  for (const [index, role] of CAST.entries()) users.push(await server.join(founder, role, `${role} ${index}`))

  const site = { lat: 40.5, lon: -77.5 }
  const line = name => ({ endSubstationId: null, inspectorIds: [], name, startSubstationId: null, voltageKv: 138 })
  await founder.sync([
    { id: random.id(), input: { name: 'North', place: site }, type: 'createSubstation' },
    ...['Ridge', 'Valley'].flatMap(name => {
      const lineId = random.id()
      const poles = ['1', '2', '3'].map(number => ({ number, place: site }))

      return [
        { id: lineId, input: line(name), type: 'createLine' },
        { id: random.id(), input: { lineId, poles }, type: 'addPoles' }
      ]
    })
  ])

  const devices = []
  for (const user of [...users, users[4]]) {
    const device = await createDevice({ clock, newId: random.id, serverUrl: server.url, user })
    devices.push(
      Object.assign(device, { fileIds: new Set(), name: `${user.account.name} (phone ${devices.length})`, saved: [] })
    )
  }

  const world = {
    /** The folder of the latest backup that phones could still make good. */
    backup: undefined,
    async backUp() {
      world.backup = join(server.dataDir, `backup-${backups++}`)
      await backUp(server.services.settings, world.backup)
    },
    companyId: founder.companyId,
    devices,
    founder,
    /** Requests that the network is still holding. */
    held: [],
    async manage(method, user, body?) {
      const headers = { authorization: `Bearer ${await world.signIn(founder)}` }
      await server.send(method, `/members/${user.id}`, body, headers)
    },
    pass(ms) {
      time += Math.round(ms)
    },
    async purge() {
      world.pass(31 * DAY)
      world.backup = undefined
      await purgeDeleted(server.services)
    },
    random,
    restore: () => server.restart({ whileStopped: () => restoreBackup(server.services.settings, world.backup) }),
    server,
    signIn: async user => (await openSession(server.services, user.id)).token,
    users
  }

  return world
}
