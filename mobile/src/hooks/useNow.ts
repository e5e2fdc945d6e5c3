import { MINUTE } from '@pli/domain/time'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** The time, renewed at each interval and on return to the app, since timers sleep in the background. */
export function useNow(intervalMs: number = MINUTE): number {
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    const tick = () => setNow(Date.now())
    const timer = setInterval(tick, intervalMs)
    const subscription = AppState.addEventListener('change', tick)

    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [intervalMs])

  return now
}
