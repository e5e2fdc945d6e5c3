import { ChoiceRow } from '@components/ChoiceRow'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Sheet } from '@components/Sheet'
import {
  ENCODING_LABELS,
  ENCODINGS,
  FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportChoices,
  type ImportField,
  type Overruling,
  type Preview
} from '@pli/domain/api/imports'
import { useState } from 'react'

type ColumnChoicesProps = { choices: ImportChoices; onChange: (choices: ImportChoices) => void; preview: Preview }

type Choice = ImportField | Overruling | 'encoding' | 'sheet'
type Option = { subtitle?: string; title: string; value: string }

const LABELS: Record<Choice, string> = {
  ...FIELD_LABELS,
  axes: 'Latitude and longitude',
  encoding: 'Encoding',
  far: 'Far poles',
  order: 'Order of the poles',
  sheet: 'Sheet'
}

/** What it means for a field to have no column. The others need one. */
const WITHOUT: Partial<Record<Choice, string>> = {
  id: 'Not in the file',
  kv: 'Not in the file',
  line: 'Not in the file',
  number: 'Number in file order'
}

const OVERRULING_OPTIONS: Partial<Record<Choice, Option[]>> = {
  axes: [
    { title: 'The other way round', value: 'swapped' },
    { title: 'As written', value: 'as-written' }
  ],
  far: [
    { title: 'Leave out', value: 'leave-out' },
    { title: 'Keep as written', value: 'keep' }
  ],
  order: [
    { title: 'By their numbers', value: 'numbers' },
    { title: 'As in the file', value: 'file' }
  ]
}

function optionsOf(choice: Choice, { examples, headers, sheets, spellings }: Preview): Option[] {
  if (OVERRULING_OPTIONS[choice]) return OVERRULING_OPTIONS[choice]
  if (choice === 'encoding') {
    return ENCODINGS.map(value => ({
      subtitle: spellings?.[value] || value,
      title: ENCODING_LABELS[value],
      value
    })).sort(
      (a, b) =>
        Number(a.subtitle.includes('\ufffd')) - Number(b.subtitle.includes('\ufffd')) || a.title.localeCompare(b.title)
    )
  }
  if (choice === 'sheet') return sheets.map(value => ({ title: value, value }))
  const columns = headers.map((value, index) => ({ subtitle: examples[index], title: value, value }))

  return WITHOUT[choice] ? [{ title: WITHOUT[choice], value: '' }, ...columns] : columns
}

export function ColumnChoices({ choices, onChange, preview }: ColumnChoicesProps) {
  const { columns, headers, isLegacyText, kind, overrulings, sheet, sheets } = preview
  const [open, setOpen] = useState<Choice>()
  const shown: Choice[] = [
    ...(isLegacyText ? ['encoding' as const] : []),
    ...(sheets.length > 1 ? ['sheet' as const] : []),
    ...(['axes', 'far', 'order'] as const).filter(choice => overrulings?.includes(choice)),
    // The first release's server, which sends no overrulings, reads no ids either.
    ...(headers.length > 0 ? IMPORT_FIELDS[kind].filter(field => overrulings || field !== 'id') : [])
  ]
  const found: Partial<Record<Choice, string | null>> = {
    far: 'leave-out',
    id: '',
    kv: '',
    line: '',
    order: 'numbers',
    ...columns,
    sheet
  }
  const valueOf = (choice: Choice) => choices[choice] ?? found[choice]

  function choose(choice: Choice, value: string): void {
    setOpen(undefined)
    // Another sheet or encoding has other headers.
    onChange(choice === 'sheet' || choice === 'encoding' ? { [choice]: value } : { ...choices, [choice]: value })
  }

  return (
    <Section title="How the file is read">
      {shown.map(choice => (
        <ListRow
          key={choice}
          onPress={() => setOpen(choice)}
          title={LABELS[choice]}
          value={optionsOf(choice, preview).find(option => option.value === valueOf(choice))?.title ?? 'Choose'}
        />
      ))}
      {open && (
        <Sheet onClose={() => setOpen(undefined)} title={LABELS[open]}>
          {optionsOf(open, preview).map(({ subtitle, title, value }) => (
            <ChoiceRow
              isChecked={value === valueOf(open)}
              key={value}
              kind="radio"
              onPress={() => choose(open, value)}
              subtitle={subtitle}
              title={title}
            />
          ))}
        </Sheet>
      )}
    </Section>
  )
}
