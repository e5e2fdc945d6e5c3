// MapLibre's offline packs: MLRNOfflineModule.mm and .kt, over the core's offline_download.cpp. A pack starts at once,
// reads its style and then each source's tiles from the network, and reports a failure without giving up.

import { randomUUID } from 'node:crypto'

import { exchange } from '../network/link'
import { phone } from '../phone'
import { deliver, native } from '../process'

const packs = () => (phone.map.packs ??= new Map())

async function get(url) {
  const { body, status } = await exchange({ headers: phone.map.headers, method: 'GET', url })
  if (status >= 400) throw new Error(`HTTP status code ${status}`)

  return body
}

function* tilesIn([west, south, east, north], minZoom, maxZoom) {
  for (let z = minZoom; z <= maxZoom; z++) {
    const xOf = lon => Math.floor(((lon + 180) / 360) * 2 ** z)
    const yOf = lat =>
      Math.floor((0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI)) * 2 ** z)
    for (let x = xOf(west); x <= xOf(east); x++) for (let y = yOf(north); y <= yOf(south); y++) yield { x, y, z }
  }
}

async function download(stored, { bounds, mapStyle, maxZoom, minZoom }) {
  if (!/^https?:/.test(mapStyle)) throw new Error('Unable to parse resourceUrl')
  for (const source of Object.values(JSON.parse((await get(mapStyle)).toString()).sources)) {
    for (const tile of tilesIn(bounds, Math.max(minZoom, source.minzoom), Math.min(maxZoom, source.maxzoom))) {
      const url = source.tiles[0].replace(/\{(\w)\}/g, (_, axis) => tile[axis])
      await get(url)
      stored.tiles.push(url)
    }
  }
  stored.state = 'complete'
}

function asPack({ id, metadata }) {
  return { id, metadata, status: native(() => (packs().has(id) ? { id, state: packs().get(id).state } : null)) }
}

export const OfflineManager = {
  clearAmbientCache: native(() => void (phone.map.cacheClearings += 1)),
  createPack: native((options, onProgress, onError) => {
    const owner = phone.process
    const stored = { id: randomUUID(), metadata: options.metadata, state: 'active', tiles: [] }
    packs().set(stored.id, stored)
    download(stored, options).then(
      () => deliver(owner, () => onProgress(asPack(stored), { id: stored.id, state: stored.state })),
      ({ message }) => deliver(owner, () => onError(asPack(stored), { id: stored.id, message }))
    )

    return asPack(stored)
  }),
  deletePack: native(id => void packs().delete(id)),
  getPacks: native(() => [...packs().values()].map(asPack))
}
