import { isLive, type AssetRef, type AssetType, type Pole, type Records } from './records'

/** Pole numbers are text, and equal when they differ only in case or outer spaces. */
export function poleNumberKey(number: string): string {
  return number.trim().toLowerCase()
}

/** Orders poles along their line. Positions compare by code unit, never by locale. */
export function byPosition(a: Pole, b: Pole): number {
  if (a.position !== b.position) return a.position < b.position ? -1 : 1

  return a.id < b.id ? -1 : 1
}

/** A line's live poles, in order. */
export function polesOfLine(records: Records, lineId: string): Pole[] {
  return records.where('poles', 'lineId', lineId).filter(isLive).sort(byPosition)
}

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
