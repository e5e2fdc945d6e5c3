import { expect, test } from 'vitest'

import { foundCompany, photo, PLACE } from '../../__tests__/company'
import { assetRefOf } from '../../assets/assetRef'
import { HOUR } from '../../time'
import { conditionOf, ratingOf } from '../condition'

const HAZARD = { description: '', photos: [], severity: 'critical', type: 'washout' }

function inspectedPole() {
  const company = foundCompany()
  const { all, inspection, poleIds, records, run } = company
  const patch = (kind, changes) => records.apply(all(kind).map(each => ({ kind, record: { ...each, ...changes } })))

  return {
    ...company,
    condition: () => conditionOf(records, poleIds[0]),
    inspect: (ratings, hazards = []) => run('inspector', 'submitInspection', { ...inspection(ratings), hazards }),
    patch
  }
}

test('a pole is OK only while its last inspection found it so', () => {
  const { condition, inspect } = inspectedPole()
  expect(condition()).toBe('uninspected')
  inspect({})
  expect(condition()).toBe('ok')
  inspect({ hardware: 'minor' })
  expect(condition()).toBe('minor')
  inspect({})
  expect(condition()).toBe('ok')
})

test.each([{ status: 'verified' }, { withdrawnAt: 1 }])('a repair closed by %o does not make its pole OK', closing => {
  const { condition, inspect, patch } = inspectedPole()
  inspect({ crossarm: 'critical' })
  expect(condition()).toBe('critical')
  patch('repairs', closing)
  expect(condition()).toBe('closed')

  inspect({ crossarm: 'major', hardware: 'minor' })
  patch('repairs', closing)
  expect(condition()).toBe('minor')
  patch('inspections', { hasMinorFinding: null })
  expect(condition()).toBe('minor')
})

test('an inspection is as bad as its worst hazard, also one that the first release saved', () => {
  const { all, inspect, patch, records } = inspectedPole()
  inspect({}, [HAZARD])
  expect(all('inspections')).toMatchObject([{ worst: 'critical' }])

  patch('inspections', { worst: 'ok' })
  expect(ratingOf(records, all('inspections')[0])).toBe('critical')
})

test('a hazard keeps who resolved it first, and the second is told', () => {
  const { all, inspect, run } = inspectedPole()
  const hazardId = `${inspect({}, [{ ...HAZARD, severity: 'minor' }])}-h0`
  run('inspector', 'resolveHazard', { hazardId }, { at: HOUR })
  run('tlc', 'resolveHazard', { hazardId })

  expect(all('notices')).toMatchObject([{ cause: 'overtaken', userId: 'tlc' }])
  expect(all('hazards')).toMatchObject([{ resolvedAt: HOUR, resolvedBy: 'inspector' }])
})

test('a hazard raised in a line’s inspection lies where it was found', () => {
  const { all, lineId, records, run } = inspectedPole()
  const findings = ['conductor', 'clearance', 'right_of_way'].map(item => ({
    item,
    note: '',
    photos: [],
    rating: 'ok'
  }))
  const [asset, position] = [assetRefOf(records, 'line', lineId), { ...PLACE, accuracyM: 5, at: 0 }]
  run('inspector', 'submitInspection', { asset, findings, hazards: [HAZARD], position, startedAt: 0 })

  expect(all('repairs')).toMatchObject([{ foundLat: PLACE.lat, foundLon: PLACE.lon }])
})

test('only a photo timed by the device’s clock is corrected for that clock', () => {
  const { all, inspection, run } = inspectedPole()
  const photos = [{ ...photo(1), isDeviceTime: true }, photo(2)]
  const clock = { at: 3 * HOUR, clockOffset: 2 * HOUR }
  run('inspector', 'reportHazard', { ...HAZARD, assets: [inspection().asset], photos }, clock)

  expect(all('photos')).toMatchObject([{ takenAt: 2 * HOUR + 1 }, { takenAt: 1 }])
})
