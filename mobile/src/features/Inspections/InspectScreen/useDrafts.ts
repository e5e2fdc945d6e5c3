import { DRAFT_PREFIX, readDraft, type Draft } from '@database/drafts'
import type { Workspace } from '@database/workspace'
import { useWorkspace } from '@hooks/useWorkspace'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

function listDrafts(workspace: Workspace): Draft[] {
  const drafts = workspace.local.keys(DRAFT_PREFIX).flatMap(key => readDraft(workspace, key) ?? [])

  return drafts.sort((a, b) => b.startedAt - a.startedAt)
}

/** Unsaved inspections and hazards, newest first. Read on coming to the front, not at each keystroke in a form above. */
export function useDrafts(): Draft[] {
  const workspace = useWorkspace()
  const [drafts, setDrafts] = useState(() => listDrafts(workspace))
  useFocusEffect(useCallback(() => setDrafts(listDrafts(workspace)), [workspace]))

  return drafts
}
