import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { Section } from '@components/Section'
import { useAction } from '@hooks/useAction'
import { useRecordsWhere } from '@hooks/useRecords'
import { useCan, useWorkspace } from '@hooks/useWorkspace'
import { LIMITS, megabytes } from '@pli/domain/limits'
import { isLive } from '@pli/domain/records'
import { useState } from 'react'

import { DocumentRow } from './DocumentRow'
import { attachPickedFile } from './useCases/attachPickedFile'

/** So that a line with many drawings still shows its poles. */
const FIRST_SHOWN = 4

type DocumentsSectionProps = { lineId: string }

export function DocumentsSection({ lineId }: DocumentsSectionProps) {
  const workspace = useWorkspace()
  const canEdit = useCan('editAssets')
  const documents = useRecordsWhere('documents', 'lineId', lineId)
    .filter(isLive)
    .sort((a, b) => b.uploadedAt - a.uploadedAt)
  const [isExpanded, setIsExpanded] = useState(false)
  const attach = useAction(() => attachPickedFile(workspace, lineId), { isInline: true })
  const shown = isExpanded ? documents : documents.slice(0, FIRST_SHOWN)
  const advice = canEdit ? ` Attach a PDF or an image of up to ${megabytes(LIMITS.documentBytes)}.` : ''

  return (
    <Section
      action={
        canEdit && (
          <Button
            accessibilityLabel="Attach a document"
            icon="add"
            isBusy={attach.isBusy}
            label="Attach"
            onPress={attach.run}
            variant="quiet"
          />
        )
      }
      empty={documents.length === 0 && !attach.error && `No documents yet.${advice}`}
      title="Documents"
    >
      {!!attach.error && <Notice icon="alert" kind="danger" message={attach.error} />}
      {shown.map(document => (
        <DocumentRow document={document} key={document.id} />
      ))}
      {shown.length < documents.length && (
        <Button label={`Show all ${documents.length} documents`} onPress={() => setIsExpanded(true)} variant="quiet" />
      )}
    </Section>
  )
}
