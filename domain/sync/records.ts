import type { Line, Pole, Substation } from '../assets/records'
import type { LineDocument, Photo } from '../attachments/records'
import type { Finding, Hazard, Inspection } from '../inspections/records'
import type { Company, Member } from '../members/records'
import type { Notice } from '../notices/records'
import type { Repair, RepairEvent } from '../repairs/records'

export type RecordOf = {
  companies: Company
  documents: LineDocument
  events: RepairEvent
  findings: Finding
  hazards: Hazard
  inspections: Inspection
  lines: Line
  members: Member
  notices: Notice
  photos: Photo
  poles: Pole
  repairs: Repair
  substations: Substation
}

export type Kind = keyof RecordOf

export type AnyRecord = RecordOf[Kind]

export type TextField<K extends Kind> = {
  [F in keyof RecordOf[K]]-?: RecordOf[K][F] extends string | null | undefined ? F : never
}[keyof RecordOf[K]] &
  string

export type Write = { kind: Kind; record: AnyRecord }

/** One company's records, soft-deleted ones included. */
export type Records = {
  get<K extends Kind>(kind: K, id: string): RecordOf[K] | undefined
  where<K extends Kind>(kind: K, field: TextField<K>, value: string): readonly RecordOf[K][]
}
