import { Refusal } from '@pli/domain/api/errors'
import type { AttachmentKind, FileFailure } from '@pli/domain/attachments/records'
import type { Owner } from '@pli/domain/sync/protocol'
import { findRecord } from '@pli/domain/sync/rules'

import { mediaKey } from '../../media/mediaKey'
import type { Services } from '../../services'
import { runServerRule } from '../../sync/runServerRule'

type Failure = { fileFailure: FileFailure; id: string; kind: AttachmentKind }

/** Writes on a record why its file is not coming. It changes nothing once the file has arrived. */
export async function noteFileFailure(
  { database, media, now }: Services,
  { companyId, userId }: Owner,
  { fileFailure, id, kind }: Failure
): Promise<void> {
  // A restore of the database alone leaves later files in the media store.
  const kept = fileFailure === 'lost' && kind === 'photos' ? await media.read(mediaKey(companyId, kind, id)) : undefined
  kept?.content.destroy()

  await runServerRule(database, { actor: userId, companyId, now: now() }, context => {
    const record = findRecord(context, kind, id)
    if (record.uploadedBy !== userId) {
      throw new Refusal('forbidden', { message: 'Only the person who added this can give up its file.', recordId: id })
    }
    if (!record.isUploaded)
      context.put(kind, { ...record, ...(kept ? { fileFailure: null, isUploaded: true } : { fileFailure }) })
  })
}
