import { isRefusal } from '../api/errors'
import {
  boolean,
  DELETABLE,
  integer,
  optional,
  real,
  RECEIVED,
  SYNCED,
  text,
  type Editable,
  type RecordFrom
} from '../sync/fields'

export type AttachmentKind = 'documents' | 'photos'

/** Why a file is not coming: its author gave it up, their device no longer has it, or the server refused its content. */
export const FILE_FAILURES = ['given_up', 'lost', 'refused'] as const
export type FileFailure = (typeof FILE_FAILURES)[number]

/** Whether the server refused a file for what it holds, so that sending the same bytes again cannot help. */
export function isContentRefusal(error: unknown): boolean {
  return (['bad_file', 'too_large', 'unsupported_type'] as const).some(code => isRefusal(error, code))
}

/** A record whose file travels apart from it. An upload that does succeed clears `fileFailure`. */
const ATTACHMENT = { fileFailure: optional(text<FileFailure>()), isUploaded: boolean(), uploadedBy: text() }

export const PHOTO_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...ATTACHMENT,
  /** The same for two photos with the same file. The server sets it at the upload. */
  contentHash: optional(text()),
  lat: real<number | null>(),
  lon: real<number | null>(),
  takenAt: integer<number | null>()
}
export type Photo = RecordFrom<typeof PHOTO_FIELDS>

export const DOCUMENT_FIELDS = {
  ...DELETABLE,
  ...ATTACHMENT,
  lineId: text(),
  mimeType: text(),
  sizeBytes: integer(),
  title: text(),
  uploadedAt: integer()
}
export type LineDocument = RecordFrom<typeof DOCUMENT_FIELDS> & Editable
