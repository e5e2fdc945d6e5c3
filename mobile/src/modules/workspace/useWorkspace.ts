import type { Workspace } from '@database/workspace'
import type { Member } from '@pli/domain/members/records'
import { can, type Right } from '@pli/domain/members/rights'
import { useState, useSyncExternalStore } from 'react'

import { useWorkspaceState } from './workspaceState'

/** The open workspace. A screen that is on its way out after a sign-out keeps the one that it had. */
export function useWorkspace(): Workspace {
  const current = useWorkspaceState(state => state.workspace)
  const [first] = useState(current)
  const workspace = current ?? first
  if (!workspace) throw new Error('A company screen was rendered with no workspace open.')

  return workspace
}

export function useMe(): Member {
  const { owner, records } = useWorkspace()
  const me = useSyncExternalStore(records.subscribe, () => records.get('members', owner.userId))
  const [first] = useState(me)

  return (me ?? first)!
}

export function useCan(right: Right): boolean {
  const { owner, records } = useWorkspace()

  return useSyncExternalStore(records.subscribe, () => {
    const me = records.get('members', owner.userId)

    return !!me && can(me.role, right)
  })
}
