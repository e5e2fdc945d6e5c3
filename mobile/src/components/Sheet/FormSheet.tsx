import type { ReactNode } from 'react'

import { Block } from '../Block'
import { Button } from '../Button'
import { Failure } from '../Failure'
import { Sheet } from '.'

type FormSheetProps = {
  /** From `useAction` with `isInline`: a toast would cover the fields. */
  action: { error?: string; isBusy: boolean; run: () => void }
  actionLabel?: string
  children: ReactNode
  isDirty: boolean
  onClose: () => void
  title: string
}

/** A sheet of fields, with one button that saves them. */
export function FormSheet({ action, actionLabel = 'Save', children, ...sheet }: FormSheetProps) {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Failure message={action.error} />
          <Button isBusy={action.isBusy} label={actionLabel} onPress={action.run} />
        </>
      }
    >
      <Block>{children}</Block>
    </Sheet>
  )
}
