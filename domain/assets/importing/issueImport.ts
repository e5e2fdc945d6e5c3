import { LIMITS } from '../../api/limits'
import { childId } from '../../ids'
import type { CommandType, InputOf } from '../../sync/commands'
import type { Revision } from '../commands/revisePoles'
import { poleNumberKey } from '../poleRules'
import type { Edit } from './compareSites'
import type { Site } from './matchSites'
import { lineChangesOf, type ImportPlan, type LinePlan } from './planImport'

/** Stores a command that carries so many of the plan's changes, and gives its id. */
export type Issue = <T extends CommandType>(type: T, input: InputOf<T>, count: number) => Promise<string>

function detailsOf({ lat, lon, utilityId }: Site) {
  return { place: { lat, lon }, ...(utilityId && { utilityId }) }
}

function poleEditOf({ label, stored, ...changes }: Edit): Revision['edits'][number] {
  return { changes: { ...changes, ...(label && { number: label }) }, poleId: stored.id }
}

/**
 * Orders edits so that each number is given up before it is taken, as it must be when they fill several revisions. Of
 * poles that pass their numbers round in a ring, one has to step aside first.
 */
function takeTurns(edits: readonly Edit[]): { inTurn: Edit[]; rings: Edit[] } {
  const holders = new Map(edits.map(edit => [poleNumberKey(edit.stored.label), edit]))
  const waiting = new Set(edits)
  const [inTurn, rings]: [Edit[], Edit[]] = [[], []]
  for (const first of edits) {
    const chain: Edit[] = []
    let next: Edit | undefined = first
    while (next && waiting.delete(next)) {
      chain.push(next)
      next = next.label ? holders.get(poleNumberKey(next.label)) : undefined
    }
    if (chain.length > 1 && next === first) rings.push(first)
    for (const edit of chain.reverse()) inTurn.push(edit)
  }

  return { inTurn, rings }
}

/** Fills one revision after another, each up to the limit. A line of usual length takes one. */
async function revise(issue: Issue, lineId: string, { deleted, edits, runs }: LinePlan): Promise<void> {
  const blank = (): Revision => ({ deletedIds: [], edits: [], lineId, runs: [] })
  let [revision, size, count] = [blank(), 0, 0]

  async function flush(): Promise<string> {
    const id = await issue('revisePoles', revision, count)
    ;[revision, size, count] = [blank(), 0, 0]

    return id
  }

  /** Counts one more part, and says whether the revision is now full. */
  function fills(changes: number): boolean {
    count += changes

    return ++size === LIMITS.polesPerRevision
  }

  for (const { id } of deleted) {
    revision.deletedIds.push(id)
    if (fills(1)) await flush()
  }
  const { inTurn, rings } =
    size + edits.length > LIMITS.polesPerRevision ? takeTurns(edits) : { inTurn: edits, rings: [] }
  for (const { stored } of rings) {
    revision.edits.push({ changes: { number: `~${stored.id}` }, poleId: stored.id })
    if (fills(0)) await flush()
  }
  if (rings.length > 0 && size > 0) await flush()
  for (const edit of inTurn) {
    revision.edits.push(poleEditOf(edit))
    if (fills(1)) await flush()
  }
  for (const run of runs) {
    let open: Revision['runs'][number] = { afterPoleId: run.afterPoleId, poles: [] }
    for (const pole of run.poles) {
      if (open.poles.length === 0) revision.runs.push(open)
      open.poles.push('id' in pole ? { id: pole.id } : { ...detailsOf(pole), number: pole.label })
      if (!fills(1)) continue
      const lastIndex = revision.runs.reduce((sum, each) => sum + each.poles.length, -1)
      const id = await flush()
      open = { afterPoleId: 'id' in pole ? pole.id : childId(id, lastIndex), poles: [] }
    }
  }
  if (size > 0) await flush()
}

/**
 * Issues a plan as ordinary commands. If it is cut short, importing the file again does the rest. `givenKv` is for new
 * lines that the file gives no voltage.
 */
export async function issueImport(
  issue: Issue,
  { canCheckNames, lines, substations }: ImportPlan,
  givenKv: number
): Promise<void> {
  const guard = canCheckNames ? { ifNameIsFree: true } : {}

  for (const line of lines) {
    const { added, existing, name } = line
    const voltageKv = line.voltageKv ?? givenKv
    const details = { ...guard, endSubstationId: null, inspectorIds: [], name, startSubstationId: null, voltageKv }
    const lineId = existing?.id ?? (await issue('createLine', details, 0))
    const changes = lineChangesOf(line)
    const changeCount = Object.keys(changes).length
    if (changeCount > 0) await issue('editLine', { changes, lineId }, changeCount)
    if (existing || added.length > LIMITS.polesPerCommand) await revise(issue, lineId, line)
    else
      await issue(
        'addPoles',
        { lineId, poles: added.map(pole => ({ ...detailsOf(pole), number: pole.label })) },
        added.length
      )
  }

  if (!substations) return
  for (const { id } of substations.deleted) await issue('deleteSubstation', { substationId: id }, 1)
  for (const { label, stored, ...changes } of substations.edits) {
    await issue(
      'editSubstation',
      { changes: { ...changes, ...(label && { name: label }) }, substationId: stored.id },
      1
    )
  }
  for (const site of substations.added)
    await issue('createSubstation', { ...guard, ...detailsOf(site), name: site.label }, 1)
}
