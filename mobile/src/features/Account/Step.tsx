import { Block } from '@components/Block'
import { Screen } from '@components/Screen'
import { colors, sizes } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type StepProps = { children: ReactNode; footer: ReactNode; hasBack?: boolean; onBack?: () => void; title?: string }

/** One dark step on the way in. On a desk it keeps a phone's proportions, so that the button stays by the fields. */
export function Step({ children, ...screen }: StepProps) {
  const isWide = useIsWide()

  return (
    <View style={styles.ground}>
      <View style={[styles.frame, isWide && styles.desk]}>
        <Screen {...screen} tone="dark">
          <Block style={styles.content}>{children}</Block>
        </Screen>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  desk: { alignSelf: 'center', maxHeight: 640, maxWidth: sizes.dialog },
  frame: { flex: 1, width: '100%' },
  ground: { backgroundColor: colors.ink, flex: 1, justifyContent: 'center' }
})
