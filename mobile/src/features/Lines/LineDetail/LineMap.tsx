import type { LiveRecords } from '@database/liveRecords'
import { MapCanvas } from '@modules/map/MapCanvas'
import { markedLine, pinOfAsset, pinsOfLineWork } from '@modules/map/network'
import { useDerived } from '@modules/workspace/useRecords'
import type { Pole, Substation } from '@pli/domain/assets/records'
import { conditionOf } from '@pli/domain/inspections/condition'
import { router } from 'expo-router'
import { useCallback } from 'react'
import { useWindowDimensions } from 'react-native'

type LineMapProps = { lineId: string; path: readonly (Pole | Substation)[] }

/** Of the window's height, so that the first poles show under it on a small phone too. */
const SHARE = 0.25
/** The zoom buttons need this much. */
const LOWEST = 140

export function LineMap({ lineId, path }: LineMapProps) {
  const height = Math.max(LOWEST, Math.round(useWindowDimensions().height * SHARE))
  const markedLines = useDerived(useCallback((records: LiveRecords) => markedLine(records, lineId), [lineId]))
  const pins = useDerived(
    useCallback(
      (records: LiveRecords) => [
        ...path.map(asset => pinOfAsset(asset, conditionOf(records, asset.id))),
        ...pinsOfLineWork(records, lineId)
      ],
      [lineId, path]
    )
  )

  function open(id: string): void {
    const pin = pins.find(each => each.id === id)!
    if (!pin.lineId) router.push(`/asset/${pin.isSubstation ? 'substation' : 'pole'}/${id}`)
    else if (id !== lineId) router.push(`/repair/${id}`)
  }

  return (
    <MapCanvas
      height={height}
      fitKey={path.length}
      label="Map of the line"
      markedLines={markedLines}
      onPinPress={open}
      paths={[path]}
      pins={pins}
    />
  )
}
