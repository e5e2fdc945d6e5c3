import type { Database } from '../database/schema'

/**
 * The first release gave the operator's roads to the oldest company unless others were named. That company keeps them
 * if it had them when the server was upgraded, which the first start after the upgrade settles for good.
 */
export async function findRoadHeir(
  database: Database,
  { hadRoads, sampleId }: { hadRoads: boolean; sampleId: () => string }
): Promise<string | undefined> {
  const candidates = await database
    .selectFrom('roadHeirs')
    .innerJoin('companies', 'companies.id', 'roadHeirs.companyId')
    .select(['id', 'isKept'])
    .orderBy('createdAt')
    .execute()
  const kept = candidates.find(company => company.isKept)
  if (kept || candidates.length === 0) return kept?.id
  const heir = hadRoads ? candidates.find(company => company.id !== sampleId()) : undefined
  await database.transaction().execute(async transaction => {
    if (heir) await transaction.updateTable('roadHeirs').set({ isKept: 1 }).where('companyId', '=', heir.id).execute()
    await transaction.deleteFrom('roadHeirs').where('isKept', '=', 0).execute()
  })

  return heir?.id
}
