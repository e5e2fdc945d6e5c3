import { nameKey } from '../../api/imports'
import { distanceM, type Point } from '../../location/geo'
import type { Match, Site, StoredSite } from './matchSites'

export type Edit = { label?: string; place?: Point; stored: StoredSite; utilityId?: string }

/** Every way in which a file differs from what is stored. */
export type Differences = {
  added: Site[]
  deleted: StoredSite[]
  /** They have a history, and only their label says that they are the file's. Each moves only if it is ticked. */
  doubted: { place: Point; stored: StoredSite }[]
  edits: Edit[]
  /** Not in the file. Each is deleted only if it is ticked. */
  missing: StoredSite[]
  unchangedCount: number
}

export type Judge = { hasHistory(id: string): boolean; ticked: ReadonlySet<string> }

/** Files round differently, and that is not a move. */
const ROUNDING_M = 0.1

/** A tick is for one action on one asset, so that it cannot turn into another when the reading changes. */
export function tickOf(action: 'delete' | 'move', { id }: StoredSite): string {
  return `${action} ${id}`
}

function editOf(site: Site, stored: StoredSite): Edit | undefined {
  const { label, lat, lon, utilityId } = site
  const isRenamed = label !== stored.label && nameKey(label) !== nameKey(stored.label)
  const isMoved = distanceM(site, stored) >= ROUNDING_M
  const isRegistered = !!utilityId && utilityId !== stored.utilityId
  if (!isRenamed && !isMoved && !isRegistered) return undefined

  return {
    stored,
    ...(isRenamed && { label }),
    ...(isMoved && { place: { lat, lon } }),
    ...(isRegistered && { utilityId })
  }
}

/** Also gives the ids of the doubted that stay where they are. */
export function compareSites(
  sites: readonly Site[],
  stored: readonly StoredSite[],
  matches: readonly (Match | undefined)[],
  judge: Judge
): Differences & { heldIds: Set<string> } {
  const matched = new Set(matches.map(match => match?.stored))
  const missing = stored.filter(each => !matched.has(each))
  const deleted = missing.filter(each => judge.ticked.has(tickOf('delete', each)))
  const found: Differences = { added: [], deleted, doubted: [], edits: [], missing, unchangedCount: 0 }
  const heldIds = new Set<string>()
  sites.forEach((site, index) => {
    const match = matches[index]
    if (!match) return found.added.push(site)
    const edit = editOf(site, match.stored)
    if (!edit) return found.unchangedCount++
    if (edit.place && match.by === 'label' && judge.hasHistory(match.stored.id)) {
      found.doubted.push({ place: edit.place, stored: match.stored })
      if (!judge.ticked.has(tickOf('move', match.stored))) return heldIds.add(match.stored.id)
    }

    return found.edits.push(edit)
  })

  return { ...found, heldIds }
}

export function afterEdits(sites: readonly Site[], edits: readonly Edit[]): Site[] {
  const bySite = new Map<Site, Edit>(edits.map(edit => [edit.stored, edit]))

  return sites.map(site => {
    const edit = bySite.get(site)

    return edit ? { ...site, ...edit.place, label: edit.label ?? site.label } : site
  })
}
