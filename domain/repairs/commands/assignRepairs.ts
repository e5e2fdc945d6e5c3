import * as z from 'zod'

import { eventIdOf } from '../../ids'
import { findLostRelease } from '../../members/membership'
import type { Member } from '../../members/records'
import { idSchema, nameSchema, noteSchema, timeSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findRecord, type Context } from '../../sync/rules'
import {
  findMove,
  hasSeenProgress,
  moveSchema,
  putEntry,
  putMove,
  putStaleMove,
  repairsSchema,
  tellAssignee,
  turnEntry,
  withNewTurn,
  type Move
} from '../moves'
import { isUnfinished, takesRepairs } from '../status'

type Assignment = { assignee: Member; instructions: string | undefined; isCrewJob: boolean }

function assign(context: Context, move: Move, { assignee, instructions: given, isCrewJob }: Assignment): void {
  const { isCurrent, repair } = findMove(context, move)
  const holder = { assigneeId: assignee.id, crew: assignee.crew, isCrewJob }
  const entry = { ...turnEntry(context, holder), note: given ?? '', type: 'assigned' } as const
  const instructions = given === undefined ? repair.instructions : given || null
  const isStarted = repair.status === 'in_progress'
  if (!isUnfinished(repair)) return putStaleMove(context, repair, entry)

  // A job that is theirs already keeps its turn, so that work on its way from their phone still counts.
  if (repair.assigneeId === assignee.id && (isStarted || !!repair.isCrewJob === isCrewJob)) {
    if (!isCurrent || instructions === repair.instructions) return putStaleMove(context, repair, entry)

    return putMove(context, { ...repair, instructions }, { ...entry, type: 'instructed' })
  }

  // Of two coordinators who did not see each other's choice the later wins, but nobody takes started work unawares.
  const wins = (isCurrent || context.at >= repair.turnAt) && (!isStarted || hasSeenProgress(context, repair))
  if (!wins) return putStaleMove(context, repair, entry)
  const assigned = {
    ...withNewTurn(context, repair),
    ...holder,
    assignedAt: context.at,
    assignedBy: context.actor.id,
    instructions
  }
  putMove(context, assigned, entry)
  if (repair.assigneeId !== assignee.id) tellAssignee(context, repair, 'taken')
}

/** Other phones' moves name the turn that began when the assignee lost this repair, so it must be on the timeline. */
function putRelease(context: Context, move: Move, assigneeId: string, release: { id: string; until: number }): void {
  if (context.records.get('events', eventIdOf(move.repairId, release.id))) return
  const change = { ...context, at: release.until, commandId: release.id }
  putEntry(change, findMove(context, move).repair, { assigneeId, isStale: true, type: 'reopened' })
}

export const assignRepairs = defineCommand({
  right: 'coordinateRepairs',
  run(context, { assigneeId, crew, instructions, moves }) {
    const assignee = findRecord(context, 'members', assigneeId)
    const release = findLostRelease(assignee, context)
    if (release) for (const move of moves) putRelease(context, move, assigneeId, release)
    const hasLeftCrew = !!crew && assignee.crew !== crew
    const predatesRestore = !!context.lost && context.at < context.lost.to
    // Resent after a restore, it can no longer take effect. It goes on the timeline for the work that follows it.
    if (takesRepairs(assignee) ? hasLeftCrew && predatesRestore : release) {
      const holder = turnEntry(context, { assigneeId, crew: crew ?? assignee.crew, isCrewJob: !!crew })
      const entry = { ...holder, note: instructions ?? '', type: 'assigned' } as const
      for (const move of moves) putStaleMove(context, findMove(context, move).repair, entry)

      return
    }
    const recordId = moves[0]!.repairId
    context.check(takesRepairs(assignee), 'not_assignable', { recordId })
    const message = `${assignee.name} is no longer in ${crew}.`
    context.check(!hasLeftCrew, 'not_assignable', { message, recordId })
    for (const move of moves) assign(context, move, { assignee, instructions, isCrewJob: !!crew })
  },
  schema: z.object({
    assigneeId: idSchema,
    /** Gives the jobs to this whole crew, with the assignee as its lead. */
    crew: since(2, nameSchema).optional(),
    /** Left out, each repair keeps those that it has. */
    instructions: since(2, noteSchema).optional(),
    moves: repairsSchema(moveSchema)
  })
})

/** The assignee's device says that it holds these jobs, and when its user opened each. */
export const noteReceipts = defineCommand({
  isEvidence: true,
  isQuiet: true,
  right: 'workOnRepairs',
  run(context, { receipts }) {
    for (const { openedAt, ...move } of receipts) {
      const { isCurrent, repair } = findMove(context, move)
      if (!isCurrent || repair.assigneeId !== context.actor.id) continue
      const opened = openedAt === null ? null : Math.min(context.at, openedAt + context.clockOffset)
      const [receivedAt, seenAt] = [repair.receivedAt ?? opened ?? context.at, repair.seenAt ?? opened]
      if (receivedAt === repair.receivedAt && seenAt === repair.seenAt) continue
      context.put('repairs', { ...repair, receivedAt, seenAt })
    }
  },
  schema: since(2, z.object({ receipts: repairsSchema(moveSchema.extend({ openedAt: timeSchema.nullable() })) }))
})
