import { Block } from '@components/Block'
import { Field } from '@components/Field'
import { Segments } from '@components/Segments'
import { TextField } from '@components/TextField'
import { PhotoField } from '@modules/attachments/capture/PhotoField'
import { LIMITS } from '@pli/domain/api/limits'
import { HAZARD_TYPES, ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { hazardSchema } from '@pli/domain/inspections/hazards'
import { needsRepair, SEVERITIES } from '@pli/domain/inspections/ratings'
import * as z from 'zod'

import type { HazardEntry } from './drafts'
import { RatingPicker } from './RatingPicker'

const TYPES = HAZARD_TYPES.map(value => ({ label: ITEM_LABELS[value], value }))

type HazardFieldsProps = {
  entry: HazardEntry
  onChange: (changes: Partial<HazardEntry>) => unknown
  /** What a major or critical hazard will do. */
  repairHint?: string
  showsErrors: boolean
  slot: string
}

export function HazardFields({
  entry,
  onChange,
  repairHint = 'Creates a repair',
  showsErrors,
  slot
}: HazardFieldsProps) {
  const { description, photos, severity, type } = entry
  const failure = showsErrors ? hazardSchema.safeParse(entry).error : undefined
  const errors = failure && z.flattenError(failure).fieldErrors

  return (
    <Block>
      <Field error={errors?.type?.[0]} label="Type">
        <Segments label="Type" onChange={next => onChange({ type: next })} options={TYPES} value={type} />
      </Field>
      <Field
        error={errors?.severity?.[0]}
        hint={severity && needsRepair(severity) ? repairHint : undefined}
        label="Severity"
      >
        <RatingPicker
          label="Severity"
          onChange={next => onChange({ severity: next })}
          ratings={SEVERITIES}
          value={severity}
        />
      </Field>
      <TextField
        label="Description"
        maxLength={LIMITS.noteLength}
        multiline
        onChangeText={next => onChange({ description: next })}
        value={description}
      />
      <Field label="Photos (optional)">
        <PhotoField label="Hazard" onChange={next => onChange({ photos: next })} photos={photos} slot={slot} />
      </Field>
    </Block>
  )
}
