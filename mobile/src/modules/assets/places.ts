import type { LiveRecords } from '@database/liveRecords'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import type { AssetRef, AssetType, Pole, Substation } from '@pli/domain/assets/records'
import { nearestOf, type Point } from '@pli/domain/location/geo'
import type { Repair } from '@pli/domain/repairs/records'
import { isLive } from '@pli/domain/sync/fields'
import type { Records } from '@pli/domain/sync/records'

/** Where an asset stands now. A whole line stands at its pole nearest to `from`, or else at its first. */
function placeOfAsset(records: Records, assetType: AssetType, assetId: string, from?: Point | null): Point | undefined {
  if (assetType === 'pole') return records.get('poles', assetId)
  if (assetType === 'substation') return records.get('substations', assetId)

  return from
    ? nearestOf(from, records.where('poles', 'lineId', assetId).filter(isLive))
    : polesOfLine(records, assetId)[0]
}

type Work = AssetRef & Partial<Pick<Repair, 'foundLat' | 'foundLon'>>

/** Where on a whole line a repair was found, if the inspector had a position and stood by the line. */
export function foundPlaceOf({ foundLat: lat = null, foundLon: lon = null }: Work): Point | undefined {
  return lat === null || lon === null ? undefined : { lat, lon }
}

/** Where a repair, hazard or inspection is. The position that it keeps serves when its asset is gone. */
export function placeOfRepair(records: Records, work: Work, from?: Point | null): Point | undefined {
  const { assetId, assetLat: lat, assetLon: lon, assetType } = work

  return (
    foundPlaceOf(work) ??
    placeOfAsset(records, assetType, assetId, from) ??
    (lat === null || lon === null ? undefined : { lat, lon })
  )
}

/** The ids of the lines that an asset's work is listed under. A substation has those that end there. */
export function linesOfAsset(records: Records, { assetId, lineId }: Pick<AssetRef, 'assetId' | 'lineId'>): string[] {
  if (lineId !== null) return [lineId]

  const ending = [
    ...records.where('lines', 'startSubstationId', assetId),
    ...records.where('lines', 'endSubstationId', assetId)
  ]

  return [...new Set(ending.filter(isLive).map(line => line.id))]
}

/** A line as the map draws it: from its first substation, pole to pole, to its last. */
export function pathOfLine(records: Records, lineId: string): (Pole | Substation)[] {
  const line = records.get('lines', lineId)
  const end = (id: string | null | undefined) => {
    const substation = id ? records.get('substations', id) : undefined

    return substation && isLive(substation) ? [substation] : []
  }

  return [...end(line?.startSubstationId), ...polesOfLine(records, lineId), ...end(line?.endSubstationId)]
}

export function pathsOfAllLines(records: LiveRecords): (Pole | Substation)[][] {
  return records
    .all('lines')
    .filter(isLive)
    .map(line => pathOfLine(records, line.id))
}
