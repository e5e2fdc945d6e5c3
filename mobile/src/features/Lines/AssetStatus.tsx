import { Tag } from '@components/Tag'
import { colors } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { worstOpenRating } from '@modules/evidence/severity'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { useDelivery } from '@modules/workspace/useDelivery'
import { useDerived } from '@modules/workspace/useRecords'
import { worstOf, type Rating } from '@pli/domain/inspections/ratings'
import { useCallback } from 'react'

type AssetStatusProps = { assetId: string; isLine?: boolean }

/** A line answers for its poles too. */
function worstOnLine(records: LiveRecords, lineId: string): Rating {
  const work = [...records.where('hazards', 'lineId', lineId), ...records.where('repairs', 'lineId', lineId)]

  return worstOf([...new Set(work.map(each => each.assetId))].map(assetId => worstOpenRating(records, assetId)))
}

/** What a row must not hide: a refused change, or else the worst open work. */
export function AssetStatus({ assetId, isLine = false }: AssetStatusProps) {
  const { state } = useDelivery(assetId)
  const rating = useDerived(
    useCallback((records: LiveRecords) => (isLine ? worstOnLine : worstOpenRating)(records, assetId), [assetId, isLine])
  )
  if (state === 'refused')
    return <Tag fill={colors.dangerFill} icon="warning" label="Refused" text={colors.dangerText} />

  return rating === 'ok' ? null : <SeverityTag rating={rating} />
}
