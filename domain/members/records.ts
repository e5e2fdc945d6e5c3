import { integer, json, optional, SYNCED, text, type Editable, type RecordFrom } from '../sync/fields'
import type { Role } from './rights'

export const COMPANY_FIELDS = {
  ...SYNCED,
  createdAt: integer(),
  criticalDays: integer(),
  majorDays: integer(),
  name: text()
}
export type Company = RecordFrom<typeof COMPANY_FIELDS> & Editable

/** A user as the company sees them. The id is the user's. A removed member stays, so that past work has a name. */
export const MEMBER_FIELDS = {
  ...SYNCED,
  countryCode: text<string | null>(),
  crew: text<string | null>(),
  email: text<string | null>(),
  /** They did nothing in the company before this. Of the first release's members, when the account was made. */
  joinedAt: optional(integer()),
  /** Coarse: it is written at most every few minutes. */
  lastSyncAt: integer<number | null>(),
  name: text(),
  /** Their devices whose app knows less than the server, and about when each last synced. */
  outdatedDevices: optional(json<{ at: number; id: string }[]>()),
  /** Oldest first. `version` is that of the write which ended the role, and the first release did not keep it. */
  pastRoles: json<{ role: Role; until: number; version?: number }[]>(),
  phoneE164: text<string | null>(),
  removedAt: integer<number | null>(),
  role: text<Role>()
}
export type Member = RecordFrom<typeof MEMBER_FIELDS>
