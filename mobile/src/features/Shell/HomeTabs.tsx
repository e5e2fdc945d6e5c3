import { colors } from '@constants/theme'
import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { StyleSheet } from 'react-native'

import { TabStrip } from './TabStrip'
import { useHasRail } from './useHasRail'
import { useTabs } from './useTabs'

type HomeTabsProps = { waitingRepairs: number }

/** The tabs' screens, with a bar under the thumb where there is no rail. */
export function HomeTabs({ waitingRepairs }: HomeTabsProps) {
  const hasRail = useHasRail()
  const tabs = useTabs()

  return (
    <Tabs
      // A role can change while its tab is open.
      screenLayout={({ children, route }) =>
        tabs.some(tab => tab.name === route.name) ? children : <Redirect href="/repairs" />
      }
      screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
      tabBar={({ navigation, state }) =>
        !hasRail && (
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

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.white }
})
