import { Notice } from '@components/Notice'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { TRACKS_IN_BACKGROUND } from '@modules/location/tracking/locationTask'
import { useTracking } from '@modules/location/tracking/tracking'
import { goBack } from '@utils/goBack'

import { Promises } from '../Promises'
import { TrackingSwitch } from '../TrackingSwitch'
import { Pings } from './Pings'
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
      {isOn && <Pings />}
      {isOn && <ShiftTimer />}
      <Section title="Privacy">
        <Promises />
      </Section>
    </Screen>
  )
}
