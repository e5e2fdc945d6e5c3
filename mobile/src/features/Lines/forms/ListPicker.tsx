import { Block } from '@components/Block'
import { ChoiceRow } from '@components/ChoiceRow'
import { EmptyState } from '@components/EmptyState'
import { LongList } from '@components/LongList'
import { PickerField } from '@components/PickerField'
import { SearchField } from '@components/SearchField'
import { Sheet } from '@components/Sheet'
import { matching } from '@utils/matching'
import { useState } from 'react'

/** The null id stands for none. */
export type Option = { id: string | null; name: string }

type ListPickerProps = {
  hint?: string
  label: string
  onChange: (id: string | null) => void
  options: readonly Option[]
  value: string | null
}

/** One choice from a list that may be long. A value that is not on offer reads as the first option. */
export function ListPicker({ hint, label, onChange, options, value }: ListPickerProps) {
  const [search, setSearch] = useState<string>()
  const chosen = options.find(option => option.id === value) ?? options[0]!

  function choose({ id }: Option): void {
    onChange(id)
    setSearch(undefined)
  }

  return (
    <>
      <PickerField hint={hint} label={label} onPress={() => setSearch('')} value={chosen.name} />
      {search !== undefined && (
        <Sheet isScrollable={false} onClose={() => setSearch(undefined)} title={label}>
          <Block>
            <SearchField label="Search" onChangeText={setSearch} value={search} />
          </Block>
          <LongList
            data={matching(options, search, option => option.name)}
            keyExtractor={option => String(option.id)}
            ListEmptyComponent={<EmptyState title="Nothing matches" />}
            renderItem={({ item }) => (
              <ChoiceRow
                isChecked={item.id === chosen.id}
                kind="radio"
                onPress={() => choose(item)}
                title={item.name}
              />
            )}
          />
        </Sheet>
      )}
    </>
  )
}
