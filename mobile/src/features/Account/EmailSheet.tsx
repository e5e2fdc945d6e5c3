import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Sheet } from '@components/Sheet'
import { useAction } from '@hooks/useAction'
import { useForm } from '@hooks/useForm'
import { codeRequestSchema } from '@pli/domain/accounts'
import { showToast } from '@stores/overlays'
import { useState } from 'react'

import { CodeFields } from './CodeFields'
import { EmailField } from './EmailField'
import { confirmEmail } from './useCases/manageAccount'
import { requestCode } from './useCases/signIn'
import { useCodeEntry } from './useCodeEntry'

type EmailSheetProps = { email: string | null; onClose: () => void; title: string }

/** Confirms the account's address, or changes it to another that the user proves. */
export function EmailSheet({ email, onClose, title }: EmailSheetProps) {
  const form = useForm(codeRequestSchema, { email: email ?? '' })
  const [sentTo, setSentTo] = useState('')
  const send = useAction(async () => {
    const values = form.validate()
    if (!values) return
    await requestCode(values.email)
    setSentTo(values.email)
  })
  const entry = useCodeEntry(sentTo, async code => {
    await confirmEmail({ code, email: sentTo })
    onClose()
    showToast('Your email address is confirmed.')
  })
  const footer = sentTo ? (
    <Button isBusy={entry.isBusy} label="Confirm" onPress={entry.submit} />
  ) : (
    <Button icon="mail" isBusy={send.isBusy} label="Send me a code" onPress={send.run} />
  )

  return (
    <Sheet footer={footer} isDirty={form.isDirty} onClose={onClose} title={title}>
      <Block>
        {sentTo ? (
          <CodeFields entry={entry} />
        ) : (
          <EmailField
            {...form.field('email')}
            hint="Sign-in codes go to this address."
            onSubmitEditing={() => send.run()}
          />
        )}
      </Block>
    </Sheet>
  )
}
