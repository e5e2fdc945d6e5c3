import { remotePhoto } from '@database/downloads'
import { attachmentUri } from '@device/attachments'
import { useDownload } from '@hooks/useDownloads'
import { useRecord } from '@hooks/useRecords'
import { useEffect, useState } from 'react'

/** The photo's own file if it was taken on this device, else the server's copy, with its thumbnail in the meantime. */
export function usePhotoUri(photoId: string, isLarge: boolean) {
  const isUploaded = !!useRecord('photos', photoId)?.isUploaded
  const [found, setFound] = useState<{ photoId: string; uri: string | null }>()
  const own = found?.photoId === photoId ? found : undefined
  const isRemote = isUploaded && own?.uri === null
  const thumbnail = useDownload(isRemote ? remotePhoto(photoId, 'thumbnail') : null)
  const full = useDownload(isRemote && isLarge ? remotePhoto(photoId, 'full') : null)

  useEffect(() => {
    let isWanted = true
    const show = (uri: string | null) => isWanted && setFound({ photoId, uri })
    attachmentUri(photoId).then(show, () => show(null))

    return () => {
      isWanted = false
    }
  }, [photoId])

  return { ...(isLarge ? full : thumbnail), uri: own?.uri ?? full.uri ?? thumbnail.uri }
}
