import { Unavailable } from '@components/Unavailable'
import { useIsLoaded, useRecord } from '@modules/workspace/useRecords'
import { isLive } from '@pli/domain/sync/fields'

import { DocumentView } from './DocumentView'

type ViewerScreenProps = { documentId: string }

export function ViewerScreen({ documentId }: ViewerScreenProps) {
  const document = useRecord('documents', documentId)
  const isLoaded = useIsLoaded('documents')
  if (document && isLive(document)) return <DocumentView document={document} />

  return (
    <Unavailable
      icon="file"
      isLoading={!isLoaded}
      message="It may have been deleted."
      title="This document is not here"
    />
  )
}
