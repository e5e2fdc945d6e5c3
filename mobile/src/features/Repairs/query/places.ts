import { foundPlaceOf, placeOfRepair } from '@modules/assets/places'
import { distanceM, type Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

/** How far the user moves before repairs are placed anew: less than the span between two poles. */
export const POSITION_STEP_M = 100

/** A repair keeps its asset's position up to date, so only a whole line needs its poles read. */
export function placeOf(records: Records, repair: Repair, from: Point | null): Point | undefined {
  if (repair.assetType === 'line') return placeOfRepair(records, repair, from)

  return repair.assetLat === null ? undefined : { lat: repair.assetLat, lon: repair.assetLon! }
}

/** `placeOf` for many repairs. Finding a whole line's nearest pole reads all its poles, so that is done once a line. */
export function createLocator(records: Records, from: Point | null): (repair: Repair) => Point | undefined {
  const linePlaces = new Map<string, Point | undefined>()

  return repair => {
    if (repair.assetType !== 'line' || foundPlaceOf(repair)) return placeOf(records, repair, from)
    if (!linePlaces.has(repair.assetId)) linePlaces.set(repair.assetId, placeOf(records, repair, from))

    return linePlaces.get(repair.assetId)
  }
}

/** Measures the distance to many repairs. One with no place is infinitely far. */
export function distanceFrom(records: Records, from: Point): (repair: Repair) => number {
  const locate = createLocator(records, from)

  return repair => {
    const place = locate(repair)

    return place ? distanceM(from, place) : Infinity
  }
}
