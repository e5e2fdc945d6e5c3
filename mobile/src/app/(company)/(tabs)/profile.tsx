import { ProfileScreen } from '@features/Account/Profile'
import { TrackingRow } from '@features/Tracking/TrackingRow'

export default function ProfileRoute() {
  return <ProfileScreen trackingRow={<TrackingRow />} />
}
