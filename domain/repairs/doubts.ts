import { polesOfLine } from '../assets/poleRules'
import type { Photo } from '../attachments/records'
import { distanceM, nearestOf } from '../location/geo'
import type { Records } from '../sync/records'
import type { Repair } from './records'

/** A crew stands well back to frame a tall structure, and a phone under trees is tens of metres out. */
const FAR_FROM_ASSET_M = 200
/** Work on a whole line can be in the middle of a long span. */
const FAR_FROM_LINE_M = 1000

/** What should make a coordinator look twice at a photo of the repaired work. None of it proves anything. */
export type Doubt =
  | { kind: 'early' | 'no_position' }
  | { kind: 'far'; metres: number }
  /** `other` may be this same repair, whose finding or earlier attempt had the picture. */
  | { kind: 'reused'; other: Repair }

type Store = Records & { all(kind: 'repairs'): readonly Repair[] }

function placeDoubt(records: Records, repair: Repair, { lat, lon }: Photo): Doubt | null {
  if (lat === null || lon === null) return { kind: 'no_position' }
  const { assetId, assetLat, assetLon } = repair
  const isLine = repair.assetType === 'line'
  const own = assetLat === null || assetLon === null ? undefined : { lat: assetLat, lon: assetLon }
  const asset = isLine ? nearestOf({ lat, lon }, polesOfLine(records, assetId)) : own
  const metres = asset ? distanceM({ lat, lon }, asset) : 0

  return metres > (isLine ? FAR_FROM_LINE_M : FAR_FROM_ASSET_M) ? { kind: 'far', metres } : null
}

function reuseDoubt(records: Store, repair: Repair, photo: Photo): Doubt | null {
  const twins = photo.contentHash ? records.where('photos', 'contentHash', photo.contentHash) : []
  const ids = new Set(twins.map(twin => twin.id).filter(id => !repair.donePhotoIds.includes(id)))
  if (ids.size === 0) return null
  const hasTwin = (photoIds: readonly string[]) => photoIds.some(id => ids.has(id))
  const other = records.all('repairs').find(each => hasTwin(each.photoIds) || hasTwin(each.donePhotoIds))
  if (other) return { kind: 'reused', other }

  return records.where('events', 'repairId', repair.id).some(event => hasTwin(event.photoIds))
    ? { kind: 'reused', other: repair }
    : null
}

export function doubtsAbout(records: Store, repair: Repair, photo: Photo): Doubt[] {
  const isEarly = photo.takenAt !== null && repair.assignedAt !== null && photo.takenAt < repair.assignedAt
  const doubts = [placeDoubt(records, repair, photo), reuseDoubt(records, repair, photo)].filter(each => each !== null)

  return isEarly ? [{ kind: 'early' }, ...doubts] : doubts
}
