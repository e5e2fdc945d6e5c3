import { showToast } from '@components/Overlays/overlays'
import { FormSheet } from '@components/Sheet/FormSheet'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { codeRequestSchema } from '@pli/domain/api/accounts'
import { useState } from 'react'

import { CodeFields } from './CodeFields'
import { EmailField } from './EmailField'
import { confirmEmail } from './useCases/manageAccount'
import { requestCode } from './useCases/signIn'
import { useCodeEntry } from './useCodeEntry'

type EmailSheetProps = { email: string | null; onClose: () => void; title: string }

/** Confirms the account's address, or changes it to another that the user proves. */
export function EmailSheet({ email, onClose, title }: EmailSheetProps) {
  const form = useZodForm(codeRequestSchema, { email: email ?? '' })
  const [sentTo, setSentTo] = useState('')
  const send = useAction(
    form.handleSubmit(async values => {
      await requestCode(values.email)
      setSentTo(values.email)
    }),
    { isInline: true }
  )
  const entry = useCodeEntry(sentTo, async code => {
    await confirmEmail({ code, email: sentTo })
    onClose()
    showToast('Your email address is confirmed.')
  })
  const sheet = { isDirty: form.isDirty, onClose, title }

  return sentTo ? (
    <FormSheet {...sheet} action={{ isBusy: entry.isBusy, run: entry.submit }} actionLabel="Confirm">
      <CodeFields entry={entry} />
    </FormSheet>
  ) : (
    <FormSheet {...sheet} action={send} actionLabel="Send me a code">
      <EmailField
        {...form.field('email')}
        hint="Sign-in codes go to this address."
        onSubmitEditing={() => send.run()}
      />
    </FormSheet>
  )
}
