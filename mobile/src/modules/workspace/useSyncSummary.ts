import type { IconName } from '@constants/icons'
import { useRepairForms } from '@modules/evidence/repairDrafts'
import { formatCount } from '@utils/formatCount'
import { useShallow } from 'zustand/shallow'

import { useSyncStatus, type SyncStatus } from './syncStatus'

export type SyncSummary = {
  icon: IconName
  /** False for the routine of a working connection, which a banner would only flash past. */
  isNotable: boolean
  kind: 'danger' | 'info' | 'ok' | 'warning'
  message: string
}

function countOf(changes: number, files: number): string {
  return [changes > 0 && formatCount(changes, 'change'), files > 0 && formatCount(files, 'file')]
    .filter(Boolean)
    .join(' and ')
}

function summarise(status: SyncStatus): SyncSummary {
  const stuck = countOf(status.refusedChanges, status.failedFiles)
  const waiting = countOf(status.waitingChanges, status.waitingFiles)
  const saved = waiting && ` ${waiting} pending.`
  if (status.mustConfirmMembers) {
    return {
      icon: 'warning',
      isNotable: true,
      kind: 'warning',
      message: 'The server was restored. Confirm the members.'
    }
  }
  if (stuck) return { icon: 'alert', isNotable: true, kind: 'danger', message: `${stuck} could not be sent.${saved}` }
  if (status.failure) return { icon: 'alert', isNotable: true, kind: 'danger', message: `Sync failed.${saved}` }
  if (status.isOffline) {
    const message = `Offline.${saved || ' You can keep working.'}`

    return { icon: 'cloudOff', isNotable: true, kind: 'warning', message }
  }
  if (status.isServerTooOld) {
    return { icon: 'warning', isNotable: true, kind: 'warning', message: `The server needs upgrading.${saved}` }
  }
  if (status.copyProgress !== null) {
    const message = `Getting your company’s data: ${Math.round(status.copyProgress * 100)}%`

    return { icon: 'download', isNotable: true, kind: 'info', message }
  }
  if (status.filesHeldBy && status.waitingFiles > 0) {
    return { icon: 'warning', isNotable: true, kind: 'warning', message: `${waiting} pending. ${status.filesHeldBy}` }
  }
  if (waiting) return { icon: 'cloudUpload', isNotable: false, kind: 'info', message: `${waiting} pending.` }

  return { icon: 'cloudCheck', isNotable: false, kind: 'ok', message: 'Everything is sent.' }
}

/** The state of sync in one line, worst news first. */
export function useSyncSummary(): SyncSummary {
  const summary = useSyncStatus(useShallow(summarise))
  const forms = useRepairForms().length
  if (summary.kind !== 'ok' || forms === 0) return summary

  return { icon: 'pencil', isNotable: false, kind: 'info', message: `${formatCount(forms, 'job form')} not submitted.` }
}
