import { idsOf, photosSchema, putPhotos } from '../../attachments/photos'
import { noteSchema } from '../../schemas'
import { defineCommand } from '../../sync/rules'
import { findOwnMove, moveSchema, putLateEvidence, putMove, refuseMove } from '../moves'
import { isInField } from '../status'
import { withDonePhotos } from './addRepairPhotos'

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
