import { removeAttachment } from '@device/attachments'
import type { Records } from '@pli/domain/records'
import type { PhotoInput } from '@pli/domain/schemas'

/** Frees the files of photos that left a draft. One that a stored command names is evidence, and is left alone. */
export async function freePhotos(records: Records, photos: readonly PhotoInput[]): Promise<void> {
  for (const { id } of photos) if (!records.get('photos', id)) await removeAttachment(id)
}
