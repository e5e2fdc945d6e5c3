import type { LiveRecords } from '@database/liveRecords'
import { foundPlaceOf, placeOfRepair } from '@modules/assets/places'
import type { MapPin } from '@modules/map/types'
import { useDerived } from '@modules/workspace/useRecords'
import { assetLabel, assetRefOf } from '@pli/domain/assets/assetRef'
import { ASSET_TYPES, type AssetType } from '@pli/domain/assets/records'
import { conditionOf } from '@pli/domain/inspections/condition'
import type { Point } from '@pli/domain/location/geo'
import { useCallback } from 'react'

/** As it comes from a link, so any part may be missing or wrong. */
export type Target = { assetId?: string; assetType?: string; repairId?: string }
export type Destination = MapPin & { assetType: AssetType; title: string }

function readDestination(records: LiveRecords, target: Target, from: Point | null): Destination | undefined {
  const { assetId = '', repairId = '' } = target
  const assetType = ASSET_TYPES.find(type => type === target.assetType)
  const repair = records.get('repairs', repairId)
  const asset = (assetType && assetRefOf(records, assetType, assetId)) ?? repair
  const found = repair && foundPlaceOf(repair)
  const place = found ?? (asset && placeOfRepair(records, asset, from))
  if (!asset || !place) return undefined

  const label = assetLabel(asset)
  const onLine = found ? 'where it was found' : from ? 'nearest pole' : 'first pole'
  const within = { line: onLine, pole: asset.lineName, substation: null }[asset.assetType]

  return {
    assetType: asset.assetType,
    id: asset.assetId,
    isSubstation: asset.assetType === 'substation',
    label,
    lat: place.lat,
    lon: place.lon,
    rating: conditionOf(records, asset.assetId),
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
