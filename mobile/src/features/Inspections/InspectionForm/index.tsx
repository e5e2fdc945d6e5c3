import { Unavailable } from '@components/Unavailable'
import { inspectionDraftKey, type InspectionContent } from '@modules/evidence/drafts'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useDerived, useIsLoaded } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { assetRefOf } from '@pli/domain/assets/assetRef'
import type { AssetType } from '@pli/domain/assets/records'
import type { Records } from '@pli/domain/sync/records'
import { useCallback } from 'react'

import { Checklist } from './Checklist'

type InspectionFormProps = { assetId: string; assetType: AssetType }

export function InspectionForm({ assetId, assetType }: InspectionFormProps) {
  const canInspect = useCan('inspect')
  const isLoaded = useIsLoaded('poles')
  const select = useCallback((records: Records) => assetRefOf(records, assetType, assetId), [assetId, assetType])
  const [draft] = useLocalValue<InspectionContent | null>(inspectionDraftKey(assetType, assetId), null)
  // A draft outlives its asset.
  const asset = useDerived(select) ?? draft?.asset

  if (!canInspect) {
    return (
      <Unavailable
        icon="lock"
        message="A coordinator can change your role. Drafts stay on this device."
        title="Only inspectors inspect"
      />
    )
  }
  if (asset?.assetType !== assetType)
    return <Unavailable isLoading={!isLoaded} message="It may have been deleted." title="Asset not found" />

  return <Checklist asset={asset} key={assetId} />
}
