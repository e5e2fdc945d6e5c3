import type { IconName } from '@constants/icons'
import { colors, sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ButtonProps = {
  /** For a label that repeats down a list. It should start with the visible one. */
  accessibilityLabel?: string
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  /** Takes the room that is left in a `ButtonRow`. */
  isWide?: boolean
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
  variant?: 'danger' | 'destructive' | 'primary' | 'quiet' | 'secondary'
}

/** `danger` offers a deletion; `destructive` is the filled button that confirms it. */
export function Button({
  accessibilityLabel,
  icon,
  isBusy = false,
  isDisabled = false,
  isWide = false,
  label,
  onPress,
  style,
  variant = 'primary'
}: ButtonProps) {
  const tone = useTone()
  const { border, fill, text } = {
    danger: { border: tone.hairline, fill: tone.ground, text: tone.danger },
    destructive: { border: colors.critical, fill: colors.critical, text: colors.white },
    primary: { border: tone.primary, fill: tone.primary, text: tone.onPrimary },
    quiet: { border: 'transparent', fill: 'transparent', text: tone.accent },
    secondary: { border: tone.hairline, fill: tone.ground, text: tone.text }
  }[variant]

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isBusy}
      isFilled={border === fill && variant !== 'quiet'}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, isWide && styles.wide, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={text} /> : icon && <Icon color={text} name={icon} />}
      <Text style={[styles.label, { color: text }]}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: sizes.hairline,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm
  },
  label: { flexShrink: 1, textAlign: 'center' },
  // It asks for less than it will get, so that a row of two still fits a small phone.
  wide: { flexGrow: 1, paddingHorizontal: space.sm }
})
