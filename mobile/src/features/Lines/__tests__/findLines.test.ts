import { twoLines } from '@modules/assets/__tests__/twoLines'
import { matching } from '@utils/matching'

import { findLines } from '../useCases/findLines'

it.each([
  ['', ['ridge', 'mill']],
  ['138', ['ridge']],
  ['69kV', ['mill']],
  ['valley-ridge', ['ridge']],
  ['mill #7', ['mill']],
  ['pole 7', ['ridge']],
  ['ridge #14', ['ridge']],
  ['ridge #15', []]
])('finds the lines for "%s"', (search, ids) => {
  const records = twoLines()

  expect(findLines(records, records.all('lines'), search).map(line => line.id)).toEqual(ids)
})

it('finds "pole 7" among the poles of a picker', () => {
  expect(matching(['After pole 007', 'After pole 8'], 'pole 7', name => name)).toEqual(['After pole 007'])
})
