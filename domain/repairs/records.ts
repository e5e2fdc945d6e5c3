import { ASSET_REF } from '../assets/records'
import type { ChecklistItem, HazardType } from '../inspections/checklists'
import type { RepairSeverity } from '../inspections/ratings'
import { defineLabels } from '../labels'
import { boolean, integer, json, real, RECEIVED, SYNCED, text, type Editable, type RecordFrom } from '../sync/fields'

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
export const REPAIR_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ASSET_REF,
  assetDeletedAt: integer<number | null>(),
  assignedAt: integer<number | null>(),
  assignedBy: text<string | null>(),
  assigneeId: text<string | null>(),
  bulkGroupId: text<string | null>(),
  createdAt: integer(),
  /** The assignee's crew when it was assigned. */
  crew: text<string | null>(),
  doneAt: integer<number | null>(),
  /** Who did the work that stands. */
  doneBy: text<string | null>(),
  /** Their crew at the time. Null if they had none, or if that was never stored. */
  doneCrew: text<string | null>(),
  doneNote: text<string | null>(),
  /** Of the current attempt. Earlier attempts are on the timeline. */
  donePhotoIds: json<string[]>(),
  dueAt: integer(),
  /** The repair that stands for this one, while this is withdrawn as a duplicate. */
  duplicateOfId: text<string | null>(),
  /** Null if the date was changed before the first one was stored. */
  firstDueAt: integer<number | null>(),
  firstSeverity: text<RepairSeverity | null>(),
  /** Read with `attentionOf`. */
  flags: json<Flag[] | null>(),
  /** Where on a whole line it was found, if that is known and near the line. */
  foundLat: real<number | null>(),
  foundLon: real<number | null>(),
  /** Whether a flag is about work or photos that came too late. */
  hasLateEvidence: boolean(),
  /** The time on hold before `heldSince`. Read with `timeOnHold`. */
  heldMs: integer<number | null>(),
  heldSince: integer<number | null>(),
  /** The reason of the first of `holds`. */
  holdReason: text<HoldReason | null>(),
  /** An outage comes first. Read with `holdsOf`. */
  holds: json<Hold[] | null>(),
  /** From the coordinator who assigned it. */
  instructions: text<string | null>(),
  /** Anyone in `crew` may start it, and so become the assignee. */
  isCrewJob: boolean<boolean | null>(),
  item: text<ChecklistItem | HazardType>(),
  note: text(),
  /** Given by the server. */
  number: integer<number | null>(),
  /** When it last became open. */
  openedAt: integer(),
  photoIds: json<string[]>(),
  /** When the current turn reached the assignee's phone. */
  receivedAt: integer<number | null>(),
  reporterId: text(),
  /** When the assignee first opened the current turn. */
  seenAt: integer<number | null>(),
  sentBackReason: text<string | null>(),
  severity: text<RepairSeverity>(),
  sourceId: text(),
  sourceType: text<'finding' | 'hazard'>(),
  status: text<RepairStatus>(),
  turnAt: integer(),
  /** The command that began the current assignment or attempt; null before the first. Moves name the turn they saw. */
  turnId: text<string | null>(),
  updatedAt: integer(),
  verifiedAt: integer<number | null>(),
  verifiedBy: text<string | null>(),
  /** The status stays as it was, so that no reader takes a withdrawn repair for repaired. */
  withdrawnAt: integer<number | null>(),
  withdrawnBy: text<string | null>(),
  withdrawnNote: text<string | null>(),
  withdrawnReason: text<WithdrawalReason | null>()
}
export type Repair = RecordFrom<typeof REPAIR_FIELDS> & Editable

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
export const EVENT_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  actorId: text(),
  assigneeId: text<string | null>(),
  at: integer(),
  /** What a crew reported, or what a coordinator reviewed. */
  cause: text<AttentionCause | null>(),
  /** The crew that was assigned, or that did the work. */
  crew: text<string | null>(),
  /** Who was in that crew, if the entry gave the job to all of it. */
  crewIds: json<string[] | null>(),
  dueAt: integer<number | null>(),
  holdReason: text<HoldReason | null>(),
  /** The repair had moved on, so this changed nothing. */
  isStale: boolean(),
  note: text(),
  /** The other repair of a merge. */
  otherRepairId: text<string | null>(),
  photoIds: json<string[]>(),
  repairId: text(),
  severity: text<RepairSeverity | null>(),
  type: text<RepairEventType>(),
  withdrawnReason: text<WithdrawalReason | null>()
}
export type RepairEvent = RecordFrom<typeof EVENT_FIELDS>
