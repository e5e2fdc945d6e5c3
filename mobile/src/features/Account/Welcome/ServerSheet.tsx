import { FormSheet } from '@components/Sheet/FormSheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useSession } from '@modules/session/session'
import * as z from 'zod'

import { chooseServer, serverAddressSchema } from '../useCases/chooseServer'

type ServerSheetProps = { onClose: () => void }

const formSchema = z.object({ address: serverAddressSchema })

export function ServerSheet({ onClose }: ServerSheetProps) {
  const form = useZodForm(formSchema, { address: useSession(session => session.serverUrl) })
  const save = useAction(
    form.handleSubmit(async values => {
      await chooseServer(values.address)
      onClose()
    }),
    { isInline: true }
  )

  return (
    <FormSheet action={save} actionLabel="Connect" isDirty={form.isDirty} onClose={onClose} title="Server">
      <TextField
        {...form.field('address')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        hint="Your coordinator has it. It is the address that they open in a browser."
        inputMode="url"
        label="Server address"
        onSubmitEditing={() => save.run()}
        placeholder="inspection.example.com"
      />
    </FormSheet>
  )
}
