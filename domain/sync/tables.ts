import { LINE_FIELDS, POLE_FIELDS, SUBSTATION_FIELDS } from '../assets/records'
import { DOCUMENT_FIELDS, PHOTO_FIELDS } from '../attachments/records'
import { FINDING_FIELDS, HAZARD_FIELDS, INSPECTION_FIELDS } from '../inspections/records'
import { COMPANY_FIELDS, MEMBER_FIELDS } from '../members/records'
import { NOTICE_FIELDS } from '../notices/records'
import { EVENT_FIELDS, REPAIR_FIELDS } from '../repairs/records'
import type { Kind, RecordOf } from './records'

/** The fields that sync. A first sync takes the kinds in this order: the Repair View's, the map's, then history. */
// oxlint-disable-next-line sort-keys
export const FIELDS = {
  companies: COMPANY_FIELDS,
  members: MEMBER_FIELDS,
  lines: LINE_FIELDS,
  substations: SUBSTATION_FIELDS,
  repairs: REPAIR_FIELDS,
  notices: NOTICE_FIELDS,
  hazards: HAZARD_FIELDS,
  documents: DOCUMENT_FIELDS,
  poles: POLE_FIELDS,
  photos: PHOTO_FIELDS,
  inspections: INSPECTION_FIELDS,
  events: EVENT_FIELDS,
  findings: FINDING_FIELDS
} as const satisfies Record<Kind, unknown>

export const KINDS = Object.keys(FIELDS) as readonly Kind[]

/** Records as they travel and as phones store them. A table names its fields, so that a release can add one. */
export type Table = { fields: string[]; rows: unknown[][] }
export type Tables = Partial<Record<Kind, Table>>

export function toTable<K extends Kind>(kind: K, records: readonly RecordOf[K][]): Table {
  const fields = Object.keys(FIELDS[kind])

  return { fields, rows: records.map(record => fields.map(field => record[field as keyof RecordOf[K]])) }
}

export function fromTable<K extends Kind>(kind: K, { fields, rows }: Table): RecordOf[K][] {
  // A field that the table lacks, since an earlier release wrote it, reads as null.
  const blank: Record<string, unknown> = Object.fromEntries(
    [...Object.keys(FIELDS[kind]), ...fields].map(field => [field, null])
  )

  return rows.map(row => {
    const record = { ...blank }
    for (let column = 0; column < fields.length; column++) record[fields[column]!] = row[column]

    return record as RecordOf[K]
  })
}
