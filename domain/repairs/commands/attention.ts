import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { eventIdOf } from '../../ids'
import { idSchema, listSchema, rootIdSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import type { Records } from '../../sync/records'
import { defineCommand, findRecord, type Context } from '../../sync/rules'
import { isLateEvidence, withoutFlags } from '../attention'
import { findMove, hasSeenProgress, moveSchema, putMove, putStaleMove, tellAssignee, withNewTurn } from '../moves'
import type { Flag, RepairEvent } from '../records'
import { isUnfinished } from '../status'
import { withDonePhotos } from './fieldWork'

const flagIdsSchema = listSchema(rootIdSchema, LIMITS.repairsPerCommand, 'flags')

function review(
  context: Context,
  repairId: string,
  type: 'late_evidence_reviewed' | 'reviewed',
  isSettled: (flag: Flag) => boolean
): void {
  const repair = findRecord(context, 'repairs', repairId)
  const settled = repair.flags?.find(isSettled)
  if (settled) putMove(context, withoutFlags(repair, isSettled), { cause: settled.cause, type })
  else putStaleMove(context, repair, { type })
}

export const reviewFlags = defineCommand({
  right: 'coordinateRepairs',
  run: (context, { flagIds, repairId }) => review(context, repairId, 'reviewed', flag => flagIds.includes(flag.id)),
  schema: since(2, z.object({ flagIds: flagIdsSchema, repairId: idSchema }))
})

/** Settles the late evidence that the author's device had received. `reviewFlags` names it instead. */
export const reviewLateEvidence = defineCommand({
  right: 'coordinateRepairs',
  run(context, { repairId }) {
    review(context, repairId, 'late_evidence_reviewed', flag => isLateEvidence(flag) && flag.version <= context.seen)
  },
  schema: z.object({ repairId: idSchema })
})

/** The photos of a Done entry, with those that its author added on the way to it. */
export function photosOfWork(records: Records, done: RepairEvent): string[] {
  const own = records
    .where('events', 'repairId', done.repairId)
    .filter(event => event.actorId === done.actorId && event.at <= done.at && event.id !== done.id)
    .sort((a, b) => a.at - b.at || a.version - b.version)
  const attempt = own.slice(own.map(event => event.type).lastIndexOf('done') + 1)

  return [...attempt.filter(event => event.type === 'photos_added'), done].flatMap(event => event.photoIds)
}

/** The last assignment of its author that a piece of work can have been done under. */
function assignmentOf(records: Records, work: RepairEvent): RepairEvent | undefined {
  return records
    .where('events', 'repairId', work.repairId)
    .filter(event => event.type === 'assigned' && !event.isStale && event.at <= work.at)
    .filter(event => event.assigneeId === work.actorId || event.crewIds?.includes(work.actorId))
    .sort((a, b) => b.at - a.at)[0]
}

/** Makes work that came too late the repair's done work, credited to who did it. It still has to be verified. */
export const acceptLateWork = defineCommand({
  right: 'coordinateRepairs',
  run(context, { flagIds, workId, ...move }) {
    const { isCurrent, repair } = findMove(context, move)
    const work = findRecord(context, 'events', eventIdOf(repair.id, workId))
    context.check(work.type === 'done', 'illegal_move', { recordId: repair.id })
    const entry = { assigneeId: work.actorId, crew: work.crew, type: 'work_accepted' } as const
    const isWaiting = !!repair.flags?.some(flag => flag.id === workId && isLateEvidence(flag))
    const isUnawares = repair.status === 'in_progress' && !hasSeenProgress(context, repair)
    if (!isCurrent || !isWaiting || !isUnfinished(repair) || isUnawares) return putStaleMove(context, repair, entry)

    const settled = withoutFlags(withNewTurn(context, repair), flag => [workId, ...flagIds].includes(flag.id))
    const assignment = assignmentOf(context.records, work)
    const done = {
      ...withDonePhotos(settled, photosOfWork(context.records, work)),
      assignedAt: assignment?.at ?? repair.assignedAt,
      assignedBy: assignment?.actorId ?? repair.assignedBy,
      assigneeId: work.actorId,
      crew: work.crew,
      doneAt: work.at,
      doneBy: work.actorId,
      doneCrew: work.crew,
      doneNote: work.note || null,
      status: 'done' as const
    }
    putMove(context, done, entry)
    if (repair.assigneeId !== work.actorId) tellAssignee(context, repair, 'taken')
  },
  /** `workId` is the command that sent the work. `flagIds` are settled with it. */
  schema: since(2, moveSchema.extend({ flagIds: flagIdsSchema, workId: rootIdSchema }))
})
