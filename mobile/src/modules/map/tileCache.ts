import { OfflineManager } from '@maplibre/maplibre-react-native'

import { dropAreasExcept } from './keptAreas'

/** The tiles show a company's own tracks, and where its crews have looked. */
export async function clearTileCache(): Promise<void> {
  await dropAreasExcept([])
  await OfflineManager.clearAmbientCache()
}
