import { FormSheet } from '@components/Sheet/FormSheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { sampleCodeSchema } from '@pli/domain/api/accounts'
import type { Role } from '@pli/domain/members/rights'
import * as z from 'zod'

import { codeStyles } from '../codeStyles'
import { enterSample } from '../useCases/signIn'

type SampleCodeSheetProps = { onClose: () => void; sampleRole: Role }

const formSchema = z.object({ code: sampleCodeSchema })

export function SampleCodeSheet({ onClose, sampleRole }: SampleCodeSheetProps) {
  const form = useZodForm(formSchema, { code: '' })
  const entry = useAction(
    form.handleSubmit(values => enterSample(sampleRole, values.code)),
    { isInline: true }
  )

  return (
    <FormSheet action={entry} actionLabel="Enter the sample" isDirty={false} onClose={onClose} title="Sample company">
      <TextField
        {...form.field('code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        hint="The server printed it in its terminal when it started."
        inputStyle={codeStyles.input}
        label="Sample code"
        onSubmitEditing={() => entry.run()}
      />
    </FormSheet>
  )
}
