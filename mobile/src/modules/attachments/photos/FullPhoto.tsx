import { isOffline } from '@api/http'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { Notice } from '@components/Notice'
import { ProgressBar } from '@components/ProgressBar'
import { useUpload } from '@modules/workspace/useDelivery'

import { lookOf } from './uploadLooks'
import { UploadRetry } from './UploadRetry'
import { usePhotoUri } from './usePhotoUri'
import { ZoomableImage } from './ZoomableImage'

type FullPhotoProps = { label: string; photoId: string }

/** One photo at full size, or the reason why it is not here. */
export function FullPhoto({ label, photoId }: FullPhotoProps) {
  const upload = useUpload('photos', photoId)
  const { error, progress, retry, uri } = usePhotoUri(photoId, true)
  const look = lookOf(upload)
  const reason = isOffline(error) ? 'It will load when there is a signal.' : error?.message

  if (!uri && look) {
    const message = upload.absence ? undefined : 'It shows here once it arrives.'

    return <EmptyState icon={look.icon} message={message} title={look.message} />
  }
  if (!uri && reason) {
    return (
      <EmptyState icon="cloudOff" message={reason} title="This photo is not on this device">
        <Button label="Try again" onPress={retry} variant="secondary" />
      </EmptyState>
    )
  }
  if (!uri) return <EmptyState isLoading title="Loading the photo" />

  return (
    <>
      {look && upload.state !== 'failed' && <Notice icon={look.icon} kind="warning" message={`${look.message}.`} />}
      {!!reason && <Notice icon="cloudOff" kind="warning" message={`This is a preview. ${reason}`} onPress={retry} />}
      <UploadRetry photoIds={[photoId]} />
      {progress !== null && <ProgressBar fraction={progress} label="Download" />}
      <ZoomableImage label={label} uri={uri} />
    </>
  )
}
