import { FormSheet } from '@components/Sheet/FormSheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { newCompanySchema } from '@pli/domain/api/accounts'

type CompanySheetProps = { name: string; onClose: () => void }

export function CompanySheet({ name, onClose }: CompanySheetProps) {
  const workspace = useWorkspace()
  const form = useZodForm(newCompanySchema, { name })
  const save = useAction(
    form.handleSubmit(async values => {
      if (form.isDirty) await workspace.issue('renameCompany', values)
      onClose()
    }),
    { isInline: true }
  )

  return (
    <FormSheet action={save} isDirty={form.isDirty} onClose={onClose} title="Your company">
      <TextField
        {...form.field('name')}
        autoCapitalize="words"
        label="Company name"
        onSubmitEditing={() => save.run()}
      />
    </FormSheet>
  )
}
