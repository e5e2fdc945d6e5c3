/** SQLite binds no booleans. */
type Flag = 0 | 1

/** When and on what it was made. The first release kept neither. */
type Origin = { createdAt: number | null; device: string | null }

export type UserRow = {
  bgLocationEnabled: Flag
  companyId: string | null
  countryCode: string
  createdAt: number
  email: string | null
  id: string
  isEmailConfirmed: Flag
  name: string
  phoneE164: string
}

/** All that sign-in remembers is here and not in a process, so that any number of servers can share it. */
export type AccountTables = {
  attempts: { count: number; expiresAt: number; keyHash: string }
  /** `userId` is whom a new passkey is for, and `signUp` (JSON) the account to open if that user is new. */
  challenges: { challenge: string; expiresAt: number; signUp: string | null; userId: string | null }
  codes: { codeHash: string; email: string; expiresAt: number; tries: number }
  diagnostics: {
    appVersion: string
    at: number
    id: string
    message: string
    platform: string
    stack: string
    userId: string
  }
  /** Deleting a row retires the code: the next coordinator to look gets a new one. */
  invites: { code: string; companyId: string }
  passkeys: Origin & { counter: number; id: string; publicKey: string; userId: string }
  /** The sessions that a user had when they were removed. Kept for good, also once the account is deleted. */
  removedSessions: { tokenHash: string }
  /** The companies from before roads had to be granted by name. See `findRoadHeir`. */
  roadHeirs: { companyId: string; isKept: Flag }
  /** `endedAt` is set by a sign-out from afar, and `provedAt` by each code or passkey that the device gives. */
  sessions: Origin & {
    endedAt: number | null
    expiresAt: number
    provedAt: number | null
    tokenHash: string
    userId: string
  }
  /** A stored file of a trial or, with an expiry, one that is still arriving. */
  trialFiles: { bytes: number; companyId: string; expiresAt: number | null; id: string }
  /** A company is on trial for as long as it has a row here. */
  trials: { companyId: string; recordBytes: number }
  users: UserRow
}
