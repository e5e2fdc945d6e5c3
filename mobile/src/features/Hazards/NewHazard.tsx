import { Unavailable } from '@components/Unavailable'
import { hazardDraftKey, type HazardContent } from '@modules/evidence/drafts'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useDerived, useIsLoaded } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { assetRefOf } from '@pli/domain/assets/assetRef'
import type { AssetType } from '@pli/domain/assets/records'
import { COMMANDS } from '@pli/domain/sync/commands'
import type { Records } from '@pli/domain/sync/records'
import { useCallback, useMemo } from 'react'

import { HazardForm } from './HazardForm'

type NewHazardProps = {
  /** Separated by commas. */
  assetIds: string
  assetType: AssetType
}

export function NewHazard({ assetIds, assetType }: NewHazardProps) {
  const canInspect = useCan('inspect')
  const isLoaded = useIsLoaded('poles')
  const ids = useMemo(() => [...new Set(assetIds.split(','))], [assetIds])
  const select = useCallback(
    (records: Records) => ids.flatMap(id => assetRefOf(records, assetType, id) ?? []),
    [assetType, ids]
  )
  const found = useDerived(select)
  const draftKey = hazardDraftKey(ids)
  const [draft] = useLocalValue<HazardContent | null>(draftKey, null)
  // A draft outlives its assets.
  const assets = draft?.assets ?? found
  const refusal = COMMANDS.reportHazard.schema.shape.assets.safeParse(assets).error?.issues[0]

  if (!canInspect)
    return <Unavailable icon="lock" message="A coordinator can change your role." title="Only inspectors add hazards" />
  if (assets.length < ids.length)
    return <Unavailable isLoading={!isLoaded} message="It may have been deleted." title="Asset not found" />
  if (refusal) return <Unavailable icon="warning" message={refusal.message} title="Choose again" />

  return <HazardForm assets={assets} draftKey={draftKey} key={draftKey} />
}
