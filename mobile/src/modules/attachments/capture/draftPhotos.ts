import type { PhotoInput } from '@pli/domain/attachments/photos'
import type { Records } from '@pli/domain/sync/records'

import { removeAttachment } from '../ownFiles'

/** Frees the files of photos that left a draft. One that a stored command names is evidence, and is left alone. */
export async function freePhotos(records: Records, photos: readonly PhotoInput[]): Promise<void> {
  for (const { id } of photos) if (!records.get('photos', id)) await removeAttachment(id)
}
