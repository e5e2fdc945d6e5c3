import type { Workspace } from '@database/workspace'
import type { AssetRef, AssetType } from '@pli/domain/assets/records'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import { hazardIdOf } from '@pli/domain/ids'
import type { ChecklistItem } from '@pli/domain/inspections/checklists'
import type { HazardInput } from '@pli/domain/inspections/hazards'
import type { Rating } from '@pli/domain/inspections/ratings'

/** A draft has its command's id from the start, so that a kill between saving and tidying up cannot save it twice. */
export type Started = { id: string; startedAt: number }

export type FindingEntry = { note: string; photos: PhotoInput[]; rating: Rating }
export type HazardEntry = Partial<HazardInput> & Pick<HazardInput, 'description' | 'photos'>

export type InspectionContent = {
  asset: AssetRef
  findings: Partial<Record<ChecklistItem, FindingEntry>>
  hazards: (HazardEntry & { key: string })[]
}
export type HazardContent = HazardEntry & { assets: AssetRef[] }
export type Draft = Started & (HazardContent | InspectionContent)

/** The number is the stored format's version. */
const DRAFT_PREFIX = 'evidence-draft/1/'

export function inspectionDraftKey(assetType: AssetType, assetId: string): string {
  return `${DRAFT_PREFIX}inspection/${assetType}/${assetId}`
}

export function hazardDraftKey(assetIds: readonly string[]): string {
  return `${DRAFT_PREFIX}hazard/${[...assetIds].sort().join()}`
}

/** Undefined also for a draft that was saved just before a kill. */
export function readDraft<T extends Started = Draft>(
  { local, outbox, records }: Workspace,
  key: string
): T | undefined {
  const draft = local.get<T>(key)
  if (!draft) return undefined
  const { id } = draft

  return outbox.get(id) || records.get('inspections', id) || records.get('hazards', hazardIdOf(id, 0))
    ? undefined
    : draft
}

/** Newest first. */
export function listDrafts(workspace: Workspace): Draft[] {
  const drafts = workspace.local.keys(DRAFT_PREFIX).flatMap(key => readDraft(workspace, key) ?? [])

  return drafts.sort((a, b) => b.startedAt - a.startedAt)
}

export function photosOfDraft(draft: HazardContent | InspectionContent): PhotoInput[] {
  return 'findings' in draft
    ? [...Object.values(draft.findings), ...draft.hazards].flatMap(each => each.photos)
    : draft.photos
}

export function isCompleteHazard<T extends HazardEntry>(entry: T): entry is T & HazardInput {
  return !!entry.type && !!entry.severity
}
