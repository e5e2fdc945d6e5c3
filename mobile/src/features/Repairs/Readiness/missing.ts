import { queryClient } from '@api/queryClient'
import type { Workspace } from '@database/workspace'
import { freeBytes } from '@device/storage/freeBytes'
import type { Downloads } from '@modules/attachments/downloads/downloads'
import { tileUrlsOf, type Area } from '@modules/map/areas'
import { dropAreasExcept, isAreaKept, keepArea } from '@modules/map/keptAreas'
import { request } from '@modules/session/request'
import { megabytes } from '@pli/domain/api/limits'

import type { NeededFile } from './listNeeds'

const USUAL_TILE_BYTES = 15_000
/** Left free for the photos that the crew will take. */
const SPARE_BYTES = 200 * 2 ** 20
/** Only these are looked for, since a browser logs an error for each tile that it lacks. */
const FETCHED_AREAS_KEY = 'fetchedAreas:1'

export type Kit = { areas: Area[]; files: NeededFile[] }
type Device = { downloads: Downloads; local: Workspace['local'] }

export function bytesOf({ areas, files }: Kit): number {
  return files.reduce((sum, file) => sum + file.bytes, 0) + new Set(areas.flatMap(tileUrlsOf)).size * USUAL_TILE_BYTES
}

/** Looks at the device itself, since the system may have cleared what was fetched. */
export async function findMissing({ downloads, local }: Device, wanted: Kit): Promise<Kit> {
  const fetched = local.get<string[]>(FETCHED_AREAS_KEY) ?? []
  const areas: Area[] = []
  for (const area of wanted.areas) if (!fetched.includes(area.key) || !(await isAreaKept(area))) areas.push(area)

  return { areas, files: await downloads.missing(wanted.files) }
}

/** Goes on past one file that fails, and stops when the signal goes. */
export async function fetchMissing(device: Device, wanted: Kit, onProgress: (fraction: number) => void): Promise<void> {
  const { downloads, local } = device
  const missing = await findMissing(device, wanted)
  const shortage = bytesOf(missing) + SPARE_BYTES - (await freeBytes())
  if (shortage > 0) throw new Error(`There is no room for this. Free ${megabytes(shortage)} on this device.`)

  async function fetchArea(area: Area): Promise<void> {
    await keepArea(area)
    const keys = [...(local.get<string[]>(FETCHED_AREAS_KEY) ?? []), area.key]
    await local.set(
      FETCHED_AREAS_KEY,
      wanted.areas.map(each => each.key).filter(key => keys.includes(key))
    )
  }

  const steps = [
    ...missing.files.map(file => ({
      bytes: file.bytes,
      run: () => queryClient.fetchQuery({ ...downloads.queryOf(file), staleTime: 0 })
    })),
    ...missing.areas.map(area => ({ bytes: bytesOf({ areas: [area], files: [] }), run: () => fetchArea(area) }))
  ]
  const total = steps.reduce((sum, step) => sum + step.bytes, 0)
  let done = 0
  for (const step of steps) {
    await step.run().catch(() => request('/health'))
    done += step.bytes
    onProgress(done / total)
  }
  // Last, so that the tiles which an old area shares with a new one are not fetched again.
  await dropAreasExcept(wanted.areas)
  const left = await findMissing(device, wanted)
  if (left.areas.length + left.files.length > 0) throw new Error('Some of it could not be fetched. Try again.')
}
