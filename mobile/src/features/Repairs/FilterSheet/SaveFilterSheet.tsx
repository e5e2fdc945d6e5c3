import { showToast } from '@components/Overlays/overlays'
import { FormSheet } from '@components/Sheet/FormSheet'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { LIMITS } from '@pli/domain/api/limits'
import { useState } from 'react'

import { useSavedFilters } from '../hooks/useSavedFilters'
import type { RepairFilter } from '../query/filter'

type SaveFilterSheetProps = { filter: RepairFilter; onClose: () => void }

export function SaveFilterSheet({ filter, onClose }: SaveFilterSheetProps) {
  const { save, saved } = useSavedFilters()
  const [text, setText] = useState('')
  const name = text.trim()
  const isTaken = saved.some(each => each.name === name)

  const action = useAction(
    async () => {
      if (name === '') throw new Error('Give the filter a name.')
      await save(name, filter)
      onClose()
      showToast(`“${name}” is saved under More.`)
    },
    { isInline: true }
  )

  return (
    <FormSheet
      action={action}
      actionLabel={isTaken ? 'Replace the saved filter' : 'Save filter'}
      isDirty={name !== ''}
      onClose={onClose}
      title="Save this filter"
    >
      <TextField
        autoFocus
        hint="It keeps the queue, search and sort too, on this device."
        label="Name"
        maxLength={LIMITS.nameLength}
        onChangeText={setText}
        onSubmitEditing={() => action.run()}
        value={text}
      />
    </FormSheet>
  )
}
