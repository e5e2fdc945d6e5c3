import { isOffline } from '@api/http'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { ProgressBar } from '@components/ProgressBar'
import { Screen } from '@components/Screen'
import { Tile } from '@components/Tile'
import { useAction } from '@hooks/useAction'
import { remoteDocument } from '@modules/attachments/downloads/downloads'
import { useDownload } from '@modules/attachments/downloads/useDownloads'
import { ZoomableImage } from '@modules/attachments/photos/ZoomableImage'
import { useOwnAttachment } from '@modules/attachments/useOwnAttachment'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { useUpload } from '@modules/workspace/useDelivery'
import { useCan } from '@modules/workspace/useWorkspace'
import type { LineDocument } from '@pli/domain/attachments/records'
import { useState } from 'react'

import { openInSystemViewer } from './documentFile'
import { EditSheet } from './EditSheet'
import { describeFile, extensionOf, fileNameOf } from './fileTypes'
import { NoPreview } from './NoPreview'
import { PdfView } from './PdfView'

/** The images that every phone and browser can draw. */
const PICTURES = ['gif', 'jpeg', 'png', 'webp']

type DocumentViewProps = { document: LineDocument }

export function DocumentView({ document }: DocumentViewProps) {
  const { id, isUploaded, mimeType, title } = document
  const extension = extensionOf(document)
  const canEdit = useCan('editAssets')
  const [isEditing, setIsEditing] = useState(false)
  const { absence } = useUpload('documents', id)
  const own = useOwnAttachment(id)
  // Also on the device that attached it, which lets go of its own file some days after the upload.
  const download = useDownload(remoteDocument(document), isUploaded)
  const uri = own ?? download.uri
  const open = useAction((file: string) => openInSystemViewer(file, fileNameOf(document), mimeType))

  function renderContent() {
    if (absence) return <EmptyState icon="alert" message="A coordinator can attach it again." title={absence} />
    if (uri && extension === 'pdf') return <PdfView title={title} uri={uri} />
    if (uri) return PICTURES.includes(extension) ? <ZoomableImage label={title} uri={uri} /> : <NoPreview />
    if (own === undefined) return null
    if (!isUploaded) {
      return (
        <EmptyState
          icon="cloudUpload"
          message="It opens here once the device that attached it has sent it."
          title="Still uploading"
        />
      )
    }
    if (download.error) {
      const lacksSignal = isOffline(download.error)

      return (
        <EmptyState
          icon={lacksSignal ? 'cloudOff' : 'alert'}
          message={
            lacksSignal ? 'Open it once with a connection, and it stays for offline use.' : download.error.message
          }
          title="Not on this device yet"
        >
          <Button icon="refresh" label="Try again" onPress={download.retry} variant="secondary" />
        </EmptyState>
      )
    }

    return (
      <EmptyState icon="download" title="Downloading">
        <ProgressBar fraction={download.progress ?? 0} label={`Downloading ${title}`} />
      </EmptyState>
    )
  }

  return (
    <Screen
      actions={canEdit && <Tile icon="pencil" label="Edit document" onPress={() => setIsEditing(true)} />}
      banner={<RefusalNotice recordId={id} />}
      footer={
        uri && (
          <Button icon="external" isBusy={open.isBusy} label="Open in system viewer" onPress={() => open.run(uri)} />
        )
      }
      isFullWidth
      isScrollable={false}
      subtitle={describeFile(document) + (uri ? ' · available offline' : '')}
      title={title}
    >
      {renderContent()}
      {isEditing && <EditSheet document={document} onClose={() => setIsEditing(false)} />}
    </Screen>
  )
}
