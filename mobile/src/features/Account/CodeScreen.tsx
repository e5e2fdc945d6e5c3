import { Button } from '@components/Button'
import { isRefusal } from '@pli/domain/api/errors'
import { Redirect, router } from 'expo-router'
import { useState } from 'react'

import { CodeFields } from './CodeFields'
import { Step } from './Step'
import { signInWithCode, usePendingSignIn, type PendingSignIn } from './useCases/signIn'
import { useCodeEntry } from './useCodeEntry'

async function enterOrSignUp(pending: PendingSignIn, code: string): Promise<void> {
  try {
    await signInWithCode(pending, code)
  } catch (error) {
    if (!isRefusal(error, 'missing_record')) throw error
    usePendingSignIn.setState({ pending: { ...pending, provenCode: code } })
    router.replace('/welcome/sign-up')
  }
}

function CodeStep({ pending }: { pending: PendingSignIn }) {
  const entry = useCodeEntry(pending.email, code => enterOrSignUp(pending, code))

  return (
    <Step footer={<Button isBusy={entry.isBusy} label="Continue" onPress={entry.submit} />} title="Enter your code">
      <CodeFields entry={entry} />
    </Step>
  )
}

export function CodeScreen() {
  const [pending] = useState(() => usePendingSignIn.getState().pending)

  // There is nothing pending after a reload.
  return pending ? <CodeStep pending={pending} /> : <Redirect href="/welcome" />
}
