import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'
import { Touchable } from './Touchable'

export type Segment<Value> = {
  /** When chosen, in place of the primary colours. `ratingColors[rating]` fits. */
  colors?: { fill: string; text: string }
  label: string
  value: Value
}

type SegmentsProps<Value> = {
  /** The height of a rating. */
  isTall?: boolean
  label: string
  onChange: (value: Value) => void
  options: readonly Segment<Value>[]
  value: Value | null | undefined
}

/** One choice among a few, side by side. */
export function Segments<Value>({ isTall = false, label, onChange, options, value }: SegmentsProps<Value>) {
  const tone = useTone()

  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value
        const { fill, text } = option.colors ?? { fill: tone.primary, text: tone.onPrimary }

        return (
          <Touchable
            aria-checked={isChosen}
            isFilled={isChosen}
            key={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[
              styles.segment,
              isTall && styles.tall,
              isChosen ? { backgroundColor: fill, borderColor: fill } : { borderColor: tone.hairline }
            ]}
          >
            <Text style={[styles.label, isChosen && { color: text }]}>{option.label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
  // Short labels all claim the same room, so their segments come out equal and still grow with large text.
  label: { minWidth: 58, textAlign: 'center' },
  segment: {
    alignItems: 'center',
    borderWidth: sizes.hairline,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.xs
  },
  tall: { minHeight: sizes.rating }
})
