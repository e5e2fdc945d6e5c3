import { MapScreen } from '@features/Map'
import { TrackingChip } from '@features/Tracking/TrackingChip'

export default function MapRoute() {
  return <MapScreen chip={<TrackingChip />} />
}
