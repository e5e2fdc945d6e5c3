import type { LocalValues } from '@database/localValues'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import type { InputOf } from '@pli/domain/sync/commands'
import { useSyncExternalStore } from 'react'

/** The turn is the assignment that the work was done under, which may have ended by the time it is sent. */
export type FinishDraft = { note: string; photos: PhotoInput[]; turnId: string | null }
export type ReportDraft = FinishDraft & { cause?: InputOf<'reportProblem'>['cause'] }

// The number is the stored format's version.
export const FINISH_PREFIX = 'repairDraft:1:'
export const REPORT_PREFIX = 'repairReport:1:'
export const COMMENT_PREFIX = 'repairComment:1:'

export function isBegun({ note, photos }: FinishDraft): boolean {
  return note.trim() !== '' || photos.length > 0
}

function formKeys(local: LocalValues): string[] {
  return [...local.keys(FINISH_PREFIX), ...local.keys(REPORT_PREFIX)].filter(key =>
    isBegun(local.get<FinishDraft>(key)!)
  )
}

/** Forms that were begun, and comments that were typed and not posted. */
export function countRepairDrafts(local: LocalValues): number {
  return formKeys(local).length + local.keys(COMMENT_PREFIX).length
}

const neverChanges = () => () => undefined

/** The Done forms and problem reports that hold a note or photos, and were not submitted. */
export function useRepairForms(): { kind: 'finish' | 'report'; repairId: string }[] {
  const local = useWorkspaceState(state => state.workspace?.local)
  const keys = useSyncExternalStore(local?.subscribe ?? neverChanges, () => (local ? formKeys(local).join() : ''))

  return keys
    .split(',')
    .filter(Boolean)
    .map(key => ({ kind: key.startsWith(FINISH_PREFIX) ? 'finish' : 'report', repairId: key.split(':')[2]! }))
}
