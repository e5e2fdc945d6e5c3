import { ListRow } from '@components/ListRow'
import { Tag } from '@components/Tag'
import { photosOfDraft, type Draft } from '@modules/evidence/drafts'
import { Distance } from '@modules/location/Distance'
import { useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { Line } from '@pli/domain/assets/records'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import { formatCount } from '@utils/formatCount'
import { formatDay, formatMoment } from '@utils/formatTime'
import { router, type Href } from 'expo-router'

import type { Site } from '../useCases/findAssets'

type DraftRowProps = { draft: Draft; now: number }
type SiteRowProps = { now: number; site: Site }
type WholeLineRowProps = { line: Line; now: number }

function useLastInspected(assetId: string, now: number): string {
  const times = useRecordsWhere('inspections', 'assetId', assetId).map(each => each.completedAt)

  return times.length > 0 ? `inspected ${formatDay(Math.max(...times), now)}` : 'not inspected yet'
}

function describeDraft(draft: Draft): { href: Href; parts: (string | null)[]; title: string } {
  if ('findings' in draft) {
    const { assetId, assetType, lineName } = draft.asset
    const rated = `${Object.keys(draft.findings).length} of ${CHECKLISTS[assetType].length} rated`

    return {
      href: `/inspect/${assetType}/${assetId}`,
      parts: [assetType === 'pole' ? lineName : null, rated],
      title: assetLabel(draft.asset)
    }
  }
  const { assets } = draft
  const first = assets[0]!

  return {
    href: `/hazard/new?assetType=${first.assetType}&assetIds=${assets.map(asset => asset.assetId).join()}`,
    parts: [],
    title: `Hazard on ${assets.length > 1 ? formatCount(assets.length, 'line') : assetLabel(first)}`
  }
}

export function DraftRow({ draft, now }: DraftRowProps) {
  const { href, parts, title } = describeDraft(draft)
  const photos = photosOfDraft(draft).length
  const subtitle = [...parts, photos > 0 && formatCount(photos, 'photo'), formatMoment(draft.startedAt, now)]

  return (
    <ListRow
      icon="pencil"
      isStrong
      onPress={() => router.push(href)}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      title={title}
      trailing={<Tag label="Draft" />}
    />
  )
}

export function SiteRow({ now, site }: SiteRowProps) {
  const isPole = 'lineId' in site
  const type = isPole ? 'pole' : 'substation'
  const line = useRecord('lines', isPole ? site.lineId : null)
  const lastInspected = useLastInspected(site.id, now)

  return (
    <ListRow
      hasChevron={false}
      icon={type}
      isStrong
      onPress={() => router.push(`/inspect/${type}/${site.id}`)}
      subtitle={`${line?.name ?? 'Substation'} · ${lastInspected}`}
      title={isPole ? `Pole ${site.number}` : site.name}
      trailing={<Distance to={site} />}
    />
  )
}

export function WholeLineRow({ line, now }: WholeLineRowProps) {
  const lastInspected = useLastInspected(line.id, now)

  return (
    <ListRow
      icon="line"
      isStrong
      onPress={() => router.push(`/inspect/line/${line.id}`)}
      subtitle={`${line.name} · ${lastInspected}`}
      title="Whole line"
    />
  )
}
