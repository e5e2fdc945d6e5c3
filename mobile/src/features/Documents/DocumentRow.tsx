import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { ProgressBar } from '@components/ProgressBar'
import { Text } from '@components/Text'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { useUpload, type UploadState } from '@modules/workspace/useDelivery'
import type { LineDocument } from '@pli/domain/attachments/records'
import { formatDay } from '@utils/formatTime'
import { router } from 'expo-router'

import { describeFile, extensionOf } from './fileTypes'

const UPLOAD_WORDS: Partial<Record<UploadState['state'], string>> = {
  elsewhere: 'Still uploading from another device',
  failed: 'Upload failed',
  pending: 'Upload pending'
}

type DocumentRowProps = { document: LineDocument }

export function DocumentRow({ document }: DocumentRowProps) {
  const { id, title, uploadedAt } = document
  const { absence, failure, progress, retry, state } = useUpload('documents', id)
  const { run: retryUpload } = useAction(retry)
  const hasFailed = state === 'failed'
  const isTrouble = hasFailed || state === 'absent'
  const words = absence ?? UPLOAD_WORDS[state]

  return (
    <>
      <ListRow
        actions={hasFailed && <Button label="Retry" onPress={retryUpload} variant="secondary" />}
        icon={extensionOf(document) === 'pdf' ? 'file' : 'image'}
        onPress={() => router.push(`/viewer/${id}`)}
        subtitle={`${describeFile(document)} · added ${formatDay(uploadedAt, useNow())}`}
        title={title}
      >
        {progress !== null && <ProgressBar fraction={progress} label={`Uploading ${title}`} />}
        {!!words && (
          <Text color={isTrouble ? 'danger' : 'accent'} variant="caption">
            {isTrouble && failure ? `${words}. ${failure}` : words}
          </Text>
        )}
      </ListRow>
      <RefusalNotice recordId={id} />
    </>
  )
}
