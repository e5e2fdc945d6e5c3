import fastifyMultipart from '@fastify/multipart'
import { FILE_FAILURES, isContentRefusal, type AttachmentKind } from '@pli/domain/attachments/records'
import { rootIdSchema } from '@pli/domain/schemas'
import contentDisposition from 'content-disposition'
import type { FastifyReply } from 'fastify'
import { fileTypeStream } from 'file-type/node'
import * as z from 'zod'

import { NO_CONTENT } from '../http/describeApi'
import { rateLimit } from '../http/rateLimit'
import type { App } from '../http/types'
import { uploadedFile } from '../http/uploadedFile'
import { checkSize } from '../media/acceptedFiles'
import type { StoredFile } from '../media/types'
import type { Services } from '../services'
import { noteFileFailure } from '../useCases/attachments/noteFileFailure'
import { openAttachment } from '../useCases/attachments/openAttachment'
import { storeAttachment } from '../useCases/attachments/storeAttachment'
import { requireMember } from '../useCases/requireMember'

/** Room in a request for the form around its file. */
const FORM_BYTES = 16 * 1024

const idOnly = z.object({ id: rootIdSchema })

/** Whatever a file holds, a browser runs none of it. */
function sendFile(reply: FastifyReply, { bytes, content }: StoredFile, type: string): FastifyReply {
  return reply
    .type(type)
    .headers({ 'content-length': bytes, 'content-security-policy': "default-src 'none'; sandbox" })
    .send(content)
}

function asDownload(title: string): string {
  // The library would take a slash for a folder and drop what comes before it. Browsers disagree on all but ASCII.
  const name = title.replaceAll(/[/\\]/g, '_')

  return contentDisposition(name, { fallback: name.replaceAll(/[^ -~]/g, '_') })
}

function addUploadRoute(
  app: App,
  services: Services,
  kind: AttachmentKind,
  onRequest: ReturnType<typeof rateLimit>
): void {
  const schema = {
    description: 'The body is multipart/form-data with one part, named `file`. A repeat changes nothing.',
    querystring: idOnly,
    response: NO_CONTENT,
    summary: `Upload the file of one of your ${kind}`
  }
  app.post(`/${kind}`, { onRequest, schema }, async (request, reply) => {
    const { companyId, member } = await requireMember(services, request.caller)
    const mostBytes = Number(request.headers['content-length']) || undefined
    const [owner, { id }] = [{ companyId, userId: member.id }, request.query]
    try {
      checkSize(kind, (mostBytes ?? 0) - FORM_BYTES)
      await storeAttachment(services, owner, { content: uploadedFile(request), id, kind, mostBytes })
    } catch (error) {
      // The sender hears why the file was refused, even if there is no record of theirs to say so.
      if (isContentRefusal(error)) {
        await noteFileFailure(services, owner, { fileFailure: 'refused', id, kind }).catch(() => undefined)
      }
      throw error
    }

    return reply.code(204).send()
  })
}

function addFailureRoute(
  app: App,
  services: Services,
  kind: AttachmentKind,
  onRequest: ReturnType<typeof rateLimit>
): void {
  const schema = {
    body: z.object({ fileFailure: z.enum(FILE_FAILURES) }),
    params: idOnly,
    response: NO_CONTENT,
    summary: `Say that the file of one of your ${kind} is not coming`
  }
  app.patch(`/${kind}/:id`, { onRequest, schema }, async ({ body, caller, params }, reply) => {
    const { companyId, member } = await requireMember(services, caller)
    await noteFileFailure(services, { companyId, userId: member.id }, { ...body, ...params, kind })

    return reply.code(204).send()
  })
}

export async function attachmentRoutes(app: App, services: Services): Promise<void> {
  const limit = rateLimit(services, 'uploads')
  addFailureRoute(app, services, 'photos', limit)
  addFailureRoute(app, services, 'documents', limit)
  await app.register(async (forms: App) => {
    await forms.register(fastifyMultipart)
    addUploadRoute(forms, services, 'photos', limit)
    addUploadRoute(forms, services, 'documents', limit)
  })

  // These files are compressed already, and their length drives the app's progress bars.
  const download = (summary: string) => ({ compress: false as const, schema: { params: idOnly, summary } })

  app.get('/photos/:id', download('Get a photo as it was uploaded'), async ({ caller, params }, reply) => {
    const photo = await openAttachment(services, caller, { ...params, kind: 'photos' })
    const content = await fileTypeStream(photo.content)

    return sendFile(reply, { ...photo, content }, content.fileType?.mime ?? 'application/octet-stream')
  })

  app.get(
    '/photos/:id/thumbnail',
    download('Get a small, upright JPEG of a photo'),
    async ({ caller, params }, reply) =>
      sendFile(
        reply,
        await openAttachment(services, caller, { ...params, folder: 'thumbnails', kind: 'photos' }),
        'image/jpeg'
      )
  )

  app.get('/documents/:id', download('Get a document'), async ({ caller, params }, reply) => {
    const { record, ...file } = await openAttachment(services, caller, { ...params, kind: 'documents' })

    return sendFile(reply.header('content-disposition', asDownload(record.title)), file, record.mimeType)
  })
}
