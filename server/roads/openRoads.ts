import { sampleCompany } from '../sample/sampleCompany'
import { sampleRoads } from '../sample/sampleRoads'
import type { Services } from '../services'
import { isDeployed, type Settings } from '../settings'
import { openRoadThread } from './openRoadThread'
import { openTileFile } from './openTileFile'
import { NO_ROADS, STAND_INS } from './standIns'
import type { Atlas, Closable, Guide } from './types'

export type Roads = Closable & { of(companyId: string): Promise<{ atlas: Atlas; guide: Guide }> }

function blame(setting: keyof Settings) {
  return (error: Error): never => {
    throw new Error(`${setting} cannot be used: ${error.message}.`, { cause: error })
  }
}

/** Reads the operator's files, and fails with the name of one that is bad. */
export async function openRoads({ database, settings }: Services): Promise<Roads> {
  const { DIRECTIONS, ROADS_COMPANIES, ROADS_FILE, TILES_FILE } = settings
  const tileFile = TILES_FILE ? await openTileFile(TILES_FILE).catch(blame('TILES_FILE')) : undefined
  const roadFile = ROADS_FILE ? openRoadThread(() => ({ file: ROADS_FILE })) : undefined
  const sample = openRoadThread(() => ({ geoJson: JSON.stringify(sampleRoads()) }))
  const close = () => Promise.all([tileFile?.close(), roadFile?.close(), sample.close()])
  let knownSampleId: string | undefined
  const sampleId = () => (knownSampleId ??= sampleCompany(0).companyId)
  let firstCompanyId: string | undefined

  await roadFile?.tileSet().catch(async (error: Error) => {
    await close()
    blame('ROADS_FILE')(error)
  })

  /** Anyone can create a company on a deployed server, so by default the files are for its first: the operator's. */
  async function mayUseFiles(companyId: string): Promise<boolean> {
    if (ROADS_COMPANIES) return ROADS_COMPANIES.includes(companyId)
    if (!isDeployed(settings)) return true
    const oldest = database.selectFrom('companies').select('id').where('id', '!=', sampleId()).orderBy('createdAt')
    firstCompanyId ??= (await oldest.executeTakeFirst())?.id

    return companyId === firstCompanyId
  }

  async function of(companyId: string) {
    const isAllowed = await mayUseFiles(companyId)
    // Invented roads are for the invented company alone.
    const isSample = !isDeployed(settings) && companyId === sampleId()
    const roads = (isAllowed && roadFile) || (isSample ? sample : NO_ROADS)

    return { atlas: (isAllowed && tileFile) || roads, guide: DIRECTIONS ? STAND_INS[DIRECTIONS] : roads }
  }

  return { close, of }
}
