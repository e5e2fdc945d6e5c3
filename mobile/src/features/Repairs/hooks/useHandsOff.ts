import { SECOND } from '@pli/domain/time'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const QUIET_MS = 2 * SECOND

/** Calls back, while `isWanted`, once a list has been left alone at its top, as on a phone in a dashboard mount. */
export function useHandsOff(isWanted: boolean, onHandsOff: () => void) {
  const hands = useRef({ isDown: false, isScrolled: false, lastAt: 0 })
  const check = useEffectEvent(() => {
    const { isDown, isScrolled, lastAt } = hands.current
    if (!isDown && !isScrolled && Date.now() - lastAt >= QUIET_MS) onHandsOff()
  })

  useEffect(() => {
    if (!isWanted) return undefined
    const timer = setInterval(() => check(), QUIET_MS / 4)

    return () => clearInterval(timer)
  }, [isWanted])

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
