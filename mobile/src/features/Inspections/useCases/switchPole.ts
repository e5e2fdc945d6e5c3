import { askToConfirm, showToast } from '@components/Overlays/overlays'
import type { Workspace } from '@database/workspace'
import { inspectionDraftKey, readDraft, type InspectionContent, type Started } from '@modules/evidence/drafts'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { AssetRef } from '@pli/domain/assets/records'
import { distanceM } from '@pli/domain/location/geo'
import { router } from 'expo-router'

/** Poles that are further apart than a long span are not mistaken for each other. */
const MISTAKEN_WITHIN_M = 600

function placeOf({ assetLat, assetLon }: AssetRef) {
  return { lat: assetLat!, lon: assetLon! }
}

/** Opens another pole's form. What was entered goes along only to a neighbour with no draft, and after a question. */
export async function switchPole(workspace: Workspace, from: AssetRef, to: AssetRef): Promise<void> {
  const fromKey = inspectionDraftKey('pole', from.assetId)
  const toKey = inspectionDraftKey('pole', to.assetId)
  const draft = readDraft<InspectionContent & Started>(workspace, fromKey)
  const mayMove = distanceM(placeOf(from), placeOf(to)) <= MISTAKEN_WITHIN_M && !readDraft(workspace, toKey)

  if (draft && mayMove) {
    const isConfirmed = await askToConfirm({
      confirmLabel: 'Move answers',
      message: `What you entered for ${assetLabel(from)} will be saved as the inspection of ${assetLabel(to)}.`,
      title: `Were you looking at ${assetLabel(to)}?`
    })
    if (!isConfirmed) return
    await workspace.local.set(toKey, { ...draft, asset: to })
    await workspace.local.set(fromKey, undefined)
  } else if (draft) showToast(`Your answers stay with ${assetLabel(from)}, as a draft.`)

  router.replace(`/inspect/pole/${to.assetId}`)
}
