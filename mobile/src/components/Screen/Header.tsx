import { sizes, space } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '../Text'
import { Tile } from '../Tile'

type HeaderProps = { actions?: ReactNode; onBack?: () => void; subtitle?: string; title?: string }

export function Header({ actions, onBack, subtitle, title }: HeaderProps) {
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <Tile icon="back" isBare label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {!!title && (
          <Text maxFontSizeMultiplier={1.5} numberOfLines={2} role="heading" variant="title">
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text color="muted" numberOfLines={2} variant="caption">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row', gap: space.xxs },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.target + 2 * space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  },
  titles: { flex: 1, paddingRight: space.sm },
  withBack: { paddingLeft: space.xs }
})
