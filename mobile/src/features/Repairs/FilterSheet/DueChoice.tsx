import { TextField } from '@components/TextField'
import { useState } from 'react'

import { DUE_SPANS, isDay } from '../query/filter'
import { ChipGroup } from './ChipGroup'

const DAY_LENGTH = 'YYYY-MM-DD'.length
const BY_DAY = 'day'
const OPTIONS = [
  ...DUE_SPANS.map(({ id, label }) => ({ label, value: id as string })),
  { label: 'Due by a date', value: BY_DAY }
]

type DueChoiceProps = { due: string | null; onChange: (due: string | null) => void }

export function DueChoice({ due, onChange }: DueChoiceProps) {
  /** Null unless a date is being typed. A whole date is in the filter, so that clearing the filter clears it. */
  const [typed, setTyped] = useState<string | null>(null)
  const day = due !== null && isDay(due) ? due : typed
  const chosen = day === null ? due : BY_DAY

  function toggle(value: string): void {
    setTyped(value === BY_DAY && chosen !== BY_DAY ? '' : null)
    onChange(value === BY_DAY || value === chosen ? null : value)
  }

  function type(text: string): void {
    setTyped(isDay(text) ? null : text)
    onChange(isDay(text) ? text : null)
  }

  return (
    <>
      <ChipGroup chosen={chosen ? [chosen] : []} onToggle={toggle} options={OPTIONS} title="Due" />
      {day !== null && (
        <TextField
          error={day.length >= DAY_LENGTH && !isDay(day) ? 'Write a real date, as year-month-day.' : undefined}
          keyboardType="numbers-and-punctuation"
          label="Due by the end of"
          maxLength={DAY_LENGTH}
          onChangeText={type}
          placeholder="YYYY-MM-DD"
          value={day}
        />
      )}
    </>
  )
}
