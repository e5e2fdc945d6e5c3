import { queryClient } from '@api/queryClient'
import { request } from '@modules/session/request'
import { useSession } from '@modules/session/session'
import type { ServerInfo } from '@pli/domain/api/accounts'
import { SECOND } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'

import { canUsePasskeys } from './passkeys'

/** What the chosen server offers. It is asked again until it answers. */
export function useServerInfo() {
  const serverUrl = useSession(session => session.serverUrl)
  const { data: info, isError } = useQuery(
    {
      enabled: serverUrl !== '',
      queryFn: ({ signal }) => request<ServerInfo>('/auth/info', { signal }),
      queryKey: ['serverInfo', serverUrl],
      refetchInterval: query => !query.state.data && 10 * SECOND
    },
    queryClient
  )

  return { hasPasskeys: !!info && canUsePasskeys(info.passkeys, serverUrl), info, isUnreachable: isError && !info }
}
