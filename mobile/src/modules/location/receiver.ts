import { isOnScreen } from '@device/onScreen'
import { accuracyOf, ageOf } from '@pli/domain/location/fixes'
import type { Fix } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import { AppState } from 'react-native'

import { askForPosition, canLocate, hearFix, refreshAccess, usePositionStore } from './position'
import { lastKnownFix, watchFixes } from './systemLocation'

const PLACING_WAIT_MS = 15 * SECOND
const PLACING_AGE_MS = 15 * SECOND
const PLACING_ACCURACY_M = 20

let holders = 0
let stopListening: (() => void) | undefined
let watch: Promise<() => void> | undefined

function stopWatch(): void {
  void watch?.then(stop => stop())
  watch = undefined
}

/** A watch that failed stays down until something changes, so that a broken receiver is not retried in a loop. */
function onWatchEnd(): void {
  stopWatch()
  void refreshAccess()
}

function reconcile(): void {
  const isWanted = holders > 0 && isOnScreen()
  if (!isWanted || !canLocate(usePositionStore.getState().access)) return stopWatch()
  if (watch) return
  lastKnownFix().then(hearFix, onWatchEnd)
  watch = watchFixes(hearFix, onWatchEnd).catch(() => {
    onWatchEnd()

    return () => {}
  })
}

function recheck(): void {
  void refreshAccess().then(reconcile)
}

function listenForChanges(): () => void {
  const appState = AppState.addEventListener('change', recheck)
  const unsubscribe = usePositionStore.subscribe(({ access }, previous) => access !== previous.access && reconcile())

  return () => {
    appState.remove()
    unsubscribe()
  }
}

/** Keeps the foreground receiver running, while the app is on screen and permitted, until the result is called. */
export function holdReceiver(): () => void {
  holders += 1
  if (!stopListening) {
    stopListening = listenForChanges()
    recheck()
  }

  return () => {
    holders -= 1
    // One screen lets go just before the next takes hold, which should not restart the receiver.
    void Promise.resolve().then(() => {
      if (holders > 0) return
      stopListening?.()
      stopListening = undefined
      stopWatch()
    })
  }
}

/**
 * A position to place an asset at. Asks for permission, then waits for an accurate fix. At the time limit it settles
 * for a rougher fresh one, or null.
 */
export async function takeFreshFix(waitMs = PLACING_WAIT_MS): Promise<Fix | null> {
  if (!(await askForPosition())) return null
  const oldest = Date.now() - PLACING_AGE_MS
  const freshFix = () => {
    const { fix } = usePositionStore.getState()

    return fix && ageOf(fix, Date.now()) <= Date.now() - oldest ? fix : null
  }
  // A new watch reports at once, where a running one may have nothing new to say.
  stopWatch()
  const release = holdReceiver()
  reconcile()

  return new Promise(resolve => {
    const timer = setTimeout(finish, waitMs)
    const unsubscribe = usePositionStore.subscribe(finishIfAccurate)
    function finish() {
      clearTimeout(timer)
      unsubscribe()
      release()
      resolve(freshFix())
    }
    function finishIfAccurate() {
      const fix = freshFix()
      if (fix && accuracyOf(fix) <= PLACING_ACCURACY_M) finish()
    }
    finishIfAccurate()
  })
}
