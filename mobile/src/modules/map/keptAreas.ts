import { bearerHeaders } from '@api/http'
import { OfflineManager, TransformRequestManager, type OfflinePack } from '@maplibre/maplibre-react-native'
import { currentConnection } from '@modules/session/request'

import type { Area } from './areas'

// Each area is one of MapLibre's offline packs. Their tiles lie in the map's own cache, which never evicts them.

async function isWhole(pack: OfflinePack): Promise<boolean> {
  // Both systems answer null for a pack that has gone.
  return (await pack.status())?.state === 'complete'
}

export async function isAreaKept({ key }: Area): Promise<boolean> {
  const pack = (await OfflineManager.getPacks()).find(each => each.metadata.key === key)

  return !!pack && isWhole(pack)
}

async function deletePacks(isUnwanted: (key: unknown) => boolean): Promise<void> {
  for (const pack of await OfflineManager.getPacks()) {
    if (isUnwanted(pack.metadata.key)) await OfflineManager.deletePack(pack.id)
  }
}

export function dropAreasExcept(wanted: readonly Area[]): Promise<void> {
  return deletePacks(key => !wanted.some(area => area.key === key))
}

export async function keepArea({ bounds, key, maxZoom, minZoom, tiles }: Area): Promise<void> {
  const connection = currentConnection()
  for (const [name, value] of Object.entries(bearerHeaders(connection))) {
    TransformRequestManager.addHeader({ id: name, name, value })
  }
  // A pack reads its style from the network alone, and files each tile under the address that the style gives.
  const mapStyle = `${connection.serverUrl}/tiles/style?url=${encodeURIComponent(tiles.url)}`
  await deletePacks(each => each === key)
  try {
    await new Promise<void>((resolve, reject) => {
      OfflineManager.createPack(
        { bounds, mapStyle, maxZoom, metadata: { key }, minZoom },
        (_, { state }) => state === 'complete' && resolve(),
        (_, { message }) => reject(new Error(message))
      )
        // The download starts before the library listens, so one whose tiles are all cached may be over by then.
        .then(async pack => (await isWhole(pack)) && resolve())
        .catch(reject)
    })
  } catch (error) {
    // MapLibre would go on trying for as long as the app runs.
    await deletePacks(each => each === key)
    throw error
  }
}
