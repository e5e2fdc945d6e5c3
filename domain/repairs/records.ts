import { ASSET_REF, type AssetRef } from '../assets/records'
import type { ChecklistItem, HazardType } from '../inspections/checklists'
import type { RepairSeverity } from '../inspections/ratings'
import { defineLabels } from '../labels'
import { SYNCED, type Editable, type FieldsOf, type Synced } from '../sync/fields'

export const REPAIR_STATUSES = ['open', 'assigned', 'in_progress', 'done', 'verified'] as const

export type RepairStatus = (typeof REPAIR_STATUSES)[number]

export const STATUS_LABELS = defineLabels<RepairStatus>({
  assigned: 'Assigned',
  done: 'Done',
  in_progress: 'In progress',
  open: 'Open',
  verified: 'Verified'
})

export const HOLD_REASONS = ['outage', 'parts', 'access', 'weather'] as const

export type HoldReason = (typeof HOLD_REASONS)[number]

export const HOLD_LABELS = defineLabels<HoldReason>({
  access: 'Access',
  outage: 'Outage',
  parts: 'Parts',
  weather: 'Weather'
})

/** A repair repeats what lists, searches and exports need, so that they read no history. */
export type Repair = Editable &
  AssetRef & {
    assignedAt: number | null
    assignedBy: string | null
    assigneeId: string | null
    bulkGroupId: string | null
    createdAt: number
    doneAt: number | null
    doneNote: string | null
    /** Of the current attempt. Earlier attempts are on the timeline. */
    donePhotoIds: string[]
    dueAt: number
    /** Someone's note or photos arrived for an assignment that had ended; a coordinator should look. */
    hasLateEvidence: boolean
    holdReason: HoldReason | null
    item: ChecklistItem | HazardType
    note: string
    /** Given by the server. */
    number: number | null
    /** When it last became open. */
    openedAt: number
    photoIds: string[]
    reporterId: string
    sentBackReason: string | null
    severity: RepairSeverity
    sourceId: string
    sourceType: 'finding' | 'hazard'
    status: RepairStatus
    turnAt: number
    /** The command that began the current assignment or attempt; null before the first. Moves name the turn they saw. */
    turnId: string | null
    updatedAt: number
    verifiedAt: number | null
    verifiedBy: string | null
  }

export const REPAIR_FIELDS = {
  ...SYNCED,
  ...ASSET_REF,
  assignedAt: 'integer',
  assignedBy: 'text',
  assigneeId: 'text',
  bulkGroupId: 'text',
  createdAt: 'integer',
  doneAt: 'integer',
  doneNote: 'text',
  donePhotoIds: 'json',
  dueAt: 'integer',
  hasLateEvidence: 'boolean',
  holdReason: 'text',
  item: 'text',
  note: 'text',
  number: 'integer',
  openedAt: 'integer',
  photoIds: 'json',
  reporterId: 'text',
  sentBackReason: 'text',
  severity: 'text',
  sourceId: 'text',
  sourceType: 'text',
  status: 'text',
  turnAt: 'integer',
  turnId: 'text',
  updatedAt: 'integer',
  verifiedAt: 'integer',
  verifiedBy: 'text'
} as const satisfies FieldsOf<Repair>

export const EVENT_LABELS = defineLabels({
  assigned: 'Assigned',
  commented: 'Commented',
  done: 'Done',
  due_changed: 'Due date changed',
  held: 'Put on hold',
  late_evidence_reviewed: 'Late evidence reviewed',
  photos_added: 'Photos added',
  reopened: 'Reopened',
  resumed: 'Resumed',
  sent_back: 'Sent back',
  started: 'Started',
  verified: 'Verified'
})
export type RepairEventType = keyof typeof EVENT_LABELS

/** An entry of a repair's append-only timeline. Its first entry, the finding, is the repair itself. */
export type RepairEvent = Synced & {
  actorId: string
  assigneeId: string | null
  at: number
  dueAt: number | null
  holdReason: HoldReason | null
  /** The repair had moved on, so this changed nothing. */
  isStale: boolean
  note: string
  photoIds: string[]
  repairId: string
  type: RepairEventType
}

export const EVENT_FIELDS = {
  ...SYNCED,
  actorId: 'text',
  assigneeId: 'text',
  at: 'integer',
  dueAt: 'integer',
  holdReason: 'text',
  isStale: 'boolean',
  note: 'text',
  photoIds: 'json',
  repairId: 'text',
  type: 'text'
} as const satisfies FieldsOf<RepairEvent>
