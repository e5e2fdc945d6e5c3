import { colors } from '@constants/theme'
import { useKeyboard } from '@hooks/useKeyboard'
import { useCan } from '@modules/workspace/useWorkspace'
import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { useEffect, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabStrip } from './TabStrip'
import { useHasRail } from './useHasRail'
import { useTabs } from './useTabs'

type HomeTabsProps = { waitingRepairs: number }

/** The first screen has been drawn by then, and the poles read. */
const SETTLED_AFTER_MS = 1000

/** The tabs' screens, with a bar under the thumb where there is no rail. */
export function HomeTabs({ waitingRepairs }: HomeTabsProps) {
  const hasRail = useHasRail()
  const { isCramped } = useKeyboard()
  const { bottom } = useSafeAreaInsets()
  const tabs = useTabs()
  // An inspector's next tap is on Inspect, which is slow to draw the first time, so it is drawn ahead.
  const canInspect = useCan('inspect')
  const [isSettled, setIsSettled] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLED_AFTER_MS)

    return () => clearTimeout(timer)
  }, [])

  return (
    <Tabs
      // A role can change while its tab is open.
      screenLayout={({ children, route }) =>
        tabs.some(tab => tab.name === route.name) ? children : <Redirect href="/repairs" />
      }
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !(isSettled && canInspect && route.name === 'inspect'),
        // Beside a rail there is no tab bar to keep the screens clear of the home bar.
        sceneStyle: { backgroundColor: colors.white, paddingBottom: hasRail ? bottom : 0 }
      })}
      tabBar={({ navigation, state }) =>
        !hasRail &&
        !isCramped && (
          <TabStrip
            current={state.routes[state.index]?.name}
            onChoose={name => navigation.navigate(name, state.routes.find(route => route.name === name)?.params)}
            waitingRepairs={waitingRepairs}
          />
        )
      }
    />
  )
}
