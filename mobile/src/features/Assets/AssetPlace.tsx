import { ListRow } from '@components/ListRow'
import type { LiveRecords } from '@database/liveRecords'
import { LineLink } from '@modules/assets/LineLink'
import { linesOfAsset, pathOfLine } from '@modules/assets/places'
import { Distance } from '@modules/location/Distance'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import { MapCanvas } from '@modules/map/MapCanvas'
import { useDerived } from '@modules/workspace/useRecords'
import type { Pole, Substation } from '@pli/domain/assets/records'
import { conditionOf } from '@pli/domain/inspections/condition'
import { useCallback } from 'react'
import { StyleSheet } from 'react-native'

import { useAddress } from './useAddress'

const MAP_HEIGHT = 160
const NO_ADDRESS = {
  loading: 'Looking up the address…',
  none: 'No address found',
  offline: 'Address unavailable offline'
}

type AssetPlaceProps = { asset: Pole | Substation }

function readSurroundings(records: LiveRecords, assetId: string, lineId: string | null) {
  const lines = linesOfAsset(records, { assetId, lineId }).flatMap(id => records.get('lines', id) ?? [])

  return { lines, paths: lines.map(line => pathOfLine(records, line.id)), rating: conditionOf(records, assetId) }
}

/** Where it stands, and on which lines. */
export function AssetPlace({ asset }: AssetPlaceProps) {
  const { id, lat, lon } = asset
  const lineId = 'lineId' in asset ? asset.lineId : null
  const address = useAddress(asset)
  const { lines, paths, rating } = useDerived(
    useCallback((records: LiveRecords) => readSurroundings(records, id, lineId), [id, lineId])
  )
  const coordinates = formatCoordinates(asset)
  const pins = [{ id, isSubstation: lineId === null, lat, lon, rating }]

  return (
    <>
      <MapCanvas
        fit={pins}
        fitKey={coordinates}
        height={MAP_HEIGHT}
        label="Map of where it stands"
        paths={paths}
        pins={pins}
      />
      <ListRow
        icon="pin"
        subtitle={coordinates}
        title={address.status === 'known' ? address.text : NO_ADDRESS[address.status]}
        trailing={<Distance style={styles.distance} to={asset} />}
      />
      {lines.map(line => (
        <LineLink key={line.id} line={line} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  distance: { maxWidth: '35%', textAlign: 'right' }
})
