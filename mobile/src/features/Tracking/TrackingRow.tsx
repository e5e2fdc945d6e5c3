import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { router } from 'expo-router'

import { TrackingSwitch } from './TrackingSwitch'
import { useTrackingStatus } from './useTrackingStatus'

/** The Profile's toggle, with the way to the Location screen. */
export function TrackingRow() {
  const { detail, icon, isFault, label } = useTrackingStatus()
  const open = () => router.push('/location')

  return (
    <>
      <TrackingSwitch subtitle={label} />
      {isFault && <Notice icon={icon} kind="warning" message={detail} onPress={open} />}
      <ListRow icon="shield" onPress={open} subtitle="Your pings, warnings, shift timer and privacy" title="Location" />
    </>
  )
}
