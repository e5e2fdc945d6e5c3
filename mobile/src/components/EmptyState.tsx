import type { IconName } from '@constants/icons'
import { sizes, space } from '@constants/theme'
import { useTone } from '@hooks/useTone'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

type EmptyStateProps = {
  /** The buttons that lead on from here. */
  children?: ReactNode
  icon?: IconName
  isLoading?: boolean
  message?: string
  title: string
}

/** Stands where there is nothing to show, or not yet, and says what to do next. */
export function EmptyState({ children, icon, isLoading = false, message, title }: EmptyStateProps) {
  const tone = useTone()

  return (
    <View style={styles.frame}>
      {isLoading ? (
        <ActivityIndicator aria-label={title} color={tone.muted} size="large" />
      ) : (
        icon && <Icon color={tone.muted} name={icon} size={40} />
      )}
      <Text style={styles.text} variant="heading">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, marginTop: space.md, maxWidth: 320, width: '100%' },
  frame: { alignItems: 'center', flexGrow: 1, gap: space.sm, justifyContent: 'center', padding: space.xxl },
  text: { maxWidth: sizes.dialog, textAlign: 'center' }
})
