import { colors } from '@constants/theme'
import { ToneContext } from '@hooks/useTone'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabButton } from './TabButton'
import { useTabs, type TabName } from './useTabs'

type TabStripProps = {
  current: string | undefined
  isRail?: boolean
  onChoose: (name: TabName) => void
  waitingRepairs: number
}

export function TabStrip({ current, isRail = false, onChoose, waitingRepairs }: TabStripProps) {
  const { bottom, left, right, top } = useSafeAreaInsets()
  const tabs = useTabs()

  return (
    <ToneContext value="dark">
      <View role="navigation" style={isRail && styles.rail}>
        <View
          aria-label="Main"
          role="tablist"
          style={[
            styles.strip,
            { paddingBottom: bottom, paddingLeft: left },
            isRail ? { paddingTop: top } : { flexDirection: 'row', paddingRight: right }
          ]}
        >
          {tabs.map(({ icon, label, name }) => (
            <TabButton
              count={name === 'repairs' ? waitingRepairs : 0}
              icon={icon}
              isInRail={isRail}
              isSelected={name === current}
              key={name}
              label={label}
              onPress={() => onChoose(name)}
            />
          ))}
        </View>
      </View>
    </ToneContext>
  )
}

const styles = StyleSheet.create({
  rail: { flexDirection: 'row' },
  strip: { backgroundColor: colors.ink }
})
