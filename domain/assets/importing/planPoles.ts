import { LIMITS } from '../../api/limits'
import { nextPoleNumber, poleNumberKey } from '../poleRules'
import { afterEdits, compareSites, type Differences, type Judge } from './compareSites'
import { matchSites, type Match, type Site, type StoredSite } from './matchSites'

/** New poles and poles that change their place in the order, after one that stays. Null puts them first. */
export type Run = { afterPoleId: string | null; poles: (Site | StoredSite)[] }

export type PolePlan = Differences & {
  /** The line as it will be stored. */
  path: Site[]
  reordered: StoredSite[]
  runs: Run[]
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'
const OLD_MARK_LENGTH = ' (old 999999)'.length

/** Gives a function that takes the first free number of a series. */
function allotterOf(labels: readonly string[]) {
  const taken = new Set(labels.map(poleNumberKey))
  const triesOf = new Map<string, number>()

  function take(label: string): boolean {
    return label !== '' && label.length <= LIMITS.poleNumberLength && taken.size < taken.add(poleNumberKey(label)).size
  }

  function takeFrom(label: string, suffixOf: (tries: number) => string): string {
    const stem = label.slice(0, LIMITS.poleNumberLength - OLD_MARK_LENGTH)
    let tries = triesOf.get(stem) ?? 0
    while (!take(stem + suffixOf(tries))) tries++
    triesOf.set(stem, tries + 1)

    return stem + suffixOf(tries)
  }

  return { take, takeFrom }
}

/** A file with no numbers renumbers nothing. Its new pole after 6 is 7 if that is free, or else 6A. */
function withStoredNumbers(
  sites: readonly Site[],
  stored: readonly StoredSite[],
  matches: readonly (Match | undefined)[]
): Site[] {
  const { take, takeFrom } = allotterOf(stored.map(pole => pole.label))
  let last = matches.some(Boolean) ? '0' : stored.at(-1)!.label

  return sites.map((site, index) => {
    const next = nextPoleNumber(last)
    const label = matches[index]?.stored.label ?? (take(next) ? next : undefined)
    last = label ?? last

    return { ...site, label: label ?? takeFrom(last, tries => LETTERS[tries] ?? `-${tries + 1}`) }
  })
}

/** The largest set of these that is already in order, so that as few poles as possible are said to move. */
function inOrderAmong(ranks: readonly number[]): Set<number> {
  const ends: number[] = []
  const before = new Map<number, number | undefined>()
  for (const rank of ranks) {
    let [low, high] = [0, ends.length]
    while (low < high) {
      const middle = (low + high) >> 1
      if (ends[middle]! < rank) low = middle + 1
      else high = middle
    }
    before.set(rank, ends[low - 1])
    ends[low] = rank
  }
  const inOrder = new Set<number>()
  for (let rank = ends.at(-1); rank !== undefined; rank = before.get(rank)) inOrder.add(rank)

  return inOrder
}

/** Makes `kept` follow the order of `listed`. Poles that are not listed stay where they are. */
function arrange(listed: readonly (Site | StoredSite)[], kept: readonly StoredSite[]) {
  const rankOf = new Map<Site, number>(kept.map((pole, rank) => [pole, rank]))
  const inOrder = inOrderAmong(listed.flatMap(pole => rankOf.get(pole) ?? []))
  const stays = (pole: Site) => inOrder.has(rankOf.get(pole) ?? -1)
  const reordered = listed.filter((pole): pole is StoredSite => rankOf.has(pole) && !stays(pole))
  const moving = new Set(reordered)
  const staying = kept.filter(pole => !moving.has(pole))

  // What the file lists before its first known pole goes just before that pole, and last if it knows none.
  const first = listed.find(stays)
  const start = first ? staying.indexOf(first as StoredSite) : staying.length
  const all: Run[] = [{ afterPoleId: staying[start - 1]?.id ?? null, poles: [] }]
  for (const pole of listed) {
    if (stays(pole)) all.push({ afterPoleId: (pole as StoredSite).id, poles: [] })
    else all.at(-1)!.poles.push(pole)
  }
  const runs = all.filter(run => run.poles.length > 0)
  const after = new Map(runs.map(run => [run.afterPoleId, run.poles]))
  const order = [...(after.get(null) ?? []), ...staying.flatMap(pole => [pole, ...(after.get(pole.id) ?? [])])]

  return { order, reordered, runs }
}

/** What a file's poles do to a line's. `stored` is in order. */
export function planPoles(
  read: readonly Site[],
  stored: readonly StoredSite[],
  isNumbered: boolean,
  judge: Judge
): PolePlan {
  const matches = matchSites(read, stored, isNumbered ? poleNumberKey : undefined)
  const sites = isNumbered || stored.length === 0 ? read : withStoredNumbers(read, stored, matches)
  const { heldIds, ...found } = compareSites(sites, stored, matches, judge)
  const deleted = new Set(found.deleted)

  // A missing pole that stays gives up its number if the file has given that to another.
  const left = found.missing.filter(pole => !deleted.has(pole))
  const given = new Set(left.length > 0 ? sites.map(site => poleNumberKey(site.label)) : [])
  const { takeFrom } = allotterOf([...given, ...left.map(pole => pole.label)])
  for (const pole of left.filter(each => given.has(poleNumberKey(each.label)))) {
    found.edits.push({ label: takeFrom(pole.label, tries => (tries ? ` (old ${tries + 1})` : ' (old)')), stored: pole })
  }

  const listed = sites.map((site, index) => matches[index]?.stored ?? site)
  const { order, reordered, runs } = arrange(
    listed.filter(pole => !('id' in pole && heldIds.has(pole.id as string))),
    stored.filter(pole => !deleted.has(pole))
  )

  return { ...found, path: afterEdits(order, found.edits), reordered, runs }
}
