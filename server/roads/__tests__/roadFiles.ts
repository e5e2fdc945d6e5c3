import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliCompressSync, gzipSync } from 'node:zlib'

import { zxyToTileId } from 'pmtiles'
import { afterAll } from 'vitest'

const folder = mkdtempSync(join(tmpdir(), 'pli-roads-'))
afterAll(() => rmSync(folder, { force: true, recursive: true }))

/** A place so many metres east and north of 48°N 11°E. */
export function at(east, north) {
  return { lat: 48 + north / 111_195, lon: 11 + east / (111_195 * Math.cos((48 * Math.PI) / 180)) }
}

export function road(properties, ...stops) {
  const coordinates = stops.map(stop => at(...stop)).map(({ lat, lon }) => [lon, lat])

  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }
}

export function roadsText(features) {
  return JSON.stringify({ type: 'FeatureCollection', attribution: 'Survey office', features })
}

export function writeFile(name, content) {
  writeFileSync(join(folder, name), content)

  return join(folder, name)
}

const COMPRESSORS = { 2: gzipSync, 3: brotliCompressSync }
const compress = (bytes, compression) => COMPRESSORS[compression]?.(bytes) ?? bytes

/** A PMTiles archive of one short tile at 1/1/0, laid out as version 3 of the format says. */
export function tileArchive({ bytes: tile, indexCompression = 1, metadata, tileCompression = 1, tileType }) {
  const bytes = compress(tile, tileCompression)
  const directory = compress(Buffer.from([1, zxyToTileId(1, 1, 0), 1, bytes.length, 1]), indexCompression)
  const about = compress(Buffer.from(JSON.stringify(metadata)), indexCompression)
  const header = Buffer.alloc(127)
  const dataAt = 127 + directory.length + about.length
  header.write('PMTiles\x03')
  const extents = [
    127,
    directory.length,
    127 + directory.length,
    about.length,
    dataAt,
    0,
    dataAt,
    bytes.length,
    1,
    1,
    1
  ]
  extents.forEach((value, index) => header.writeBigUInt64LE(BigInt(value), 8 + 8 * index))
  header.set([1, indexCompression, tileCompression, tileType, 1, 1], 96)
  ;[10, 47, 12, 49].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index))

  return Buffer.concat([header, directory, about, bytes])
}
