import type { Workspace } from '@database/workspace'
import { inspectionDraftKey, readDraft, type InspectionContent, type Started } from '@modules/evidence/drafts'
import type { AssetRef } from '@pli/domain/assets/records'

/** Carries what was entered for the wrong pole over to the right one, unless that has a draft of its own. */
export async function moveDraft(workspace: Workspace, from: AssetRef, to: AssetRef): Promise<void> {
  const [fromKey, toKey] = [
    inspectionDraftKey(from.assetType, from.assetId),
    inspectionDraftKey(to.assetType, to.assetId)
  ]
  const draft = readDraft<InspectionContent & Started>(workspace, fromKey)
  if (!draft || readDraft(workspace, toKey)) return
  await workspace.local.set(toKey, { ...draft, asset: to })
  await workspace.local.set(fromKey, undefined)
}
