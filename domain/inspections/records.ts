import { ASSET_REF, type AssetRef } from '../assets/records'
import { PLACE, RECEIVED, SYNCED, type FieldsOf, type Received, type Synced } from '../sync/fields'
import type { ChecklistItem, HazardType } from './checklists'
import type { Rating, Severity } from './ratings'

/** A submitted inspection. Drafts stay on the phone. A null `lat` is the "no position" flag. */
export type Inspection = Synced &
  Received &
  AssetRef & {
    accuracyM: number | null
    completedAt: number
    /** Null if an earlier release saved it. */
    hasMinorFinding: boolean | null
    inspectorId: string
    lat: number | null
    lon: number | null
    positionAt: number | null
    startedAt: number
    /** Of its findings and its hazards. Read it with `ratingOf`, since the first release left the hazards out. */
    worst: Rating
  }

export const INSPECTION_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ASSET_REF,
  ...PLACE,
  accuracyM: 'real',
  completedAt: 'integer',
  hasMinorFinding: 'boolean',
  inspectorId: 'text',
  positionAt: 'integer',
  startedAt: 'integer',
  worst: 'text'
} as const satisfies FieldsOf<Inspection>

export type Finding = Synced & {
  inspectionId: string
  item: ChecklistItem
  note: string
  photoIds: string[]
  rating: Rating
}

export const FINDING_FIELDS = {
  ...SYNCED,
  inspectionId: 'text',
  item: 'text',
  note: 'text',
  photoIds: 'json',
  rating: 'text'
} as const satisfies FieldsOf<Finding>

export type Hazard = Synced &
  Received &
  AssetRef & {
    bulkGroupId: string | null
    createdAt: number
    createdBy: string
    description: string
    inspectionId: string | null
    photoIds: string[]
    /** Of a minor hazard. A worse one is resolved by its repair, which says when and by whom. */
    resolvedAt: number | null
    resolvedBy: string | null
    severity: Severity
    status: 'open' | 'resolved'
    type: HazardType
  }

export const HAZARD_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ASSET_REF,
  bulkGroupId: 'text',
  createdAt: 'integer',
  createdBy: 'text',
  description: 'text',
  inspectionId: 'text',
  photoIds: 'json',
  resolvedAt: 'integer',
  resolvedBy: 'text',
  severity: 'text',
  status: 'text',
  type: 'text'
} as const satisfies FieldsOf<Hazard>
