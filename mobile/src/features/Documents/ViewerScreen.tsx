import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'
import { useIsLoaded, useRecord } from '@hooks/useRecords'
import { isLive } from '@pli/domain/records'

import { DocumentView } from './DocumentView'

type ViewerScreenProps = { documentId: string }

export function ViewerScreen({ documentId }: ViewerScreenProps) {
  const document = useRecord('documents', documentId)
  const isLoaded = useIsLoaded('documents')
  if (document && isLive(document)) return <DocumentView document={document} />

  return (
    <Screen title="Document">
      {isLoaded ? (
        <EmptyState icon="file" message="It may have been deleted." title="This document is not here" />
      ) : (
        <EmptyState isLoading title="Fetching the document" />
      )}
    </Screen>
  )
}
