import { twoLines } from '@modules/assets/__tests__/twoLines'

import { findAssets } from '../useCases/findAssets'

const ON_RIDGE = ['ridge 3-12', 'ridge 12-3', 'ridge 114', 'ridge 17', 'ridge 14', 'ridge 007']

// From here, the last pole of each line is the nearest.
const from = { lat: 40, lon: 11 }

it.each([
  ['138', ['ridge'], ['mill 138', ...ON_RIDGE]],
  ['69kV', ['mill'], ['mill 138', 'mill 14', 'mill 1']],
  ['13', [], ['mill 138']],
  ['pole 138', [], ['mill 138']],
  ['pole 7', [], ['ridge 007', 'ridge 17']],
  ['ridge-valley', ['ridge'], ON_RIDGE],
  ['ridge #14', [], ['ridge 14', 'ridge 114']],
  ['12-3', [], ['ridge 12-3']]
])('finds the lines and poles for "%s"', (text, lineIds, poleIds) => {
  const { lines, sites } = findAssets(twoLines(), { from, inspectorId: null, text })

  expect(lines.map(line => line.id)).toEqual(lineIds)
  expect(sites.map(site => site.id)).toEqual(poleIds)
})
