import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { ScrollArea } from '@components/ScrollArea'
import { colors } from '@constants/theme'
import { router, type ErrorBoundaryProps } from 'expo-router'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { recordError, sendErrors } from './errorLog'

/** Stands in for a screen that failed to draw. Commands and drafts are stored outside React, so none is lost. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => void recordError(error).then(sendErrors), [error])

  return (
    <ScrollArea contentContainerStyle={styles.content} style={styles.ground}>
      <EmptyState
        icon="warning"
        message="Your saved work and drafts are safe on this device. The error goes to your company's server."
        title="This screen could not be shown"
      >
        <Button icon="refresh" label="Try again" onPress={() => void retry()} />
        {router.canGoBack() && <Button label="Go back" onPress={() => router.back()} variant="secondary" />}
      </EmptyState>
    </ScrollArea>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  ground: { backgroundColor: colors.white }
})
