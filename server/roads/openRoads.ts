import { sampleCompany } from '../sample/sampleCompany'
import { sampleRoads } from '../sample/sampleRoads'
import { isDeployed, type Settings } from '../settings'
import { openRoadThread } from './openRoadThread'
import { openTileFile } from './openTileFile'
import { NO_ROADS, STAND_INS } from './standIns'
import type { Atlas, Closable, Guide } from './types'

export type Roads = Closable & { of(companyId: string): { atlas: Atlas; guide: Guide } }

function blame(setting: keyof Settings) {
  return (error: Error): never => {
    throw new Error(`${setting} cannot be used: ${error.message}.`, { cause: error })
  }
}

/** Reads the operator's files, and fails with the name of one that is bad. */
export async function openRoads(settings: Settings): Promise<Roads> {
  const { DIRECTIONS, ROADS_COMPANIES, ROADS_FILE, TILES_FILE } = settings
  const tileFile = TILES_FILE ? await openTileFile(TILES_FILE).catch(blame('TILES_FILE')) : undefined
  const roadFile = ROADS_FILE ? openRoadThread(() => ({ file: ROADS_FILE })) : undefined
  const sample = openRoadThread(() => ({ geoJson: JSON.stringify(sampleRoads()) }))
  const close = () => Promise.all([tileFile?.close(), roadFile?.close(), sample.close()])
  let sampleId: string | undefined

  await roadFile?.tileSet().catch(async (error: Error) => {
    await close()
    blame('ROADS_FILE')(error)
  })

  function of(companyId: string) {
    const isAllowed = ROADS_COMPANIES?.includes(companyId) ?? true
    // Invented roads are for the invented company alone.
    const isSample = !isDeployed(settings) && companyId === (sampleId ??= sampleCompany(0).companyId)
    const roads = (isAllowed && roadFile) || (isSample ? sample : NO_ROADS)

    return { atlas: (isAllowed && tileFile) || roads, guide: DIRECTIONS ? STAND_INS[DIRECTIONS] : roads }
  }

  return { close, of }
}
