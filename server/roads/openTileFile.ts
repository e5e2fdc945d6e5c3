import { open } from 'node:fs/promises'
import { promisify } from 'node:util'
import { brotliDecompress, gunzip } from 'node:zlib'

import type { TileSet } from '@pli/domain/api/roads'
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles'
import * as z from 'zod'

import { VECTOR_TILE } from './cutTile'
import type { TileSource, Closable } from './types'

const MEDIA_TYPES = new Map([
  [TileType.Mvt, VECTOR_TILE],
  [TileType.Png, 'image/png'],
  [TileType.Jpeg, 'image/jpeg'],
  [TileType.Webp, 'image/webp']
])

const uncompressed = async (bytes: ArrayBuffer) => Buffer.from(bytes)

/** The library reads only gzip. Node 20 has no zstd. */
const DECOMPRESSORS = new Map<Compression, (bytes: ArrayBuffer) => Promise<Buffer>>([
  [Compression.Unknown, uncompressed],
  [Compression.None, uncompressed],
  [Compression.Gzip, promisify(gunzip)],
  [Compression.Brotli, promisify(brotliDecompress)]
])
const UNREADABLE = 'it is compressed with something other than gzip or brotli'

async function decompress(bytes: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  const decompressor = DECOMPRESSORS.get(compression)
  if (!decompressor) throw new Error(UNREADABLE)

  return new Uint8Array(await decompressor(bytes)).buffer
}

const metadataSchema = z.object({
  attribution: z.string().catch(''),
  vector_layers: z.array(z.object({ id: z.string() })).catch([])
})

/** A tile set's attribution is HTML, and the app shows it as text. */
function plainText(html: string): string {
  return html
    .replaceAll(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
}

/** The operator's PMTiles archive, read a tile at a time. */
export async function openTileFile(path: string): Promise<TileSource & Closable> {
  const file = await open(path)
  const source: Source = {
    async getBytes(offset, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset)

      return { data: buffer.buffer.slice(0, bytesRead) }
    },
    getKey: () => path
  }
  const archive = new PMTiles(source, new SharedPromiseCache(undefined, undefined, decompress), decompress)

  try {
    const { maxLat, maxLon, maxZoom, minLat, minLon, minZoom, tileCompression, tileType } = await archive.getHeader()
    if (!DECOMPRESSORS.has(tileCompression)) throw new Error(UNREADABLE)
    const type = MEDIA_TYPES.get(tileType)
    if (!type) throw new Error('its tiles are not MVT, PNG, JPEG or WebP')
    const metadata = metadataSchema.parse(await archive.getMetadata())
    const { mtimeMs, size } = await file.stat()
    const tileSet: TileSet = {
      attribution: plainText(metadata.attribution),
      bounds: [minLon, minLat, maxLon, maxLat],
      layers: metadata.vector_layers.map(layer => layer.id),
      maxZoom,
      minZoom,
      type: type === VECTOR_TILE ? 'vector' : 'raster',
      version: `${size.toString(36)}-${Math.floor(mtimeMs / 1000).toString(36)}`
    }

    return {
      close: () => file.close(),
      async tile({ x, y, z: zoom }) {
        const found = await archive.getZxy(zoom, x, y)

        return found ? { bytes: new Uint8Array(found.data), type } : null
      },
      tileSet: async () => tileSet
    }
  } catch (error) {
    await file.close()
    throw error
  }
}
