import { distanceM, type Point } from '@pli/domain/location/geo'

import { createRandom, type Random } from './random'

export type Site = Point & { name: string }
export type Corridor = { end: Site; name: string; poles: Point[]; start: Site; voltageKv: number }
export type Territory = { lines: Corridor[]; substations: Site[] }

const PLACES = ['Ridge', 'Valley', 'Mill Creek', 'Quarry', 'Lakeside', 'Orchard', 'Summit', 'Ferry', 'Cedar', 'Prairie']
const VOLTAGES = [69, 115, 138, 230, 345]
const SAMPLE_SPAN_M = 240
const ANGLE_POLES = 3

function pointBetween(from: Point, to: Point, share: number): Point {
  const at = (start: number, end: number) => Number((start + (end - start) * share).toFixed(6))

  return { lat: at(from.lat, to.lat), lon: at(from.lon, to.lon) }
}

/** Poles on straight runs between a few angles, as lines are built. */
function layCorridor(random: Random, start: Site, end: Site, voltageKv: number, poleCount: number): Corridor {
  const runs = ANGLE_POLES + 1
  const corners = Array.from({ length: runs + 1 }, (_, index) => {
    const { lat, lon } = pointBetween(start, end, index / runs)
    const swerve = index % runs === 0 ? 0 : random.between(-0.07, 0.07)

    return { lat: lat + swerve * (end.lon - start.lon), lon: lon - swerve * (end.lat - start.lat) }
  })
  const poles = Array.from({ length: poleCount }, (_, index) => {
    const along = ((index + 1) / (poleCount + 1)) * runs

    return pointBetween(corners[Math.floor(along)]!, corners[Math.floor(along) + 1]!, along % 1)
  })

  return { end, name: `${start.name}–${end.name}`.replaceAll(' Substation', ''), poles, start, voltageKv }
}

/** An invented grid in farm country, about 20 km across. It is the same on every run. */
export function sampleTerritory(): Territory {
  const random = createRandom(1)
  const substations = [
    { lat: 40.942, lon: -77.668 },
    { lat: 40.868, lon: -77.585 },
    { lat: 40.931, lon: -77.512 },
    { lat: 40.853, lon: -77.703 },
    { lat: 40.816, lon: -77.528 }
  ].map((place, index) => ({ ...place, name: `${PLACES[index]} Substation` }))
  const circuits = [
    [0, 1, 138],
    [1, 2, 138],
    [0, 2, 230],
    [3, 1, 69],
    [1, 4, 69],
    [3, 0, 115]
  ] as const
  const lines = circuits.map(([from, to, voltageKv]) => {
    const [start, end] = [substations[from]!, substations[to]!]

    return layCorridor(random, start, end, voltageKv, Math.round(distanceM(start, end) / SAMPLE_SPAN_M))
  })

  return { lines, substations }
}

/** Substations on a rough lattice, each joined to its neighbours to the west and south. */
export function latticeTerritory(random: Random, lineCount: number, polesPerLine: number): Territory {
  const side = Math.ceil(Math.sqrt(lineCount / 2)) + 1
  const sites = Array.from({ length: side * side }, (_, index) => ({
    lat: Number((37 + Math.floor(index / side) * 0.45 + random.between(-0.1, 0.1)).toFixed(6)),
    lon: Number((-98 + (index % side) * 0.6 + random.between(-0.1, 0.1)).toFixed(6)),
    name: `${PLACES[index % PLACES.length]} ${Math.floor(index / PLACES.length) + 1} Substation`
  }))
  const lines = sites
    .flatMap((end, index) =>
      [index % side ? sites[index - 1] : undefined, sites[index - side]].map(start => ({ end, start }))
    )
    .flatMap(({ end, start }) => (start ? [layCorridor(random, start, end, random.pick(VOLTAGES), polesPerLine)] : []))
    .slice(0, lineCount)

  return { lines, substations: [...new Set(lines.flatMap(line => [line.start, line.end]))] }
}
