import type { LiveRecords } from '@database/liveRecords'
import { foundPlaceOf, pathOfLine } from '@modules/assets/places'
import type { Pole, Substation } from '@pli/domain/assets/records'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { conditionOf, isSeverity, openWorkAt, type Condition } from '@pli/domain/inspections/condition'
import { isLive } from '@pli/domain/sync/fields'
import type { Records } from '@pli/domain/sync/records'

import type { MapPin, MarkedLine } from './types'

// The company's records as the map draws them.

export function pinOfAsset(asset: Pole | Substation, rating: Condition): MapPin {
  const { id, lat, lon } = asset

  return 'number' in asset
    ? { id, isSubstation: false, label: `Pole ${asset.number}`, lat, lon, rating }
    : { id, isSubstation: true, label: asset.name, lat, lon, rating }
}

/** The line, if it has trouble as a whole. */
export function markedLine(records: Records, id: string): MarkedLine[] {
  const rating = conditionOf(records, id)

  return isSeverity(rating) ? [{ id, points: pathOfLine(records, id), rating }] : []
}

/** A whole line's repairs, where they were found. A line that is too short to have a path is marked at its one pole. */
export function pinsOfLineWork(records: Records, lineId: string): MapPin[] {
  const found = openWorkAt(records, lineId).repairs.flatMap(repair => {
    const place = foundPlaceOf(repair)

    return place ? [{ ...place, id: repair.id, label: ITEM_LABELS[repair.item], lineId, rating: repair.severity }] : []
  })
  const pathless = markedLine(records, lineId).flatMap(({ id, points: [only, second], rating }) =>
    only && !second ? [{ id, label: 'Whole line', lat: only.lat, lineId, lon: only.lon, rating }] : []
  )

  return [...found, ...pathless]
}

export function allMarkedLines(records: LiveRecords): MarkedLine[] {
  return records
    .all('lines')
    .filter(isLive)
    .flatMap(line => markedLine(records, line.id))
}

export function allPins(records: LiveRecords): MapPin[] {
  // Only assets that have had an inspection or any work are looked up.
  const conditions = new Map<string, Condition>()
  for (const kind of ['inspections', 'repairs', 'hazards'] as const) {
    for (const { assetId } of records.all(kind)) {
      if (!conditions.has(assetId)) conditions.set(assetId, conditionOf(records, assetId))
    }
  }

  const pins = records
    .all('lines')
    .filter(line => isLive(line) && conditions.has(line.id))
    .flatMap(line => pinsOfLineWork(records, line.id))
  for (const kind of ['substations', 'poles'] as const) {
    for (const asset of records.all(kind)) {
      if (isLive(asset)) pins.push(pinOfAsset(asset, conditions.get(asset.id) ?? 'uninspected'))
    }
  }

  return pins
}
