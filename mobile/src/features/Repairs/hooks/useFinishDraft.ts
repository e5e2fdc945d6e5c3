import { FINISH_PREFIX, isBegun, type FinishDraft } from '@modules/evidence/repairDrafts'
import { useLocalValue } from '@modules/workspace/useLocalValue'

/** What was typed and photographed on the way to Done. It survives a kill. */
export function useFinishDraft(repairId: string) {
  const [draft, setDraft] = useLocalValue<FinishDraft>(FINISH_PREFIX + repairId, {
    note: '',
    photos: [],
    turnId: null
  })

  return { draft, hasDraft: isBegun(draft), setDraft }
}
