import { remotePhoto } from '@database/downloads'
import { useDownload } from '@hooks/useDownloads'
import { useOwnAttachment } from '@hooks/useOwnAttachment'
import { useRecord } from '@hooks/useRecords'

/** The photo's own file if it was taken on this device, else the server's copy, with its thumbnail in the meantime. */
export function usePhotoUri(photoId: string, isLarge: boolean) {
  const isUploaded = !!useRecord('photos', photoId)?.isUploaded
  const own = useOwnAttachment(photoId)
  const isRemote = isUploaded && own === null
  const thumbnail = useDownload(isRemote ? remotePhoto(photoId, 'thumbnail') : null)
  const full = useDownload(isRemote && isLarge ? remotePhoto(photoId, 'full') : null)

  return { ...(isLarge ? full : thumbnail), uri: own ?? full.uri ?? thumbnail.uri }
}
