import { cellsOf } from './chooseColumns'
import { parseCoordinate } from './parseCoordinate'
import { quote, type Table } from './table'

const SAMPLE_ROWS = 500

/** What is wrong with the coordinate columns as a whole, which would otherwise show as one bad row after another. */
export function checkCoordinates(table: Table, latHeader: string, lonHeader: string): string | undefined {
  const sample = { ...table, rows: table.rows.filter(row => !row.fault).slice(0, SAMPLE_ROWS) }
  const lons = cellsOf(sample, lonHeader)
  const pairs = cellsOf(sample, latHeader).map((lat, index) => [lat, lons[index]!] as const)
  const most = (test: (lat: string, lon: string) => boolean) => {
    const found = pairs.filter(pair => test(...pair))

    return found.length > pairs.length / 2 ? found[0] : undefined
  }
  const size = (text: string, axis: 'lat' | 'lon') => Math.abs(parseCoordinate(text, axis))
  const names = `${quote(lonHeader)} and ${quote(latHeader)}`

  const projected = most((lat, lon) => size(lat, 'lat') > 360 || size(lon, 'lon') > 360)
  if (projected) {
    return (
      `${names} hold values such as ${quote(projected[1])} and ${quote(projected[0])}, which are not degrees. ` +
      'They look like projected coordinates, in metres or feet. Export the file in WGS 84 latitude and longitude (EPSG:4326).'
    )
  }
  const swapped = most((lat, lon) => !(size(lat, 'lat') <= 90) && size(lat, 'lon') <= 180 && size(lon, 'lat') <= 90)

  return (
    swapped &&
    `${names} seem to be swapped: ${quote(swapped[0])} can only be a longitude. Choose them the other way round.`
  )
}
