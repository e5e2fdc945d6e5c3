import { Refusal } from '@pli/domain/api/errors'
import type { AttachmentKind } from '@pli/domain/attachments/records'
import { isLive } from '@pli/domain/sync/fields'
import type { RecordOf } from '@pli/domain/sync/records'

import { readRecord } from '../../database/readRecords'
import type { Caller } from '../../http/types'
import { mediaKey, type MediaFolder } from '../../media/mediaKey'
import type { StoredFile } from '../../media/types'
import type { Services } from '../../services'
import { requireMember } from '../requireMember'

/** Any member reads any of the company's files. */
export async function openAttachment<K extends AttachmentKind>(
  services: Services,
  caller: Caller,
  { id, kind, folder = kind }: { id: string; kind: K; folder?: MediaFolder }
): Promise<StoredFile & { record: RecordOf[K] }> {
  const { companyId } = await requireMember(services, caller)
  const record = await readRecord(services.database, companyId, kind, id)
  if (!record || ('deletedAt' in record && !isLive(record))) throw new Refusal('missing_record', { recordId: id })
  if (!record.isUploaded) {
    const message = record.fileFailure ? 'The server does not have this file.' : 'This file has not been uploaded yet.'
    throw new Refusal('not_found', { message })
  }
  const file = await services.media.read(mediaKey(companyId, folder, id))
  if (!file) throw new Error(`The media store has lost ${mediaKey(companyId, folder, id)}.`)

  return { ...file, record }
}
