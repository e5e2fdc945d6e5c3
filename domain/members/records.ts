import { SYNCED, type Editable, type FieldsOf, type Synced } from '../sync/fields'
import type { Role } from './rights'

export type Company = Editable & { createdAt: number; criticalDays: number; majorDays: number; name: string }

export const COMPANY_FIELDS = {
  ...SYNCED,
  createdAt: 'integer',
  criticalDays: 'integer',
  majorDays: 'integer',
  name: 'text'
} as const satisfies FieldsOf<Company>

/** A user as the company sees them. The id is the user's. A removed member stays, so that past work has a name. */
export type Member = Synced & {
  countryCode: string | null
  crew: string | null
  email: string | null
  /** They did nothing in the company before this. Of the first release's members, when the account was made. */
  joinedAt?: number | null
  /** Coarse: it is written at most every few minutes. */
  lastSyncAt: number | null
  name: string
  /** Their devices whose app knows less than the server, and about when each last synced. */
  outdatedDevices?: { at: number; id: string }[] | null
  /** Oldest first. `version` is that of the write which ended the role, and the first release did not keep it. */
  pastRoles: { role: Role; until: number; version?: number }[]
  phoneE164: string | null
  removedAt: number | null
  role: Role
}

export const MEMBER_FIELDS = {
  ...SYNCED,
  countryCode: 'text',
  crew: 'text',
  email: 'text',
  joinedAt: 'integer',
  lastSyncAt: 'integer',
  name: 'text',
  outdatedDevices: 'json',
  pastRoles: 'json',
  phoneE164: 'text',
  removedAt: 'integer',
  role: 'text'
} as const satisfies FieldsOf<Member>
