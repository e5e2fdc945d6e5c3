import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Footer } from '@components/Screen/Footer'
import { ScrollArea } from '@components/ScrollArea'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { pathOfLine } from '@modules/assets/places'
import { Distance } from '@modules/location/Distance'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { takeFreshFix } from '@modules/location/receiver'
import { markTruck } from '@modules/location/tracking/switchTracking'
import { useTracking } from '@modules/location/tracking/tracking'
import { useTrail, useTruck } from '@modules/location/tracking/useTrail'
import { usePosition } from '@modules/location/usePosition'
import { MapCanvas } from '@modules/map/MapCanvas'
import { pinOfAsset } from '@modules/map/network'
import { useDerived } from '@modules/workspace/useRecords'
import type { Pole } from '@pli/domain/assets/records'
import { conditionOf } from '@pli/domain/inspections/condition'
import { accuracyOf, isCurrent, isPrecise } from '@pli/domain/location/fixes'
import { bearingDeg, distanceM } from '@pli/domain/location/geo'
import { formatMoment } from '@utils/formatTime'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

/** Past this, marking again would lose the way back. */
const ASK_BEYOND_M = 200

async function markThisSpot(): Promise<void> {
  const fix = await takeFreshFix()
  if (!fix || !isPrecise(fix)) return showToast('No precise position yet. Try again under open sky.', 'danger')
  const { truck } = useTracking.getState().journey
  const question = {
    confirmLabel: 'Mark it here',
    message: 'The place that is shown now will be forgotten.',
    title: 'Is the truck here?'
  }
  if (!truck || distanceM(truck, fix) < ASK_BEYOND_M || (await askToConfirm(question))) markTruck(fix)
}

/** The poles that the user inspected, and their lines, to steer by. */
function readLandmarks(records: LiveRecords, poles: Pole[]) {
  return {
    paths: [...new Set(poles.map(pole => pole.lineId))].map(lineId => pathOfLine(records, lineId)),
    pins: [...new Set(poles)].map(pole => pinOfAsset(pole, conditionOf(records, pole.id)))
  }
}

function WayBack() {
  const trail = useTrail()
  const { inspected } = trail
  const landmarks = useDerived(useCallback(records => readLandmarks(records, inspected), [inspected]))
  const truck = useTruck()
  const position = usePosition()
  const now = useNow()
  const { isBusy, run: mark } = useAction(markThisSpot)
  const hasBearing = truck && position && isCurrent(position, now) && distanceM(position, truck) > accuracyOf(position)
  const pings = useTracking(state => state.filter.pings)
  const walked = truck ? pings.filter(ping => ping.at >= truck.at) : []

  return (
    <>
      <MapCanvas
        {...landmarks}
        fit={[...(truck ? [truck] : []), ...walked, ...(position ? [position] : [])]}
        fitKey={`${truck?.isMarked && truck.at} ${!!position}`}
        label="Map of your trail back to the truck"
        position={position}
        trail={trail}
      />
      <View style={styles.foot}>
        <ScrollArea>
          <PositionPrompt purpose="to see how far the truck is" />
          <Block style={styles.figures}>
            {truck ? <Distance to={truck} variant="title" /> : <Text variant="heading">No drive has ended yet</Text>}
            {hasBearing && <Text>Straight line, bearing {Math.round(bearingDeg(position, truck)) % 360}°</Text>}
            <Text color="muted">
              {truck
                ? `${truck.isMarked ? 'Where you marked it' : 'Where your last drive ended'}, ${formatMoment(truck.at, now)}`
                : 'The app notes where each drive ends. You can also mark the spot yourself.'}
            </Text>
          </Block>
        </ScrollArea>
        <Footer>
          <Button icon="pin" isBusy={isBusy} label="The truck is here" onPress={mark} variant="secondary" />
        </Footer>
      </View>
    </>
  )
}

export function TruckScreen() {
  const isOn = useTracking(state => state.consent !== null)

  return (
    <Screen isFullWidth isScrollable={false} onBack={() => goBack('/map')} title="Back to the truck">
      {isOn ? (
        <WayBack />
      ) : (
        <EmptyState
          icon="truck"
          message="It remembers where you parked, and the way you came."
          title="Background location is off"
        >
          <Button label="Turn on" onPress={() => router.push('/location/consent')} />
        </EmptyState>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  figures: { gap: space.xxs },
  foot: { maxHeight: '60%' }
})
