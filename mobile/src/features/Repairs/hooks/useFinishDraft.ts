import { useLocalValue } from '@hooks/useLocalValue'
import type { PhotoInput } from '@pli/domain/schemas'

/** The turn is the assignment that the work was done under, which may have ended by the time it is sent. */
export type FinishDraft = { note: string; photos: PhotoInput[]; turnId: string | null }

/** What was typed and photographed on the way to Done. It survives a kill. */
export function useFinishDraft(repairId: string) {
  const [draft, setDraft] = useLocalValue<FinishDraft>(`repairDraft:1:${repairId}`, {
    note: '',
    photos: [],
    turnId: null
  })

  return { draft, hasDraft: draft.note.trim() !== '' || draft.photos.length > 0, setDraft }
}
