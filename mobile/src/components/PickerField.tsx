import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { StyleSheet } from 'react-native'

import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type PickerFieldProps = Omit<FieldProps, 'children'> & { onPress: () => void; value: string }

/** Looks like a text field, and opens a sheet of choices. */
export function PickerField({ onPress, value, ...field }: PickerFieldProps) {
  const tone = useTone()

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value}`}
        onPress={() => onPress()}
        style={[styles.box, { backgroundColor: tone.field, borderColor: field.error ? tone.danger : tone.muted }]}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon name="chevronDown" />
      </Touchable>
    </Field>
  )
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderBottomWidth: sizes.hairline,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.target,
    padding: space.md
  },
  value: { flex: 1 }
})
