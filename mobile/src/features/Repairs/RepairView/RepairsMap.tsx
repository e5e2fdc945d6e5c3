import { Panel } from '@components/Sheet/Panel'
import { useSystemBack } from '@hooks/useSystemBack'
import { pathsOfAllLines } from '@modules/assets/places'
import { usePosition, useSteadyPosition } from '@modules/location/usePosition'
import { MapCanvas } from '@modules/map/MapCanvas'
import { useDerived } from '@modules/workspace/useRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { Repair } from '@pli/domain/repairs/records'
import { formatCount } from '@utils/formatCount'
import { useCallback, useState } from 'react'

import { POSITION_STEP_M } from '../query/places'
import { spotIdOf, spotsOf } from '../query/spots'
import { RepairRow } from '../RepairRow'

type RepairsMapProps = {
  filterKey: string
  now: number
  onAssign: (repairs: Repair[]) => void
  onOpen: (id: string) => void
  repairs: readonly Repair[]
}

export function RepairsMap({ filterKey, repairs, ...row }: RepairsMapProps) {
  const position = usePosition()
  const paths = useDerived(pathsOfAllLines)
  const [spotId, setSpotId] = useState<string | null>(null)
  const from = useSteadyPosition(POSITION_STEP_M)
  const pins = useDerived(useCallback(records => spotsOf(records, repairs, from), [from, repairs]))
  const chosen = pins.find(pin => pin.repairs.some(repair => spotIdOf(repair) === spotId))
  const here = chosen?.repairs ?? []
  useSystemBack(!!chosen, () => setSpotId(null))

  return (
    <MapCanvas
      fit={pins}
      fitKey={filterKey}
      label={`Map of ${formatCount(repairs.length, 'repair')}`}
      onPinPress={setSpotId}
      paths={paths}
      pins={pins}
      position={position}
      selectedId={chosen?.id}
    >
      {here[0] && (
        <Panel
          onClose={() => setSpotId(null)}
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
