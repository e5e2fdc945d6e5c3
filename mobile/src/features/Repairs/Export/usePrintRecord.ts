import { Unreachable } from '@api/http'
import { queryClient } from '@api/queryClient'
import { askToConfirm } from '@components/Overlays/overlays'
import { printableSource, printPage } from '@device/files/printPage'
import { deviceZone } from '@device/region'
import { remotePhoto } from '@modules/attachments/downloads/downloads'
import { useDownloads } from '@modules/attachments/downloads/useDownloads'
import { attachmentUri } from '@modules/attachments/ownFiles'
import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { closeOutRecord, photosInRecord, RECORD_LIMITS } from '@pli/domain/repairs/reports/closeOutRecord'
import { repairNumber } from '@pli/domain/repairs/reports/facts'
import { formatCount } from '@utils/formatCount'
import dayjs from 'dayjs'
import pLimit from 'p-limit'
import { useEffect, useRef, useState } from 'react'

/** A thumbnail is small, so most of its time is spent waiting for the server and the disk. */
const PHOTOS_AT_ONCE = 16

/** Makes and prints a close-out record. `progress` runs from 0 to 1 while its photos are fetched. Leaving stops it. */
export function usePrintRecord() {
  const { name, owner, records } = useWorkspace()
  const me = useMe()
  const downloads = useDownloads()
  const [progress, setProgress] = useState(0)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true

    return () => void (isMounted.current = false)
  }, [])

  /** The server's thumbnails are sharp enough at the printed size. A photo taken here stands in where there is none. */
  async function gatherPhotos(ids: readonly string[]): Promise<Map<string, string>> {
    const sources = new Map<string, string>()
    let [isOffline, done] = [false, 0]

    function fetchThumbnail(id: string): Promise<string | null> {
      const file = remotePhoto(id, 'thumbnail')
      if (isOffline || !records.get('photos', id)?.isUploaded) return downloads.find(file)

      return queryClient.fetchQuery(downloads.queryOf(file)).catch(error => {
        isOffline ||= error instanceof Unreachable

        return null
      })
    }

    await pLimit(PHOTOS_AT_ONCE).map(ids, async id => {
      if (!isMounted.current) return
      const uri = (await fetchThumbnail(id)) ?? (await attachmentUri(name, id))
      if (uri) sources.set(id, await printableSource(uri))
      setProgress(Math.round((++done / ids.length) * 20) / 20)
    })

    return sources
  }

  async function print(repairs: readonly Repair[]): Promise<void> {
    const photoIds = photosInRecord(records, repairs)
    if (repairs.length > RECORD_LIMITS.repairs || photoIds.length > RECORD_LIMITS.photos) {
      const most = `${formatCount(RECORD_LIMITS.repairs, 'repair')} and ${formatCount(RECORD_LIMITS.photos, 'photo')}`
      throw new Error(`A record holds up to ${most}. Narrow the filter, and make several.`)
    }
    setProgress(0)
    const sources = await gatherPhotos(photoIds)
    if (!isMounted.current) return
    if (sources.size < photoIds.length) {
      const isConfirmed = await askToConfirm({
        confirmLabel: 'Make the record',
        message: 'Photos need a connection, and must have been uploaded. The record marks each one that is missing.',
        title: `Go on without ${formatCount(photoIds.length - sources.size, 'photo')}?`
      })
      if (!isConfirmed) return
    }
    const companyName = records.get('companies', owner.companyId)?.name ?? ''
    const page = closeOutRecord(records, repairs, {
      companyName,
      madeBy: me.name,
      now: Date.now(),
      sources,
      zone: deviceZone()
    })
    const subject = (repairs.length === 1 && repairNumber(repairs[0]!)) || dayjs().format('YYYY-MM-DD')
    await printPage(`close-out-${subject}`, page)
  }

  return { print, progress }
}
