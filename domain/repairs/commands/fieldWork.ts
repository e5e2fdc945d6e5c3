import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { idsOf, photosSchema, putPhotos } from '../../attachments/photos'
import { noteSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, type Context } from '../../sync/rules'
import { withFlag } from '../attention'
import { findOwnMove, moveSchema, putMove, putStaleMove, refuseMove, withProgress, type Entry } from '../moves'
import type { Repair } from '../records'
import { isClosed, isInField, isWithdrawn } from '../status'

/** Work that came too late is kept on the timeline, and a coordinator decides on it. */
function putLateWork(context: Context, repair: Repair, entry: Entry, cause: 'late_photos' | 'late_work'): void {
  context.put('repairs', withFlag(context, repair, isWithdrawn(repair) ? 'work_on_withdrawn' : cause))
  putStaleMove(context, repair, entry)
}

/** Work never ends a hold. It is recorded, since it happened, and both its author and the coordinator learn of it. */
function putWork(context: Context, changed: Repair, entry: Entry): void {
  const repair = withProgress(context, changed)
  if (!repair.holdReason) return putMove(context, repair, entry)
  putMove(context, withFlag(context, repair, 'work_under_hold'), { ...entry, holdReason: repair.holdReason })
  context.tell('under_hold', { id: repair.id })
}

export const startRepair = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, move) {
    const { isCurrent, repair } = findOwnMove(context, move)
    const entry = { type: 'started' } as const
    if (isWithdrawn(repair)) return putLateWork(context, repair, entry, 'late_work')
    if (!isCurrent || repair.status !== 'assigned') return putStaleMove(context, repair, entry)
    putWork(context, { ...repair, assigneeId: context.actor.id, status: 'in_progress' }, entry)
  },
  schema: moveSchema
})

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
    if (!isCurrent || isClosed(repair)) return putLateWork(context, repair, entry, 'late_photos')
    if (repair.status === 'assigned' && !context.isReplay) refuseMove(repair)
    putMove(context, withProgress(context, withDonePhotos(repair, entry.photoIds)), entry)
  },
  schema: moveSchema.extend({ photos: photosSchema.min(1, 'Add at least one photo.') })
})

export const completeRepair = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, { note, photos, ...move }) {
    const { actor, at } = context
    const { isCurrent, repair } = findOwnMove(context, move)
    const entry = { crew: actor.crew ?? null, note, photoIds: idsOf(photos), type: 'done' as const }
    putPhotos(context, photos)
    if (!isCurrent || !isInField(repair)) return putLateWork(context, repair, entry, 'late_work')
    if (repair.status === 'assigned' && !context.isReplay) refuseMove(repair)
    const done = withDonePhotos(repair, entry.photoIds)
    context.check(note !== '' || done.donePhotoIds.length > 0, 'evidence_required', { recordId: repair.id })
    putWork(
      context,
      { ...done, doneAt: at, doneBy: actor.id, doneCrew: entry.crew, doneNote: note || null, status: 'done' },
      entry
    )
  },
  schema: moveSchema.extend({ note: noteSchema, photos: photosSchema })
})

export const PROBLEMS = ['more_damage', 'cannot_do'] as const

/** What a crew found is true whatever became of the job, so it always reaches the coordinator. */
export const reportProblem = defineCommand({
  isEvidence: true,
  right: 'workOnRepairs',
  run(context, { cause, note, photos, ...move }) {
    const { repair } = findOwnMove(context, move)
    putPhotos(context, photos)
    putMove(context, withFlag(context, repair, cause), { cause, note, photoIds: idsOf(photos), type: 'reported' })
  },
  schema: since(
    2,
    moveSchema.extend({
      cause: z.enum(PROBLEMS, 'Choose what is wrong.'),
      note: noteSchema.min(1, 'Say what you found.'),
      photos: photosSchema
    })
  )
})
