import { Unavailable } from '@components/Unavailable'
import { hazardDraftKey, type HazardContent } from '@database/drafts'
import { useLocalValue } from '@hooks/useLocalValue'
import { useDerived, useIsLoaded } from '@hooks/useRecords'
import { useCan } from '@hooks/useWorkspace'
import { assetRefOf } from '@pli/domain/assets'
import { COMMANDS } from '@pli/domain/commands/index'
import type { AssetType, Records } from '@pli/domain/records'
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
  const found = useDerived(['lines', 'poles', 'substations'], select)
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
