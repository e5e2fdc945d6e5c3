import { ageOf, FRESH_MS, isUsable } from '@pli/domain/location/fixes'
import { findGap } from '@pli/domain/location/gaps'
import type { Fix } from '@pli/domain/location/geo'
import { travel } from '@pli/domain/location/journey'
import { isDriving } from '@pli/domain/location/motion'
import { SECOND } from '@pli/domain/time'
import { messageOf } from '@utils/messageOf'

import { announce } from '../pocket/announce'
import { syncFromPocket } from '../pocket/syncFromPocket'
import { watchedPlaces } from '../pocket/watchedPlaces'
import { refreshAccess } from '../position'
import { stopIfUnwanted } from './endTracking'
import { readTaskAccess, stopLocationTask, TRACKS_IN_BACKGROUND } from './locationTask'
import { useTaskHealth } from './taskHealth'
import { changeTracking, useTracking } from './tracking'

/** iOS reports about every second on a road. Fixes that only move the position along are stored this often. */
const STORE_EVERY_MS = 15 * SECOND
/** Any slower, and this may be the last fix before a stop. */
const CRUISING_MPS = 12

let storedAt = 0

async function takeFixes(delivered: Fix[]): Promise<void> {
  const before = useTracking.getState()
  const { consent, heardAt, interruption } = before
  if (!consent) return
  const now = Date.now()
  // A receiver may start by repeating where it was long before the user agreed. A clock set back is not that.
  const earliest = Math.min(consent.givenAt, now) - FRESH_MS
  const fixes = delivered.filter(fix => isUsable(fix) && fix.at >= earliest)
  if (fixes.length === 0) return

  const { alerts, filter, journey } = travel(before, fixes, watchedPlaces(), now)
  const [from, to] = [before.filter.track?.last, filter.track?.last]
  const gap = TRACKS_IN_BACKGROUND && heardAt !== null && from && to && findGap(from, to, fixes)
  const changes = { filter, heardAt: now, interruption: gap || interruption, journey }
  const isCruising = !!journey.motion && isDriving(journey.motion) && journey.motion.speedMps > CRUISING_MPS
  const hasNews =
    filter.pings !== before.filter.pings ||
    alerts.length > 0 ||
    journey.alerts.arrival?.at !== before.journey.alerts.arrival?.at
  try {
    if (isCruising && !hasNews && ageOf({ at: storedAt }, now) < STORE_EVERY_MS) useTracking.setState(changes)
    else {
      storedAt = now
      changeTracking(changes)
    }
  } finally {
    // A full disk must not silence a warning.
    await announce(alerts, filter.track?.last)
  }
}

/** The task's body. It may run with no screen and a locked phone, so only the sync, which comes last, needs the session. */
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
      await takeFixes(fixes)
      useTaskHealth.setState({ failure: null })
      await syncFromPocket()
    }
  } catch (error) {
    useTaskHealth.setState({ failure: messageOf(error) })
  }
}
