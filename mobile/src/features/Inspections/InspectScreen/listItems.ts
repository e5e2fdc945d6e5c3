import type { LiveRecords } from '@database/liveRecords'
import type { Draft } from '@modules/evidence/drafts'
import { polesOfLine } from '@pli/domain/assets/poleRules'
import type { Line } from '@pli/domain/assets/records'

import { findAssets, MOST_SITES, type AssetQuery, type Site } from '../useCases/findAssets'

export type Item = { id: string } & (
  | { draft: Draft; type: 'draft' }
  | { line: Line; type: 'line' | 'wholeLine' }
  | { site: Site; type: 'site' }
  | { title: string; type: 'heading' }
)

/** With lines below them, only so many of the nearest as are in sight. */
const NEARBY_SITES = 6

export function headed(title: string, items: Item[]): Item[] {
  return items.length > 0 ? [{ id: title, title, type: 'heading' }, ...items] : []
}

function siteItem(site: Site): Item {
  return { id: site.id, site, type: 'site' }
}

export function itemsOfLine(records: LiveRecords, lineId: string): Item[] {
  const line = records.get('lines', lineId)

  return line ? [{ id: line.id, line, type: 'wholeLine' }, ...polesOfLine(records, lineId).map(siteItem)] : []
}

export function itemsFound(records: LiveRecords, query: AssetQuery): Item[] {
  const { lines, sites } = findAssets(records, query)
  const lineItems = headed(
    'Lines',
    lines.map(line => ({ id: line.id, line, type: 'line' }))
  )
  if (query.text.trim()) {
    const title = sites.length < MOST_SITES ? 'Poles and substations' : `First ${MOST_SITES} poles and substations`

    return [...lineItems, ...headed(title, sites.map(siteItem))]
  }

  return query.from
    ? [...headed('Nearest', sites.slice(0, NEARBY_SITES).map(siteItem)), ...lineItems]
    : [...lineItems, ...headed('Substations', sites.map(siteItem))]
}
