import type { LiveRecords } from '@database/liveRecords'
import { worstOpenRating } from '@modules/evidence/severity'
import { MapCanvas } from '@modules/map/MapCanvas'
import { useDerived } from '@modules/workspace/useRecords'
import type { Pole, Substation } from '@pli/domain/assets/records'
import { router } from 'expo-router'
import { useCallback } from 'react'
import { useWindowDimensions } from 'react-native'

type LineMapProps = { path: readonly (Pole | Substation)[] }

/** Of the window's height, so that the first poles show under it on a small phone too. */
const SHARE = 0.25
/** The zoom buttons need this much. */
const LOWEST = 140

export function LineMap({ path }: LineMapProps) {
  const height = Math.max(LOWEST, Math.round(useWindowDimensions().height * SHARE))
  const ratings = useDerived(
    useCallback((records: LiveRecords) => path.map(asset => worstOpenRating(records, asset.id)), [path])
  )
  const pins = path.map((asset, index) => ({
    id: asset.id,
    isSubstation: 'name' in asset,
    label: 'name' in asset ? asset.name : asset.number,
    lat: asset.lat,
    lon: asset.lon,
    rating: ratings[index]!
  }))

  function open(id: string): void {
    router.push(`/asset/${pins.some(pin => pin.id === id && pin.isSubstation) ? 'substation' : 'pole'}/${id}`)
  }

  return (
    <MapCanvas
      height={height}
      fitKey={path.length}
      label="Map of the line"
      onPinPress={open}
      paths={[path]}
      pins={pins}
    />
  )
}
