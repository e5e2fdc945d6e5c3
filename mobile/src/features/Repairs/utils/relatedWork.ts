import type { LiveRecords } from '@database/liveRecords'
import { distanceM } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { isClosed } from '@pli/domain/repairs/status'

import { byPriority } from '../query/sorting'

const NEARBY_M = 1000
const MOST_NEARBY = 5
const METRES_PER_DEGREE_NORTH = 111_000

/** `repeat`: both are unclosed, so probably one defect reported twice. `recurrence`: it was closed and is back. */
type Likeness = 'recurrence' | 'repeat' | null

export function likenessOf(repair: Repair, other: Repair): Likeness {
  if (other.assetId !== repair.assetId || other.item !== repair.item || other.item === 'other') return null
  if (!isClosed(repair) && !isClosed(other)) return 'repeat'
  const [first, second] = other.createdAt < repair.createdAt ? [other, repair] : [repair, other]

  return first.verifiedAt !== null && first.verifiedAt < second.createdAt ? 'recurrence' : null
}

/** The asset's other unclosed repairs, and its closed ones of the same defect. */
export function workAtAsset(records: LiveRecords, repair: Repair): Repair[] {
  return records
    .where('repairs', 'assetId', repair.assetId)
    .filter(other => other.id !== repair.id && (!isClosed(other) || likenessOf(repair, other)))
    .sort(byPriority)
}

/** Unclosed repairs at other assets that a crew could take on in the same trip. A whole line is not near anything. */
export function workNearby(records: LiveRecords, repair: Repair): { metres: number; repair: Repair }[] {
  const { assetId, assetLat: lat, assetLon: lon, assetType } = repair
  if (assetType === 'line' || lat === null || lon === null) return []

  // Comparing latitudes first spares most repairs the slower, true distance.
  return records
    .all('repairs')
    .filter(
      other =>
        other.assetLat !== null &&
        Math.abs(other.assetLat - lat) * METRES_PER_DEGREE_NORTH <= NEARBY_M &&
        !isClosed(other) &&
        other.assetType !== 'line' &&
        other.assetId !== assetId
    )
    .map(other => ({ metres: distanceM({ lat, lon }, { lat: other.assetLat!, lon: other.assetLon! }), repair: other }))
    .filter(({ metres }) => metres <= NEARBY_M)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MOST_NEARBY)
}
