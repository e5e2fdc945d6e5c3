import { showToast } from '@components/Overlays/overlays'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import { noticeIdOf } from '@pli/domain/notices/records'
import type { Repair } from '@pli/domain/repairs/records'
import type { CommandType, InputOf } from '@pli/domain/sync/commands'
import { formatCount } from '@utils/formatCount'
import { useState } from 'react'

import { repairTitle } from '../utils/wording'

/** What each sheet that acts on one repair, a selection or a filter takes. */
export type RepairSheetProps = {
  onClose: () => void
  /** After it has saved. */
  onDone?: () => void
  repairs: readonly Repair[]
}

export function subjectOf(repairs: readonly Repair[]): string {
  return repairs.length === 1 ? repairTitle(repairs[0]!) : formatCount(repairs.length, 'repair')
}

export function repairIdsOf(repairs: readonly Repair[]): string[] {
  return repairs.map(repair => repair.id)
}

/**
 * For a sheet: its repairs as they were when it opened, and a way to act on them that binds only what had arrived by
 * then. So a sync while it is open can slip nothing under the user's hand.
 */
export function useRepairAction({ onClose, onDone, repairs: given }: RepairSheetProps) {
  const { confirmed, issue, owner, records } = useWorkspace()
  const [{ repairs, seen }] = useState(() => ({ repairs: given, seen: confirmed.cursor() }))

  /** Resolves to false if this device knows already that part of it came too late. A notice then says so. */
  async function act<T extends CommandType>(
    type: T,
    chosen: readonly Repair[],
    inputOf: (batch: Repair[]) => InputOf<T>
  ): Promise<boolean> {
    let isInTime = true
    for (let from = 0; from < chosen.length; from += LIMITS.repairsPerCommand) {
      const id = await issue(type, inputOf(chosen.slice(from, from + LIMITS.repairsPerCommand)), { seen })
      if (records.get('notices', noticeIdOf(id, owner.userId, 'overtaken'))) isInTime = false
    }

    return isInTime
  }

  function finish(success: string | false): void {
    onClose()
    onDone?.()
    if (success) showToast(success)
  }

  return { act, finish, repairs }
}
