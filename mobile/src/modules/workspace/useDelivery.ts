import type { OutboxEntry } from '@database/outbox'
import type { AttachmentKind } from '@pli/domain/attachments/records'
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

    return unconfirmed && !outbox.isAcknowledged(unconfirmed) ? unconfirmed : undefined
  })

  return { entry, state: !entry ? 'sent' : entry.refusal ? 'refused' : 'waiting' }
}

export type UploadState = {
  /** Why the last attempt failed. */
  failure: string | undefined
  /** From 0 to 1 while uploading. */
  progress: number | null
  retry: () => Promise<void>
  /** `elsewhere`: another device has yet to upload it. `draft`: no stored command names it. */
  state: 'draft' | 'elsewhere' | 'failed' | 'pending' | 'uploaded' | 'uploading'
}

export function useUpload(kind: AttachmentKind, id: string): UploadState {
  const { retryUpload, uploads, watchDelivery } = useWorkspace()
  const record = useRecord(kind, id)
  const progress = useSyncStatus(({ transfer }) => (transfer?.id === id ? transfer.fraction : null))
  const isUploaded = !!record?.isUploaded
  const own = useSyncExternalStore(watchDelivery, () => (isUploaded ? 'uploaded' : uploads.stateOf(id)))
  const failure = useSyncExternalStore(watchDelivery, () => (isUploaded ? undefined : uploads.failureOf(id)))
  const state = progress !== null ? 'uploading' : (own ?? (record ? 'elsewhere' : 'draft'))

  return { failure, progress, retry: () => retryUpload(id), state }
}
