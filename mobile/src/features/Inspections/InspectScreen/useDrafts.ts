import { listDrafts, type Draft } from '@modules/evidence/drafts'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

/** Unsaved inspections and hazards, newest first. Read on coming to the front, not at each keystroke in a form above. */
export function useDrafts(): Draft[] {
  const workspace = useWorkspace()
  const [drafts, setDrafts] = useState(() => listDrafts(workspace))
  useFocusEffect(useCallback(() => setDrafts(listDrafts(workspace)), [workspace]))

  return drafts
}
