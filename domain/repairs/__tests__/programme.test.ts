import { expect, test } from 'vitest'

import { foundCompany, photo, PLACE, refusal } from '../../__tests__/company'
import { changeMember, removeMember } from '../../members/membership'
import { DAY, HOUR } from '../../time'
import { attentionOf } from '../attention'
import { doubtsAbout } from '../doubts'
import { timeOnHold } from '../holds'
import { isClosed, isOverdue } from '../status'

/** Made by someone whose device had received nothing since the line was built. */
const UNAWARE = { seen: 2 }

function oneJob() {
  const company = foundCompany()
  const { all, move, records, run } = company
  const id = company.openRepair()
  const repair = (other = id) => records.get('repairs', other)
  const assign = (assigneeId, extra = {}, overrides = {}) =>
    run('tlc', 'assignRepairs', { assigneeId, moves: [move(id)], ...extra }, overrides)
  assign('lineman')

  return {
    ...company,
    assign,
    causes: (other = id) => attentionOf(repair(other), 0).map(flag => flag.cause),
    finish: (who = 'lineman', seen = move(id), photos = []) => {
      run(who, 'startRepair', seen)

      return run(who, 'completeRepair', { ...seen, note: `Fixed by ${who}`, photos })
    },
    hazard: severity =>
      `${run('inspector', 'reportHazard', { assets: [company.inspection().asset], description: '', photos: [], severity, type: 'washout' })}-h0r`,
    hold: (reason, other = id) => run('tlc', 'holdRepairs', { note: 'Why', reason, repairIds: [other] }),
    id,
    repair,
    told: userId => all('notices').flatMap(notice => (notice.userId === userId ? notice.cause : [])),
    withdraw: (other, duplicateOfId = null, overrides = {}) =>
      run(
        'tlc',
        'withdrawRepairs',
        { duplicateOfId, note: '', reason: duplicateOfId ? 'duplicate' : 'no_defect', repairIds: [other] },
        overrides
      )
  }
}

test('starting, finishing, sending back and reassigning all keep a hold, and work under it is flagged', () => {
  const { assign, causes, finish, hold, id, move, repair, run, told } = oneJob()
  hold('outage')
  finish()
  expect(causes()).toEqual(['work_under_hold', 'work_under_hold'])
  expect(told('lineman')).toEqual(['held', 'under_hold', 'under_hold'])
  run('tlc', 'sendBackRepair', { ...move(id), reason: 'Loose' })
  assign('contractor')

  expect(repair()).toMatchObject({ holdReason: 'outage', holds: [{ by: 'tlc', note: 'Why' }] })
})

test('the first release’s hold and resume end only a hold that was seen, and a crew never ends an outage', () => {
  const { hold, id, move, repair, run, told } = oneJob()
  const send = (who, holdReason, overrides = {}) =>
    run(who, 'holdRepair', { ...move(id), holdReason, note: '' }, overrides)
  hold('outage')
  send('lineman', 'parts', UNAWARE)
  expect(repair().holds.map(each => each.reason)).toEqual(['outage', 'parts'])
  send('lineman', null, UNAWARE)
  send('tlc2', null, UNAWARE)
  expect(told('tlc2')).toEqual(['overtaken'])
  expect(() => send('lineman', null)).toThrow(refusal('forbidden'))
  expect(repair().holds.map(each => each.reason)).toEqual(['outage'])
  send('tlc2', null)

  expect(repair().holdReason).toBeNull()
  expect(timeOnHold(repair(), DAY)).toBe(5000)
})

test('a release lifts only the listed holds, of one reason', () => {
  const { hold, id, repair, run, told } = oneJob()
  const holdIds = [hold('outage'), hold('parts')]
  const unlisted = hold('outage')
  run('tlc2', 'releaseHolds', { reason: 'outage', releases: [{ holdIds, repairId: id }] })

  expect(repair().holds.map(each => each.id)).toEqual([unlisted, holdIds[1]])
  expect(told('tlc2')).toEqual(['under_hold'])
})

