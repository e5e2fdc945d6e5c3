import type { IconName } from '@constants/icons'
import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import type { ReactNode } from 'react'
import { StyleSheet, View, type PressableProps } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type ListRowProps = Pick<PressableProps, 'aria-checked' | 'disabled' | 'onLongPress' | 'role'> & {
  /** Controls of their own, kept outside the row's pressable area. */
  actions?: ReactNode
  /** More lines, under the subtitle. */
  children?: ReactNode
  hasChevron?: boolean
  icon?: IconName
  isSelected?: boolean
  isStrong?: boolean
  leading?: ReactNode
  onPress?: () => void
  subtitle?: string
  title: string
  trailing?: ReactNode
  /** Quiet text at the right. */
  value?: string
}

/** A full-width row with a hairline under it. */
export function ListRow({
  actions,
  children,
  icon,
  isSelected = false,
  isStrong = false,
  leading,
  onPress,
  hasChevron = onPress !== undefined && !actions,
  subtitle,
  title,
  trailing,
  value,
  ...pressable
}: ListRowProps) {
  const tone = useTone()
  const content = (
    <>
      {leading}
      {icon && <Icon color={tone.muted} name={icon} />}
      <View style={styles.text}>
        <Text variant={isStrong ? 'strong' : 'body'}>{title}</Text>
        {!!subtitle && (
          <Text color="muted" variant="caption">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {!!value && (
        <Text color="muted" style={styles.value} variant="caption">
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon color={tone.muted} name="chevronRight" />}
    </>
  )

  return (
    <View style={[styles.row, { borderColor: tone.hairline }, isSelected && { backgroundColor: tone.pressed }]}>
      {onPress ? (
        <Touchable {...pressable} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.xxs, paddingRight: space.lg, paddingVertical: space.xs },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  },
  row: { alignItems: 'center', borderBottomWidth: sizes.hairline, flexDirection: 'row' },
  text: { flex: 1, gap: space.xxs },
  value: { maxWidth: '55%', textAlign: 'right' }
})
