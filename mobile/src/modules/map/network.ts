import type { LiveRecords } from '@database/liveRecords'
import { foundPlaceOf, pathOfLine } from '@modules/assets/places'
import type { Pole, Substation } from '@pli/domain/assets/records'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { conditionOf, conditionsOf, isSeverity, openWorkAt, type Condition } from '@pli/domain/inspections/condition'
import type { Severity } from '@pli/domain/inspections/ratings'
import { isLive } from '@pli/domain/sync/fields'
import type { Records } from '@pli/domain/sync/records'

import type { MapPin, MarkedLine } from './types'

// The company's records as the map draws them.

/** Any change to a repair asks for all of a company's pins again, and nearly all are as they were. */
const lastPins = new WeakMap<Pole | Substation, MapPin>()

export function pinOfAsset(asset: Pole | Substation, rating: Condition): MapPin {
  const last = lastPins.get(asset)
  if (last?.rating === rating) return last
  const { id, lat, lon } = asset
  const isSubstation = 'name' in asset
  const pin = { id, isSubstation, label: isSubstation ? asset.name : `Pole ${asset.number}`, lat, lon, rating }
  lastPins.set(asset, pin)

  return pin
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
  if (records.where('poles', 'lineId', lineId).filter(isLive).length > 1) return found
  const pathless = markedLine(records, lineId).flatMap(({ id, points: [only, second], rating }) =>
    only && !second ? [{ id, label: 'Whole line', lat: only.lat, lineId, lon: only.lon, rating }] : []
  )

  return [...found, ...pathless]
}

/** By the line's id, for each line that has trouble as a whole. */
export function severitiesOfLines(records: LiveRecords): Record<string, Severity> {
  const severities: Record<string, Severity> = {}
  for (const { id } of records.all('lines').filter(isLive)) {
    const condition = conditionOf(records, id)
    if (isSeverity(condition)) severities[id] = condition
  }

  return severities
}

export function allPins(records: LiveRecords): MapPin[] {
  const conditions = conditionsOf(records, {
    hazards: records.all('hazards'),
    inspections: records.all('inspections'),
    repairs: records.all('repairs')
  })
  const pins = records
    .all('lines')
    .filter(line => isLive(line) && isSeverity(conditions.get(line.id) ?? 'uninspected'))
    .flatMap(line => pinsOfLineWork(records, line.id))
  for (const kind of ['substations', 'poles'] as const) {
    for (const asset of records.all(kind)) {
      if (isLive(asset)) pins.push(pinOfAsset(asset, conditions.get(asset.id) ?? 'uninspected'))
    }
  }

  return pins
}
