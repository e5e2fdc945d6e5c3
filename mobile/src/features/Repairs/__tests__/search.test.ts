import { twoLines } from '@modules/assets/__tests__/twoLines'

import { criteriaOf } from '../query/criteria'
import { DEFAULT_FILTER } from '../query/filter'

const ON_RIDGE = ['ridge 007', 'ridge 14', 'ridge 17', 'ridge 114', 'ridge 12-3', 'ridge 3-12']

it.each([
  ['138', [...ON_RIDGE, 'mill 138']],
  ['69kV', ['mill 1', 'mill 14', 'mill 138']],
  ['69 kV 14', ['mill 14']],
  ['13', []],
  ['pole 138', ['mill 138']],
  ['pole 7', ['ridge 007']],
  ['Pole #007', ['ridge 007']],
  ['pole 014', ['ridge 14', 'mill 14']],
  ['ridge-valley', ON_RIDGE],
  ['ridge #14', ['ridge 14']],
  ['12-3', ['ridge 12-3']],
  ['R-501', ['ridge 14']],
  ['#501', ['ridge 14']]
])('finds the repairs for "%s"', (search, ids) => {
  const records = twoLines()
  const tests = criteriaOf(records, { ...DEFAULT_FILTER, search }, 0, null)
  const found = records.all('repairs').filter(repair => tests.every(test => test(repair)))

  expect(found.map(repair => repair.id)).toEqual(ids)
})
