import * as z from 'zod'

import { LIMITS, megabytes } from '../../api/limits'
import { idSchema, nameSchema } from '../../schemas'
import { defineCommand, findLive, softDelete, withEdits } from '../../sync/rules'

/** No SVG: it can hold scripts. Some systems call a HEIC file HEIF. */
export const DOCUMENT_TYPES = [
  'application/pdf',
  'image/gif',
  'image/heic',
  'image/heif',
  'image/jpeg',
  'image/png',
  'image/tiff',
  'image/webp'
] as const

/** The document's id is the command's. Its file follows. */
export const attachDocument = defineCommand({
  right: 'editAssets',
  run(context, document) {
    findLive(context, 'lines', document.lineId)
    context.put('documents', {
      ...document,
      deletedAt: null,
      id: context.commandId,
      isUploaded: false,
      uploadedAt: context.at,
      uploadedBy: context.actor.id
    })
  },
  schema: z.object({
    lineId: idSchema,
    mimeType: z.enum(DOCUMENT_TYPES, 'Choose a PDF or an image (JPEG, PNG, WebP, GIF, TIFF or HEIC).'),
    sizeBytes: z
      .int()
      .min(1, 'This file is empty.')
      .max(LIMITS.documentBytes, `This file is over the limit of ${megabytes(LIMITS.documentBytes)}.`),
    title: nameSchema
  })
})

export const renameDocument = defineCommand({
  right: 'editAssets',
  run(context, { documentId, title }) {
    context.put('documents', withEdits(context, findLive(context, 'documents', documentId), { title }))
  },
  schema: z.object({ documentId: idSchema, title: nameSchema })
})

export const deleteDocument = defineCommand({
  right: 'editAssets',
  run: (context, { documentId }) => softDelete(context, 'documents', documentId),
  schema: z.object({ documentId: idSchema })
})
