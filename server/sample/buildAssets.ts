import type { AssetRef } from '@pli/domain/assets/records'
import { childId } from '@pli/domain/ids'
import { DAY } from '@pli/domain/time'

import type { Person, Script } from './script'
import type { Territory } from './territory'

export type BuiltLine = { inspector: Person; line: AssetRef; poles: AssetRef[] }

export const HISTORY = 400 * DAY

/** Enters the territory as its coordinator would, and shares its lines among the inspectors. */
export function buildAssets(script: Script, territory: Territory, coordinator: Person, inspectors: readonly Person[]) {
  const at = script.now - HISTORY
  const substations = territory.substations.map(({ lat, lon, name }): AssetRef => {
    const assetId = script.issue(0, coordinator, at, 'createSubstation', { name, place: { lat, lon } })

    return {
      assetId,
      assetLat: lat,
      assetLon: lon,
      assetName: name,
      assetType: 'substation',
      lineId: null,
      lineName: null
    }
  })

  const lines = territory.lines.map(({ end, name, poles, start, voltageKv }, index): BuiltLine => {
    const inspector = inspectors[index % inspectors.length]!
    const lineId = script.issue(0, coordinator, at, 'createLine', {
      endSubstationId: substations[territory.substations.indexOf(end)]!.assetId,
      inspectorIds: [inspector.id],
      name,
      startSubstationId: substations[territory.substations.indexOf(start)]!.assetId,
      voltageKv
    })
    const numbered = poles.map((place, order) => ({ number: String(order + 1), place }))
    const commandId = script.issue(0, coordinator, at, 'addPoles', { lineId, poles: numbered })
    const refs = numbered.map(({ number, place }, order): AssetRef => ({
      assetId: childId(commandId, order),
      assetLat: place.lat,
      assetLon: place.lon,
      assetName: number,
      assetType: 'pole',
      lineId,
      lineName: name
    }))

    return { inspector, line: { ...refs[0]!, assetId: lineId, assetName: name, assetType: 'line' }, poles: refs }
  })

  return { lines, substations }
}
