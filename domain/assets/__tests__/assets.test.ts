import fc from 'fast-check'
import { expect, test } from 'vitest'

import { foundCompany, PLACE, refusal } from '../../__tests__/company'
import { LIMITS } from '../../api/limits'
import { parseInput } from '../../sync/commands'
import { polesOfLine } from '../poleRules'

test('pole numbers are unique among live poles, ignoring case and spaces, and can be swapped', () => {
  const { lineId, poleIds, records, run } = foundCompany()
  const add = (number, afterPoleId) =>
    run('tlc', 'addPoles', { afterPoleId, lineId, poles: [{ number, place: PLACE }] })
  const renumber = (...numbers) =>
    run('tlc', 'editPoles', {
      edits: numbers.map((number, index) => ({ changes: { number }, poleId: poleIds[index] }))
    })
  expect(() => add(' 3a ')).toThrow(refusal('duplicate_pole_number'))
  expect(() => renumber('2')).toThrow(refusal('duplicate_pole_number'))
  renumber('2', '1')
  run('tlc', 'deletePole', { poleId: poleIds[2] })
  add('3a', poleIds[0])
  run('tlc', 'movePole', { afterPoleId: null, poleId: poleIds[1] })

  expect(polesOfLine(records, lineId).map(pole => pole.number)).toEqual(['1', '2', '3a'])
})

test('the last writer wins field by field, and an edit made after seeing a value beats it', () => {
  const { lineId, records, run } = foundCompany()
  run('tlc', 'editLine', { changes: { name: 'Later' }, lineId }, { at: 9000 })
  run('tlc2', 'editLine', { changes: { name: 'Earlier', voltageKv: 230 }, lineId }, { at: 8000, seen: 2 })
  expect(records.get('lines', lineId)).toMatchObject({ name: 'Later', voltageKv: 230 })
  run('tlc2', 'editLine', { changes: { name: 'Informed' }, lineId }, { at: 1 })

  expect(records.get('lines', lineId).name).toBe('Informed')
})

test('repairs follow a renamed or moved asset, and outlive a deleted line', () => {
  const { lineId, openRepair, poleIds, records, run } = foundCompany()
  const repairId = openRepair()
  const documentId = run('tlc', 'attachDocument', { lineId, mimeType: 'application/pdf', sizeBytes: 1, title: 'Plan' })
  run('tlc', 'renameDocument', { documentId, title: 'Profile' })
  run('tlc', 'editLine', { changes: { name: 'Valley' }, lineId })
  run('tlc', 'editPoles', { edits: [{ changes: { number: '9', place: { lat: 41, lon: -78 } }, poleId: poleIds[0] }] })
  run('tlc', 'deleteLine', { lineId }, { at: 50 })
  run('tlc', 'deleteDocument', { documentId })

  expect(polesOfLine(records, lineId)).toEqual([])
  expect(records.get('documents', documentId)).toMatchObject({ deletedAt: 50, title: 'Profile' })
  expect(records.get('repairs', repairId)).toMatchObject({ assetLat: 41, assetName: '9', lineName: 'Valley' })
})

test('a deleted substation cannot be edited', () => {
  const { records, run } = foundCompany()
  const substationId = run('tlc', 'createSubstation', { name: 'North', place: PLACE })
  run('tlc', 'editSubstation', { changes: { name: 'South' }, substationId })
  run('tlc', 'deleteSubstation', { substationId })

  expect(() => run('tlc', 'editSubstation', { changes: { name: 'East' }, substationId })).toThrow(refusal('deleted'))
  expect(records.get('substations', substationId).name).toBe('South')
})

test.each([
  ['editLine', { changes: { voltageKv: 1201 }, lineId: 'a' }, '1,200 kV'],
  ['createSubstation', { name: 'A', place: { lat: 91, lon: 0 } }, '-90 and 90'],
  ['createSubstation', { name: 'A', place: { lat: 0, lon: 0 } }, '0, 0'],
  ['addPoles', { lineId: 'a', poles: Array(1001).fill({ number: '1', place: PLACE }) }, '1000 poles'],
  ['attachDocument', { lineId: 'a', mimeType: 'image/png', sizeBytes: LIMITS.documentBytes + 1, title: 'A' }, '25 MB'],
  ['commentOnRepair', { note: 'x'.repeat(5001), repairId: 'a' }, '5000 characters']
])('%s names the limit that was passed (%#)', (type, input, message) => {
  expect(() => parseInput(type, input)).toThrow(message)
})

test('of two offline reorders one stands whole, however their moves arrive', () => {
  const moves = fc.array(fc.record({ after: fc.nat(6), by: fc.constantFrom('tlc', 'tlc2'), pole: fc.nat(5) }), {
    minLength: 1
  })

  function orderAfter(list) {
    const { lineId, records, run } = foundCompany()
    run('tlc', 'addPoles', { lineId, poles: ['5', '6', '7'].map(number => ({ number, place: PLACE })) })
    const poles = polesOfLine(records, lineId)
    const seen = poles[5].version
    for (const { after, by, pole } of list.filter(each => each.after !== each.pole)) {
      try {
        run(by, 'movePole', { afterPoleId: poles[after]?.id ?? null, poleId: poles[pole].id }, { seen })
      } catch (error) {
        expect(error).toEqual(refusal('conflict'))
      }
    }

    return polesOfLine(records, lineId).map(pole => pole.number)
  }

  fc.assert(
    fc.property(moves, list => {
      const chosen = ['tlc', 'tlc2'].map(author => orderAfter(list.filter(move => move.by === author)))
      expect(chosen).toContainEqual(orderAfter(list))
    }),
    { seed: 1 }
  )
})

test('a revision deletes, renumbers, adds and reorders at once, or not at all', () => {
  const { lineId, openRepair, poleIds, records, run } = foundCompany()
  const repairId = openRepair()
  const revise = number =>
    run('tlc', 'revisePoles', {
      deletedIds: [poleIds[1]],
      edits: [{ changes: { number: '2' }, poleId: poleIds[0] }],
      lineId,
      runs: [{ afterPoleId: poleIds[2], poles: [{ number, place: PLACE }, { id: poleIds[0] }] }]
    })
  expect(() => revise('3a')).toThrow(refusal('duplicate_pole_number'))
  revise('1')

  expect(polesOfLine(records, lineId).map(pole => pole.number)).toEqual(['3A', '1', '2'])
  expect(records.get('repairs', repairId)).toMatchObject({ assetId: poleIds[0], assetName: '2' })
})
