import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { CODE_LENGTH, CODE_MINUTES } from '@pli/domain/api/accounts'

import { codeStyles } from './codeStyles'
import type { CodeEntry } from './useCodeEntry'
import { useServerInfo } from './useServerInfo'

type CodeFieldsProps = { entry: CodeEntry }

export function CodeFields({ entry }: CodeFieldsProps) {
  const { info } = useServerInfo()

  return (
    <>
      {info?.codeDelivery === 'terminal' ? (
        <Notice
          icon="server"
          message={`This server sends no mail. The code for ${entry.email} is printed in the terminal where it runs.`}
        />
      ) : (
        <Text>We sent a code to {entry.email}.</Text>
      )}
      <TextField
        autoComplete="one-time-code"
        autoFocus
        error={entry.error}
        hint={`${CODE_LENGTH} digits. It works once, for ${CODE_MINUTES} minutes.`}
        inputMode="numeric"
        inputStyle={codeStyles.input}
        label="Code"
        onChangeText={entry.type}
        onSubmitEditing={entry.submit}
        value={entry.typed}
      />
      <Button isBusy={entry.resend.isBusy} label="Send a new code" onPress={entry.resend.run} variant="quiet" />
    </>
  )
}
