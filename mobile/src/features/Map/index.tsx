import { Button } from '@components/Button'
import { Tile } from '@components/Tile'
import { sizes, space } from '@constants/theme'
import { useSystemBack } from '@hooks/useSystemBack'
import { useTrail } from '@modules/location/tracking/useTrail'
import { usePosition } from '@modules/location/usePosition'
import { MapCanvas } from '@modules/map/MapCanvas'
import type { MapHandle } from '@modules/map/types'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useIsLoaded } from '@modules/workspace/useRecords'
import { useSyncSummary } from '@modules/workspace/useSyncSummary'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useMemo, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AlsoHere } from './AlsoHere'
import { EmptyMap } from './EmptyMap'
import { Legend } from './Legend'
import { LineSheet } from './LineSheet'
import { LocateTile } from './LocateTile'
import { PinSheet } from './PinSheet'
import { useNetwork } from './useNetwork'

/** In place of a pin's or a line's id, since the legend takes their sheet's room. */
const LEGEND = 'legend'

type MapScreenProps = {
  /** Floats at the top left. */
  chip?: ReactNode
}

export function MapScreen({ chip }: MapScreenProps) {
  const map = useRef<MapHandle>(null)
  const insets = useSafeAreaInsets()
  const hasBanner = useSyncSummary().isNotable
  const isFocused = useIsFocused()
  const { markedLines, paths, pins } = useNetwork()
  const isLoaded = useIsLoaded('poles')
  const position = usePosition()
  const trail = useTrail()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const selected = useMemo(() => (selectedId ? pins.find(pin => pin.id === selectedId) : undefined), [pins, selectedId])
  const selectedLine = markedLines.find(line => line.id === (selected?.lineId ?? selectedId))
  const close = () => setSelectedId(null)
  useSystemBack(!!selected || !!selectedLine || selectedId === LEGEND, close)

  function select(id: string): void {
    setSelectedId(id)
    map.current?.reveal(pins.find(pin => pin.id === id)!)
  }

  const alsoHere = selected && <AlsoHere onSelect={select} pin={selected} pins={pins} />

  return (
    <View role="main" style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      {hasBanner && (
        <View style={{ paddingLeft: insets.left, paddingRight: insets.right, paddingTop: insets.top }}>
          <SyncBanner />
        </View>
      )}
      <MapCanvas
        controls={
          <>
            <LocateTile onFound={found => map.current?.centreOn(found)} position={position} />
            {pins.length > 0 && <Tile icon="frame" label="Show all lines" onPress={() => map.current?.frame(pins)} />}
          </>
        }
        fitKey={isLoaded && pins.length > 0}
        insets={hasBanner ? { ...insets, top: 0 } : insets}
        label="Map of poles and substations"
        markedLines={markedLines}
        onLinePress={setSelectedId}
        onPick={close}
        onPinPress={select}
        paths={paths}
        pins={pins}
        position={position}
        ref={map}
        selectedId={selectedId}
        trail={trail}
      >
        <View style={styles.chip}>{chip}</View>
        {pins.length === 0 ? (
          <EmptyMap isLoading={!isLoaded} />
        ) : (
          <Button
            icon="info"
            label="Legend"
            onPress={() => setSelectedId(LEGEND)}
            style={styles.legend}
            variant="secondary"
          />
        )}
      </MapCanvas>
      {selected && !selected.lineId && (
        <PinSheet onClose={close} pin={selected}>
          {alsoHere}
        </PinSheet>
      )}
      {selectedLine && (
        <LineSheet line={selectedLine} onClose={close}>
          {alsoHere}
        </LineSheet>
      )}
      {selectedId === LEGEND && <Legend onClose={close} />}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'flex-start',
    left: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: sizes.target + space.xl,
    top: space.md
  },
  legend: { bottom: space.xl, left: space.md, position: 'absolute' },
  screen: { flex: 1 }
})
