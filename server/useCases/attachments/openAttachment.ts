import { Refusal } from '@pli/domain/errors'
import { isLive, type AttachmentKind, type RecordOf } from '@pli/domain/records'

import { readRecord } from '../../database/readRecords'
import type { Caller } from '../../http/types'
import { mediaKey, type Shelf } from '../../media/mediaKey'
import type { StoredFile } from '../../media/types'
import type { Services } from '../../services'
import { requireMember } from '../requireMember'

/** Any member reads any of the company's files. */
export async function openAttachment<K extends AttachmentKind>(
  services: Services,
  caller: Caller,
  { id, kind, shelf = kind }: { id: string; kind: K; shelf?: Shelf }
): Promise<StoredFile & { record: RecordOf[K] }> {
  const { companyId } = await requireMember(services, caller)
  const record = await readRecord(services.database, companyId, kind, id)
  if (!record || ('deletedAt' in record && !isLive(record))) throw new Refusal('missing_record', { recordId: id })
  if (!record.isUploaded) throw new Refusal('not_found', { message: 'This file has not been uploaded yet.' })
  const file = await services.media.read(mediaKey(companyId, shelf, id))
  if (!file) throw new Error(`The media store has lost ${mediaKey(companyId, shelf, id)}.`)

  return { ...file, record }
}
