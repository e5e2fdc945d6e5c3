import type { Records } from '../sync/records'
import type { Context } from '../sync/rules'
import { polesOfLine } from './poleRules'
import type { AssetRef, AssetType, Pole } from './records'

export function poleRef(pole: Pole, lineName: string | null): AssetRef {
  const { id, lat, lineId, lon, number } = pole

  return { assetId: id, assetLat: lat, assetLon: lon, assetName: number, assetType: 'pole', lineId, lineName }
}

/** How evidence names an asset. A whole line stands at its first pole. */
export function assetRefOf(records: Records, assetType: AssetType, assetId: string): AssetRef | undefined {
  if (assetType === 'pole') {
    const pole = records.get('poles', assetId)

    return pole && poleRef(pole, records.get('lines', pole.lineId)?.name ?? null)
  }

  if (assetType === 'substation') {
    const site = records.get('substations', assetId)

    return (
      site && {
        assetId,
        assetLat: site.lat,
        assetLon: site.lon,
        assetName: site.name,
        assetType,
        lineId: null,
        lineName: null
      }
    )
  }

  const line = records.get('lines', assetId)
  const [first] = polesOfLine(records, assetId)

  return (
    line && {
      assetId,
      assetLat: first?.lat ?? null,
      assetLon: first?.lon ?? null,
      assetName: line.name,
      assetType,
      lineId: assetId,
      lineName: line.name
    }
  )
}

/** Evidence is never refused for its asset's absence: then the phone's description of the asset stands. */
export function currentAsset(context: Context, described: AssetRef): AssetRef {
  return assetRefOf(context.records, described.assetType, described.assetId) ?? described
}

export function assetLabel({ assetName, assetType }: Pick<AssetRef, 'assetName' | 'assetType'>): string {
  return assetType === 'pole' ? `Pole ${assetName}` : assetName
}

/** Gives an asset's new name or position to its repairs, since crews navigate by the repair. */
export function updateRepairsOf(
  context: Context,
  assetId: string,
  current: Pick<AssetRef, 'assetLat' | 'assetLon' | 'assetName'>
): void {
  for (const repair of context.records.where('repairs', 'assetId', assetId)) {
    context.put('repairs', { ...repair, ...current })
  }
}
