import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { stat, writeFile } from 'node:fs/promises'

import { Refusal } from '@pli/domain/api/errors'
import { LIMITS } from '@pli/domain/api/limits'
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
import { countFile, withRoomForFile } from '../storage/room'

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>
type Upload = {
  content: Chunks
  id: string
  kind: AttachmentKind
  /** The most that `content` can hold, if the sender has said. */
  mostBytes?: number
}

async function* withinLimit(kind: AttachmentKind, content: Chunks): AsyncIterable<Uint8Array> {
  let bytes = 0
  for await (const chunk of content) {
    bytes += chunk.length
    checkSize(kind, bytes)
    yield chunk
  }
}

/** Cut to 96 bits, since every device holds one for each photo. */
async function hashOf(path: string): Promise<string> {
  const hash = createHash('sha256')
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer)

  return hash.digest('base64url').slice(0, 16)
}

/**
 * Takes the file of a record that a command has made. The record says so only once the file is durable, and a repeat
 * changes nothing, so a sender that is unsure just sends again.
 */
export async function storeAttachment(
  services: Services,
  { companyId, userId }: Owner,
  { content, id, kind, mostBytes = LIMITS.documentBytes }: Upload
): Promise<void> {
  const { database, media, now, settings } = services
  const record = await readRecord(database, companyId, kind, id)
  if (!record) throw new Refusal('missing_record', { recordId: id })
  if (record.uploadedBy !== userId) {
    throw new Refusal('forbidden', { message: 'Only the person who added this can upload its file.', recordId: id })
  }
  if (record.isUploaded) return

  async function receive(path: string): Promise<{ contentHash: string } | { mimeType: string; sizeBytes: number }> {
    await writeFile(path, withinLimit(kind, content))
    const mimeType = await acceptedTypeOf(kind, path)
    const thumbnail = kind === 'photos' ? await makeThumbnail(path) : undefined
    const { size } = await stat(path)
    const contentHash = kind === 'photos' ? await hashOf(path) : ''
    await countFile(database, { bytes: size + (thumbnail?.length ?? 0), companyId, id: `${kind}/${id}` })
    if (thumbnail) await storeBytes(services, mediaKey(companyId, 'thumbnails', id), thumbnail)
    await media.write(mediaKey(companyId, kind, id), path)

    return kind === 'photos' ? { contentHash } : { mimeType, sizeBytes: size }
  }

  const actual = await withRoomForFile(services, companyId, mostBytes, () =>
    withPartialFile(settings.DATA_DIR, receive)
  )

  await runServerRule(database, { actor: userId, companyId, now: now() }, context => {
    const current = findRecord(context, kind, id)
    if (!current.isUploaded) context.put(kind, { ...current, ...actual, fileFailure: null, isUploaded: true })
  })
}
