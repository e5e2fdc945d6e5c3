import { sizes, space, typography } from '@constants/theme'
import { outdateFailures } from '@hooks/useFailure'
import { FocusContext } from '@hooks/useKeyboard'
import { useTone } from '@hooks/useTone'
import { use, useId, useRef, useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type TextStyle } from 'react-native'

import { Field, type FieldProps } from './Field'
import { useHasLayer } from './Layer/layers'

type TextFieldProps = Omit<FieldProps, 'children'> &
  Omit<TextInputProps, 'style'> & {
    inputStyle?: StyleProp<TextStyle>
    leading?: ReactNode
    ref?: Ref<TextInput>
    /** How much of what follows the field stays above the keyboard with it. */
    roomBelow?: number
    trailing?: ReactNode
  }

export function TextField({
  error,
  hint,
  inputStyle,
  isLabelHidden,
  label,
  leading,
  onBlur,
  onChangeText,
  onFocus,
  roomBelow = sizes.target + space.xl,
  style,
  trailing,
  value,
  ...input
}: TextFieldProps) {
  const tone = useTone()
  const [isFocused, setIsFocused] = useState(false)
  // In a layer, `value` arrives one commit after the keystroke. Without this the input would put the old text back
  // meanwhile, which moves the caret.
  const [text, setText] = useState({ given: value, shown: value })
  if (value !== text.given) setText({ given: value, shown: value })
  const hasLayer = useHasLayer()
  const field = useRef<View>(null)
  const reportFocus = use(FocusContext)
  const keepInView = () => reportFocus?.({ roomBelow, view: field.current })
  const messageId = useId()
  const message = error || hint
  const restingRule = error ? tone.danger : tone.muted

  return (
    <Field
      error={error}
      hint={hint}
      isLabelHidden={isLabelHidden}
      label={label}
      messageId={messageId}
      ref={field}
      style={style}
    >
      <View style={[styles.box, { backgroundColor: tone.field, borderColor: restingRule }]}>
        {leading}
        <TextInput
          accessibilityHint={message}
          aria-describedby={message && messageId}
          aria-invalid={!!error}
          aria-label={label}
          placeholderTextColor={tone.muted}
          {...input}
          onBlur={event => {
            setIsFocused(false)
            reportFocus?.(null)
            onBlur?.(event)
          }}
          onChangeText={typed => {
            if (hasLayer) setText({ given: value, shown: typed })
            outdateFailures()
            onChangeText?.(typed)
            if (isFocused) keepInView()
          }}
          onFocus={event => {
            setIsFocused(true)
            keepInView()
            onFocus?.(event)
          }}
          style={[styles.input, { color: tone.text }, input.multiline && styles.multiline, inputStyle]}
          value={text.shown}
        />
        {trailing}
        {isFocused && <View style={[styles.focusRule, { backgroundColor: error ? tone.danger : tone.accent }]} />}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', borderBottomWidth: sizes.hairline, flexDirection: 'row' },
  focusRule: { bottom: -sizes.hairline, height: 3, left: 0, position: 'absolute', right: 0 },
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.target,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: space.md
  },
  multiline: { minHeight: 2 * sizes.target, textAlignVertical: 'top' }
})
