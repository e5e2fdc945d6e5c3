import { generateNKeysBetween } from 'fractional-indexing'
import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { childId } from '../../ids'
import { areDistinct, idSchema, listSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findLive, findRecord, withEdits, type Context } from '../../sync/rules'
import { checkOrderWasSeen, checkUniqueNumbers, livePoles } from '../poleRules'
import type { Pole } from '../records'
import { deletePole, newPole, poleSchema, putEditedPole } from './poles'

const MOST = LIMITS.polesPerRevision

/** Poles that follow each other, new ones and ones that move, after a pole that stays. Null puts them first. */
const runSchema = z.object({
  afterPoleId: idSchema.nullable(),
  poles: listSchema(z.union([poleSchema, z.object({ id: idSchema })]), MOST, 'poles').min(1)
})

const revisionSchema = z.object({
  deletedIds: listSchema(idSchema, MOST, 'poles'),
  edits: listSchema(z.object({ changes: poleSchema.partial(), poleId: idSchema }), MOST, 'poles'),
  lineId: idSchema,
  runs: listSchema(runSchema, MOST, 'runs')
})

export type Revision = z.output<typeof revisionSchema>

function movedIdsOf({ runs }: Revision): string[] {
  return runs.flatMap(run => run.poles.flatMap(pole => ('id' in pole ? pole.id : [])))
}

function isConsistent(revision: Revision): boolean {
  const { deletedIds, edits, runs } = revision

  return (
    areDistinct([...deletedIds, ...edits.map(edit => edit.poleId)]) &&
    areDistinct([...deletedIds, ...movedIdsOf(revision), ...runs.map(run => run.afterPoleId ?? '')])
  )
}

/** The position of each of the runs' poles: between the pole that its run follows and the next one that stays. */
function positionsOf(context: Context, runs: Revision['runs'], staying: readonly Pole[]): string[] {
  const starts = runs.map(({ afterPoleId }) => (afterPoleId ? findRecord(context, 'poles', afterPoleId).position : ''))
  const taken = [...starts, ...staying.map(pole => pole.position)].sort((a, b) => (a < b ? -1 : Number(a > b)))

  function firstAfter(start: string): string | null {
    let [low, high] = [0, taken.length]
    while (low < high) {
      const middle = (low + high) >> 1
      if (taken[middle]! > start) high = middle
      else low = middle + 1
    }

    return taken[low] ?? null
  }

  return starts.flatMap((start, index) =>
    generateNKeysBetween(start || null, firstAfter(start), runs[index]!.poles.length)
  )
}

/**
 * What an import does to a line, all at once, so that numbers can shift without passing through a duplicate. A new
 * pole's id is `childId(commandId, index)`, counting through all the runs' poles.
 */
export const revisePoles = defineCommand({
  right: 'editAssets',
  run(context, revision) {
    const { deletedIds, edits, lineId, runs } = revision
    findLive(context, 'lines', lineId)
    const movedIds = new Set(movedIdsOf(revision))
    if (movedIds.size > 0) checkOrderWasSeen(context, lineId)
    const changed = new Map<string, Pole>()
    const current = (id: string) => changed.get(id) ?? findLive(context, 'poles', id)
    for (const {
      changes: { place, ...changes },
      poleId
    } of edits) {
      changed.set(poleId, withEdits(context, current(poleId), { ...changes, ...place }))
    }

    const deleted = new Set(deletedIds)
    // A replay checks no numbers, so without runs it need not read the line.
    const line = context.isReplay && runs.length === 0 ? [] : livePoles(context, lineId)
    const kept = line.filter(pole => !deleted.has(pole.id))
    const positions =
      runs.length > 0
        ? positionsOf(
            context,
            runs,
            kept.filter(pole => !movedIds.has(pole.id))
          )
        : []
    const added = runs
      .flatMap(run => run.poles)
      .flatMap((pole, index) => {
        const position = positions[index]!
        if (!('id' in pole)) return newPole(pole, { id: childId(context.commandId, index), lineId, position })
        changed.set(pole.id, withEdits(context, current(pole.id), { position }))

        return []
      })

    const edited = [...changed.values()]
    // The server's first pass reads stand-ins, which have no line yet.
    const isForeign = (pole: Pole) => !!pole.lineId && pole.lineId !== lineId
    context.check(!edited.some(isForeign), 'invalid', { message: 'These poles are not all on this line.' })
    const named = edited.filter(pole => !!pole.lineId)
    checkUniqueNumbers(
      context,
      kept.filter(pole => !changed.has(pole.id)),
      [...named, ...added]
    )
    for (const poleId of deletedIds) deletePole.run(context, { poleId })
    for (const pole of edited) putEditedPole(context, pole)
    for (const pole of added) context.put('poles', pole)
  },
  schema: since(
    2,
    revisionSchema
      .refine(
        ({ runs }) => runs.reduce((sum, run) => sum + run.poles.length, 0) <= MOST,
        `Place up to ${MOST} poles at a time.`
      )
      .refine(isConsistent, 'Name each pole once, and put poles only after one that stays.')
  )
})
