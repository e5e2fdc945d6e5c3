import { ListRow } from '@components/ListRow'
import { MapCanvas } from '@components/MapCanvas'
import type { LiveRecords } from '@database/liveRecords'
import { pathOfLine } from '@database/queries/places'
import { worstOpenRating } from '@database/queries/severity'
import { distanceUnit } from '@device/region'
import { useAllRecords, useDerived, useRecord } from '@hooks/useRecords'
import { distanceM } from '@pli/domain/geo'
import { isLive, type Line, type Pole } from '@pli/domain/records'
import { formatDistance } from '@utils/formatDistance'
import { router } from 'expo-router'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { SubstationRow } from '../SubstationRow'

type LineOverviewProps = { line: Line; poles: readonly Pole[] }

const MAP_HEIGHT = 220

export function LineOverview({ line, poles }: LineOverviewProps) {
  const [start, end] = [
    useRecord('substations', line.startSubstationId),
    useRecord('substations', line.endSubstationId)
  ]
  const inspectors = useAllRecords('members').filter(
    member => member.removedAt === null && line.inspectorIds.includes(member.id)
  )
  const path = useDerived(
    ['lines', 'poles', 'substations'],
    useCallback((records: LiveRecords) => pathOfLine(records, line.id), [line.id])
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
  const length = path.slice(1).reduce((sum, point, index) => sum + distanceM(path[index]!, point), 0)

  return (
    <>
      {poles.length > 0 && (
        <View style={styles.map}>
          <MapCanvas
            fitKey={path.length}
            label="Map of the line"
            onPinPress={id => router.push(`/asset/pole/${id}`)}
            paths={[path]}
            pins={pins}
          />
        </View>
      )}
      {start && isLive(start) && <SubstationRow substation={start} subtitle="Start" />}
      {end && isLive(end) && <SubstationRow substation={end} subtitle="End" />}
      <ListRow
        icon="users"
        subtitle="Inspectors"
        title={inspectors.map(member => member.name).join(', ') || 'Nobody named'}
        value={length > 0 ? `${formatDistance(length, distanceUnit())} long` : undefined}
      />
    </>
  )
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT }
})
