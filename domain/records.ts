import type { ChecklistItem, HazardType } from './checklists'
import type { Rating, RepairSeverity, Severity } from './ratings'
import type { Role } from './rights'

export const ASSET_TYPES = ['line', 'pole', 'substation'] as const
export const REPAIR_STATUSES = ['open', 'assigned', 'in_progress', 'done', 'verified'] as const
export const HOLD_REASONS = ['outage', 'parts', 'access', 'weather'] as const

export type AssetType = (typeof ASSET_TYPES)[number]
export type RepairStatus = (typeof REPAIR_STATUSES)[number]
export type HoldReason = (typeof HOLD_REASONS)[number]

/** When, at which counter value and from which device a field was last edited. */
export type Stamp = { at: number; deviceId: string; version: number }

/** Times are milliseconds since 1970. The company is not a field: every store is keyed by it. */
type Synced = {
  id: string
  /** The company's counter value at the last write. On a phone, 0 marks a change that is not confirmed yet. */
  version: number
}

/** Only the server keeps stamps. */
export type Editable = Synced & { stamps?: Record<string, Stamp> | null }

type Deletable = Editable & { deletedAt: number | null }

/** The asset that a piece of evidence is about, named so that it still reads after the asset is purged. */
export type AssetRef = {
  assetId: string
  assetLat: number | null
  assetLon: number | null
  /** A pole's number, or a line's or substation's name. */
  assetName: string
  assetType: AssetType
  /** Null for a substation. */
  lineId: string | null
  lineName: string | null
}

export type Company = Editable & { createdAt: number; criticalDays: number; majorDays: number; name: string }

/** A user as the company sees them. The id is the user's. A removed member stays, so that past work has a name. */
export type Member = Synced & {
  countryCode: string | null
  crew: string | null
  email: string | null
  /** Coarse: it is written at most every few minutes. */
  lastSyncAt: number | null
  name: string
  /** Oldest first. */
  pastRoles: { role: Role; until: number }[]
  phoneE164: string | null
  removedAt: number | null
  role: Role
}

export type Line = Deletable & {
  createdBy: string
  endSubstationId: string | null
  inspectorIds: string[]
  name: string
  startSubstationId: string | null
  updatedAt: number
  voltageKv: number
}

export type Pole = Deletable & {
  address: string | null
  lat: number
  lineId: string
  lon: number
  number: string
  /** Sorts the poles along their line. */
  position: string
}

export type Substation = Deletable & { address: string | null; lat: number; lon: number; name: string }

/** A submitted inspection. Drafts stay on the phone. A null `lat` is the "no position" flag. */
export type Inspection = Synced &
  AssetRef & {
    accuracyM: number | null
    completedAt: number
    inspectorId: string
    lat: number | null
    lon: number | null
    positionAt: number | null
    startedAt: number
    worst: Rating
  }

export type Finding = Synced & {
  inspectionId: string
  item: ChecklistItem
  note: string
  photoIds: string[]
  rating: Rating
}

export type Hazard = Synced &
  AssetRef & {
    bulkGroupId: string | null
    createdAt: number
    createdBy: string
    description: string
    inspectionId: string | null
    photoIds: string[]
    severity: Severity
    status: 'open' | 'resolved'
    type: HazardType
  }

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

export type RepairEventType =
  | 'assigned'
  | 'commented'
  | 'done'
  | 'due_changed'
  | 'held'
  | 'late_evidence_reviewed'
  | 'photos_added'
  | 'reopened'
  | 'resumed'
  | 'sent_back'
  | 'started'
  | 'verified'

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

/** A record whose file travels apart from it. */
type Attachment = { isUploaded: boolean; uploadedBy: string }

export type Photo = Synced & Attachment & { lat: number | null; lon: number | null; takenAt: number | null }

export type LineDocument = Deletable &
  Attachment & { lineId: string; mimeType: string; sizeBytes: number; title: string; uploadedAt: number }

export type RecordOf = {
  companies: Company
  documents: LineDocument
  events: RepairEvent
  findings: Finding
  hazards: Hazard
  inspections: Inspection
  lines: Line
  members: Member
  photos: Photo
  poles: Pole
  repairs: Repair
  substations: Substation
}

export type Kind = keyof RecordOf
export type AnyRecord = RecordOf[Kind]
export type AttachmentKind = 'documents' | 'photos'
export type TextField<K extends Kind> = {
  [F in keyof RecordOf[K]]-?: RecordOf[K][F] extends string | null ? F : never
}[keyof RecordOf[K]] &
  string

export type Write = { kind: Kind; record: AnyRecord }

/** One company's records, soft-deleted ones included. */
export type Records = {
  get<K extends Kind>(kind: K, id: string): RecordOf[K] | undefined
  where<K extends Kind>(kind: K, field: TextField<K>, value: string): readonly RecordOf[K][]
}

export function isLive(record: { deletedAt: number | null }): boolean {
  return record.deletedAt === null
}
