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
  type Preview
} from '@pli/domain/api/imports'
import { useState } from 'react'

type ColumnChoicesProps = { choices: ImportChoices; onChange: (choices: ImportChoices) => void; preview: Preview }

type Choice = ImportField | 'encoding' | 'sheet'
type Option = { subtitle?: string; title: string; value: string }

const LABELS: Record<Choice, string> = { ...FIELD_LABELS, encoding: 'Encoding', sheet: 'Sheet' }

/** What it means for a field to have no column. The others need one. */
const WITHOUT: Partial<Record<Choice, string>> = {
  kv: 'Not in the file',
  line: 'Not in the file',
  number: 'Number in file order'
}

const ENCODING_OPTIONS = ENCODINGS.map(value => ({ subtitle: value, title: ENCODING_LABELS[value], value })).sort(
  (a, b) => a.title.localeCompare(b.title)
)

function optionsOf(choice: Choice, { examples, headers, sheets }: Preview): Option[] {
  if (choice === 'encoding') return ENCODING_OPTIONS
  if (choice === 'sheet') return sheets.map(value => ({ title: value, value }))
  const columns = headers.map((value, index) => ({ subtitle: examples[index], title: value, value }))

  return WITHOUT[choice] ? [{ title: WITHOUT[choice], value: '' }, ...columns] : columns
}

export function ColumnChoices({ choices, onChange, preview }: ColumnChoicesProps) {
  const { columns, isLegacyText, kind, sheet, sheets } = preview
  const [open, setOpen] = useState<Choice>()
  const shown: Choice[] = [
    ...(isLegacyText ? ['encoding' as const] : []),
    ...(sheets.length > 1 ? ['sheet' as const] : []),
    ...IMPORT_FIELDS[kind]
  ]
  const found: Partial<Record<Choice, string | null>> = { kv: '', line: '', ...columns, sheet }
  const valueOf = (choice: Choice) => choices[choice] ?? found[choice]

  function choose(choice: Choice, value: string): void {
    setOpen(undefined)
    // Another sheet has other headers.
    onChange(choice === 'sheet' ? { kind, sheet: value } : { ...choices, [choice]: value })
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
