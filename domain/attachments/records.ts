import { isRefusal } from '../api/errors'
import {
  DELETABLE,
  PLACE,
  RECEIVED,
  SYNCED,
  type Deletable,
  type FieldsOf,
  type Received,
  type Synced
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
type Attachment = { fileFailure?: FileFailure | null; isUploaded: boolean; uploadedBy: string }

export type Photo = Synced &
  Received &
  Attachment & {
    /** The same for two photos with the same file. The server sets it at the upload. */
    contentHash?: string | null
    lat: number | null
    lon: number | null
    takenAt: number | null
  }

export const PHOTO_FIELDS = {
  ...SYNCED,
  ...RECEIVED,
  ...PLACE,
  contentHash: 'text',
  fileFailure: 'text',
  isUploaded: 'boolean',
  takenAt: 'integer',
  uploadedBy: 'text'
} as const satisfies FieldsOf<Photo>

export type LineDocument = Deletable &
  Attachment & { lineId: string; mimeType: string; sizeBytes: number; title: string; uploadedAt: number }

export const DOCUMENT_FIELDS = {
  ...DELETABLE,
  fileFailure: 'text',
  isUploaded: 'boolean',
  lineId: 'text',
  mimeType: 'text',
  sizeBytes: 'integer',
  title: 'text',
  uploadedAt: 'integer',
  uploadedBy: 'text'
} as const satisfies FieldsOf<LineDocument>
