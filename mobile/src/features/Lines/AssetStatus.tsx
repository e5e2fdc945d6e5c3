import { SeverityTag } from '@components/SeverityTag'
import { Tag } from '@components/Tag'
import { colors } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { worstOpenRating } from '@database/queries/severity'
import { useDelivery } from '@hooks/useDelivery'
import { useDerived } from '@hooks/useRecords'
import { useCallback } from 'react'

type AssetStatusProps = { assetId: string }

/** What a row must not hide: a refused change, or else the worst open work. */
export function AssetStatus({ assetId }: AssetStatusProps) {
  const { state } = useDelivery(assetId)
  const rating = useDerived(
    ['hazards', 'repairs'],
    useCallback((records: LiveRecords) => worstOpenRating(records, assetId), [assetId])
  )
  if (state === 'refused')
    return <Tag fill={colors.dangerFill} icon="warning" label="Refused" text={colors.dangerText} />

  return rating === 'ok' ? null : <SeverityTag rating={rating} />
}
