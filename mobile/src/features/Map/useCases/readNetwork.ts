import type { LiveRecords } from '@database/liveRecords'
import { worstOpenRating } from '@modules/evidence/severity'
import type { MapPin } from '@modules/map/types'
import type { Rating } from '@pli/domain/inspections/ratings'
import { isLive } from '@pli/domain/sync/fields'

/** Only assets that have ever had work are looked up, which is few of a company's poles. */
function readRatings(records: LiveRecords): Map<string, Rating> {
  const ratings = new Map<string, Rating>()
  for (const { assetId } of [...records.all('repairs'), ...records.all('hazards')]) {
    if (!ratings.has(assetId)) ratings.set(assetId, worstOpenRating(records, assetId))
  }

  return ratings
}

export function readPins(records: LiveRecords): MapPin[] {
  const ratings = readRatings(records)
  const pins: MapPin[] = []
  for (const { id, lat, lon, name } of records.all('substations').filter(isLive)) {
    pins.push({ id, isSubstation: true, label: name, lat, lon, rating: ratings.get(id) ?? 'ok' })
  }
  for (const { id, lat, lon, number } of records.all('poles').filter(isLive)) {
    pins.push({ id, isSubstation: false, label: number, lat, lon, rating: ratings.get(id) ?? 'ok' })
  }

  return pins
}
