import type { Workspace } from '@database/workspace'
import { sizeOfPicked } from '@device/files/sizeOfPicked'
import { newId } from '@device/randomId'
import { keepAttachment, removeAttachment } from '@modules/attachments/ownFiles'
import { LIMITS } from '@pli/domain/api/limits'
import { DOCUMENT_TYPES } from '@pli/domain/attachments/commands/documents'
import { parseInput } from '@pli/domain/sync/commands'
import { getDocumentAsync } from 'expo-document-picker'

import { typeOfPicked } from '../fileTypes'

/** Lets the user choose a file, and keeps it on this device until it is uploaded. */
export async function attachPickedFile({ issue, name }: Workspace, lineId: string): Promise<void> {
  const [picked] = (await getDocumentAsync({ base64: false, type: [...DOCUMENT_TYPES] })).assets ?? []
  if (!picked) return
  const title = picked.name.replace(/(.)\.\w{3,4}$/, '$1').slice(0, LIMITS.nameLength)
  // Checked first, so that a file over the limit is never stored.
  const input = parseInput('attachDocument', {
    lineId,
    mimeType: typeOfPicked(picked),
    sizeBytes: sizeOfPicked(picked),
    title
  })
  const id = newId()

  await keepAttachment(name, id, picked.uri)
  await issue('attachDocument', input, { id }).catch(async (error: unknown) => {
    await removeAttachment(name, id)
    throw error
  })
}
