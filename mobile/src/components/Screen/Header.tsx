import { sizes, space } from '@constants/theme'
import { useKeyboard } from '@hooks/useKeyboard'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '../Text'
import { Tile } from '../Tile'

type HeaderProps = { actions?: ReactNode; onBack?: () => void; subtitle?: string; title?: string }

/** Above a keyboard that leaves little room, it shrinks to one line, or goes if it holds no way back. */
export function Header({ actions, onBack, subtitle, title }: HeaderProps) {
  const { isCramped } = useKeyboard()

  return (
    <View style={[styles.header, onBack && styles.withBack, isCramped && (onBack ? styles.low : styles.gone)]}>
      {onBack && <Tile icon="back" isBare label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {!!title && (
          <Text maxFontSizeMultiplier={1.5} numberOfLines={isCramped ? 1 : 2} role="heading" variant="title">
            {title}
          </Text>
        )}
        {!!subtitle && !isCramped && (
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
  gone: { display: 'none' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.target + 2 * space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  },
  low: { minHeight: sizes.target, paddingVertical: 0 },
  titles: { flex: 1, paddingRight: space.sm },
  withBack: { paddingLeft: space.xs }
})
