import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { LIMITS } from '@pli/domain/api/limits'
import { DUE_DATE_RANGE } from '@pli/domain/repairs/commands/dueDates'
import { isUnfinished } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import dayjs, { type Dayjs } from 'dayjs'
import { useState } from 'react'
import * as z from 'zod'

import { ReasonSheet } from './ReasonSheet'
import { repairIdsOf, subjectOf, useRepairAction, type RepairSheetProps } from './useRepairAction'

const FORMAT = 'YYYY-MM-DD'
const STEPS = [1, 7, 30]
const dateSchema = z.iso.date()

function readDay(text: string, today: Dayjs): { day?: Dayjs; error?: string } {
  if (!dateSchema.safeParse(text).success) return { error: `Write a date like ${today.format(FORMAT)}.` }
  // As text, since a year below 100 would be read as one in the 1900s.
  const isInRange = text >= today.format(FORMAT) && text < today.add(LIMITS.dueDays, 'day').format(FORMAT)

  return isInRange ? { day: dayjs(text) } : { error: DUE_DATE_RANGE }
}

export function DueDateSheet(props: RepairSheetProps) {
  const { act, finish, repairs: given } = useRepairAction(props)
  const repairs = given.filter(isUnfinished)
  const [today] = useState(() => dayjs())
  const [date, setDate] = useState(dayjs(Math.max(repairs[0]?.dueAt ?? 0, today.valueOf())).format(FORMAT))
  const { day, error } = readDay(date.trim(), today)

  async function save(reason: string): Promise<void> {
    const change = { dueAt: day!.endOf('day').valueOf(), reason }
    const isInTime = await (repairs.length === 1
      ? act('setDueDate', repairs, ([repair]) => ({ ...change, repairId: repair!.id }))
      : act('setDueDates', repairs, batch => ({ ...change, repairIds: repairIdsOf(batch) })))
    finish(isInTime && `${subjectOf(repairs)} now due ${day!.format('D MMM YYYY')}.`)
  }

  return (
    <ReasonSheet
      action="Change due date"
      isDisabled={!day || repairs.length === 0}
      label="Why it changes"
      onClose={props.onClose}
      onSave={save}
      subtitle={subjectOf(repairs)}
      title="Due date"
    >
      <TextField
        error={error}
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
            onPress={() => setDate((day ?? today).add(days, 'day').format(FORMAT))}
            variant="secondary"
          />
        ))}
      </ButtonRow>
      {repairs.length < given.length && (
        <Text color="muted" variant="caption">
          Repairs that are done or closed keep their dates.
        </Text>
      )}
    </ReasonSheet>
  )
}
