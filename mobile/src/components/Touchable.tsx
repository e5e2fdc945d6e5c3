import { isSecondTap } from '@device/input/secondTap'
import { SPACE_KEY_PROPS } from '@device/input/spaceKey'
import { useTone } from '@hooks/useTone'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** For a surface with a fill of its own, which fades when pressed. Others take the pressed fill. */
  isFilled?: boolean
  /** For a step that is meant to be tapped again and again, such as a zoom. */
  isRepeatable?: boolean
  style?: StyleProp<ViewStyle>
}

/**
 * The base of everything that can be pressed: a role, and pressed, disabled and keyboard-focus states. It ignores the
 * second half of a double tap, which would act on a screen or a row that the user has not seen yet.
 */
export function Touchable({
  disabled,
  isFilled = false,
  isRepeatable = false,
  onPress,
  role = 'button',
  style,
  ...rest
}: TouchableProps) {
  const tone = useTone()
  const pressedStyle = isFilled ? styles.faded : { backgroundColor: tone.pressed }

  return (
    <Pressable
      {...SPACE_KEY_PROPS}
      {...rest}
      disabled={disabled}
      onPress={event => {
        if (!isSecondTap(event) || isRepeatable) onPress?.(event)
      }}
      role={role}
      style={({ pressed }) => [styles.focusRing, style, pressed && pressedStyle, disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  faded: { opacity: 0.75 },
  // The browser's ring is drawn inside, where a list's edge cannot clip it.
  focusRing: { outlineOffset: -2 }
})
