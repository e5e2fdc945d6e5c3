import { useSession } from '@modules/session/session'
import { useStoredQuery } from '@modules/workspace/useStoredQuery'
import type { Tiles } from '@pli/domain/api/roads'
import { useMemo } from 'react'

import type { BaseTiles } from './types'

/** The backend's tiles. Their description is remembered, since it leads to the cached ones offline. */
export function useBaseTiles(): BaseTiles | null {
  const serverUrl = useSession(session => session.serverUrl)
  const described = JSON.stringify(useStoredQuery<Tiles>('/tiles').data?.tileSet ?? null)

  // By value: an answer that says the same again must not load every tile anew.
  return useMemo(() => {
    const tileSet: Tiles['tileSet'] = JSON.parse(described)

    return tileSet && { tileSet, url: `${serverUrl}/tiles/{z}/{x}/{y}?v=${tileSet.version}` }
  }, [described, serverUrl])
}
