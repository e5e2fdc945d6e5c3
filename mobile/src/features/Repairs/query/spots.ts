import type { MapPin } from '@modules/map/types'
import { worstOf } from '@pli/domain/inspections/ratings'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

import { createLocator } from './places'

type Spot = MapPin & { repairs: Repair[] }

/** One pin for each place, in the colour of its worst unclosed repair. A whole line's joins its nearest pole. */
export function spotsOf(records: Records, repairs: readonly Repair[], from: Point | null): Spot[] {
  const locate = createLocator(records, from)
  const spots = new Map<string, Spot>()
  for (const repair of repairs) {
    const place = locate(repair)
    if (!place) continue
    const { assetId: id, assetName: label, assetType } = repair
    const { lat, lon } = place
    const key = `${lat} ${lon}`
    const spot = spots.get(key) ?? {
      id,
      isSubstation: assetType === 'substation',
      label,
      lat,
      lon,
      rating: 'ok',
      repairs: []
    }
    if (repair.status !== 'verified') spot.rating = worstOf([spot.rating, repair.severity])
    spot.repairs.push(repair)
    spots.set(key, spot)
  }

  return [...spots.values()]
}
