import { Notice } from '@components/Notice'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useForm } from '@hooks/useForm'
import { codeRequestSchema, profileSchema, type SignUp } from '@pli/domain/api/accounts'
import { isRefusal } from '@pli/domain/api/errors'
import { router } from 'expo-router'

import { EmailField } from './EmailField'
import { PhoneField } from './PhoneField'
import { deviceCountry } from './PhoneField/countries'
import { ProofButtons } from './ProofButtons'
import { Step } from './Step'
import { beginCodeSignIn, signInWithCode, signUpWithPasskey, usePendingSignIn } from './useCases/signIn'

export function SignUpScreen() {
  const proven = usePendingSignIn(({ pending }) => (pending?.provenCode ? pending : null))
  const address = useForm(codeRequestSchema, { email: proven?.email ?? '' })
  const form = useForm(profileSchema, { countryCode: deviceCountry().code, name: '', phone: '' })
  const provenCode = proven?.email === address.values.email ? proven.provenCode : undefined

  function validate(): SignUp | undefined {
    const [email, profile] = [address.validate()?.email, form.validate()]

    return email && profile ? { email, profile } : undefined
  }

  async function askForCode(signUp: SignUp): Promise<void> {
    await beginCodeSignIn(signUp)
    router.push('/welcome/code')
  }

  const withCode = useAction(
    async () => {
      const signUp = validate()
      if (!signUp) return
      if (!provenCode) return askForCode(signUp)
      // The code may have lapsed while the form was filled.
      await signInWithCode(signUp, provenCode).catch((error: unknown) =>
        isRefusal(error, 'bad_code') ? askForCode(signUp) : Promise.reject(error)
      )
    },
    { isInline: true }
  )
  const withPasskey = useAction(async () => {
    const signUp = validate()
    if (signUp) await signUpWithPasskey(signUp)
  })

  return (
    <Step
      footer={<ProofButtons codeLabel={provenCode && 'Create account'} withCode={withCode} withPasskey={withPasskey} />}
      title="Sign up"
    >
      {!!provenCode && <Notice icon="info" message="No account uses this address yet. Add your details to open one." />}
      <TextField {...form.field('name')} autoCapitalize="words" autoComplete="name" label="Full name" />
      <EmailField {...address.field('email')} />
      <PhoneField
        {...form.field('phone')}
        countryCode={form.values.countryCode}
        onChangeCountry={countryCode => form.set({ countryCode })}
        onSubmitEditing={() => withCode.run()}
      />
    </Step>
  )
}
