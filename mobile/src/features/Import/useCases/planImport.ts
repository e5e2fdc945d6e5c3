import type { LiveRecords } from '@database/liveRecords'
import { nameKey, type ImportedLine, type ImportedPoint, type Preview } from '@pli/domain/api/imports'
import { poleNumberKey, polesOfLine } from '@pli/domain/assets/poleRules'
import type { Line, Pole } from '@pli/domain/assets/records'
import { distanceM, type Point } from '@pli/domain/location/geo'
import { isLive } from '@pli/domain/sync/fields'

export type NewPoint = { label: string; place: Point }
export type MovedPoint = { distanceM: number; id: string; place: Point }

/** New poles that follow each other in the file, and where they go among those that the line has. */
export type Run = { afterPoleId: string | null | undefined; poles: NewPoint[] }

export type Changes = { added: NewPoint[]; moved: MovedPoint[]; unchangedCount: number }

export type LinePlan = Changes & {
  existing: Line | undefined
  name: string
  runs: Run[]
  /** Null when neither the file nor the company knows it. */
  voltageKv: number | null
}

export type ImportPlan = { lines: LinePlan[]; obstacle: string | undefined; substations: Changes }

type Known = Point & { id: string }

/** Files round differently, and that is not a move. */
const SAME_PLACE_M = 0.1

/** Counts a point of the file as added, moved or unchanged. */
function compare(changes: Changes, [label, lat, lon]: ImportedPoint, known: Known | undefined): void {
  const place = { lat, lon }
  if (!known) changes.added.push({ label, place })
  else if (distanceM(known, place) < SAME_PLACE_M) changes.unchangedCount++
  else changes.moved.push({ distanceM: distanceM(known, place), id: known.id, place })
}

function planPoles(points: readonly ImportedPoint[], current: readonly Pole[]): Changes & { runs: Run[] } {
  const byNumber = new Map(current.map(pole => [poleNumberKey(pole.number), pole]))
  const changes: Changes = { added: [], moved: [], unchangedCount: 0 }
  const runs: Run[] = []
  let run: Run = { afterPoleId: undefined, poles: [] }
  for (const point of points) {
    const known = byNumber.get(poleNumberKey(point[0]))
    compare(changes, point, known)
    if (!known) {
      if (run.poles.length === 0) runs.push(run)
      run.poles.push(changes.added.at(-1)!)
      continue
    }
    // What the file lists before its first known pole goes just before that pole.
    if (run.afterPoleId === undefined) run.afterPoleId = current[current.indexOf(known) - 1]?.id ?? null
    run = { afterPoleId: known.id, poles: [] }
  }

  return { ...changes, runs }
}

/**
 * What importing would change. Lines and substations are matched by name, and poles by their number on the line, so a
 * second import updates. Nothing is ever deleted or reordered.
 */
export function planImport(records: LiveRecords, preview: Preview, givenLineName: string): ImportPlan {
  let obstacle: string | undefined

  function finder<T extends { deletedAt: number | null; name: string }>(all: readonly T[], things: string) {
    const byName = new Map<string, T[]>()
    for (const each of all.filter(isLive)) {
      const key = nameKey(each.name)
      byName.set(key, [...(byName.get(key) ?? []), each])
    }

    return (name: string): T | undefined => {
      const [match, another] = byName.get(nameKey(name)) ?? []
      if (another)
        obstacle ??= `Two of your ${things} are called “${name}”. Rename one, so that the file updates the right one.`

      return match
    }
  }
  const findLine = finder(records.all('lines'), 'lines')
  const findSubstation = finder(records.all('substations'), 'substations')

  function planLine({ name: ownName, poles, voltageKv }: ImportedLine): LinePlan {
    const name = ownName ?? givenLineName
    const existing = findLine(name)

    return {
      ...planPoles(poles, existing ? polesOfLine(records, existing.id) : []),
      existing,
      name: existing?.name ?? name,
      voltageKv: voltageKv ?? existing?.voltageKv ?? null
    }
  }

  const lines = preview.lines.map(planLine)
  const substations: Changes = { added: [], moved: [], unchangedCount: 0 }
  for (const point of preview.substations) compare(substations, point, findSubstation(point[0]))

  return { lines, obstacle, substations }
}

export function changesVoltage({ existing, voltageKv }: LinePlan): boolean {
  return !!existing && existing.voltageKv !== voltageKv
}

/** How many poles, substations and voltages are added or changed. */
export function countChanges({ lines, substations }: ImportPlan): number {
  const counts = [...lines, substations].map(({ added, moved }) => added.length + moved.length)

  return counts.reduce((sum, count) => sum + count, lines.filter(changesVoltage).length)
}
