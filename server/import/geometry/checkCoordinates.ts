import type { Point } from '@pli/domain/location/geo'

import { cellsOf } from '../chooseColumns'
import { parseCoordinate } from '../parseCoordinate'
import { quote, type Table } from '../table'
import { isInhabitable } from './land'

// What is wrong with the coordinate columns as a whole, which would otherwise show as one bad row after another, or not
// show at all.

type Pair = readonly [lat: string, lon: string]
type Headers = { lat: string; lon: string }

const SAMPLE_ROWS = 500
/** Looking a place up on the outline of the world takes some milliseconds. */
const SAMPLE_PLACES = 5

/** Up to so many rows' coordinates, from all over the file. */
function samplePairs(table: Table, { lat, lon }: Headers, count: number): Pair[] {
  const rows = table.rows.filter(row => !row.fault)
  const step = Math.ceil(rows.length / count)
  const sample = { ...table, rows: rows.filter((_, index) => index % step === 0) }
  const lons = cellsOf(sample, lon)

  return cellsOf(sample, lat).map((text, index) => [text, lons[index]!])
}

/** The first pair that passes, if most do. */
function most(pairs: readonly Pair[], test: (pair: Pair) => boolean): Pair | undefined {
  const found = pairs.filter(test)

  return found.length > pairs.length / 2 ? found[0] : undefined
}

function placeOf(lat: string, lon: string): Point {
  return { lat: parseCoordinate(lat, 'lat'), lon: parseCoordinate(lon, 'lon') }
}

export function checkProjection(table: Table, headers: Headers): string | undefined {
  const projected = most(samplePairs(table, headers, SAMPLE_ROWS), pair =>
    Object.values(placeOf(...pair)).some(degrees => Math.abs(degrees) > 360)
  )

  return (
    projected &&
    `${quote(headers.lon)} and ${quote(headers.lat)} hold values such as ${quote(projected[1])} and ${quote(projected[0])}, which are not degrees. ` +
      'They look like projected coordinates, in metres or feet. Export the file in WGS 84 latitude and longitude (EPSG:4326).'
  )
}

/** The question, if the file makes plainly more sense with latitude and longitude the other way round. */
export function checkAxes(table: Table, headers: Headers): string | undefined {
  const seem = `${quote(headers.lat)} and ${quote(headers.lon)} seem to be swapped`
  const impossible = most(samplePairs(table, headers, SAMPLE_ROWS), ([lat, lon]) => {
    const swapped = placeOf(lon, lat)

    return !(Math.abs(placeOf(lat, lon).lat) <= 90) && Math.abs(swapped.lat) <= 90 && Math.abs(swapped.lon) <= 180
  })
  if (impossible)
    return `${seem}: ${quote(impossible[0])} can only be a longitude. Choose which way round to read them.`

  const unlikely = most(samplePairs(table, headers, SAMPLE_PLACES), ([lat, lon]) => {
    const [written, swapped] = [placeOf(lat, lon), placeOf(lon, lat)]

    return Number.isFinite(written.lat + written.lon + swapped.lon) && !isInhabitable(written) && isInhabitable(swapped)
  })

  return (
    unlikely &&
    `${seem}: ${quote(unlikely.join(', '))} lies far out at sea or on the polar ice, and on land the other way round. Choose which way round to read them.`
  )
}
