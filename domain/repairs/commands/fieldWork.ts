import { LIMITS } from '../../api/limits'
import { idsOf, photosSchema, putPhotos } from '../../attachments/photos'
import { noteSchema } from '../../schemas'
import { defineCommand } from '../../sync/rules'
import { findOwnMove, moveSchema, putLateEvidence, putMove, putStaleMove, refuseMove } from '../moves'
import type { Repair } from '../records'
import { isInField } from '../status'

export const startRepair = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, move) {
    const { isCurrent, repair } = findOwnMove(context, move)
    if (!isCurrent || repair.status !== 'assigned') return putStaleMove(context, repair, { type: 'started' })
    putMove(context, { ...repair, holdReason: null, status: 'in_progress' }, { type: 'started' })
  },
  schema: moveSchema
})

/** Photos past the limit are not refused, since they are evidence: they show on the timeline alone. */
function withDonePhotos(repair: Repair, photoIds: readonly string[]): Repair {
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

export const completeRepair = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, { note, photos, ...move }) {
    const { isCurrent, repair } = findOwnMove(context, move)
    const entry = { note, photoIds: idsOf(photos), type: 'done' as const }
    putPhotos(context, photos)
    if (!isCurrent || !isInField(repair)) return putLateEvidence(context, repair, entry)
    if (repair.status === 'assigned' && !context.isReplay) refuseMove(repair)
    const done = withDonePhotos(repair, entry.photoIds)
    context.check(note !== '' || done.donePhotoIds.length > 0, 'evidence_required', { recordId: repair.id })
    putMove(context, { ...done, doneAt: context.at, doneNote: note || null, holdReason: null, status: 'done' }, entry)
  },
  schema: moveSchema.extend({ note: noteSchema, photos: photosSchema })
})
