import type { Workspace } from '@database/workspace'
import { isCompleteHazard, type InspectionContent, type Started } from '@modules/evidence/drafts'
import { positionForEvidence } from '@modules/location/position'
import { Refusal } from '@pli/domain/api/errors'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { CHECKLISTS, ITEM_LABELS, type ChecklistItem } from '@pli/domain/inspections/checklists'
import { needsRepair } from '@pli/domain/inspections/ratings'
import { formatCount } from '@utils/formatCount'

export function unratedItems({ asset, findings }: InspectionContent): ChecklistItem[] {
  return CHECKLISTS[asset.assetType].filter(item => !findings[item])
}

/** What keeps the form from being saved, if anything. */
export function gapIn(content: InspectionContent): string | undefined {
  const unrated = unratedItems(content).map(item => ITEM_LABELS[item])
  if (unrated.length > 0) return `Still to rate: ${unrated.join(', ')}.`

  return content.hazards.every(isCompleteHazard) ? undefined : 'Give each hazard a type and a severity, or remove it.'
}

/** Submits a draft with the position of this moment, never waiting for one. Resolves to what to tell the inspector. */
export async function saveInspection(workspace: Workspace, draft: InspectionContent & Started): Promise<string> {
  const gap = gapIn(draft)
  if (gap) throw new Refusal('invalid', { message: gap })
  const { asset, id, startedAt } = draft
  const findings = CHECKLISTS[asset.assetType].map(item => ({ ...draft.findings[item]!, item }))
  const hazards = draft.hazards.filter(isCompleteHazard)
  const position = positionForEvidence()
  await workspace.issue('submitInspection', { asset, findings, hazards, position, startedAt }, { id })
  const repairs = [...findings.map(each => each.rating), ...hazards.map(each => each.severity)].filter(
    needsRepair
  ).length
  const saved = `${assetLabel(asset)} saved${position ? '' : ' with no position'}.`

  return repairs > 0 ? `${saved} ${formatCount(repairs, 'repair')} created.` : saved
}
