import type { LiveRecords } from '@database/liveRecords'
import { hasUtilityId } from '@pli/domain/assets/poleRules'
import type { Line, Pole, Substation } from '@pli/domain/assets/records'
import type { Point } from '@pli/domain/location/geo'
import { isLive } from '@pli/domain/sync/fields'
import { isVoltage, poleNumberIn, searchText, searchWords } from '@utils/matching'

export type Site = Pole | Substation
export type AssetQuery = { from: Point | null; inspectorId: string | null; text: string }

export const MOST_SITES = 30

/** Kept from one keystroke to the next. A line's poles stay the same list until one of them changes. */
const searchedNumbers = new WeakMap<readonly Pole[], string[]>()

/** A measure that orders sites like their true distance, but takes the earth as flat and so needs no sines. */
function flatDistanceFrom(from: Point): (site: Point) => number {
  const eastScale = Math.cos((from.lat * Math.PI) / 180)

  return site => {
    const north = site.lat - from.lat
    const apart = site.lon > from.lon ? site.lon - from.lon : from.lon - site.lon
    const east = (apart > 180 ? 360 - apart : apart) * eastScale

    return north * north + east * east
  }
}

/**
 * The live sites nearest to a point, nearest first. It keeps a shortlist and skips what is further than all on it:
 * 8 ms for 50,000 poles, where sorting them by true distance takes 57 ms (docs/performance.md).
 */
export function nearestSites<T extends Site>(from: Point, groups: readonly (readonly T[])[], count: number): T[] {
  const distanceTo = flatDistanceFrom(from)
  const shortlist: { distance: number; site: T }[] = []
  let furthest = Infinity
  for (const group of groups) {
    for (const site of group) {
      const distance = distanceTo(site)
      if (distance >= furthest || !isLive(site)) continue
      shortlist.push({ distance, site })
      if (shortlist.length < 4 * count) continue
      shortlist.sort((a, b) => a.distance - b.distance).splice(count)
      furthest = shortlist.at(-1)!.distance
    }
  }
  shortlist.sort((a, b) => a.distance - b.distance).splice(count)

  return shortlist.map(each => each.site)
}

function polesWhose(poles: readonly Pole[], test: (number: string) => boolean): Pole[] {
  const numbers = searchedNumbers.get(poles) ?? poles.map(pole => searchText(pole.number))
  searchedNumbers.set(poles, numbers)

  return poles.filter((_, index) => test(numbers[index]!))
}

/**
 * The lines, and the first poles and substations, that fit a search such as "ridge 41". A pole whose number was typed
 * in full comes first, then substations, then the nearest poles. With no search and no position there are no poles.
 */
export function findAssets(
  records: LiveRecords,
  { from, inspectorId, text }: AssetQuery
): { lines: Line[]; sites: Site[] } {
  const words = searchWords(text).filter(word => word !== 'pole')
  const wordsNotIn = (name: string) => words.filter(word => !searchText(name).includes(word))
  const wordsNotOf = (line: Line) => wordsNotIn(line.name).filter(word => !isVoltage(word, line.voltageKv))
  const inScope = records
    .all('lines')
    .filter(line => isLive(line) && (!inspectorId || line.inspectorIds.includes(inspectorId)))
  const ends = new Set(inScope.flatMap(line => [line.startSubstationId, line.endSubstationId]))
  const substations = records
    .all('substations')
    .filter(site => (!inspectorId || ends.has(site.id)) && wordsNotIn(site.name).length === 0)
  const lines = inScope.filter(line => wordsNotOf(line).length === 0).sort((a, b) => a.name.localeCompare(b.name))
  if (!from && words.length === 0) return { lines, sites: substations.filter(isLive) }

  // What the line does not account for must be in the pole's number.
  const poles = inScope.map(line =>
    wordsNotOf(line)
      .map(poleNumberIn)
      .reduce(
        (left, word) => polesWhose(left, number => number.includes(word)),
        records.where('poles', 'lineId', line.id)
      )
  )
  const first = (groups: readonly (readonly Site[])[]) =>
    from ? nearestSites(from, groups, MOST_SITES) : groups.flat().filter(isLive).slice(0, MOST_SITES)
  if (words.length === 0) return { lines, sites: first([substations, ...poles]) }

  const typedNumbers = words.map(poleNumberIn)
  const typedInFull = poles.map(group => polesWhose(group, number => typedNumbers.includes(number)))
  const registered = [
    records.all('substations'),
    ...inScope.map(line => records.where('poles', 'lineId', line.id))
  ].map((group: readonly Site[]) => group.filter(site => hasUtilityId(site, text)))
  // Lines are named after their substations, so their poles would crowd out the one that is searched for.
  const sites = new Set([typedInFull, registered, [substations], poles].flatMap(first))

  return { lines, sites: [...sites].slice(0, MOST_SITES) }
}