test('nobody takes or withdraws work that was started unseen, or verifies photos that they had not seen', () => {
  const { assign, finish, id, move, repair, run, told, withdraw } = oneJob()
  run('lineman', 'startRepair', move(id))
  assign('contractor', {}, UNAWARE)
  withdraw(id, null, UNAWARE)
  finish()
  const seen = repair().version
  run('lineman', 'addRepairPhotos', { ...move(id), photos: [photo(1)] })
  run('tlc', 'verifyRepair', move(id), { seen })

  expect(repair()).toMatchObject({ assigneeId: 'lineman', status: 'done', withdrawnAt: null })
  expect(told('tlc')).toEqual(['overtaken', 'overtaken', 'overtaken'])
})

test('once it is done the due date stands, and once it is verified so do its photos', () => {
  const { causes, finish, id, move, repair, run } = oneJob()
  const first = repair().dueAt
  const postpone = dueAt => run('tlc', 'setDueDate', { dueAt, reason: 'Crop', repairId: id })
  expect(() => postpone(Date.UTC(9000, 0))).toThrow('Choose a date from today to 10 years ahead.')
  postpone(9 * DAY)
  finish()
  postpone(99 * DAY)
  run('tlc', 'verifyRepair', move(id))
  run('lineman', 'addRepairPhotos', { ...move(id), photos: [photo(1)] })

  expect(repair()).toMatchObject({ donePhotoIds: [], dueAt: 9 * DAY, firstDueAt: first })
  expect(causes()).toEqual(['late_photos'])
})

test('late work is accepted with its photos and time, credited to its author and their crew of that day', () => {
  const { assign, finish, id, move, records, repair, rule, run, told } = oneJob()
  rule(context => changeMember(context, 'lineman', { crew: 'Crew 1' }))
  const [seen, { assignedAt }] = [move(id), repair()]
  run('lineman', 'startRepair', seen)
  run('lineman', 'addRepairPhotos', { ...seen, photos: [photo(1)] })
  assign('contractor')
  const workId = finish('lineman', seen, [photo(2)])
  rule(context => changeMember(context, 'lineman', { crew: 'Crew 9' }))
  run('tlc', 'acceptLateWork', { ...move(id), flagIds: [], workId })

  expect(repair()).toMatchObject({
    assignedAt,
    doneAt: records.get('events', `${id}_${workId}`).at,
    doneBy: 'lineman',
    doneCrew: 'Crew 1',
    donePhotoIds: [photo(1).id, photo(2).id],
    flags: null,
    status: 'done'
  })
  expect(told('contractor')).toEqual(['taken'])
})

test('anyone in a crew may start its job, and of two who do, both keep their evidence', () => {
  const { all, assign, causes, finish, id, move, repair, rule, run } = oneJob()
  for (const who of ['lineman', 'contractor']) rule(context => changeMember(context, who, { crew: 'Crew 1' }))
  expect(() => run('contractor', 'startRepair', move(id))).toThrow(refusal('not_assignee'))
  assign('lineman', { crew: 'Crew 1', instructions: 'North gate' })
  const seen = move(id)
  finish('contractor', seen)
  finish('lineman', seen)

  expect(repair()).toMatchObject({ assigneeId: 'contractor', doneBy: 'contractor', instructions: 'North gate' })
  expect(all('events').at(-1)).toMatchObject({ isStale: true, note: 'Fixed by lineman' })
  expect(causes()).toEqual(['late_work'])
})

test('a critical job needs attention after an hour, until it is seen', () => {
  const { id, move, repair, run } = oneJob()
  const causesAfter = ms => attentionOf(repair(), repair().turnAt + ms).map(flag => flag.cause)
  run('lineman', 'noteReceipts', { receipts: [{ ...move(id), openedAt: null }] })
  expect([causesAfter(HOUR - 1), causesAfter(HOUR)]).toEqual([[], ['unseen']])
  run('lineman', 'noteReceipts', { receipts: [{ ...move(id), openedAt: 5500 }] })

  expect(repair()).toMatchObject({ receivedAt: 5000, seenAt: 5500 })
  expect(causesAfter(HOUR)).toEqual([])
})

