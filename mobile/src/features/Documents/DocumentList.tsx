import { EmptyState } from '@components/EmptyState'
import { useIsLoaded, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { LIMITS, megabytes } from '@pli/domain/api/limits'
import { isLive } from '@pli/domain/sync/fields'

import { DocumentRow } from './DocumentRow'

type DocumentListProps = { lineId: string }

export function DocumentList({ lineId }: DocumentListProps) {
  const canEdit = useCan('editAssets')
  const isLoaded = useIsLoaded('documents')
  const documents = useRecordsWhere('documents', 'lineId', lineId)
    .filter(isLive)
    .sort((a, b) => b.uploadedAt - a.uploadedAt)
  if (documents.length > 0) return documents.map(document => <DocumentRow document={document} key={document.id} />)
  if (!isLoaded) return <EmptyState isLoading title="Still syncing" />
  const message = canEdit
    ? `Attach a PDF or an image of up to ${megabytes(LIMITS.documentBytes)}.`
    : 'Drawings appear here once a coordinator attaches them.'

  return <EmptyState message={message} title="No documents yet" />
}
