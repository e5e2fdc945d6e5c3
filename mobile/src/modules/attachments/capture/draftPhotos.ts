import type { Workspace } from '@database/workspace'
import type { PhotoInput } from '@pli/domain/attachments/photos'

import { removeAttachment } from '../ownFiles'

/** Frees the files of photos that left a draft. One that a stored command names is evidence, and is left alone. */
export async function freePhotos({ name, records }: Workspace, photos: readonly PhotoInput[]): Promise<void> {
  for (const { id } of photos) if (!records.get('photos', id)) await removeAttachment(name, id)
}
