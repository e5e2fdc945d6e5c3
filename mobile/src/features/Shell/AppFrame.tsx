import { LayerHost } from '@components/Layer/LayerHost'
import { Overlays } from '@components/Overlays'
import { fonts } from '@constants/theme'
import { PhotoRecovery } from '@modules/attachments/capture/PhotoRecovery'
import { restoreSession, useSession } from '@modules/session/session'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { AboveKeyboard } from './AboveKeyboard'
import { STACK_OPTIONS } from './AreaStack'
import { BesideRail } from './BesideRail'
import { useHasRail } from './useHasRail'

const FONT_FILES = {
  [fonts.bold]: require('@assets/fonts/PublicSans-Bold.ttf'),
  [fonts.medium]: require('@assets/fonts/PublicSans-Medium.ttf')
}

type AppFrameProps = {
  rail: ReactNode
  /** Shown until the company's data is open. */
  waiting: ReactNode
}

/** Starts from what the device holds, and never waits for the network. */
export function AppFrame({ rail, waiting }: AppFrameProps) {
  const [hasFonts, fontError] = useFonts(FONT_FILES)
  const isRestored = useSession(session => session.isRestored)
  const isReady = useWorkspaceState(state => state.phase === 'ready')
  const area = useSession(({ account }) => (!account ? 'welcome' : account.companyId ? 'company' : 'join'))
  const hasRail = useHasRail()
  const canShow = isRestored && (hasFonts || fontError !== null)

  useEffect(() => void restoreSession(), [])

  useEffect(() => {
    if (canShow) SplashScreen.hide()
  }, [canShow])

  if (!canShow) return null

  return (
    <GestureHandlerRootView style={styles.fill}>
      <AboveKeyboard>
        <LayerHost>
          {/* The navigator waits as a whole: tabs that mount later than their stack report the wrong address. */}
          {area === 'company' && !isReady ? (
            waiting
          ) : (
            <BesideRail rail={area === 'company' && hasRail && rail}>
              <Stack screenOptions={STACK_OPTIONS}>
                <Stack.Protected guard={area === 'company'}>
                  <Stack.Screen name="(company)" />
                  <Stack.Screen name="+not-found" />
                </Stack.Protected>
                <Stack.Protected guard={area === 'join'}>
                  <Stack.Screen name="join" />
                </Stack.Protected>
                <Stack.Protected guard={area === 'welcome'}>
                  <Stack.Screen name="welcome" />
                </Stack.Protected>
              </Stack>
            </BesideRail>
          )}
          {isReady && <PhotoRecovery />}
          <Overlays />
        </LayerHost>
      </AboveKeyboard>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
