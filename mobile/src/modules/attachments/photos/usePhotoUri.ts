import { useRecord } from '@modules/workspace/useRecords'

import { remotePhoto } from '../downloads/downloads'
import { useDownload } from '../downloads/useDownloads'
import { useOwnAttachment } from '../useOwnAttachment'

/** The photo's own file if it was taken on this device, else the server's copy, with its thumbnail in the meantime. */
export function usePhotoUri(photoId: string, isLarge: boolean) {
  const isUploaded = !!useRecord('photos', photoId)?.isUploaded
  const own = useOwnAttachment(photoId)
  const isRemote = isUploaded && own === null
  const thumbnail = useDownload(remotePhoto(photoId, 'thumbnail'), isRemote)
  const full = useDownload(remotePhoto(photoId, 'full'), isRemote && isLarge)

  return { ...(isLarge ? full : thumbnail), uri: own ?? full.uri ?? thumbnail.uri }
}
