import { useSyncStatus } from '@modules/workspace/syncStatus'
import { SECOND } from '@pli/domain/time'
import { useEffect, useEffectEvent, useRef } from 'react'
import { AppState, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native'

const QUIET_MS = 2 * SECOND

/**
 * Calls back when a list may be put in order without moving a row under a finger:
 * - while `isWanted`, once it has been left alone at its top, as on a phone in a dashboard mount;
 * - when the sync that follows the app's opening ends, unless the list has been touched since.
 */
export function useHandsOff(isWanted: boolean, onHandsOff: () => void) {
  const hands = useRef({ isDown: false, isScrolled: false, lastAt: 0 })
  const check = useEffectEvent((quietSince: number) => {
    const { isDown, isScrolled, lastAt } = hands.current
    if (!isDown && !isScrolled && lastAt <= quietSince) onHandsOff()
  })

  useEffect(() => {
    if (!isWanted) return undefined
    const timer = setInterval(() => check(Date.now() - QUIET_MS), QUIET_MS / 4)

    return () => clearInterval(timer)
  }, [isWanted])

  useEffect(() => {
    let openedAt = useSyncStatus.getState().isSyncing ? Date.now() : null
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') openedAt = Date.now()
    })
    const unsubscribe = useSyncStatus.subscribe((status, before) => {
      if (openedAt === null || status.isSyncing || !before.isSyncing) return
      check(openedAt)
      openedAt = null
    })

    return () => {
      subscription.remove()
      unsubscribe()
    }
  }, [])

  function note(changes: Partial<typeof hands.current>): void {
    hands.current = { ...hands.current, ...changes, lastAt: Date.now() }
  }

  return {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      note({ isScrolled: event.nativeEvent.contentOffset.y > 1 }),
    touchProps: {
      onPointerMove: () => note({}),
      onTouchCancel: () => note({ isDown: false }),
      onTouchEnd: () => note({ isDown: false }),
      onTouchStart: () => note({ isDown: true })
    }
  }
}
