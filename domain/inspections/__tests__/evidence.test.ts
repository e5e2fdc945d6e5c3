import { expect, test } from 'vitest'

import { foundCompany, photo, refusal } from '../../__tests__/company'
import { assetRefOf } from '../../assets/assetRef'
import { changeMember } from '../../members/membership'
import { DAY } from '../../time'

const HAZARD = { description: 'Trees', photos: [photo(1)], severity: 'major', type: 'vegetation' }

test('major and critical findings open repairs, due as the company has set', () => {
  const { all, inspection, run } = foundCompany()
  run('tlc', 'setDueDays', { majorDays: 10 })
  run('inspector', 'submitInspection', inspection({ crossarm: 'critical', grounding: 'minor', hardware: 'major' }), {
    at: 0
  })

  expect(all('inspections')).toMatchObject([{ worst: 'critical' }])
  expect(all('repairs')).toMatchObject([
    { dueAt: DAY, item: 'crossarm', status: 'open' },
    { dueAt: 10 * DAY, item: 'hardware', status: 'open' }
  ])
})

test('an inspection needs every item, and at most ten photos on each', () => {
  const { inspection, run } = foundCompany()
  const [first, ...rest] = inspection().findings
  const submit = findings => () => run('inspector', 'submitInspection', { ...inspection(), findings })

  expect(submit(rest)).toThrow('Rate every item')
  expect(submit([{ ...first, photos: Array.from({ length: 11 }, (_, index) => photo(index)) }, ...rest])).toThrow(
    '10 photos'
  )
})

test('evidence is kept for a purged pole, with 0,0 as no position and NUL dropped', () => {
  const { all, inspection, run } = foundCompany()
  const nowhere = { lat: 0, lon: 0 }
  const hazards = [{ ...HAZARD, description: 'a\0b', photos: [{ ...photo(1), place: nowhere }] }]
  const asset = { ...inspection().asset, assetId: 'gone', assetName: '77' }
  const id = run('inspector', 'submitInspection', {
    ...inspection(),
    asset,
    hazards,
    position: { ...nowhere, accuracyM: 5, at: 0 }
  })

  expect(all('inspections')).toMatchObject([{ accuracyM: null, assetName: '77', lat: null }])
  expect(all('hazards')).toMatchObject([{ description: 'ab', inspectionId: id }])
  expect(all('photos')).toMatchObject([{ lat: null, lon: null }])
})

test('evidence counts if its author held the right when making it', () => {
  const { all, inspection, rule, run } = foundCompany()
  rule(context => changeMember(context, 'inspector', { role: 'lineman' }))
  run('inspector', 'submitInspection', inspection(), { at: 1, seen: 0 })

  expect(() => run('inspector', 'submitInspection', inspection(), { at: 1 })).toThrow(refusal('forbidden'))
  expect(() => run('inspector', 'submitInspection', inspection())).toThrow(refusal('forbidden'))
  expect(all('inspections')).toHaveLength(1)
})

test('a bulk hazard takes up to 50 lines, which share one group and one photo', () => {
  const { addLine, all, records, run } = foundCompany()
  const assets = Array.from({ length: 51 }, (_, index) => assetRefOf(records, 'line', addLine(`Line ${index}`)))
  expect(() => run('inspector', 'reportHazard', { ...HAZARD, assets })).toThrow('50 lines')
  const id = run('inspector', 'reportHazard', { ...HAZARD, assets: assets.slice(1) })

  expect([...all('hazards'), ...all('repairs')].map(each => each.bulkGroupId)).toEqual(Array(100).fill(id))
  expect(all('photos')).toHaveLength(1)
})

test('a minor hazard is resolved by hand, and a major one only by verifying its repair', () => {
  const { all, inspection, move, records, run } = foundCompany()
  const report = severity =>
    `${run('inspector', 'reportHazard', { ...HAZARD, assets: [inspection().asset], severity })}-h0`
  const [minor, major] = [report('minor'), report('major')]
  run('inspector', 'resolveHazard', { hazardId: minor })
  expect(() => run('tlc', 'resolveHazard', { hazardId: major })).toThrow(refusal('illegal_move'))
  const [{ id }] = all('repairs')
  run('tlc', 'assignRepairs', { assigneeId: 'lineman', moves: [move(id)] })
  run('lineman', 'startRepair', move(id))
  run('lineman', 'completeRepair', { ...move(id), note: 'Cut', photos: [] })
  expect(records.get('hazards', major).status).toBe('open')
  run('tlc', 'verifyRepair', move(id))

  expect(all('hazards')).toMatchObject([{ status: 'resolved' }, { status: 'resolved' }])
})
