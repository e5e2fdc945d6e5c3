import { FIELD_LABELS, ORDER_HEADER } from '../api/imports'
import { writeCsv, type Separator } from '../csv'
import type { Point } from '../location/geo'
import type { Records } from '../sync/records'
import { polesOfLine } from './poleRules'
import type { Line, Substation } from './records'

// The headings are ones that the import knows, so that a file comes back as it went.

type Values = Record<string, number | string | null>

export type AssetExport = { paths: { points: Point[]; values: Values }[]; sites: { place: Point; values: Values }[] }

function detailsOf({ address, utilityId }: Pick<Substation, 'address' | 'utilityId'>): Values {
  return { Address: address, [FIELD_LABELS.id]: utilityId ?? null }
}

export function polesExport(records: Records, lines: readonly Line[]): AssetExport {
  const paths = lines.map(line => ({
    points: polesOfLine(records, line.id),
    values: { [FIELD_LABELS.line]: line.name, 'Voltage (kV)': line.voltageKv }
  }))
  const sites = paths.flatMap(({ points, values }) =>
    points.map((pole, index) => ({
      place: pole,
      values: { ...values, [FIELD_LABELS.number]: pole.number, [ORDER_HEADER]: index + 1, ...detailsOf(pole) }
    }))
  )

  return { paths: paths.filter(path => path.points.length > 1), sites }
}

export function substationsExport(substations: readonly Substation[]): AssetExport {
  return {
    paths: [],
    sites: substations.map(site => ({ place: site, values: { [FIELD_LABELS.name]: site.name, ...detailsOf(site) } }))
  }
}

export function assetsCsv({ sites }: AssetExport, separator: Separator): string {
  const headings = [...Object.keys(sites[0]?.values ?? {}), FIELD_LABELS.lat, FIELD_LABELS.lon]

  return writeCsv(
    headings,
    sites.map(({ place, values }) => [...Object.values(values), place.lat, place.lon]),
    separator
  )
}

export function assetsGeoJson({ paths, sites }: AssetExport): string {
  const positionOf = ({ lat, lon }: Point) => [lon, lat]
  const featureOf = (type: string, coordinates: unknown, properties: Values) => ({
    geometry: { coordinates, type },
    properties,
    type: 'Feature'
  })

  return JSON.stringify({
    features: [
      ...sites.map(({ place, values }) => featureOf('Point', positionOf(place), values)),
      ...paths.map(({ points, values }) => featureOf('LineString', points.map(positionOf), values))
    ],
    type: 'FeatureCollection'
  })
}
