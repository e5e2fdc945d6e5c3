import { colors, sizes, space } from '@constants/theme'
import { useKeyboard } from '@hooks/useKeyboard'
import { SECOND } from '@pli/domain/time'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '../Icon'
import { Text } from '../Text'
import { useOverlays } from './overlays'

const SHOWN_MS = { danger: 8 * SECOND, info: 3 * SECOND }
/** Above a tab bar and a footer, or above the footer alone while the keyboard is up. */
const LIFT = { resting: 144, typing: 80 }

/** It takes no touches, so it never stands between a thumb and the next action. */
export function ToastView() {
  const toast = useOverlays(state => state.toast)
  const { bottom } = useSafeAreaInsets()
  const lift = useKeyboard().isUp ? LIFT.typing : LIFT.resting

  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), SHOWN_MS[toast.kind])

    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null

  return (
    <View style={[styles.layer, { bottom: bottom + lift }]}>
      <View role="alert" style={[styles.toast, toast.kind === 'danger' && styles.danger]}>
        <Icon color={colors.white} name={toast.kind === 'danger' ? 'alert' : 'check'} />
        <Text style={styles.message}>{toast.message}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  danger: { backgroundColor: colors.dangerText },
  layer: { alignItems: 'center', left: space.lg, pointerEvents: 'none', position: 'absolute', right: space.lg },
  message: { color: colors.white, flexShrink: 1, maxWidth: sizes.dialog },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.ink,
    // Sets it apart from the dark screens and the filled buttons that it may lie over.
    borderColor: colors.white,
    borderWidth: sizes.hairline,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  }
})
