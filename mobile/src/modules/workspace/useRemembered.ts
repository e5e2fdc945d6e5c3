import { request } from '@api/client'
import { queryClient } from '@api/queryClient'
import { HOUR } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'

import { useSyncStatus } from './syncStatus'
import { useLocalValue } from './useLocalValue'
import { useWorkspace } from './useWorkspace'

/** The server's answer to a GET, kept on the device so that the last one still shows offline. Null asks nothing. */
export function useRemembered<T>(path: string | null): { answer: T | undefined; isAsking: boolean } {
  const { owner } = useWorkspace()
  const isOffline = useSyncStatus(status => status.isOffline)
  const [remembered, remember] = useLocalValue<T | undefined>(`answer.v1:${path}`, undefined)
  const { data, isFetching } = useQuery(
    {
      enabled: path !== null && !isOffline,
      gcTime: Infinity,
      queryFn: async ({ signal }) => {
        const answer = await request<T>(path!, { signal })
        // On a full disk it still shows, and is only not there offline.
        remember(answer).catch(() => undefined)

        return answer
      },
      queryKey: [owner, path],
      staleTime: HOUR
    },
    queryClient
  )

  return { answer: data ?? remembered, isAsking: isFetching }
}
