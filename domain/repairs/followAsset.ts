import type { AssetRef } from '../assets/records'
import type { Context } from '../sync/rules'

/** Keeps repairs in step with an asset that was renamed or moved, since crews navigate by the repair. */
export function followAsset(
  context: Context,
  assetId: string,
  current: Pick<AssetRef, 'assetLat' | 'assetLon' | 'assetName'>
): void {
  for (const repair of context.records.where('repairs', 'assetId', assetId)) {
    context.put('repairs', { ...repair, ...current })
  }
}
