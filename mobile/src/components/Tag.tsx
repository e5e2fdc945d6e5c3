import type { IconName } from '@constants/icons'
import { colors, space, typography } from '@constants/theme'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

type TagProps = { fill?: string; icon?: IconName; label: string; text?: string }

/** A short status on a fill. */
export function Tag({ fill = colors.panel, icon, label, text = colors.ink }: TagProps) {
  return (
    <View style={styles.frame}>
      <View style={[styles.tag, { backgroundColor: fill }]}>
        {icon && <Icon color={text} name={icon} size={typography.caption.fontSize} />}
        <Text style={[styles.label, { color: text }]} variant="captionStrong">
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Keeps the fill to the label's width in a column, and leaves the alignment in a row to the row.
  frame: { flexDirection: 'row', maxWidth: '100%' },
  label: { flexShrink: 1 },
  tag: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm - space.xxs,
    paddingVertical: 1
  }
})
