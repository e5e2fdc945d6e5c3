import { ASSET_REF, type AssetRef } from '../assets/records'
import type { ChecklistItem, HazardType } from '../inspections/checklists'
import type { RepairSeverity } from '../inspections/ratings'
import { defineLabels } from '../labels'
import { RECEIVED, SYNCED, type Editable, type FieldsOf, type Received, type Synced } from '../sync/fields'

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

/** A repair can wait for several things at once, and each hold is ended on its own. */
export type Hold = {
  /** Null, like `by`, if the timeline does not say. */
  at: number | null
  by: string | null
  /** The command that placed it. */
  id: string
  note: string
  reason: HoldReason
  /** The counter value at which this repair got it. */
  version: number
}

export const WITHDRAWAL_REASONS = ['duplicate', 'no_defect', 'asset_retired'] as const

export type WithdrawalReason = (typeof WITHDRAWAL_REASONS)[number]

export const WITHDRAWAL_LABELS = defineLabels<WithdrawalReason>({
  asset_retired: 'Asset retired',
  duplicate: 'Duplicate',
  no_defect: 'Not a defect'
})

export const ATTENTION_LABELS = defineLabels({
  asset_deleted: 'Asset deleted',
  cannot_do: 'Crew cannot do it',
  late_photos: 'Photos came late',
  late_work: 'Done by an earlier crew',
  more_damage: 'More damage found',
  unseen: 'Not seen by the crew',
  work_on_withdrawn: 'Worked on though withdrawn',
  work_under_hold: 'Worked on under a hold'
})

export type AttentionCause = keyof typeof ATTENTION_LABELS

/** Something that waits for a coordinator's decision. `id` is the command that raised it, and so names its entry. */
export type Flag = { at: number; by: string | null; cause: AttentionCause; id: string; version: number }

/** A repair repeats what lists, searches and exports need, so that they read no history. */
export type Repair = Editable &
  Received &
  AssetRef & {
    assetDeletedAt: number | null
    assignedAt: number | null
    assignedBy: string | null
    assigneeId: string | null
    bulkGroupId: string | null
    createdAt: number
    /** The assignee's crew when it was assigned. */
    crew: string | null
    doneAt: number | null
    /** Who did the work that stands. */
    doneBy: string | null
    /** Their crew at the time. Null if they had none, or if that was never stored. */
    doneCrew: string | null
    doneNote: string | null
    /** Of the current attempt. Earlier attempts are on the timeline. */
    donePhotoIds: string[]
    dueAt: number
    /** The repair that stands for this one, while this is withdrawn as a duplicate. */
    duplicateOfId: string | null
    /** Null if the date was changed before the first one was stored. */
    firstDueAt: number | null
    firstSeverity: RepairSeverity | null
    /** Read with `attentionOf`. */
    flags: Flag[] | null
    /** Where on a whole line it was found, if that is known and near the line. */
    foundLat: number | null
    foundLon: number | null
    /** Whether a flag is about work or photos that came too late. */
    hasLateEvidence: boolean
    /** The time on hold before `heldSince`. Read with `timeOnHold`. */
    heldMs: number | null
    heldSince: number | null
    /** The reason of the first of `holds`. */
    holdReason: HoldReason | null
    /** An outage comes first. Read with `holdsOf`. */
    holds: Hold[] | null
    /** From the coordinator who assigned it. */
    instructions: string | null
    /** Anyone in `crew` may start it, and so become the assignee. */
    isCrewJob: boolean | null
    item: ChecklistItem | HazardType
    note: string
    /** Given by the server. */
    number: number | null
    /** When it last became open. */
    openedAt: number
    photoIds: string[]
    /** When the current turn reached the assignee's phone. */
    receivedAt: number | null
    reporterId: string
    /** When the assignee first opened the current turn. */
    seenAt: number | null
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
    /** The status stays as it was, so that no reader takes a withdrawn repair for repaired. */
    withdrawnAt: number | null
    withdrawnBy: string | null
    withdrawnNote: string | null
    withdrawnReason: WithdrawalReason | null
  }

