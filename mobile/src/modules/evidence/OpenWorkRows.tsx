import { ListRow } from '@components/ListRow'
import type { LiveRecords } from '@database/liveRecords'
import { useDerived, useIsLoaded } from '@modules/workspace/useRecords'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { openWorkAt } from '@pli/domain/inspections/condition'
import { needsRepair, RATINGS } from '@pli/domain/inspections/ratings'
import { STATUS_LABELS } from '@pli/domain/repairs/records'
import { router } from 'expo-router'
import { useCallback } from 'react'

import { SeverityTag } from './SeverityTag'

type OpenWorkRowsProps = { assetId: string; hasTags?: boolean }

/** An asset's unclosed repairs, worst first, then its minor hazards. A worse hazard is listed as its repair. */
export function OpenWorkRows({ assetId, hasTags = false }: OpenWorkRowsProps) {
  const isLoaded = useIsLoaded('hazards')
  const { hazards, repairs } = useDerived(
    useCallback((records: LiveRecords) => openWorkAt(records, assetId), [assetId])
  )
  const rows = [
    ...repairs.map(({ id, item, note, severity, status }) => ({
      details: [STATUS_LABELS[status], note],
      href: `/repair/${id}` as const,
      item,
      severity
    })),
    ...hazards
      .filter(hazard => !needsRepair(hazard.severity))
      .map(({ description, id, severity, type }) => ({
        details: ['Hazard', description],
        href: `/hazard/${id}` as const,
        item: type,
        severity
      }))
  ].sort((a, b) => RATINGS.indexOf(b.severity) - RATINGS.indexOf(a.severity))
  if (rows.length === 0) return <ListRow title={isLoaded ? 'No open repairs or hazards' : 'Still arriving'} />

  return rows.map(({ details, href, item, severity }) => (
    <ListRow
      key={href}
      onPress={() => router.push(href)}
      subtitle={details.filter(Boolean).join(' · ')}
      title={ITEM_LABELS[item]}
      trailing={(hasTags || rows.length > 1) && <SeverityTag rating={severity} />}
    />
  ))
}
