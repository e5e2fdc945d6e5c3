import { showToast } from '@components/Overlays/overlays'
import { messageOf } from '@utils/messageOf'
import { useRef, useState } from 'react'

import { outdateFailures, useFailure } from './useFailure'

export type ActionOptions = {
  /** The caller shows `error` in place, so no toast is needed. */
  isInline?: boolean
}

/** Runs a save from a press: once at a time, with a busy state, and with its failure shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  { isInline = false }: ActionOptions = {}
) {
  const [isBusy, setIsBusy] = useState(false)
  const [error, showFailure] = useFailure()
  // A second tap can arrive before the busy state is drawn.
  const isRunning = useRef(false)

  async function perform(args: Args): Promise<void> {
    isRunning.current = true
    setIsBusy(true)
    outdateFailures()
    try {
      await action(...args)
    } catch (failure) {
      showFailure(failure)
      if (!isInline) showToast(messageOf(failure), 'danger')
    }
    isRunning.current = false
    setIsBusy(false)
  }

  function run(...args: Args): void {
    if (!isRunning.current) void perform(args)
  }

  return { error, isBusy, run }
}
