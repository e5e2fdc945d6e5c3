import { OfflineManager } from '@maplibre/maplibre-react-native'

/** The tiles show a company's own tracks, and where its crews have looked. */
export function clearTileCache(): Promise<void> {
  return OfflineManager.clearAmbientCache()
}
