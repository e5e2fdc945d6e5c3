import { space } from '@constants/theme'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Text } from './Text'

export type FieldProps = {
  children: ReactNode
  error?: string
  hint?: string
  /** The label is then only spoken. */
  isLabelHidden?: boolean
  label: string
  style?: StyleProp<ViewStyle>
}

/** A label above any input, and its error or hint below, which the input can point to by `messageId`. */
export function Field({
  children,
  error,
  hint,
  isLabelHidden = false,
  label,
  messageId,
  style,
  ref
}: FieldProps & { messageId?: string; ref?: Ref<View> }) {
  return (
    <View ref={ref} style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      {children}
      {!!error && (
        <Text color="danger" id={messageId} role="alert" variant="caption">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text color="muted" id={messageId} variant="caption">
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs }
})
