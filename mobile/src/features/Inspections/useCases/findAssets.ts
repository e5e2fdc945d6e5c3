import type { LiveRecords } from '@database/liveRecords'
import { poleNumberKey } from '@pli/domain/assets/poleRules'
import type { Line, Pole, Substation } from '@pli/domain/assets/records'
import type { Point } from '@pli/domain/location/geo'
import { isLive } from '@pli/domain/sync/fields'
import { foldText } from '@pli/domain/text'

export type Site = Pole | Substation

export const MOST_SITES = 30

const foldedNumbers = new WeakMap<readonly Pole[], string[]>()

/** Ranks by a flat-earth distance, which orders like the haversine at a fraction of its cost. */
function nearnessTo(from: Point): (site: Point) => number {
  const squeeze = Math.cos((from.lat * Math.PI) / 180)

  return site => {
    const north = site.lat - from.lat
    const apart = site.lon > from.lon ? site.lon - from.lon : from.lon - site.lon
    const east = (apart > 180 ? 360 - apart : apart) * squeeze

    return north * north + east * east
  }
}

/** The live sites nearest to a point, nearest first, without sorting the rest. */
export function nearestSites<T extends Site>(from: Point, groups: readonly (readonly T[])[], count: number): T[] {
  const nearness = nearnessTo(from)
  let best: { rank: number; site: T }[] = []
  let worst = Infinity
  const prune = () => best.sort((a, b) => a.rank - b.rank).slice(0, count)
  for (const group of groups) {
    for (const site of group) {
      const rank = nearness(site)
      if (rank >= worst || !isLive(site)) continue
      if (best.push({ rank, site }) < 4 * count) continue
      best = prune()
      worst = best.at(-1)!.rank
    }
  }

  return prune().map(each => each.site)
}

function polesMatching(poles: readonly Pole[], words: readonly string[]): readonly Pole[] {
  if (words.length === 0) return poles
  if (!foldedNumbers.has(poles))
    foldedNumbers.set(
      poles,
      poles.map(pole => foldText(pole.number))
    )
  const numbers = foldedNumbers.get(poles)!

  return words
    .reduce((left, word) => left.filter(index => numbers[index]!.includes(word)), [...poles.keys()])
    .map(index => poles[index]!)
}

export type AssetQuery = { from: Point | null; inspectorId: string | null; text: string }

/**
 * The lines, and the first poles and substations, that fit a search such as "ridge 41". A pole whose number was typed
 * in full comes first, then substations, then the nearest poles. With no search and no position there are no poles.
 */
export function findAssets(
  records: LiveRecords,
  { from, inspectorId, text }: AssetQuery
): { lines: Line[]; sites: Site[] } {
  const words = foldText(text)
    .split(/\s+/)
    .filter(word => word !== '' && word !== 'pole')
  const unmatched = (name: string) => words.filter(word => !foldText(name).includes(word))
  const inScope = records
    .all('lines')
    .filter(line => isLive(line) && (!inspectorId || line.inspectorIds.includes(inspectorId)))
  const ends = new Set(inScope.flatMap(line => [line.startSubstationId, line.endSubstationId]))
  const substations = records
    .all('substations')
    .filter(site => (!inspectorId || ends.has(site.id)) && unmatched(site.name).length === 0)
  const lines = inScope.filter(line => unmatched(line.name).length === 0).sort((a, b) => a.name.localeCompare(b.name))
  if (!from && words.length === 0) return { lines, sites: substations.filter(isLive) }

  const poles = inScope.map(line => polesMatching(records.where('poles', 'lineId', line.id), unmatched(line.name)))
  const first = (groups: readonly (readonly Site[])[]) =>
    from ? nearestSites(from, groups, MOST_SITES) : groups.flat().filter(isLive).slice(0, MOST_SITES)
  if (words.length === 0) return { lines, sites: first([substations, ...poles]) }

  const exact = poles.map(group => group.filter(pole => words.includes(poleNumberKey(pole.number))))
  // Lines are named after their substations, so their poles would crowd out the one that is searched for.
  const sites = new Set([exact, [substations], poles].flatMap(first))

  return { lines, sites: [...sites].slice(0, MOST_SITES) }
}
