import { expect, test } from 'vitest'

import { foundCompany, photo, refusal } from '../../__tests__/company'
import { changeMember, removeMember } from '../../members/membership'

function assignedRepair() {
  const company = foundCompany()
  const repairId = company.openRepair()
  const move = () => company.move(repairId)
  const assign = (assigneeId, seenMove = move(), actor = 'tlc', overrides = {}) =>
    company.run(actor, 'assignRepairs', { assigneeId, moves: [seenMove] }, overrides)
  const finish = (seenMove = move(), note = 'Fixed') => {
    company.run('lineman', 'startRepair', seenMove)
    company.run('lineman', 'completeRepair', { ...seenMove, note, photos: [] })
  }
  assign('lineman')

  return { ...company, assign, finish, move, repair: () => company.records.get('repairs', repairId), repairId }
}

test('only the assignee moves a repair, one stage at a time, and done needs evidence', () => {
  const { assign, finish, move, repair, run } = assignedRepair()
  expect(() => assign('inspector')).toThrow(refusal('not_assignable'))
  expect(() => run('contractor', 'startRepair', move())).toThrow(refusal('not_assignee'))
  expect(() => run('lineman', 'completeRepair', { ...move(), note: 'x', photos: [] })).toThrow(refusal('illegal_move'))
  expect(() => run('tlc', 'verifyRepair', move())).toThrow(refusal('illegal_move'))
  expect(() => finish(move(), '  ')).toThrow(refusal('evidence_required'))
  run('lineman', 'addRepairPhotos', { ...move(), photos: [photo(1)] })
  finish(move(), '')

  expect(repair()).toMatchObject({ donePhotoIds: [photo(1).id], status: 'done' })
})

test('work sent back needs fresh evidence, and nobody verifies an attempt unseen', () => {
  const { finish, move, repair, run } = assignedRepair()
  finish()
  const firstAttempt = move()
  run('tlc', 'sendBackRepair', { ...move(), reason: 'Wrong arm' })
  expect(repair()).toMatchObject({ doneNote: null, sentBackReason: 'Wrong arm', status: 'assigned' })
  finish()
  run('tlc2', 'verifyRepair', firstAttempt)

  expect(repair().status).toBe('done')
})

test('work finished offline after a reassignment is kept and flagged until a coordinator has seen it', () => {
  const { all, assign, finish, move, repair, repairId, run } = assignedRepair()
  const seenOffline = move()
  assign('contractor')
  finish(seenOffline)
  expect(all('events').at(-1)).toMatchObject({ isStale: true, note: 'Fixed', type: 'done' })
  run('tlc', 'reviewLateEvidence', { repairId }, { seen: 1 })
  expect(repair()).toMatchObject({ assigneeId: 'contractor', hasLateEvidence: true, status: 'assigned' })
  run('tlc', 'reviewLateEvidence', { repairId })

  expect(repair().hasLateEvidence).toBe(false)
})

test.each([
  [1, 'lineman'],
  [1e6, 'contractor']
])('of two coordinators assigning at once, the later wins (%i)', (at, winner) => {
  const { assign, repair, repairId } = assignedRepair()
  assign('contractor', { repairId, turnId: null }, 'tlc2', { at })

  expect(repair().assigneeId).toBe(winner)
})

test('holds, due dates and comments go on the timeline and leave the status alone', () => {
  const { all, move, repair, repairId, run } = assignedRepair()
  run('lineman', 'holdRepair', { ...move(), holdReason: 'parts', note: '' })
  run('tlc', 'setDueDate', { dueAt: 5, reason: 'Outage booked', repairId })
  run('tlc2', 'setDueDate', { dueAt: 6, reason: 'Earlier and unseen', repairId }, { at: 1, seen: 0 })
  run('contractor', 'commentOnRepair', { note: 'We have one', repairId })

  expect(repair()).toMatchObject({ dueAt: 5, holdReason: 'parts', status: 'assigned' })
  expect(all('events').map(event => event.type)).toEqual([
    'assigned',
    'held',
    'due_changed',
    'due_changed',
    'commented'
  ])
})

test.each([
  ['removed', context => removeMember(context, 'lineman')],
  ['made an inspector', context => changeMember(context, 'lineman', { role: 'inspector' })]
])('a repair reopens when its assignee is %s', (_, change) => {
  const { repair, rule } = assignedRepair()
  rule(change)

  expect(repair()).toMatchObject({ assigneeId: null, status: 'open' })
})

test('the last coordinator can be neither removed nor demoted', () => {
  const { rule } = foundCompany()
  rule(context => removeMember(context, 'tlc2'))

  expect(() => rule(context => removeMember(context, 'tlc'))).toThrow(refusal('last_tlc'))
  expect(() => rule(context => changeMember(context, 'tlc', { role: 'lineman' }))).toThrow(refusal('last_tlc'))
})
