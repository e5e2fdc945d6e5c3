import { featureFilter } from '@maplibre/maplibre-gl-style-spec'

import { tileLayers } from '../baseStyle'

test.each([
  [{ highway: 'primary', railway: 'abandoned' }, ['roads-edges', 'roads']],
  [{}, ['roads-edges', 'roads']],
  [{ kind: 'path' }, ['roads-tracks']],
  [{ kind: 'rail' }, []],
  [{ class: 'ferry' }, []],
  [{ railway: 'rail' }, []]
])("a tile's line tagged %j is drawn by %j", (properties, ids) => {
  const draws = ({ filter }) => featureFilter(filter, 'filter').filter({ zoom: 14 }, { properties, type: 2 })
  const layers = tileLayers({ layers: ['roads'], type: 'vector' })

  expect(layers.filter(draws).map(layer => layer.id)).toEqual(ids)
})
