import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { TextField } from '@components/TextField'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { formatCount } from '@utils/formatCount'
import dayjs from 'dayjs'
import { useState } from 'react'
import * as z from 'zod'

import { ReasonSheet } from './ReasonSheet'

const FORMAT = 'YYYY-MM-DD'
const STEPS = [1, 7, 30]
const dateSchema = z.iso.date()

type DueDateSheetProps = { onClose: () => void; repair: Repair }

export function DueDateSheet({ onClose, repair }: DueDateSheetProps) {
  const { issue } = useWorkspace()
  const [date, setDate] = useState(dayjs(repair.dueAt).format(FORMAT))
  const day = dateSchema.safeParse(date.trim()).success ? dayjs(date.trim()) : undefined

  return (
    <ReasonSheet
      action="Change due date"
      isDisabled={!day}
      label="Why it changes"
      onClose={onClose}
      onSave={reason => issue('setDueDate', { dueAt: day!.endOf('day').valueOf(), reason, repairId: repair.id })}
      title="Due date"
    >
      <TextField
        error={day ? undefined : `Write a date like ${dayjs(repair.dueAt).format(FORMAT)}.`}
        hint={day?.format('dddd D MMMM YYYY')}
        keyboardType="numbers-and-punctuation"
        label="Due by the end of"
        onChangeText={setDate}
        value={date}
      />
      <ButtonRow>
        {STEPS.map(days => (
          <Button
            isWide
            key={days}
            label={`+${formatCount(days, 'day')}`}
            onPress={() => setDate((day ?? dayjs()).add(days, 'day').format(FORMAT))}
            variant="secondary"
          />
        ))}
      </ButtonRow>
    </ReasonSheet>
  )
}
