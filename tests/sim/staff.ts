import assert from 'node:assert/strict'

import { proposeMembers, standingOf } from '@pli/domain/api/restores'

import { nameCoordinator } from '../../server/backup/waiting'
import { createTestClient } from '../../server/testing/testUser'
import { openSession } from '../../server/useCases/accounts/sessions'
import { put } from './model'
import { changeMember, CREW } from './subjects/repairMoves'

/** Who is in the company, on the server and in the model. The founder does all the managing. */
export function createStaff(world, founder) {
  const { server } = world
  const memberOf = id => world.model.records.members.get(id)
  const open = async user => (await openSession(server.services, user.id)).token
  const asFounder = async () => createTestClient(server.url, await open(founder))

  /** Phones name the id of a change that took repairs away, so it must be the same when a restore repeats the change. */
  async function noteChange(memberId, changes, at) {
    const earlier = world.model.roleChanges.get(memberId)?.length ?? 0
    const id = `${memberId.slice(0, -4)}${earlier.toString(36).padStart(4, '0')}`
    const applied = await server.services.database
      .selectFrom('appliedCommands')
      .select('counter')
      .where('id', '=', id)
      .executeTakeFirst()
    changeMember(world.model, memberId, changes, { at, counter: applied?.counter, id, userId: founder.id })
  }

  async function join(user, joinedAt, formerId?) {
    const invite = await (await asFounder()).call('GET', '/companies/invite')
    const { id } = await user.call('POST', '/companies/join', { ...invite, formerId })
    if (!memberOf(id)) put(world.model, 'members', { crew: null, id, joinedAt, removedAt: null, role: 'inspector' })
    await world.noteWrites()

    return id
  }

  /** What the list says happened after the backup, and then what the founder made of it. */
  async function noteVerdict({ confirmedAs, id, remembered }) {
    const past = remembered?.pastRoles ?? []
    if (!memberOf(id)) {
      const role = past[0]?.role ?? remembered.role
      put(world.model, 'members', { crew: null, id, joinedAt: remembered.joinedAt, removedAt: null, role })
    }
    for (let index = world.model.roleChanges.get(id)?.length ?? 0; index < past.length; index++) {
      await noteChange(id, { role: past[index + 1]?.role ?? remembered.role }, past[index].until)
    }
    const member = memberOf(id)
    if (confirmedAs === 'removed') {
      const removedAt = remembered?.removedAt ?? world.now()
      if (!member.removedAt) await noteChange(id, { removedAt }, removedAt)

      return
    }
    if (member.role !== confirmedAs) await noteChange(id, { role: confirmedAs }, world.now())
    if (remembered && CREW.includes(confirmedAs)) member.crew = remembered.crew
  }

  return {
    /** The founder takes their phone's word, and corrects only what it had not heard. `before` is the lost truth. */
    async confirm(before) {
      await nameCoordinator(server.services.database, founder.id)
      const client = await asFounder()
      const onDevice = world.devices[0].workspace.confirmed.all('members')
      const { members: backup } = await client.call('GET', '/restore/members')
      const members = proposeMembers(backup, onDevice).map(proposal => {
        const [truth, known] = [before.get(proposal.id), onDevice.find(each => each.id === proposal.id)]
        const hadHeard = known && truth && standingOf(known) === standingOf(truth) && proposal.remembered

        return !truth || hadHeard ? proposal : { ...proposal, confirmedAs: standingOf(truth) }
      })
      await client.call('POST', '/restore/members', { members })
      for (const verdict of members) await noteVerdict(verdict)
      await world.noteWrites()
      for (const { id, removedAt, role } of await server.services.database
        .selectFrom('members')
        .selectAll()
        .execute()) {
        if (before.has(id))
          assert.equal(
            standingOf({ removedAt, role }),
            standingOf(before.get(id)),
            `The restore changed the rights of ${id}`
          )
      }
    },
    async hire(name) {
      const user = await server.signUp({ name })
      await join(user, world.now())

      return Object.assign(user, { companyId: world.companyId })
    },
    /** Gives a member this role, or with none removes them. */
    async manage(user, role?) {
      const { ok } = await (await asFounder()).send(role ? 'PATCH' : 'DELETE', `/members/${user.id}`, role && { role })
      if (!ok) return
      await world.noteWrites()
      await noteChange(user.id, role ? { role } : { removedAt: world.now() }, world.now())
    },
    /** Gives a token. One whose account a restore has lost signs up again, and rejoins once that is possible. */
    async signIn(user) {
      const account = await server.services.database
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .executeTakeFirst()
      if (account) return open(user)
      if (world.isWaiting) return 'lost'
      const again = await server.signUp(user.account)
      assert.equal(
        await join(again, world.lostSince, user.id),
        user.id,
        `${user.account.name} came back as someone else`
      )

      return again.token
    }
  }
}
