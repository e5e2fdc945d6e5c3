import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { openSettings } from 'expo-linking'
import { View } from 'react-native'

import type { CaptureProblem } from './usePhotoCapture'

type PhotoProblemProps = { problem: CaptureProblem | null }

export function PhotoProblem({ problem }: PhotoProblemProps) {
  if (!problem) return null

  return (
    <View role="alert">
      <Notice icon="camera" kind="warning" message={problem.message}>
        {problem.isForSettings && (
          <Button icon="settings" label="Open Settings" onPress={() => void openSettings()} variant="secondary" />
        )}
      </Notice>
    </View>
  )
}
