import { Block } from '@components/Block'
import { Sheet } from '@components/Sheet'
import { FormSheet } from '@components/Sheet/FormSheet'
import { Text } from '@components/Text'
import { useAction } from '@hooks/useAction'
import { useSession } from '@modules/session/session'
import { useState } from 'react'

import { CodeFields } from './CodeFields'
import { ProofButtons } from './ProofButtons'
import { proveWithCode, proveWithPasskey, requestCode } from './useCases/signIn'
import { useCodeEntry } from './useCodeEntry'

type ProofSheetProps = { onEnd: (isProved: boolean) => void }

export function ProofSheet({ onEnd }: ProofSheetProps) {
  const email = useSession(({ account }) => (account?.isEmailConfirmed && account.email) || '')
  const [isSent, setIsSent] = useState(false)
  const withPasskey = useAction(() => proveWithPasskey().then(() => onEnd(true)), { isInline: !email })
  const withCode = useAction(() => requestCode(email).then(() => setIsSent(true)), { isInline: true })
  const entry = useCodeEntry(email, code => proveWithCode(code).then(() => onEnd(true)))
  const sheet = { isDirty: false, onClose: () => onEnd(false), title: 'Confirm that it is you' }

  if (isSent) {
    return (
      <FormSheet {...sheet} action={{ isBusy: entry.isBusy, run: entry.submit }} actionLabel="Confirm">
        <CodeFields entry={entry} />
      </FormSheet>
    )
  }
  if (!email) {
    return (
      <FormSheet {...sheet} action={withPasskey} actionLabel="Use passkey">
        <Text>This keeps your account safe if someone else has your device.</Text>
      </FormSheet>
    )
  }

  return (
    <Sheet {...sheet} footer={<ProofButtons withCode={withCode} withPasskey={withPasskey} />}>
      <Block>
        <Text>This keeps your account safe if someone else has your device. The code goes to {email}.</Text>
      </Block>
    </Sheet>
  )
}
