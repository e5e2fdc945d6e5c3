import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Failure } from '@components/Failure'
import { Sheet } from '@components/Sheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { noteSchema, reasonSchema } from '@pli/domain/schemas'
import type { ReactNode } from 'react'
import * as z from 'zod'

const REQUIRED = z.object({ reason: reasonSchema })
const OPTIONAL = z.object({ reason: noteSchema })

type ReasonSheetProps = {
  action: string
  /** Fields above the reason. */
  children?: ReactNode
  isDisabled?: boolean
  isOptional?: boolean
  label: string
  onClose: () => void
  /** Closes the sheet once it has saved. */
  onSave: (reason: string) => Promise<unknown>
  subtitle?: string
  title: string
}

/** Asks why, for a change that the timeline must explain. */
export function ReasonSheet({
  action,
  children,
  isDisabled,
  isOptional,
  label,
  onClose,
  onSave,
  subtitle,
  title
}: ReasonSheetProps) {
  const form = useZodForm(isOptional ? OPTIONAL : REQUIRED, { reason: '' })
  const save = useAction(
    form.handleSubmit(values => onSave(values.reason)),
    { isInline: true }
  )

  return (
    <Sheet
      footer={
        <>
          <Failure message={save.error} />
          <Button isBusy={save.isBusy} isDisabled={isDisabled} label={action} onPress={save.run} />
        </>
      }
      isDirty={form.isDirty}
      onClose={onClose}
      subtitle={subtitle}
      title={title}
    >
      <Block>
        {children}
        <TextField {...form.field('reason')} label={label} multiline />
      </Block>
    </Sheet>
  )
}
