import type { OutboxEntry } from '@database/outbox'
import type { AttachmentKind, FileFailure } from '@pli/domain/attachments/records'
import { withFallback } from '@pli/domain/labels'
import { useSyncExternalStore } from 'react'

import { useSyncStatus } from './syncStatus'
import { useRecord } from './useRecords'
import { useWorkspace } from './useWorkspace'

export type Delivery = { entry: OutboxEntry | undefined; state: 'refused' | 'sent' | 'waiting' }

/** Whether this device's changes to a record have reached the server. A refusal's reason is `entry.refusal`. */
export function useDelivery(recordId: string | undefined): Delivery {
  const { entryOf, outbox, watchDelivery } = useWorkspace()
  const entry = useSyncExternalStore(watchDelivery, () => {
    const unconfirmed = recordId ? entryOf(recordId) : undefined

    // A receipt is the device's doing, and no change of its user's.
    const isOwnChange = unconfirmed && unconfirmed.command.type !== 'noteReceipts'

    return isOwnChange && !outbox.isAcknowledged(unconfirmed) ? unconfirmed : undefined
  })

  return { entry, state: !entry ? 'sent' : entry.refusal ? 'refused' : 'waiting' }
}

/** Why a file is not coming. `removed`: the device that had it is wiped, since its user left the company. */
const ABSENCES = withFallback<FileFailure | 'removed', string>(
  {
    given_up: 'Never uploaded: its author gave it up',
    lost: 'Lost when the server was restored from a backup',
    refused: 'Never uploaded: the server refused this file',
    removed: 'Never uploaded: its author left the company'
  },
  () => 'Never uploaded'
)

export type UploadState = {
  /** Why the file is not coming, when the state is `absent`. */
  absence: string | undefined
  /** Why the last attempt failed. */
  failure: string | undefined
  /** From 0 to 1 while uploading. */
  progress: number | null
  retry: () => Promise<void>
  /** `elsewhere`: another device has yet to upload it. `draft`: no stored command names it. */
  state: 'absent' | 'draft' | 'elsewhere' | 'failed' | 'pending' | 'uploaded' | 'uploading'
}

export function useUpload(kind: AttachmentKind, id: string): UploadState {
  const { retryUpload, uploads, watchDelivery } = useWorkspace()
  const record = useRecord(kind, id)
  const progress = useSyncStatus(({ transfer }) => (transfer?.id === id ? transfer.fraction : null))
  const isUploaded = !!record?.isUploaded
  const own = useSyncExternalStore(watchDelivery, () => (isUploaded ? 'uploaded' : uploads.stateOf(id)))
  const failure = useSyncExternalStore(watchDelivery, () => (isUploaded ? undefined : uploads.failureOf(id)))
  const author = useRecord('members', isUploaded ? undefined : record?.uploadedBy)
  const known = { absence: undefined, failure, progress, retry: () => retryUpload(id) }
  if (progress !== null) return { ...known, state: 'uploading' }
  if (own === 'failed' || own === 'pending' || own === 'uploaded') return { ...known, state: own }
  const cause = own ?? record?.fileFailure ?? (author?.removedAt ? 'removed' : undefined)

  return cause
    ? { ...known, absence: ABSENCES[cause], state: 'absent' }
    : { ...known, state: record ? 'elsewhere' : 'draft' }
}
