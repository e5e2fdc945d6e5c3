import { LIMITS } from '../../api/limits'
import { idsOf, photosSchema, putPhotos } from '../../attachments/photos'
import { defineCommand } from '../../sync/rules'
import { findOwnMove, moveSchema, putLateEvidence, putMove, refuseMove } from '../moves'
import type { Repair } from '../records'

/** Photos past the limit are not refused, since they are evidence: they show on the timeline alone. */
export function withDonePhotos(repair: Repair, photoIds: readonly string[]): Repair {
  const donePhotoIds = [...new Set([...repair.donePhotoIds, ...photoIds])].slice(0, LIMITS.photosPerAttempt)

  return { ...repair, donePhotoIds }
}

export const addRepairPhotos = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, { photos, ...move }) {
    const { isCurrent, repair } = findOwnMove(context, move)
    const entry = { photoIds: idsOf(photos), type: 'photos_added' as const }
    putPhotos(context, photos)
    if (!isCurrent) return putLateEvidence(context, repair, entry)
    if (repair.status === 'assigned' && !context.isReplay) refuseMove(repair)
    putMove(context, withDonePhotos(repair, entry.photoIds), entry)
  },
  schema: moveSchema.extend({ photos: photosSchema.min(1, 'Add at least one photo.') })
})
