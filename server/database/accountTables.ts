/** SQLite binds no booleans. */
type Flag = 0 | 1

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
  passkeys: { counter: number; id: string; publicKey: string; userId: string }
  sessions: { expiresAt: number; tokenHash: string; userId: string }
  users: UserRow
}
