import { Chip } from '@components/Chip'
import { SearchField } from '@components/SearchField'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { matching } from '@utils/matching'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

const MOST_SHOWN = 10

type ChipGroupProps<Value> = {
  chosen: readonly Value[]
  onToggle: (value: Value) => void
  options: readonly { label: string; value: Value }[]
  title: string
}

/** Choices as chips. A long list shows its first few and whatever is chosen, and a search finds the rest. */
export function ChipGroup<Value extends number | string>({ chosen, onToggle, options, title }: ChipGroupProps<Value>) {
  const [search, setSearch] = useState('')
  const matches = matching(options, search, option => option.label)
  const first = new Set(matches.slice(0, MOST_SHOWN))
  const isLong = options.length > MOST_SHOWN

  return (
    <View aria-label={title} role="group" style={styles.group}>
      <Text variant="strong">{title}</Text>
      {isLong && <SearchField label={`Search all ${options.length}`} onChangeText={setSearch} value={search} />}
      <View style={styles.chips}>
        {options
          .filter(option => first.has(option) || chosen.includes(option.value))
          .map(({ label, value }) => (
            <Chip isChecked={chosen.includes(value)} key={value} label={label} onPress={() => onToggle(value)} />
          ))}
      </View>
      {matches.length === 0 && (
        <Text color="muted" variant="caption">
          {options.length > 0 ? 'Nothing matches.' : 'None yet.'}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  group: { gap: space.xs }
})
