import { colors } from '@constants/theme'
import { Stack } from 'expo-router'

export const STACK_OPTIONS = {
  contentStyle: { backgroundColor: colors.white },
  // From iOS 26, a swipe anywhere would go back, also one that pans a map or a drawing. The edge still does.
  fullScreenGestureEnabled: false,
  headerShown: false
}

/** The screens of signing in, of joining, or of the company. */
export function AreaStack() {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
    </Stack>
  )
}
