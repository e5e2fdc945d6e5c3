import { Unreachable } from '@api/http'
import { watchReconnection } from '@device/connectivity'
import { messageOf } from '@utils/messageOf'
import { createNanoEvents } from 'nanoevents'
import { useEffect, useState } from 'react'

const events = createNanoEvents<{ outdated(): void }>()

/** The user has typed or is trying something else, so the failures on screen are about what no longer is. */
export function outdateFailures(): void {
  events.emit('outdated')
}

/** A failure's message, until its cause may have gone: the user moves on, or the connection that it lacked is back. */
export function useFailure(): [string | undefined, (cause: unknown) => void] {
  const [failure, setFailure] = useState<{ cause: unknown }>()

  useEffect(() => {
    if (!failure) return undefined
    const clear = () => setFailure(undefined)
    const stopListening = events.on('outdated', clear)
    const stopWatching = failure.cause instanceof Unreachable ? watchReconnection(clear) : undefined

    return () => {
      stopListening()
      stopWatching?.()
    }
  }, [failure])

  return [failure && messageOf(failure.cause), cause => setFailure({ cause })]
}
