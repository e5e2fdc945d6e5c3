import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'

type SectionProps = {
  /** A quiet button beside the title. */
  action?: ReactNode
  children?: ReactNode
  /** Said in place of the rows, when there are none. */
  empty?: string | false
  title: string
}

/** A heading over full-width rows. Wrap other content in a `Block`. */
export function Section({ action, children, empty, title }: SectionProps) {
  const tone = useTone()

  return (
    <View>
      <View style={[styles.header, { borderColor: tone.hairline }]}>
        <Text aria-level={2} role="heading" style={styles.title} variant="strong">
          {title}
        </Text>
        {action}
      </View>
      {!!empty && (
        <Text color="muted" style={[styles.empty, { borderColor: tone.hairline }]} variant="caption">
          {empty}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { borderBottomWidth: sizes.hairline, paddingHorizontal: space.lg, paddingVertical: space.md },
  header: {
    alignItems: 'center',
    borderBottomWidth: sizes.hairline,
    flexDirection: 'row',
    marginTop: space.md,
    minHeight: sizes.target,
    paddingLeft: space.lg
  },
  title: { flex: 1 }
})
