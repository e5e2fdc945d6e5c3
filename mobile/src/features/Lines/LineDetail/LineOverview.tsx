import { ListRow } from '@components/ListRow'
import { MapCanvas } from '@components/MapCanvas'
import type { LiveRecords } from '@database/liveRecords'
import { worstOpenRating } from '@database/queries/severity'
import { useAllRecords, useDerived, useRecord } from '@hooks/useRecords'
import type { Point } from '@pli/domain/geo'
import { isLive, type Line, type Pole } from '@pli/domain/records'
import { router } from 'expo-router'
import { useCallback } from 'react'

import { SubstationRow } from '../SubstationRow'

type LineOverviewProps = { line: Line; path: readonly Point[]; poles: readonly Pole[] }

const MAP_HEIGHT = 220

export function LineOverview({ line, path, poles }: LineOverviewProps) {
  const [start, end] = [
    useRecord('substations', line.startSubstationId),
    useRecord('substations', line.endSubstationId)
  ]
  const inspectors = useAllRecords('members').filter(
    member => member.removedAt === null && line.inspectorIds.includes(member.id)
  )
  const ratings = useDerived(
    ['hazards', 'repairs'],
    useCallback((records: LiveRecords) => poles.map(pole => worstOpenRating(records, pole.id)), [poles])
  )
  const pins = poles.map(({ id, lat, lon, number }, index) => ({
    id,
    label: number,
    lat,
    lon,
    rating: ratings[index]!
  }))

  return (
    <>
      {poles.length > 0 && (
        <MapCanvas
          fitKey={path.length}
          height={MAP_HEIGHT}
          label="Map of the line"
          onPinPress={id => router.push(`/asset/pole/${id}`)}
          paths={[path]}
          pins={pins}
        />
      )}
      {start && isLive(start) && <SubstationRow substation={start} subtitle="Start" />}
      {end && isLive(end) && <SubstationRow substation={end} subtitle="End" />}
      <ListRow
        icon="users"
        subtitle={inspectors.length > 1 ? 'Inspectors' : inspectors[0] && 'Inspector'}
        title={inspectors.map(member => member.name).join(', ') || 'No inspector assigned'}
      />
    </>
  )
}
