import { useAction, type ActionOptions } from '@hooks/useAction'
import { useEffect, useEffectEvent, useState } from 'react'

/** Each resolves to whether all of its photos reached their form. */
const captures = new Set<Promise<boolean>>()

export function noteCapture(capture: Promise<boolean>): void {
  const settled = capture.catch(() => false).finally(() => captures.delete(settled))
  captures.add(settled)
}

async function photosArrive(): Promise<boolean> {
  let areAllIn = true
  while (captures.size > 0) areAllIn = (await Promise.all(captures)).every(Boolean) && areAllIn

  return areAllIn
}

/**
 * `useAction` for whatever saves, moves or discards a form with photos. Adding one takes seconds, so the action waits
 * for them, and then runs on the form as it is by then. If the form was left meanwhile, its draft stays.
 */
export function useActionAfterPhotos<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  options?: ActionOptions
) {
  const acting = useAction(action, options)
  const [due, setDue] = useState<Args>()
  const waiting = useAction(async (...args: Args) => {
    if (!(await photosArrive())) throw new Error('A photo could not be added. Check the form, then try again.')
    setDue(args)
  }, options)
  const act = useEffectEvent((args: Args) => acting.run(...args))

  useEffect(() => due && act(due), [due])

  return {
    error: waiting.error ?? acting.error,
    isBusy: waiting.isBusy || acting.isBusy,
    run: (...args: Args) => (captures.size > 0 ? waiting : acting).run(...args)
  }
}
