import { foundPlaceOf } from '@modules/assets/places'
import type { MapPin } from '@modules/map/types'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { isSeverity } from '@pli/domain/inspections/condition'
import { worstOf } from '@pli/domain/inspections/ratings'
import type { Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { isClosed } from '@pli/domain/repairs/status'
import type { Records } from '@pli/domain/sync/records'

import { createLocator } from './places'

type Spot = MapPin & { repairs: Repair[] }

/** One line can have repairs in several places. */
export function spotIdOf(repair: Repair): string {
  return foundPlaceOf(repair) ? repair.id : repair.assetId
}

/** One pin for each place, in the colour of its worst unclosed repair. */
export function spotsOf(records: Records, repairs: readonly Repair[], from: Point | null): Spot[] {
  const locate = createLocator(records, from)
  const spots = new Map<string, Spot>()
  for (const repair of repairs) {
    const place = locate(repair)
    if (!place) continue
    const { lat, lon } = place
    const key = `${lat} ${lon}`
    const spot = spots.get(key) ?? {
      id: spotIdOf(repair),
      isSubstation: repair.assetType === 'substation',
      label: assetLabel(repair),
      lat,
      lon,
      rating: 'closed',
      repairs: []
    }
    if (!isClosed(repair)) spot.rating = worstOf([spot.rating, repair.severity].filter(isSeverity))
    spot.repairs.push(repair)
    spots.set(key, spot)
  }

  return [...spots.values()]
}
