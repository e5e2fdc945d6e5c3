import { MapScreen } from '@features/Map'

export default function MapRoute() {
  return <MapScreen />
}
