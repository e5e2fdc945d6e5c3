import { sampleCompany } from '../sample/sampleCompany'
import { sampleRoads } from '../sample/sampleRoads'
import type { Services } from '../services'
import { isDeployed, type Settings } from '../settings'
import { findRoadHeir } from './findRoadHeir'
import { openRoadThread } from './openRoadThread'
import { openTileFile } from './openTileFile'
import { NO_ROADS, STAND_INS } from './standIns'
import type { TileSource, Closable, Router } from './types'

export type Roads = Closable & { of(companyId: string): Promise<{ tiles: TileSource; router: Router }> }

function failFor(setting: keyof Settings) {
  return (error: Error): never => {
    throw new Error(`${setting} cannot be used: ${error.message}.`, { cause: error })
  }
}

/** Reads the operator's files, and fails with the name of one that is bad. */
export async function openRoads({ database, log, settings }: Services): Promise<Roads> {
  const { DIRECTIONS, ROADS_COMPANIES, ROADS_FILE, TILES_FILE } = settings
  const tileFile = TILES_FILE ? await openTileFile(TILES_FILE).catch(failFor('TILES_FILE')) : undefined
  const roadFile = ROADS_FILE ? openRoadThread(() => ({ file: ROADS_FILE })) : undefined
  const sample = openRoadThread(() => ({ geoJson: JSON.stringify(sampleRoads()) }))
  const close = () => Promise.all([tileFile?.close(), roadFile?.close(), sample.close()])
  let knownSampleId: string | undefined
  const sampleId = () => (knownSampleId ??= sampleCompany(0).companyId)

  await roadFile?.tileSet().catch(async (error: Error) => {
    await close()
    failFor('ROADS_FILE')(error)
  })

  const lacksNames = isDeployed(settings) && !ROADS_COMPANIES && !!(roadFile ?? tileFile)
  const heirId = await findRoadHeir(database, { hadRoads: lacksNames, sampleId })
  if (lacksNames && !heirId) {
    log.warn(
      'No company gets the roads or tiles. Name yours in ROADS_COMPANIES: `power-line-inspection companies` lists the ids.'
    )
  }

  /** Anyone can create a company on a deployed server. */
  function mayUseFiles(companyId: string): boolean {
    if (ROADS_COMPANIES) return ROADS_COMPANIES.includes(companyId)

    return !isDeployed(settings) || companyId === heirId
  }

  async function of(companyId: string) {
    const isAllowed = mayUseFiles(companyId)
    // Invented roads are for the invented company alone.
    const isSample = !isDeployed(settings) && companyId === sampleId()
    const roads = (isAllowed && roadFile) || (isSample ? sample : NO_ROADS)

    return { router: DIRECTIONS ? STAND_INS[DIRECTIONS] : roads, tiles: (isAllowed && tileFile) || roads }
  }

  return { close, of }
}
