import type { IconName } from '@constants/icons'
import { colors, sizes, space } from '@constants/theme'
import { ToneContext } from '@hooks/useTone'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const LOOKS = {
  danger: { fill: colors.dangerFill, text: colors.dangerText },
  info: { fill: colors.selectedStrong, text: colors.accentDeep },
  ok: { fill: colors.okFill, text: colors.ok },
  quiet: { fill: colors.field, text: colors.muted },
  warning: { fill: colors.warningFill, text: colors.ink }
}

type NoticeProps = {
  /** Buttons under the message. Not with `onPress`. */
  children?: ReactNode
  icon?: IconName
  kind?: keyof typeof LOOKS
  message: string
  onPress?: () => void
}

/** A tinted band with a message: offline, sent back, refused. */
export function Notice({ children, icon, kind = 'info', message, onPress }: NoticeProps) {
  const { fill, text } = LOOKS[kind]
  const line = (
    <View style={styles.line}>
      {icon && <Icon color={text} name={icon} size={sizes.iconSmall} />}
      <Text style={[styles.message, { color: text }]} variant="caption">
        {message}
      </Text>
      {onPress && <Icon color={text} name="chevronRight" size={sizes.iconSmall} />}
    </View>
  )

  if (onPress) {
    return (
      <Touchable isFilled onPress={() => onPress()} style={[styles.band, styles.target, { backgroundColor: fill }]}>
        {line}
      </Touchable>
    )
  }

  return (
    <View style={[styles.band, { backgroundColor: fill }]}>
      {line}
      <ToneContext value="light">{children}</ToneContext>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { gap: space.sm, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
  // Two lines fit without making it taller.
  target: { minHeight: sizes.target, paddingVertical: space.xs }
})
