import { filterFixes } from '@pli/domain/location/filter'
import { FRESH_MS, isUsable } from '@pli/domain/location/fixes'
import { findGap } from '@pli/domain/location/gaps'
import type { Fix } from '@pli/domain/location/geo'
import { messageOf } from '@utils/messageOf'

import { refreshAccess } from '../position'
import { stopIfUnwanted } from './endTracking'
import { readTaskAccess, stopLocationTask, TRACKS_IN_BACKGROUND } from './locationTask'
import { useTaskHealth } from './taskHealth'
import { changeTracking, useTracking } from './tracking'

function store(delivered: Fix[]): void {
  const { consent, filter: before, heardAt, interruption } = useTracking.getState()
  if (!consent) return
  const now = Date.now()
  // A receiver may start by repeating where it was long before the user agreed. A clock set back is not that.
  const earliest = Math.min(consent.givenAt, now) - FRESH_MS
  const fixes = delivered.filter(fix => isUsable(fix) && fix.at >= earliest)
  if (fixes.length === 0) return

  const filter = filterFixes(before, fixes, now)
  const wasListening = TRACKS_IN_BACKGROUND && heardAt !== null
  const gap = wasListening && before.track && filter.track && findGap(before.track.last, filter.track.last, fixes)
  changeTracking({ filter, heardAt: now, interruption: gap || interruption })
}

/** The task's body. It may run with no screen and a locked phone, so it touches no session, keychain or network. */
export async function recordFixes(fixes: Fix[]): Promise<void> {
  try {
    if (await stopIfUnwanted()) return
    const access = await readTaskAccess()
    useTaskHealth.setState(access)
    if (access.isNoticeBlocked) {
      changeTracking({ heardAt: null })
      await stopLocationTask()
    } else if (fixes.length === 0) {
      await refreshAccess()
    } else {
      store(fixes)
      useTaskHealth.setState({ failure: null })
    }
  } catch (error) {
    useTaskHealth.setState({ failure: messageOf(error) })
  }
}
