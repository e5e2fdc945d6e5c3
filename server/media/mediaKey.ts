import type { AttachmentKind } from '@pli/domain/attachments/records'
import { rootIdSchema } from '@pli/domain/schemas'

export type MediaFolder = AttachmentKind | 'thumbnails'

/** Only ids go into a key, so no key leaves its company's folder. The id's first character keeps folders small. */
export function mediaKey(companyId: string, folder: MediaFolder, id: string): string {
  return `${rootIdSchema.parse(companyId)}/${folder}/${id[0]}/${rootIdSchema.parse(id)}`
}
