import { queryClient } from '@api/queryClient'
import { request } from '@modules/session/request'
import { HOUR } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'

import { useSyncStatus } from './syncStatus'
import { useWorkspace } from './useWorkspace'

/** A GET whose last reply is stored on the device, so that it still shows offline. */
export function useStoredQuery<T>(path: string, isWanted = true) {
  const { cache } = useWorkspace()
  const isOffline = useSyncStatus(status => status.isOffline)
  const key = `answer.v1:${path}`

  async function ask({ signal }: { signal: AbortSignal }): Promise<T | undefined> {
    const answer = await request<T>(path, { signal })
    // On a full disk it still shows, and is only not there offline.
    cache.set(key, answer).catch(() => undefined)

    return answer
  }

  const stored = { initialData: () => cache.get<T>(key), initialDataUpdatedAt: 0 }

  return useQuery(
    { ...stored, enabled: isWanted && !isOffline, queryFn: ask, queryKey: [key], staleTime: HOUR },
    queryClient
  )
}
