import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Failure } from '@components/Failure'
import type { useAction } from '@hooks/useAction'

import { useServerInfo } from './useServerInfo'

type Action = ReturnType<typeof useAction<[]>>
type ProofButtonsProps = {
  /** Given when the address is proved already, and a passkey would only leave it unconfirmed. */
  codeLabel?: string
  withCode: Action
  withPasskey: Action
}

/** The two ways in, on one row so that a small phone's keyboard leaves room for the fields. */
export function ProofButtons({ codeLabel, withCode, withPasskey }: ProofButtonsProps) {
  const { hasPasskeys } = useServerInfo()

  return (
    <>
      <Failure message={withCode.error} />
      <ButtonRow>
        {hasPasskeys && !codeLabel && (
          <Button
            isBusy={withPasskey.isBusy}
            isWide
            label="Use passkey"
            onPress={withPasskey.run}
            variant="secondary"
          />
        )}
        <Button isBusy={withCode.isBusy} isWide label={codeLabel ?? 'Send me a code'} onPress={withCode.run} />
      </ButtonRow>
    </>
  )
}
