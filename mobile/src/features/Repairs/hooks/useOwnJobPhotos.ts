import { useDownloads } from '@modules/attachments/downloads/useDownloads'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { isInField } from '@pli/domain/repairs/status'
import { useEffect } from 'react'

import { byPriority } from '../query/sorting'
import { photoIdsOf } from '../Readiness/listNeeds'

/** After each sync, fetches the photos of this user's jobs, the most urgent first, so that they open with no signal. */
export function useOwnJobPhotos(): void {
  const { owner, records } = useWorkspace()
  const downloads = useDownloads()

  useEffect(() => {
    const controller = new AbortController()
    let isFetching = false

    async function fetchAhead(): Promise<void> {
      if (isFetching) return
      isFetching = true
      const jobs = records.where('repairs', 'assigneeId', owner.userId).filter(isInField).sort(byPriority)
      const photoIds = jobs.flatMap(job => photoIdsOf(records, job))
      await downloads.prefetchPhotos(photoIds, controller.signal)
      isFetching = false
    }

    const unsubscribe = useSyncStatus.subscribe((status, before) => {
      if (status.lastSyncAt !== before.lastSyncAt) void fetchAhead()
    })

    return () => {
      unsubscribe()
      controller.abort()
    }
  }, [downloads, owner.userId, records])
}