test('a withdrawn repair is closed and keeps its status, work on it needs attention, and it can come back', () => {
  const { causes, finish, id, repair, rule, run, told, withdraw } = oneJob()
  withdraw(id)
  finish()
  expect([repair().status, isClosed(repair()), isOverdue(repair(), 9 * DAY)]).toEqual(['assigned', true, false])
  expect(causes()).toEqual(['work_on_withdrawn', 'work_on_withdrawn'])
  expect(told('lineman')[0]).toBe('withdrawn')
  rule(context => removeMember(context, 'lineman'))
  run('tlc', 'bringBackRepair', { repairId: id })

  expect(repair()).toMatchObject({ assigneeId: null, status: 'open', withdrawnAt: null })
})

test('a merge gives the worse severity, the earlier date and the holds, and undoing it takes back all but the holds', () => {
  const { hazard, hold, id, repair, run, withdraw } = oneJob()
  const standing = hazard('major')
  const own = repair(standing).dueAt
  hold('outage')
  withdraw(id, standing)
  expect(repair(standing)).toMatchObject({ dueAt: repair().dueAt, firstSeverity: 'major', severity: 'critical' })
  withdraw(standing, id)
  expect(repair(standing).withdrawnAt).toBeNull()
  run('tlc', 'bringBackRepair', { repairId: id })

  expect(repair(standing)).toMatchObject({ dueAt: own, holdReason: 'outage', severity: 'major' })
})

test('a duplicate’s hazard follows the repair that stands', () => {
  const { all, finish, hazard, id, move, run, withdraw } = oneJob()
  const [first, second] = [hazard('major'), hazard('major')]
  const statuses = () => all('hazards').map(each => each.status)
  withdraw(first, second)
  withdraw(second, id)
  expect(statuses()).toEqual(['open', 'open'])
  finish()
  run('tlc', 'verifyRepair', move(id))
  expect(statuses()).toEqual(['resolved', 'resolved'])
  run('tlc', 'bringBackRepair', { repairId: first })

  expect(statuses()).toEqual(['open', 'resolved'])
})

test('a lost edit and a repeated delete are told to their authors, and a deleted asset flags its repair', () => {
  const { all, causes, lineId, poleIds, run } = oneJob()
  run('tlc', 'editLine', { changes: { name: 'Later' }, lineId })
  run('tlc2', 'editLine', { changes: { name: 'Earlier', voltageKv: 69 }, lineId }, { ...UNAWARE, at: 1 })
  for (const who of ['tlc', 'tlc2']) run(who, 'deletePole', { poleId: poleIds[0] })

  expect(all('notices')).toMatchObject([
    { commandType: 'editLine', subjects: [{ field: 'name', id: lineId, value: 'Earlier' }], userId: 'tlc2' },
    { commandType: 'deletePole', subjects: [{ id: poleIds[0] }], userId: 'tlc2' }
  ])
  expect(causes()).toEqual(['asset_deleted'])
})

test.each([
  [{}, []],
  [{ takenAt: 1 }, ['early']],
  [{ lat: PLACE.lat + 0.002 }, ['far']],
  [{ lat: null, lon: null }, ['no_position']],
  [{ contentHash: 'found' }, ['reused']]
])('a repaired photo with %o raises %o', (changes, kinds) => {
  const { all, finish, hazard, records, repair } = oneJob()
  finish('lineman', undefined, [photo(1)])
  const other = { ...repair(hazard('major')), photoIds: ['other'] }
  const taken = { ...records.get('photos', photo(1).id), contentHash: 'own', takenAt: DAY, ...changes }
  records.apply([
    { kind: 'repairs', record: other },
    { kind: 'photos', record: { contentHash: 'found', id: 'other' } },
    { kind: 'photos', record: taken }
  ])

  expect(doubtsAbout({ ...records, all }, repair(), taken).map(doubt => doubt.kind)).toEqual(kinds)
})
