import { bearerHeaders } from '@api/http'
import { currentConnection } from '@modules/session/request'
import pLimit from 'p-limit'

import { tileUrlsOf, type Area } from './areas'

// Tiles never expire, so the browser's own cache keeps them for the map. It may evict them, so it is asked each time.

const fewAtOnce = pLimit(4)

async function loadTiles(area: Area, cache: RequestCache): Promise<void> {
  const headers = bearerHeaders(currentConnection())
  await fewAtOnce.map(tileUrlsOf(area), async url => {
    const response = await fetch(url, { cache, headers, mode: 'same-origin' })
    if (!response.ok) throw new Error(`The server answered ${response.status}.`)
    await response.arrayBuffer()
  })
}

export function isAreaKept(area: Area): Promise<boolean> {
  return loadTiles(area, 'only-if-cached').then(
    () => true,
    () => false
  )
}

export async function dropAreasExcept(_wanted: readonly Area[]): Promise<void> {}

export function keepArea(area: Area): Promise<void> {
  return loadTiles(area, 'default')
}
