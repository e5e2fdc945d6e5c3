import { DELETABLE, PLACE, SYNCED, type Deletable, type FieldsOf, type Synced } from '../sync/fields'

export type AttachmentKind = 'documents' | 'photos'

/** A record whose file travels apart from it. */
type Attachment = { isUploaded: boolean; uploadedBy: string }

export type Photo = Synced &
  Attachment & {
    /** The same for two photos with the same file. The server sets it at the upload. */
    contentHash?: string | null
    lat: number | null
    lon: number | null
    takenAt: number | null
  }

export const PHOTO_FIELDS = {
  ...SYNCED,
  ...PLACE,
  contentHash: 'text',
  isUploaded: 'boolean',
  takenAt: 'integer',
  uploadedBy: 'text'
} as const satisfies FieldsOf<Photo>

export type LineDocument = Deletable &
  Attachment & { lineId: string; mimeType: string; sizeBytes: number; title: string; uploadedAt: number }

export const DOCUMENT_FIELDS = {
  ...DELETABLE,
  isUploaded: 'boolean',
  lineId: 'text',
  mimeType: 'text',
  sizeBytes: 'integer',
  title: 'text',
  uploadedAt: 'integer',
  uploadedBy: 'text'
} as const satisfies FieldsOf<LineDocument>
