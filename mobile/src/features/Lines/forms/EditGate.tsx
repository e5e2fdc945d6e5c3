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
}

/** Opens a form for a coordinator whose record exists. Once open it stays, so that typed text is never snatched away. */
export function EditGate<K extends AssetKind>({ children, id, kind }: EditGateProps<K>) {
  const record = useRecord(kind, id)
  const [canEdit, isLoaded] = [useCan('editAssets'), useIsLoaded(kind)]
  const [isOpen, setIsOpen] = useState(false)
  const mayOpen = canEdit && (id === undefined || (!!record && isLive(record)))
  if (mayOpen && !isOpen) setIsOpen(true)
  if (mayOpen || (isOpen && (id === undefined || record))) return children(record)

  return canEdit ? (
    <Unavailable
      icon="trash"
      isLoading={!isLoaded}
      message="It may have been deleted."
      title="This is no longer here"
    />
  ) : (
    <Unavailable icon="lock" message="Ask a coordinator to make the change." title="Only coordinators edit assets" />
  )
}
