import { Tag } from '@components/Tag'
import { colors } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { useDelivery } from '@modules/workspace/useDelivery'
import { useDerived } from '@modules/workspace/useRecords'
import { conditionOf, conditionsOf, historyOf, isSeverity, type Condition } from '@pli/domain/inspections/condition'
import { worstOf } from '@pli/domain/inspections/ratings'
import { useCallback } from 'react'

type AssetStatusProps = { assetId: string; isLine?: boolean }

/** A line answers for its poles too. */
function worstOnLine(records: LiveRecords, lineId: string): Condition {
  const severities = [...conditionsOf(records, historyOf(records, 'lineId', lineId)).values()].filter(isSeverity)

  return severities.length > 0 ? worstOf(severities) : conditionOf(records, lineId)
}

/** What a row must not hide: a refused change, or else its trouble. */
export function AssetStatus({ assetId, isLine = false }: AssetStatusProps) {
  const { state } = useDelivery(assetId)
  const rating = useDerived(
    useCallback((records: LiveRecords) => (isLine ? worstOnLine : conditionOf)(records, assetId), [assetId, isLine])
  )
  if (state === 'refused')
    return <Tag fill={colors.dangerFill} icon="warning" label="Refused" text={colors.dangerText} />

  return isSeverity(rating) ? <SeverityTag rating={rating} /> : null
}
