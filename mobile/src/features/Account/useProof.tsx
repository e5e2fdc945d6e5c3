import { isRefusal } from '@pli/domain/api/errors'
import { useState } from 'react'

import { ProofSheet } from './ProofSheet'

export type Proof = ReturnType<typeof useProof>

/** For the changes that need a recent code or passkey. The caller renders `sheet`. */
export function useProof() {
  const [waiting, setWaiting] = useState<{ resolve: (isProved: boolean) => void }>()

  /** Resolves to false if the user gives up. */
  function ask(): Promise<boolean> {
    return new Promise<boolean>(resolve => setWaiting({ resolve })).finally(() => setWaiting(undefined))
  }

  /** Makes the change, after a proof if the server wants one. Resolves to whether it was made. */
  function guard(change: () => Promise<void>): Promise<boolean> {
    return change().then(
      () => true,
      async (error: unknown) => {
        if (!isRefusal(error, 'forbidden')) throw error
        const isProved = await ask()
        if (isProved) await change()

        return isProved
      }
    )
  }

  return { ask, guard, sheet: waiting && <ProofSheet onEnd={waiting.resolve} /> }
}
