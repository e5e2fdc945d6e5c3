import { showToast } from '@components/Overlays/overlays'
import { FormSheet } from '@components/Sheet/FormSheet'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { DEFAULT_DUE_DAYS } from '@pli/domain/repairs/openRepair'
import { dueDaysSchema } from '@pli/domain/schemas'
import * as z from 'zod'

// Digits alone, since "1,000" is a thousand in one region and one in another.
const daysSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, 'Enter whole days, in digits only.')
  .transform(Number)
  .pipe(dueDaysSchema)
const schema = z.object({ criticalDays: daysSchema, majorDays: daysSchema })

type DueDaysSheetProps = { onClose: () => void }

export function DueDaysSheet({ onClose }: DueDaysSheetProps) {
  const { issue, owner } = useWorkspace()
  const { criticalDays, majorDays } = useRecord('companies', owner.companyId) ?? DEFAULT_DUE_DAYS
  const form = useZodForm(schema, { criticalDays: String(criticalDays), majorDays: String(majorDays) })

  const save = useAction(
    form.handleSubmit(async days => {
      await issue('setDueDays', Object.fromEntries(form.changed.map(key => [key, days[key]])))
      onClose()
      showToast('Days to repair saved.')
    }),
    { isInline: true }
  )

  return (
    <FormSheet action={save} isDirty={form.isDirty} onClose={onClose} title="Days to repair">
      <Text color="muted">These set the due date of repairs found from now on. Existing ones keep theirs.</Text>
      <TextField {...form.field('criticalDays')} inputMode="numeric" label="Days for a critical repair" />
      <TextField {...form.field('majorDays')} inputMode="numeric" label="Days for a major repair" />
    </FormSheet>
  )
}
