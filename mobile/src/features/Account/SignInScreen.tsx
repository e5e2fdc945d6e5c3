import { Notice } from '@components/Notice'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useSession } from '@modules/session/session'
import { codeRequestSchema } from '@pli/domain/api/accounts'
import { router } from 'expo-router'

import { EmailField } from './EmailField'
import { ProofButtons } from './ProofButtons'
import { Step } from './Step'
import { beginCodeSignIn, signInWithPasskey } from './useCases/signIn'

type SignInScreenProps = { onBack?: () => void }

export function SignInScreen({ onBack }: SignInScreenProps) {
  const notice = useSession(session => session.notice)
  const form = useZodForm(codeRequestSchema, { email: '' })
  const withPasskey = useAction(signInWithPasskey)
  const withCode = useAction(
    form.handleSubmit(async values => {
      await beginCodeSignIn(values)
      router.push('/welcome/code')
    }),
    { isInline: true }
  )

  return (
    <Step footer={<ProofButtons withCode={withCode} withPasskey={withPasskey} />} onBack={onBack} title="Sign in">
      {notice === 'ended' && <Notice icon="lock" kind="warning" message="Your session has ended." />}
      {notice === 'expired' && (
        <Notice
          icon="lock"
          kind="warning"
          message="Your session has ended. Work that was not sent is still on this device, and goes out when you sign in again."
        />
      )}
      <EmailField {...form.field('email')} enterKeyHint="send" onSubmitEditing={() => withCode.run()} />
    </Step>
  )
}
