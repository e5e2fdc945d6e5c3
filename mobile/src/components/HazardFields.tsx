import type { HazardEntry } from '@database/drafts'
import { HAZARD_TYPES } from '@pli/domain/checklists'
import { ITEM_LABELS } from '@pli/domain/labels'
import { LIMITS } from '@pli/domain/limits'
import { needsRepair, SEVERITIES } from '@pli/domain/ratings'
import { hazardSchema } from '@pli/domain/evidence'
import * as z from 'zod'

import { Block } from './Block'
import { Field } from './Field'
import { PhotoField } from './Photos/PhotoField'
import { RatingPicker } from './RatingPicker'
import { Segments } from './Segments'
import { TextField } from './TextField'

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
