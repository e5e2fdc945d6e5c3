import type { AssetRef } from '@pli/domain/assets/records'
import { childId, repairIdOf } from '@pli/domain/ids'
import { CHECKLISTS } from '@pli/domain/inspections/checklists'
import type { Severity } from '@pli/domain/inspections/ratings'
import { MINUTE } from '@pli/domain/time'

import { DEFECTS, type DefectItem } from './defects'
import { placeOf, type Person, type Script } from './script'

export type Defect = { item: DefectItem; severity: Severity }
export type FoundRepair = { asset: AssetRef; at: number; id: string; item: DefectItem }

export const FINDING_ROUND = 1

/** An inspection on which all is OK but the defect, if there is one. Gives the repair that a serious one opens. */
export function inspect(
  script: Script,
  inspector: Person,
  asset: AssetRef,
  at: number,
  defect?: Defect
): FoundRepair | undefined {
  const findings = CHECKLISTS[asset.assetType].map(item => {
    if (item !== defect?.item) return { item, note: '', photos: [], rating: 'ok' as const }
    const photos = defect.severity === 'minor' ? [] : script.photograph(at - MINUTE, asset, defect.item, false)

    return { item, note: DEFECTS[defect.item][defect.severity], photos, rating: defect.severity }
  })
  const id = script.issue(FINDING_ROUND, inspector, at, 'submitInspection', {
    asset,
    findings,
    hazards: [],
    position: { ...placeOf(asset), accuracyM: Math.round(script.random.between(3, 12)), at: Math.round(at) },
    startedAt: Math.round(at - script.random.between(2, 6) * MINUTE)
  })
  if (!defect || defect.severity === 'minor') return undefined
  const findingId = childId(
    id,
    findings.findIndex(finding => finding.item === defect.item)
  )

  return { asset, at, id: repairIdOf(findingId), item: defect.item }
}
