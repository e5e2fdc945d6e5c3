import { ASSET_REF } from '../assets/records'
import { boolean, integer, json, real, RECEIVED, SYNCED, text, type RecordFrom } from '../sync/fields'
import type { ChecklistItem, HazardType } from './checklists'
import type { Rating, Severity } from './ratings'

/** A submitted inspection. Drafts stay on the phone. A null `lat` is the "no position" flag. */
export const INSPECTION_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ASSET_REF,
  accuracyM: real<number | null>(),
  completedAt: integer(),
  /** Null if an earlier release saved it. */
  hasMinorFinding: boolean<boolean | null>(),
  inspectorId: text(),
  lat: real<number | null>(),
  lon: real<number | null>(),
  positionAt: integer<number | null>(),
  startedAt: integer(),
  /** Of its findings and its hazards. Read it with `ratingOf`, since the first release left the hazards out. */
  worst: text<Rating>()
}
export type Inspection = RecordFrom<typeof INSPECTION_FIELDS>

export const FINDING_FIELDS = {
  ...SYNCED,
  inspectionId: text(),
  item: text<ChecklistItem>(),
  note: text(),
  photoIds: json<string[]>(),
  rating: text<Rating>()
}
export type Finding = RecordFrom<typeof FINDING_FIELDS>

export const HAZARD_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ASSET_REF,
  bulkGroupId: text<string | null>(),
  createdAt: integer(),
  createdBy: text(),
  description: text(),
  inspectionId: text<string | null>(),
  photoIds: json<string[]>(),
  /** Of a minor hazard. A worse one is resolved by its repair, which says when and by whom. */
  resolvedAt: integer<number | null>(),
  resolvedBy: text<string | null>(),
  severity: text<Severity>(),
  status: text<'open' | 'resolved'>(),
  type: text<HazardType>()
}
export type Hazard = RecordFrom<typeof HAZARD_FIELDS>
