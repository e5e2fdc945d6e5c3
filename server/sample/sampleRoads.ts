import { toLonLat } from '@pli/domain/api/roads'
import { distanceM, nearestOf, type Point } from '@pli/domain/location/geo'
import type { Feature, FeatureCollection } from 'geojson'

import { createRandom, type Random } from './random'
import { sampleTerritory } from './territory'

type Road = { points: Point[]; tags: Record<string, string> }

const CORNER = { lat: 40.775, lon: -77.765 }
const BLOCK = { lat: 0.017, lon: 0.024 }
const [ROWS, COLUMNS] = [13, 14]
const EAST_WEST = [
  'Hollow',
  'Sawmill',
  'Church',
  'Valley',
  'Creek',
  'Dairy',
  'Mill',
  'Orchard',
  'Spring',
  'Furnace',
  'Ridge',
  'Summit',
  'Laurel'
]
const NORTH_SOUTH = [
  'Beech',
  'Kiln',
  'Quarry',
  'School',
  'Elm',
  'Station',
  'Tannery',
  'Market',
  'Fox',
  'Cider',
  'Lake',
  'Ferry',
  'Hemlock',
  'Pond'
]
const POLES_PER_TRACK = 6

/** Splits each stretch a little off its middle, again and again, which makes it wind as a country road does. */
function wind(random: Random, from: Point, to: Point, depth: number, sway: number): Point[] {
  if (depth === 0) return [to]
  const swerve = random.between(-sway, sway)
  const middle = {
    lat: (from.lat + to.lat) / 2 + swerve * (to.lon - from.lon),
    lon: (from.lon + to.lon) / 2 - swerve * (to.lat - from.lat)
  }

  return [...wind(random, from, middle, depth - 1, sway * 0.6), ...wind(random, middle, to, depth - 1, sway * 0.6)]
}

function publicRoads(random: Random): Road[] {
  const junctions = Array.from({ length: ROWS }, (_, row) =>
    Array.from({ length: COLUMNS }, (__, column) => ({
      lat: CORNER.lat + (row + column * 0.08 + random.between(-0.25, 0.25)) * BLOCK.lat,
      lon: CORNER.lon + (column + random.between(-0.3, 0.3)) * BLOCK.lon
    }))
  )

  function lay(stops: Point[], highway: string, name: string, gapShare: number): Road[] {
    return stops.slice(1).flatMap((to, index) => {
      const from = stops[index]!
      const points = [from, ...wind(random, from, to, 4, highway === 'unclassified' ? 0.16 : 0.07)]

      return random.between(0, 1) < gapShare ? [] : [{ points, tags: { highway, name } }]
    })
  }

  return [
    ...junctions.flatMap((stops, row) =>
      lay(stops, row % 4 === 2 ? 'primary' : 'unclassified', `${EAST_WEST[row]} Road`, 0)
    ),
    ...NORTH_SOUTH.flatMap((name, column) => {
      const stops = junctions.map(row => row[column]!)

      return column % 5 === 2
        ? lay(stops, 'secondary', `${name} Pike`, 0)
        : lay(stops, 'unclassified', `${name} Lane`, 0.4)
    })
  ]
}

/** Country roads over the sample territory, with a drive to each substation and tracks that stop short of the lines. */
export function sampleRoads(): FeatureCollection & { attribution: string } {
  const random = createRandom(2)
  const { lines, substations } = sampleTerritory()
  const roads = publicRoads(random)
  const turnings = roads.flatMap(road => road.points)

  function spurTo(place: Point, shortByM: number, highway: string): Road[] {
    const from = nearestOf(place, turnings)!
    const share = 1 - shortByM / distanceM(from, place)
    const to = { lat: from.lat + (place.lat - from.lat) * share, lon: from.lon + (place.lon - from.lon) * share }

    return share > 0.5 ? [{ points: [from, ...wind(random, from, to, 3, 0.15)], tags: { highway } }] : []
  }

  const spurs = [
    ...substations.flatMap(site => spurTo(site, 10, 'service')),
    ...lines.flatMap(line =>
      line.poles.flatMap((pole, index) => (index % POLES_PER_TRACK ? [] : spurTo(pole, 60, 'track')))
    )
  ]
  const features = [...roads, ...spurs].map(({ points, tags }): Feature => ({
    geometry: { coordinates: points.map(toLonLat), type: 'LineString' },
    properties: tags,
    type: 'Feature'
  }))

  return { attribution: 'Invented sample roads', features, type: 'FeatureCollection' }
}
