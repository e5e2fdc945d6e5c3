import { showToast } from '@components/Overlays/overlays'
import { FormSheet } from '@components/Sheet/FormSheet'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { request } from '@modules/session/request'
import { codeRequestSchema, type Devices } from '@pli/domain/api/accounts'
import { useState } from 'react'

import { CodeFields } from './CodeFields'
import { EmailField } from './EmailField'
import { confirmEmail } from './useCases/manageAccount'
import { requestCode } from './useCases/signIn'
import { useCodeEntry } from './useCodeEntry'
import { useProof } from './useProof'

type EmailSheetProps = { email: string | null; onClose: () => void; title: string }

/** If the server does not say, the change itself will. */
function isProved(): Promise<boolean> {
  return request<Devices>('/me/devices').then(
    devices => devices.isProved,
    () => true
  )
}

/** Confirms the account's address, or changes it to another that the user proves. */
export function EmailSheet({ email, onClose, title }: EmailSheetProps) {
  const form = useZodForm(codeRequestSchema, { email: email ?? '' })
  const [sentTo, setSentTo] = useState('')
  const proof = useProof()
  const send = useAction(
    form.handleSubmit(async values => {
      // The proof comes first, so that the user never holds two codes at once.
      const needsProof = values.email !== email && !(await isProved())
      if (needsProof && !(await proof.ask())) return
      await requestCode(values.email)
      setSentTo(values.email)
    }),
    { isInline: true }
  )
  const entry = useCodeEntry(sentTo, async code => {
    if (!(await proof.guard(() => confirmEmail({ code, email: sentTo })))) return
    onClose()
    showToast('Your email address is confirmed.')
  })
  const sheet = { isDirty: form.isDirty, onClose, title }

  return sentTo ? (
    <FormSheet {...sheet} action={{ isBusy: entry.isBusy, run: entry.submit }} actionLabel="Confirm">
      <CodeFields entry={entry} />
      {proof.sheet}
    </FormSheet>
  ) : (
    <FormSheet {...sheet} action={send} actionLabel="Send me a code">
      <EmailField
        {...form.field('email')}
        hint="Sign-in codes go to this address."
        onSubmitEditing={() => send.run()}
      />
      {proof.sheet}
    </FormSheet>
  )
}
