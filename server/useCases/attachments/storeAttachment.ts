import { stat, writeFile } from 'node:fs/promises'

import { Refusal } from '@pli/domain/api/errors'
import type { AttachmentKind } from '@pli/domain/attachments/records'
import type { Owner } from '@pli/domain/sync/protocol'
import { findRecord } from '@pli/domain/sync/rules'

import { readRecord } from '../../database/readRecords'
import { acceptedTypeOf, checkSize } from '../../media/acceptedFiles'
import { makeThumbnail } from '../../media/makeThumbnail'
import { mediaKey } from '../../media/mediaKey'
import { storeBytes, withPartialFile } from '../../media/partialFiles'
import type { Services } from '../../services'
import { runServerRule } from '../../sync/runServerRule'

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>
type Upload = { content: Chunks; id: string; kind: AttachmentKind }

async function* withinLimit(kind: AttachmentKind, content: Chunks): AsyncIterable<Uint8Array> {
  let bytes = 0
  for await (const chunk of content) {
    bytes += chunk.length
    checkSize(kind, bytes)
    yield chunk
  }
}

/**
 * Takes the file of a record that a command has made. The record says so only once the file is durable, and a repeat
 * changes nothing, so a sender that is unsure just sends again.
 */
export async function storeAttachment(
  services: Services,
  { companyId, userId }: Owner,
  { content, id, kind }: Upload
): Promise<void> {
  const { database, media, now, settings } = services
  const record = await readRecord(database, companyId, kind, id)
  if (!record) throw new Refusal('missing_record', { recordId: id })
  if (record.uploadedBy !== userId) {
    throw new Refusal('forbidden', { message: 'Only the person who added this can upload its file.', recordId: id })
  }
  if (record.isUploaded) return

  const actual = await withPartialFile(settings.DATA_DIR, async path => {
    await writeFile(path, withinLimit(kind, content))
    const mimeType = await acceptedTypeOf(kind, path)
    if (kind === 'photos') await storeBytes(services, mediaKey(companyId, 'thumbnails', id), await makeThumbnail(path))
    await media.write(mediaKey(companyId, kind, id), path)

    return { mimeType, sizeBytes: (await stat(path)).size }
  })

  await runServerRule(database, { actor: userId, companyId, now: now() }, context => {
    const current = findRecord(context, kind, id)
    if (!current.isUploaded) context.put(kind, { ...current, ...(kind === 'documents' && actual), isUploaded: true })
  })
}
