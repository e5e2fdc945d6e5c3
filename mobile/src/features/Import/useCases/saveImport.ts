import type { Workspace } from '@database/workspace'
import { LIMITS } from '@pli/domain/api/limits'
import { childId } from '@pli/domain/ids'

import { changesVoltage, type ImportPlan, type LinePlan } from './planImport'

/** A stored command, and how many of the plan's changes it carries. */
export type Issued = { count: number; id: string }

type Options = {
  /** For new lines that the file gives no voltage. */
  givenKv: number
  onIssued: (issued: Issued) => void
}

/** The longest that storing may keep the screen from drawing. */
const SLICE_MS = 100

function inChunks<T>(items: readonly T[]): T[][] {
  const size = LIMITS.polesPerCommand

  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  )
}

/** Issues a plan as ordinary commands. If it is cut short, importing the file again does the rest. */
export async function saveImport(
  { issue }: Pick<Workspace, 'issue'>,
  { lines, substations }: ImportPlan,
  { givenKv, onIssued }: Options
): Promise<void> {
  let sliceStart = Date.now()

  async function track(count: number, issuing: Promise<string>): Promise<string> {
    const id = await issuing
    onIssued({ count, id })
    if (Date.now() - sliceStart > SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve))
      sliceStart = Date.now()
    }

    return id
  }

  async function saveLine(line: LinePlan): Promise<void> {
    const { existing, moved, name, runs } = line
    const voltageKv = line.voltageKv ?? givenKv
    const details = { endSubstationId: null, inspectorIds: [], name, startSubstationId: null, voltageKv }
    const lineId = existing?.id ?? (await track(0, issue('createLine', details)))
    if (changesVoltage(line)) await track(1, issue('editLine', { changes: { voltageKv }, lineId }))
    for (const chunk of inChunks(moved)) {
      const edits = chunk.map(({ id, place }) => ({ changes: { place }, poleId: id }))
      await track(chunk.length, issue('editPoles', { edits }))
    }
    for (const run of runs) {
      let { afterPoleId } = run
      for (const chunk of inChunks(run.poles)) {
        const poles = chunk.map(({ label, place }) => ({ number: label, place }))
        const id = await track(chunk.length, issue('addPoles', { afterPoleId, lineId, poles }))
        afterPoleId = childId(id, chunk.length - 1)
      }
    }
  }

  for (const line of lines) await saveLine(line)
  for (const { label, place } of substations.added) await track(1, issue('createSubstation', { name: label, place }))
  for (const { id, place } of substations.moved)
    await track(1, issue('editSubstation', { changes: { place }, substationId: id }))
}
