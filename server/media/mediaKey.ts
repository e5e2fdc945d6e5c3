import type { AttachmentKind } from '@pli/domain/records'
import { rootIdSchema } from '@pli/domain/schemas'

export type Shelf = AttachmentKind | 'thumbnails'

/** Only ids go into a key, so no key leaves its company's folder. The id's first character keeps folders small. */
export function mediaKey(companyId: string, shelf: Shelf, id: string): string {
  return `${rootIdSchema.parse(companyId)}/${shelf}/${id[0]}/${rootIdSchema.parse(id)}`
}
