import { colors } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import { ToneContext } from '@hooks/useTone'
import { useCan } from '@hooks/useWorkspace'
import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { StyleSheet, View } from 'react-native'

import { TabButton } from './TabButton'

const TABS = [
  { icon: 'map', label: 'Map', name: 'map' },
  { icon: 'line', label: 'Lines', name: 'lines' },
  { icon: 'inspect', label: 'Inspect', name: 'inspect' },
  { icon: 'wrench', label: 'Repairs', name: 'repairs' },
  { icon: 'user', label: 'Profile', name: 'profile' }
] as const

type HomeTabsProps = { waitingRepairs: number }

/** A bar under the thumb on a phone, and a rail at the side on a desk. */
export function HomeTabs({ waitingRepairs }: HomeTabsProps) {
  const isWide = useIsWide()
  const canInspect = useCan('inspect')
  const isOffered = (name: string) => canInspect || name !== 'inspect'

  return (
    <Tabs
      // A role can change while its tab is open.
      screenLayout={({ children, route }) => (isOffered(route.name) ? children : <Redirect href="/repairs" />)}
      screenOptions={{ headerShown: false, sceneStyle: styles.scene, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={({ insets, navigation, state }) => (
        <ToneContext value="dark">
          <View
            aria-label="Main"
            role="tablist"
            style={[
              styles.bar,
              { paddingBottom: insets.bottom, paddingLeft: insets.left },
              isWide ? { paddingTop: insets.top } : { flexDirection: 'row', paddingRight: insets.right }
            ]}
          >
            {TABS.filter(({ name }) => isOffered(name)).map(({ icon, label, name }) => (
              <TabButton
                count={name === 'repairs' ? waitingRepairs : 0}
                icon={icon}
                isInRail={isWide}
                isSelected={state.routes[state.index]?.name === name}
                key={name}
                label={label}
                onPress={() => navigation.navigate(name, state.routes.find(route => route.name === name)?.params)}
              />
            ))}
          </View>
        </ToneContext>
      )}
    />
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.ink },
  scene: { backgroundColor: colors.white }
})
