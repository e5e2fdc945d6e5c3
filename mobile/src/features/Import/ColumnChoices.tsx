import { ChoiceRow } from '@components/ChoiceRow'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Sheet } from '@components/Sheet'
import { FIELD_LABELS, IMPORT_FIELDS, type ImportChoices, type ImportField, type Preview } from '@pli/domain/imports'
import { useState } from 'react'

type ColumnChoicesProps = { choices: ImportChoices; onChange: (choices: ImportChoices) => void; preview: Preview }

type Choice = ImportField | 'sheet'

const LABELS: Record<Choice, string> = { ...FIELD_LABELS, sheet: 'Sheet' }

/** What it means for a field to have no column. The others need one. */
const WITHOUT: Partial<Record<Choice, string>> = {
  kv: 'Not in the file',
  line: 'Not in the file',
  number: 'Number in file order'
}

export function ColumnChoices({ choices, onChange, preview }: ColumnChoicesProps) {
  const { columns, headers, kind, sheet, sheets } = preview
  const [open, setOpen] = useState<Choice>()
  const shown: Choice[] = [...(sheets.length > 1 ? ['sheet' as const] : []), ...IMPORT_FIELDS[kind]]

  function valueOf(choice: Choice): string | undefined {
    const value = choices[choice] ?? (choice === 'sheet' ? sheet : columns[choice])

    return value ?? (choice === 'kv' || choice === 'line' ? '' : undefined)
  }

  function choose(choice: Choice, value: string): void {
    setOpen(undefined)
    onChange(choice === 'sheet' ? { kind, sheet: value } : { ...choices, [choice]: value })
  }

  return (
    <Section title="Columns">
      {shown.map(choice => (
        <ListRow
          key={choice}
          onPress={() => setOpen(choice)}
          title={LABELS[choice]}
          value={valueOf(choice) === '' ? WITHOUT[choice] : (valueOf(choice) ?? 'Choose a column')}
        />
      ))}
      {open && (
        <Sheet onClose={() => setOpen(undefined)} title={LABELS[open]}>
          {[...(WITHOUT[open] ? [''] : []), ...(open === 'sheet' ? sheets : headers)].map(value => (
            <ChoiceRow
              isChecked={value === valueOf(open)}
              key={value}
              kind="radio"
              onPress={() => choose(open, value)}
              subtitle={open === 'sheet' ? undefined : preview.examples[headers.indexOf(value)]}
              title={value || WITHOUT[open]!}
            />
          ))}
        </Sheet>
      )}
    </Section>
  )
}
