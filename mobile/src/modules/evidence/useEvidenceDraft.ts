import { askToConfirm } from '@components/Overlays/overlays'
import { newId } from '@device/randomId'
import { freePhotos } from '@modules/attachments/capture/draftPhotos'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useState, useSyncExternalStore } from 'react'

import { photosOfDraft, readDraft, type HazardContent, type InspectionContent, type Started } from './drafts'

const NOT_STORED = 'The draft could not be stored. Free some space on this device before you close the app.'

/** A form's content, stored at each change. Nothing is stored until there is one. */
export function useEvidenceDraft<T extends HazardContent | InspectionContent>(key: string, blank: T) {
  const workspace = useWorkspace()
  const { local } = workspace
  const read = () => readDraft<Started & T>(workspace, key)
  const stored = useSyncExternalStore(local.subscribe, read)
  const [storageError, setStorageError] = useState<string>()

  function change(update: (current: T) => Partial<T>): Promise<void> {
    const current = read() ?? { ...blank, id: newId(), startedAt: Date.now() }

    return local.set(key, { ...current, ...update(current) }).then(
      () => setStorageError(undefined),
      () => setStorageError(NOT_STORED)
    )
  }

  /** Asks first, and resolves to the answer. */
  async function discard(): Promise<boolean> {
    const message = 'What you entered and its photos will be deleted.'
    if (!(await askToConfirm({ confirmLabel: 'Discard', isDestructive: true, message, title: 'Discard this draft?' })))
      return false
    const photos = photosOfDraft(read() ?? blank)
    await local.set(key, undefined)
    await freePhotos(workspace, photos)

    return true
  }

  /** Once its command is stored the draft no longer counts, so failing to remove it is harmless. */
  function finish(): Promise<void> {
    return local.set(key, undefined).catch(() => undefined)
  }

  return { change, content: stored ?? blank, discard, finish, storageError, stored }
}
