import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { formatCount } from '@utils/formatCount'
import { useSyncExternalStore } from 'react'

type UploadRetryProps = { photoIds: readonly string[] }

/** Shows once any of these photos has used up its retries. */
export function UploadRetry({ photoIds }: UploadRetryProps) {
  const { retryUpload, uploads, watchDelivery } = useWorkspace()
  const failed = () => photoIds.filter(id => uploads.stateOf(id) === 'failed')
  const count = useSyncExternalStore(watchDelivery, () => failed().length)
  const { isBusy, run } = useAction(() => Promise.all(failed().map(retryUpload)))
  if (count === 0) return null

  return (
    <Notice icon="alert" kind="danger" message={`${formatCount(count, 'photo')} failed to upload. Nothing is lost.`}>
      <Button icon="refresh" isBusy={isBusy} label="Retry upload" onPress={run} variant="secondary" />
    </Notice>
  )
}
