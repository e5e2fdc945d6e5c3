import { worstOf, type Rating } from '@pli/domain/inspections/ratings'
import type { Hazard } from '@pli/domain/inspections/records'
import type { Repair } from '@pli/domain/repairs/records'
import type { Records } from '@pli/domain/sync/records'

/** What still counts against an asset: its repairs that are not verified, and its open hazards. */
export function openWorkAt(records: Records, assetId: string): { hazards: Hazard[]; repairs: Repair[] } {
  return {
    hazards: records.where('hazards', 'assetId', assetId).filter(hazard => hazard.status === 'open'),
    repairs: records.where('repairs', 'assetId', assetId).filter(repair => repair.status !== 'verified')
  }
}

/** The colour of an asset's pin. */
export function worstOpenRating(records: Records, assetId: string): Rating {
  const { hazards, repairs } = openWorkAt(records, assetId)

  return worstOf([...hazards, ...repairs].map(work => work.severity))
}
