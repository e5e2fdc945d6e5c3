import { Notice } from '@components/Notice'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { codeRequestSchema, profileSchema, type SignUp } from '@pli/domain/api/accounts'
import { isRefusal } from '@pli/domain/api/errors'
import { router } from 'expo-router'

import { EmailField } from './EmailField'
import { PhoneField } from './PhoneField'
import { deviceCountry } from './PhoneField/countries'
import { ProofButtons } from './ProofButtons'
import { Step } from './Step'
import { beginCodeSignIn, signInWithCode, signUpWithPasskey, usePendingSignIn } from './useCases/signIn'

const formSchema = profileSchema
  .safeExtend(codeRequestSchema.shape)
  .transform(({ email, ...profile }): SignUp => ({ email, profile }))

export function SignUpScreen() {
  const proven = usePendingSignIn(({ pending }) => (pending?.provenCode ? pending : null))
  const form = useZodForm(formSchema, {
    countryCode: deviceCountry().code,
    email: proven?.email ?? '',
    name: '',
    phone: ''
  })
  const provenCode = proven?.email === form.values.email ? proven.provenCode : undefined

  async function askForCode(signUp: SignUp): Promise<void> {
    await beginCodeSignIn(signUp)
    router.push('/welcome/code')
  }

  const withCode = useAction(
    form.handleSubmit(async signUp => {
      if (!provenCode) return askForCode(signUp)
      // The code may have lapsed while the form was filled.
      await signInWithCode(signUp, provenCode).catch((error: unknown) =>
        isRefusal(error, 'bad_code') ? askForCode(signUp) : Promise.reject(error)
      )
    }),
    { isInline: true }
  )
  const withPasskey = useAction(form.handleSubmit(signUp => signUpWithPasskey(signUp)))

  return (
    <Step
      footer={<ProofButtons codeLabel={provenCode && 'Create account'} withCode={withCode} withPasskey={withPasskey} />}
      title="Sign up"
    >
      {!!provenCode && <Notice icon="info" message="No account uses this address yet. Add your details to open one." />}
      <TextField {...form.field('name')} autoCapitalize="words" autoComplete="name" label="Full name" />
      <EmailField {...form.field('email')} />
      <PhoneField
        {...form.field('phone')}
        countryCode={form.values.countryCode}
        onChangeCountry={countryCode => form.set({ countryCode })}
        onSubmitEditing={() => withCode.run()}
      />
    </Step>
  )
}
