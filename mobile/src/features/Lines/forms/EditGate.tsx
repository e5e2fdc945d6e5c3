import { Unavailable } from '@components/Unavailable'
import { useIsLoaded, useRecord } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { isLive } from '@pli/domain/sync/fields'
import type { RecordOf } from '@pli/domain/sync/records'
import { useState, type ReactNode } from 'react'

type AssetKind = 'lines' | 'poles' | 'substations'

type EditGateProps<K extends AssetKind> = {
  children: (record: RecordOf[K] | undefined) => ReactNode
  /** Left out for a form that needs no record. */
  id?: string
  kind: K
  /** What else the form starts from. A link can open it before the first sync has brought that. */
  needs?: AssetKind
}

/** Opens a form for a coordinator whose record exists. Once open it stays, so that typed text is never snatched away. */
export function EditGate<K extends AssetKind>({ children, id, kind, needs = kind }: EditGateProps<K>) {
  const record = useRecord(kind, id)
  const [canEdit, isLoaded, hasNeeded] = [useCan('editAssets'), useIsLoaded(kind), useIsLoaded(needs)]
  const [isOpen, setIsOpen] = useState(false)
  const mayOpen = canEdit && (hasNeeded || needs === kind) && (id === undefined || (!!record && isLive(record)))
  if (mayOpen && !isOpen) setIsOpen(true)
  if (mayOpen || (isOpen && (id === undefined || record))) return children(record)

  return canEdit ? (
    <Unavailable
      icon="trash"
      isLoading={!isLoaded || !hasNeeded}
      message="It may have been deleted."
      title="This is no longer here"
    />
  ) : (
    <Unavailable icon="lock" message="Ask a coordinator to make the change." title="Only coordinators edit assets" />
  )
}
