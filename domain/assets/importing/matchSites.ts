import { distanceM, type Point } from '../../location/geo'
import { poleNumberKey } from '../poleRules'

/** A pole or a substation: its label is its number or its name. */
export type Site = Point & { label: string; utilityId?: string | null }
export type StoredSite = Site & { id: string }

/** `label` is the weakest: that the two are one tower is then only a guess. */
export type Match = { by: 'id' | 'label' | 'place'; stored: StoredSite }

/** Two surveys of one tower differ by this much. The lower figure holds where poles stand close together. */
export const REACH_M = { least: 8, most: 20 }
const SAME_SPOT_M = 0.5
/** A cell is wider than the reach, up to 79° of latitude. */
const CELLS_PER_DEGREE = 1000
const COLUMNS = 360 * CELLS_PER_DEGREE
/** Bounds the work when a file puts thousands of rows on one spot. */
const MOST_IN_CELL = 32

export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.get(key)?.push(item)) groups.set(key, [item])
  }

  return groups
}

function cellOf({ lat, lon }: Point, north = 0, east = 0): number {
  const column = (Math.floor(lon * CELLS_PER_DEGREE) + east + COLUMNS) % COLUMNS

  return (Math.floor(lat * CELLS_PER_DEGREE) + north) * COLUMNS + column
}

/** Gives a function that finds those of the points that are within reach of a place. */
export function finderOf<T extends Point>(points: readonly T[], reachM: number): (place: Point) => T[] {
  const cells = groupBy(points, point => cellOf(point))

  return place => {
    const found: T[] = []
    for (let step = 0; step < 9; step++) {
      const cell = cells.get(cellOf(place, Math.floor(step / 3) - 1, (step % 3) - 1))
      if (cell) found.push(...cell.slice(0, MOST_IN_CELL).filter(point => distanceM(point, place) <= reachM))
    }

    return found
  }
}

/** A tenth of the usual span. */
function reachOn(stored: readonly Point[]): number {
  const spans = stored.slice(1).map((point, index) => distanceM(stored[index]!, point))
  const usual = spans.sort((a, b) => a - b)[spans.length >> 1] ?? Infinity

  return Math.min(REACH_M.most, Math.max(REACH_M.least, usual / 10))
}

/**
 * For each of the file's sites, the stored one that it is: by the utility's id, then by place, then by label. Without
 * `labelKey` the file has no labels, and what is left over is paired if as many lie between the same neighbours.
 */
export function matchSites(
  sites: readonly Site[],
  stored: readonly StoredSite[],
  labelKey: ((label: string) => string) | undefined
): (Match | undefined)[] {
  const matches: (Match | undefined)[] = sites.map(() => undefined)
  const free = new Set(stored)
  if (free.size === 0) return matches

  function pair(index: number, candidate: StoredSite | undefined, by: Match['by']): void {
    if (!matches[index] && candidate && free.delete(candidate)) matches[index] = { by, stored: candidate }
  }

  const byId = new Map(stored.flatMap(each => (each.utilityId ? [[poleNumberKey(each.utilityId), each] as const] : [])))
  sites.forEach(({ utilityId }, index) => utilityId && pair(index, byId.get(poleNumberKey(utilityId)), 'id'))

  const byLabel = labelKey && groupBy(stored, each => labelKey(each.label))
  const namesakes = sites.map(site => byLabel?.get(labelKey!(site.label)) ?? [])
  sites.forEach((site, index) =>
    pair(
      index,
      namesakes[index]!.find(each => distanceM(each, site) < SAME_SPOT_M),
      'place'
    )
  )

  const findNear = finderOf([...free], reachOn(stored))
  const nearPairs = sites.flatMap((site, index) =>
    (matches[index] ? [] : findNear(site)).map(candidate => {
      const distance = distanceM(site, candidate)
      // Of poles that stand side by side, a new survey may put each nearer to the other's old place.
      const rank = distance < SAME_SPOT_M ? 0 : namesakes[index]!.includes(candidate) ? 1 : 2

      return { candidate, distance, index, rank }
    })
  )
  nearPairs.sort((a, b) => a.rank - b.rank || a.distance - b.distance)
  for (const { candidate, index } of nearPairs) pair(index, candidate, 'place')

  namesakes.forEach((candidates, index) =>
    pair(
      index,
      candidates.find(each => free.has(each)),
      'label'
    )
  )
  if (labelKey) return matches

  const storedAt = new Map(stored.map((each, index) => [each, index]))
  let [start, storedStart] = [0, 0]
  for (let end = 0; end <= sites.length; end++) {
    if (end < sites.length && !matches[end]) continue
    const storedEnd = end < sites.length ? storedAt.get(matches[end]!.stored)! : stored.length
    if (storedEnd - storedStart === end - start) {
      for (let index = start; index < end; index++) pair(index, stored[storedStart + index - start], 'label')
    }
    ;[start, storedStart] = [end + 1, storedEnd + 1]
  }

  return matches
}
