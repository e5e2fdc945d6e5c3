import { placeOfRepair } from '@database/queries/places'
import { distanceM, type Point } from '@pli/domain/geo'
import type { Records, Repair } from '@pli/domain/records'

/** A repair keeps its asset's position up to date, so only a whole line needs its poles read. */
export function placeOf(records: Records, repair: Repair, from: Point | null): Point | undefined {
  if (repair.assetType === 'line') return placeOfRepair(records, repair, from)

  return repair.assetLat === null ? undefined : { lat: repair.assetLat, lon: repair.assetLon! }
}

/** Measures from one position, and walks each line only once. A repair with no place is infinitely far. */
export function createRuler(records: Records, from: Point): (repair: Repair) => number {
  const lineDistances = new Map<string, number>()

  function measure(repair: Repair): number {
    const place = placeOf(records, repair, from)

    return place ? distanceM(from, place) : Infinity
  }

  return repair => {
    if (repair.assetType !== 'line') return measure(repair)
    if (!lineDistances.has(repair.assetId)) lineDistances.set(repair.assetId, measure(repair))

    return lineDistances.get(repair.assetId)!
  }
}
