import type { LiveRecords } from '@database/liveRecords'
import { placeOfRepair } from '@modules/assets/places'
import { worstOpenRating } from '@modules/evidence/severity'
import type { MapPin } from '@modules/map/types'
import { useDerived } from '@modules/workspace/useRecords'
import { assetLabel, assetRefOf } from '@pli/domain/assets/assetRef'
import { ASSET_TYPES } from '@pli/domain/assets/records'
import type { Point } from '@pli/domain/location/geo'
import { useCallback } from 'react'

/** As it comes from a link, so any part may be missing or wrong. */
export type Target = { assetId?: string; assetType?: string; repairId?: string }
export type Destination = MapPin & { title: string }

function readDestination(records: LiveRecords, target: Target, from: Point | null): Destination | undefined {
  const { assetId = '', repairId = '' } = target
  const assetType = ASSET_TYPES.find(type => type === target.assetType)
  const asset = (assetType && assetRefOf(records, assetType, assetId)) ?? records.get('repairs', repairId)
  const place = asset && placeOfRepair(records, asset, from)
  if (!asset || !place) return undefined

  const label = assetLabel(asset)
  const within = { line: from ? 'nearest pole' : 'first pole', pole: asset.lineName, substation: null }[asset.assetType]

  return {
    id: asset.assetId,
    isSubstation: asset.assetType === 'substation',
    label,
    lat: place.lat,
    lon: place.lon,
    rating: worstOpenRating(records, asset.assetId),
    title: within ? `${label} · ${within}` : label
  }
}

/** Undefined for an asset that is gone, and for a line with no poles. */
export function useDestination({ assetId, assetType, repairId }: Target, from: Point | null): Destination | undefined {
  return useDerived(
    useCallback(
      records => readDestination(records, { assetId, assetType, repairId }, from),
      [assetId, assetType, from, repairId]
    )
  )
}
