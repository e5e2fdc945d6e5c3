/** Every reason for which the product says no, with its HTTP status and its default wording. */
export const ERRORS = {
  already_member: [409, 'You already belong to a company.'],
  bad_code: [400, 'That code is wrong or has expired. Ask for a new one.'],
  bad_file: [422, 'This file cannot be read.'],
  bad_invite: [400, 'No company has that invite code. Check it with your coordinator.'],
  bad_passkey: [400, 'That passkey was not accepted.'],
  conflict: [409, 'That is already taken.'],
  copy_outdated: [409, 'The server was restored. Syncing starts again.'],
  deleted: [409, 'Someone deleted this in the meantime.'],
  duplicate_pole_number: [409, 'This line already has a pole with that number.'],
  evidence_required: [422, 'Add a note or a photo of the repair.'],
  forbidden: [403, 'Your role does not allow this.'],
  illegal_move: [409, 'The repair is not at a stage where this can be done.'],
  internal: [500, 'The server failed. Try again in a moment.'],
  invalid: [400, 'Something in this request is not valid.'],
  last_tlc: [409, 'A company needs a coordinator. Make someone else one first.'],
  member_removed: [403, 'You are no longer a member of this company.'],
  members_unconfirmed: [409, 'The server was restored from a backup. Confirm the members to let everyone back in.'],
  missing_record: [404, 'This refers to something that the server does not have.'],
  no_company: [403, 'Join or create a company first.'],
  not_assignable: [409, 'Repairs go to a current contractor or lineman.'],
  not_assignee: [403, 'Only the person assigned can do this.'],
  not_found: [404, 'There is nothing at this address.'],
  storage_full: [507, 'The server is out of disk space. Your work stays on this device.'],
  too_large: [413, 'This is larger than the limit.'],
  too_many_attempts: [429, 'Too many attempts. Try again later.'],
  unauthenticated: [401, 'Sign in again.'],
  unavailable: [503, 'This is unavailable right now.'],
  unreadable: [400, 'This version of the app cannot read this change. It is kept, with its notes and photos.'],
  unsupported_type: [415, 'This kind of file is not accepted.'],
  wrong_account: [403, 'This data belongs to another account.']
} as const

export type ErrorCode = keyof typeof ERRORS

/** A refusal as it travels: the body of an HTTP error, and the reason of a refused command. */
export type Reason = { code: ErrorCode; message: string; recordId?: string }

export class Refusal extends Error {
  readonly code: ErrorCode
  readonly recordId: string | undefined

  constructor(code: ErrorCode, { message, recordId }: Partial<Reason> = {}) {
    super(message ?? ERRORS[code][1])
    this.code = code
    this.recordId = recordId
  }

  get reason(): Reason {
    return { code: this.code, message: this.message, recordId: this.recordId }
  }

  get status(): number {
    return ERRORS[this.code][0]
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is Refusal {
  return error instanceof Refusal && error.code === code
}
