import type { Records } from '../../sync/records'
import type { Repair } from '../records'
import { columnsOf, type Column } from './columns'
import { positionOf } from './facts'

function propertyOf(repair: Repair, column: Column): number | string | null {
  if ('value' in column) return column.value(repair) ?? null
  const at = column.time(repair)

  return at ? new Date(at).toISOString() : null
}

/** A point for each repair (RFC 7946), with the CSV's columns as its properties and its times in UTC. */
export function repairsGeoJson(records: Records, repairs: readonly Repair[], now: number): string {
  const columns = columnsOf(records, now, 'UTC')
  const features = repairs.map(repair => {
    const { lat, lon } = positionOf(repair)

    return {
      geometry: lat === null ? null : { coordinates: [lon, lat], type: 'Point' },
      id: repair.id,
      properties: Object.fromEntries(columns.map(column => [column.heading, propertyOf(repair, column)])),
      type: 'Feature'
    }
  })

  return JSON.stringify({ features, type: 'FeatureCollection' })
}
