import { queryClient } from '@api/queryClient'
import { useAction } from '@hooks/useAction'
import { useDownloadCount } from '@modules/attachments/downloads/downloads'
import { useDownloads } from '@modules/attachments/downloads/useDownloads'
import { areaAround } from '@modules/map/areas'
import { useBaseTiles } from '@modules/map/useBaseTiles'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useStoredQuery } from '@modules/workspace/useStoredQuery'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Tiles } from '@pli/domain/api/roads'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'

import type { Needs } from './listNeeds'
import { fetchMissing, findMissing, type Kit } from './missing'

export type MapCover = 'none' | 'partial' | 'unknown' | 'whole'

export function useReadiness({ files, places }: Needs) {
  const { local } = useWorkspace()
  const downloads = useDownloads()
  const tiles = useBaseTiles()
  const description = useStoredQuery<Tiles>('/tiles')
  const [progress, setProgress] = useState(0)
  const around = useMemo(() => (tiles ? places.map(place => areaAround(place, tiles)) : []), [places, tiles])
  const areas = [...new Map(around.flatMap(area => (area ? [[area.key, area] as const] : []))).values()]
  const wanted: Kit = { areas, files }
  const fetching = useAction(async () => {
    setProgress(0)
    if (!description.data) await description.refetch({ throwOnError: true })
    await fetchMissing({ downloads, local }, wanted, setProgress)
  })
  const { data: missing, refetch } = useQuery(
    {
      enabled: !fetching.isBusy,
      gcTime: 0,
      networkMode: 'always',
      queryFn: () => findMissing({ downloads, local }, wanted),
      queryKey: ['readiness', files.map(file => file.path), areas.map(area => area.key)],
      staleTime: 0
    },
    queryClient
  )
  // A sync is tried each time that the app comes back to the screen, also with no signal.
  const isSyncing = useSyncStatus(status => status.isSyncing)
  const downloadCount = useDownloadCount()

  useEffect(() => downloads.spare(files), [downloads, files])
  useEffect(() => {
    if (!isSyncing && !fetching.isBusy) void refetch()
  }, [downloadCount, fetching.isBusy, isSyncing, refetch])

  function coverOfMap(): MapCover {
    if (!description.data) return 'unknown'
    if (areas.length === 0) return 'none'

    return around.includes(null) ? 'partial' : 'whole'
  }

  return {
    fetchRest: fetching.run,
    map: coverOfMap(),
    missing: description.data || !description.isFetching ? missing : undefined,
    progress: fetching.isBusy ? progress : null
  }
}