export const REPAIR_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ASSET_REF,
  assetDeletedAt: 'integer',
  assignedAt: 'integer',
  assignedBy: 'text',
  assigneeId: 'text',
  bulkGroupId: 'text',
  createdAt: 'integer',
  crew: 'text',
  doneAt: 'integer',
  doneBy: 'text',
  doneCrew: 'text',
  doneNote: 'text',
  donePhotoIds: 'json',
  dueAt: 'integer',
  duplicateOfId: 'text',
  firstDueAt: 'integer',
  firstSeverity: 'text',
  flags: 'json',
  foundLat: 'real',
  foundLon: 'real',
  hasLateEvidence: 'boolean',
  heldMs: 'integer',
  heldSince: 'integer',
  holdReason: 'text',
  holds: 'json',
  instructions: 'text',
  isCrewJob: 'boolean',
  item: 'text',
  note: 'text',
  number: 'integer',
  openedAt: 'integer',
  photoIds: 'json',
  receivedAt: 'integer',
  reporterId: 'text',
  seenAt: 'integer',
  sentBackReason: 'text',
  severity: 'text',
  sourceId: 'text',
  sourceType: 'text',
  status: 'text',
  turnAt: 'integer',
  turnId: 'text',
  updatedAt: 'integer',
  verifiedAt: 'integer',
  verifiedBy: 'text',
  withdrawnAt: 'integer',
  withdrawnBy: 'text',
  withdrawnNote: 'text',
  withdrawnReason: 'text'
} as const satisfies FieldsOf<Repair>

export const EVENT_LABELS = defineLabels({
  assigned: 'Assigned',
  brought_back: 'Brought back',
  commented: 'Commented',
  done: 'Done',
  due_changed: 'Due date changed',
  held: 'Put on hold',
  instructed: 'Instructions changed',
  late_evidence_reviewed: 'Late evidence reviewed',
  merged: 'Duplicate merged',
  photos_added: 'Photos added',
  regraded: 'Regraded',
  reopened: 'Reopened',
  reported: 'Reported by the crew',
  resumed: 'Resumed',
  reviewed: 'Reviewed',
  sent_back: 'Sent back',
  started: 'Started',
  unmerged: 'Merge undone',
  verified: 'Verified',
  withdrawn: 'Withdrawn',
  work_accepted: 'Work accepted'
})
export type RepairEventType = keyof typeof EVENT_LABELS

/** An entry of a repair's append-only timeline. Its first entry, the finding, is the repair itself. */
export type RepairEvent = Synced &
  Received & {
    actorId: string
    assigneeId: string | null
    at: number
    /** What a crew reported, or what a coordinator reviewed. */
    cause: AttentionCause | null
    /** The crew that was assigned, or that did the work. */
    crew: string | null
    /** Who was in that crew, if the entry gave the job to all of it. */
    crewIds: string[] | null
    dueAt: number | null
    holdReason: HoldReason | null
    /** The repair had moved on, so this changed nothing. */
    isStale: boolean
    note: string
    /** The other repair of a merge. */
    otherRepairId: string | null
    photoIds: string[]
    repairId: string
    severity: RepairSeverity | null
    type: RepairEventType
    withdrawnReason: WithdrawalReason | null
  }

export const EVENT_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  actorId: 'text',
  assigneeId: 'text',
  at: 'integer',
  cause: 'text',
  crew: 'text',
  crewIds: 'json',
  dueAt: 'integer',
  holdReason: 'text',
  isStale: 'boolean',
  note: 'text',
  otherRepairId: 'text',
  photoIds: 'json',
  repairId: 'text',
  severity: 'text',
  type: 'text',
  withdrawnReason: 'text'
} as const satisfies FieldsOf<RepairEvent>
