import type { LocalValues } from '@database/localValues'
import type { PhotoInput } from '@pli/domain/attachments/photos'

/** The turn is the assignment that the work was done under, which may have ended by the time it is sent. */
export type FinishDraft = { note: string; photos: PhotoInput[]; turnId: string | null }

// The number is the stored format's version.
export const FINISH_PREFIX = 'repairDraft:1:'
export const COMMENT_PREFIX = 'repairComment:1:'

export function isBegun({ note, photos }: FinishDraft): boolean {
  return note.trim() !== '' || photos.length > 0
}

/** Done forms that were begun, and comments that were typed and not posted. */
export function countRepairDrafts(local: LocalValues): number {
  const finishes = local.keys(FINISH_PREFIX).filter(key => isBegun(local.get<FinishDraft>(key)!))

  return finishes.length + local.keys(COMMENT_PREFIX).length
}
