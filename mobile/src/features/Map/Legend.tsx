import { ListRow } from '@components/ListRow'
import { Panel } from '@components/Sheet/Panel'
import { colors, ratingColors, sizes } from '@constants/theme'
import { CONDITION_LABELS, type Condition } from '@pli/domain/inspections/condition'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

const PINS: { meaning: string; rating: Condition; size: number }[] = [
  { meaning: 'An open critical repair', rating: 'critical', size: 24 },
  { meaning: 'An open major repair', rating: 'major', size: 18 },
  { meaning: 'A minor hazard or finding', rating: 'minor', size: 14 },
  { meaning: 'Inspected, and found OK', rating: 'ok', size: 10 },
  { meaning: 'Awaits a new inspection', rating: 'closed', size: 10 },
  { meaning: 'Its condition is unknown', rating: 'uninspected', size: 10 }
]

type EntryProps = { mark: StyleProp<ViewStyle>; meaning: string; title: string }
type LegendProps = { onClose: () => void }

function Entry({ mark, meaning, title }: EntryProps) {
  return (
    <ListRow
      leading={
        <View style={styles.place}>
          <View style={mark} />
        </View>
      }
      title={title}
      value={meaning}
    />
  )
}

export function Legend({ onClose }: LegendProps) {
  return (
    <Panel onClose={onClose} title="Legend">
      {PINS.map(({ meaning, rating, size }) => (
        <Entry
          key={rating}
          mark={{ backgroundColor: ratingColors[rating].pin, borderRadius: size, height: size, width: size }}
          meaning={meaning}
          title={CONDITION_LABELS[rating]}
        />
      ))}
      <Entry mark={styles.substation} meaning="A dark rim, in any colour" title="Substation" />
      <Entry mark={styles.band} meaning="A band, in any colour" title="Whole line" />
      <Entry mark={styles.halo} meaning="You inspected it, with tracking on" title="This shift" />
    </Panel>
  )
}

const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.ink,
    borderBottomWidth: 4,
    borderColor: colors.critical,
    borderTopWidth: 4,
    height: 10,
    width: sizes.iconLarge
  },
  halo: { borderColor: colors.accent, borderRadius: 12, borderWidth: 3, height: 24, width: 24 },
  place: { alignItems: 'center', width: sizes.iconLarge },
  substation: { borderColor: colors.ink, borderRadius: 12, borderWidth: 4, height: 24, width: 24 }
})
