import { colors, sizes, space } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ScrollArea } from './ScrollArea'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type CountTab<Value> = { count: number; label: string; note?: ReactNode; value: Value }

type CountTabsProps<Value> = { onChange: (value: Value) => void; tabs: readonly CountTab<Value>[]; value: Value }

/** With less of the window than this for each tab, the tabs close up so that the last is not cut off. */
const ROOMY_TAB = 96

/** Views of one list, each under its count. */
export function CountTabs<Value extends string>({ onChange, tabs, value }: CountTabsProps<Value>) {
  const isTight = useWindowDimensions().width < tabs.length * ROOMY_TAB

  return (
    <View style={styles.bar}>
      <ScrollArea contentContainerStyle={styles.content} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={[styles.tabs, isTight && styles.tight]}>
          {tabs.map(tab => (
            <Touchable
              aria-selected={tab.value === value}
              key={tab.value}
              onPress={() => onChange(tab.value)}
              role="tab"
              style={[styles.tab, isTight && styles.tight, tab.value === value && styles.current]}
            >
              <View style={styles.count}>
                <Text variant="heading">{tab.count.toLocaleString('en-US')}</Text>
                {tab.note}
              </View>
              <Text color={tab.value === value ? 'accent' : 'muted'} variant="caption">
                {tab.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollArea>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline },
  content: { flexGrow: 1 },
  count: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  current: { borderColor: colors.accent },
  tab: {
    borderBottomWidth: 3,
    borderColor: 'transparent',
    flexGrow: 1,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm
  },
  tabs: { flexDirection: 'row', flexGrow: 1 },
  tight: { paddingLeft: space.xs, paddingRight: 0 }
})
