import { recordsInMemory } from '@database/__tests__/recordsInMemory'
import { assetRefOf } from '@pli/domain/assets/assetRef'
import { DAY } from '@pli/domain/time'
import { startRepairCompany } from '@rig'

import { DEFAULT_FILTER, filterFromParams, filterToParams } from '../query/filter'
import { openRepairQuery } from '../query/repairQuery'
import { spotsOf } from '../query/spots'
import { likenessOf, workNearby } from '../utils/relatedWork'

function ask(server, filter = {}, { as = server.members.tlc, position = null } = {}) {
  const kinds = ['lines', 'members', 'poles', 'repairs', 'substations']
  const { pull, records } = recordsInMemory(Object.fromEntries(kinds.map(kind => [kind, server.records.all(kind)])))
  const all = jest.spyOn(records, 'all')
  const viewer = { ...as, now: Date.now() }
  const read = openRepairQuery(records, {
    filter: { ...DEFAULT_FILTER, queue: 'history', ...filter },
    position,
    viewer
  })

  return {
    all,
    announce: id => pull({ repairs: [server.get(id)] }),
    poles: () => read().repairs.map(repair => repair.assetName),
    read
  }
}

it('counts each queue of the role, and the red badges', () => {
  const server = startRepairCompany()
  server.report('1', { madeAt: Date.now() - 2 * DAY, severity: 'critical' })
  server.assign(server.report('2'))
  server.finish(server.report('3'))
  server.close(server.report('4'))

  expect(ask(server).read().counts).toEqual({
    alerts: 1,
    all: 3,
    assign: 1,
    attention: 0,
    closed: 1,
    field: 1,
    history: 4,
    overdue: 1,
    verify: 1,
    withdrawn: 0
  })
  expect(ask(server, { queue: 'verify' }, { as: server.members.lineman }).poles()).toEqual(['2', '3'])
})

it('pins a whole line’s repair at the nearest pole, together with that pole’s own', () => {
  const server = startRepairCompany()
  server.report('4')
  server.report('1', { assets: [assetRefOf(server.records, 'line', server.lineId)], severity: 'critical' })
  const spotsFrom = position =>
    spotsOf(server.records, server.records.all('repairs'), position).map(spot => [
      spot.lat,
      spot.rating,
      spot.repairs.length
    ])

  expect(spotsFrom({ lat: 51, lon: 11 })).toEqual([[50.009, 'critical', 2]])
  expect(spotsFrom(null)).toEqual([
    [50.009, 'major', 1],
    [50, 'critical', 1]
  ])
})

it.each([
  ['41', ['41', '041A']],
  ['POLE 41', ['41', '041A']],
  ['r-2', ['141']],
  ['cote-nord érodé', ['410']],
  ['(', []]
])('searches for %s', (search, poles) => {
  const numbers = ['41', '141', '410', '041A']
  const server = startRepairCompany(numbers)
  for (const number of numbers) server.report(number, { description: number === '410' ? 'Erode' : '' })

  expect(ask(server, { search, sort: 'line' }).poles()).toEqual(poles)
})

it('sorts four ways, and filters by distance only with a position', () => {
  const server = startRepairCompany()
  server.report('3', { madeAt: Date.now() - 3 * DAY })
  server.report('1', { madeAt: Date.now() - 2 * DAY })
  server.report('2', { madeAt: Date.now() - DAY, severity: 'critical' })
  const here = { position: { lat: 50.006, lon: 11 } }

  expect(ask(server).poles()).toEqual(['2', '3', '1'])
  expect(ask(server, { sort: 'oldest' }).poles()).toEqual(['3', '1', '2'])
  expect(ask(server, { sort: 'line' }).poles()).toEqual(['1', '2', '3'])
  expect(ask(server, { sort: 'nearest' }, here).poles()).toEqual(['3', '2', '1'])
  expect(ask(server, { withinM: 400 }, here).poles()).toEqual(['2', '3'])
  expect(ask(server, { withinM: 400 }).poles()).toHaveLength(3)
})

it.each([
  ['number', ['3', '1', '2']],
  ['severity', ['2', '3', '1']],
  ['finding', ['1', '2', '3']],
  ['status', ['1', '2', '3']],
  ['assignee', ['2', '3', '1']],
  ['due', ['2', '3', '1']]
])('sorts by %s, both ways', (sort, poles) => {
  const server = startRepairCompany()
  server.finish(server.report('3', { madeAt: Date.now() - DAY }))
  server.report('1', { type: 'encroachment' })
  server.assign(server.report('2', { severity: 'critical', type: 'vegetation' }), server.members.contractor)

  expect(ask(server, { sort }).poles()).toEqual(poles)
  expect(ask(server, { isReversed: true, sort }).poles()).toEqual([...poles].reverse())
})

it('lists a substation’s repair under the line that ends there', () => {
  const server = startRepairCompany()
  server.put('lines', { ...server.records.get('lines', server.lineId), endSubstationId: 'north' })
  for (const site of ['north', 'south']) {
    server.put('repairs', {
      ...server.get(server.report('1')),
      assetId: site,
      assetName: site,
      assetType: 'substation',
      lineId: null
    })
  }
  server.report('4')

  expect(ask(server, { lines: [server.lineId], sort: 'line' }).poles()).toEqual(['4', 'north'])
})

it('takes in a changed repair without reading the rest, and agrees with a fresh answer', () => {
  const server = startRepairCompany()
  const ids = ['1', '2', '3'].map(number => server.report(number))
  const live = ask(server, { queue: 'all' })
  live.read()
  live.all.mockClear()

  for (const change of [
    () => server.finish(ids[0]),
    () => server.close(ids[1]),
    () => server.report('4', { severity: 'critical' })
  ]) {
    live.announce(change())
    expect(live.read()).toEqual(ask(server, { queue: 'all' }).read())
  }
  expect(live.all).not.toHaveBeenCalled()
})

it('carries a filter through the address, and drops what it cannot use', () => {
  const filter = {
    ...DEFAULT_FILTER,
    age: 'week',
    crews: ['North, nights', '2'],
    due: '2031-05-04',
    holds: ['outage'],
    isReversed: true,
    lines: ['a', 'b'],
    queue: 'verify',
    search: 'a,b',
    withinM: 5000
  }

  expect(filterFromParams(filterToParams(filter))).toEqual(filter)
  expect(
    filterFromParams({ due: '2031-02-30', hold: 'x', queue: 'constructor', sort: 'x', status: 'lost', within: '-1' })
  ).toEqual(DEFAULT_FILTER)
})

it('tells a repeat from a defect that came back, and finds work nearby', () => {
  const server = startRepairCompany()
  const closed = server.get(server.close(server.report('1')))
  jest.setSystemTime(Date.now() + DAY)
  const [back, again] = [1, 2].map(() => server.get(server.report('1')))
  const other = server.get(server.report('1', { type: 'vegetation' }))
  server.report('2')
  server.report('4')

  expect([closed, again, other].map(each => likenessOf(back, each))).toEqual(['recurrence', 'repeat', null])
  expect(workNearby(server.records, back).map(near => near.repair.assetName)).toEqual(['2'])
})
