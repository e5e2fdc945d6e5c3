import { recordsInMemory } from '@database/__tests__/recordsInMemory'

import { DEFAULT_FILTER } from '../query/filter'
import { openRepairQuery } from '../query/repairQuery'

const viewer = { crew: null, id: 'me', now: 0, role: 'tlc' }
const line = (id, name) => ({ endSubstationId: `${id} end`, id, name, startSubstationId: `${id} start` })
const repair = (id, assetType, lineId) => ({ assetId: id, assetType, id, lineId, status: 'open' })

it('keeps the order along the lines as repairs, poles and lines change', () => {
  const { pull, records } = recordsInMemory({
    lines: [line('a', 'Line 9'), line('b', 'Line 10')],
    poles: [
      { id: 'first', position: 'a1' },
      { id: 'second', position: 'a2' }
    ],
    repairs: [repair('b', 'line', 'b'), repair('a end', 'substation', null), repair('a start', 'substation', null)]
  })
  const read = openRepairQuery(records, { filter: { ...DEFAULT_FILTER, sort: 'line' }, position: null, viewer })
  const ids = () => read().repairs.map(each => each.id)

  expect(ids()).toEqual(['a start', 'a end', 'b'])
  pull({
    repairs: [
      repair('purged', 'pole', 'a'),
      repair('second', 'pole', 'a'),
      repair('first', 'pole', 'a'),
      repair('a', 'line', 'a')
    ]
  })
  expect(ids()).toEqual(['a', 'a start', 'first', 'second', 'purged', 'a end', 'b'])
  pull({ poles: [{ id: 'first', position: 'a3' }] })
  expect(ids()).toEqual(['a', 'a start', 'second', 'first', 'purged', 'a end', 'b'])
  pull({ lines: [line('b', 'Line 8')], repairs: [{ ...repair('a', 'line', 'a'), status: 'done' }] })
  expect(ids()).toEqual(['b', 'a start', 'second', 'first', 'purged', 'a end'])
  expect(read().counts).toMatchObject({ assign: 6, verify: 1 })
})
