import { MapCanvas } from '@components/MapCanvas'
import type { MapPin } from '@components/MapCanvas/types'
import { Panel } from '@components/Sheet/Panel'
import type { LiveRecords } from '@database/liveRecords'
import { pathOfLine } from '@database/queries/places'
import { usePosition } from '@hooks/usePosition'
import { useDerived } from '@hooks/useRecords'
import { assetLabel } from '@pli/domain/labels'
import { worstOf } from '@pli/domain/ratings'
import { isLive, type Repair } from '@pli/domain/records'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import { RepairRow } from '../RepairRow'

/** One pin for each asset, in the colour of its worst unclosed repair among these. */
function pinsOf(repairs: readonly Repair[]): MapPin[] {
  const pins = new Map<string, MapPin>()
  for (const repair of repairs) {
    const { assetId: id, assetLat: lat, assetLon: lon, assetName: label, assetType } = repair
    if (lat === null || lon === null) continue
    const rating = worstOf([pins.get(id)?.rating ?? 'ok', repair.status === 'verified' ? 'ok' : repair.severity])
    pins.set(id, { id, isSubstation: assetType === 'substation', label, lat, lon, rating })
  }

  return [...pins.values()]
}

function allPaths(records: LiveRecords) {
  return records
    .all('lines')
    .filter(isLive)
    .map(line => pathOfLine(records, line.id))
}

type RepairsMapProps = {
  filterKey: string
  now: number
  onAssign: (repairs: Repair[]) => void
  onOpen: (id: string) => void
  repairs: readonly Repair[]
}

export function RepairsMap({ filterKey, repairs, ...row }: RepairsMapProps) {
  const position = usePosition()
  const paths = useDerived(['lines', 'poles', 'substations'], allPaths)
  const [assetId, setAssetId] = useState<string | null>(null)
  const pins = pinsOf(repairs)
  const here = repairs.filter(repair => repair.assetId === assetId)

  return (
    <MapCanvas
      fit={pins}
      fitKey={filterKey}
      label={`Map of ${formatCount(repairs.length, 'repair')}`}
      onPinPress={setAssetId}
      paths={paths}
      pins={pins}
      position={position}
      selectedId={assetId}
    >
      {here[0] && (
        <Panel
          onClose={() => setAssetId(null)}
          subtitle={formatCount(here.length, 'repair')}
          title={assetLabel(here[0])}
        >
          {here.map(repair => (
            <RepairRow {...row} key={repair.id} placed={repair} />
          ))}
        </Panel>
      )}
    </MapCanvas>
  )
}
