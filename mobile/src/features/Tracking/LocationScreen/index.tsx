import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { TRACKS_IN_BACKGROUND } from '@modules/location/tracking/locationTask'
import { useTracking } from '@modules/location/tracking/tracking'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'

import { Promises } from '../Promises'
import { TrackingSwitch } from '../TrackingSwitch'
import { Pings } from './Pings'
import { PocketAids } from './PocketAids'
import { ShiftTimer } from './ShiftTimer'
import { StatusPanel } from './StatusPanel'

export function LocationScreen() {
  const isOn = useTracking(state => state.consent !== null)

  return (
    <Screen onBack={() => goBack('/profile')} title="Location">
      <StatusPanel />
      {isOn && <TrackingSwitch />}
      {!TRACKS_IN_BACKGROUND && (
        <Notice
          icon="info"
          message="Background tracking needs the phone app. A browser records only while this page is open."
        />
      )}
      {isOn && <ListRow icon="truck" onPress={() => router.push('/location/truck')} title="Back to the truck" />}
      {isOn && TRACKS_IN_BACKGROUND && <PocketAids />}
      {isOn && <ShiftTimer />}
      {isOn && <Pings />}
      <Section title="Privacy">
        <Promises />
      </Section>
    </Screen>
  )
}
