import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

type BesideRailProps = { children: ReactNode; rail: ReactNode }

/** Where there is a rail, it keeps clear of a notch at the left, so the screens beside it need not. */
export function BesideRail({ children, rail }: BesideRailProps) {
  const insets = useSafeAreaInsets()
  const hasRail = !!rail
  const remaining = useMemo(() => (hasRail ? { ...insets, left: 0 } : insets), [hasRail, insets])

  return (
    <View style={styles.columns}>
      {rail}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 }
})
