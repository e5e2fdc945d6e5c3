import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { sizes, space } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import type { Line } from '@pli/domain/assets/records'
import type { Tally } from '@pli/domain/repairs/reports/counts'
import { formatCount } from '@utils/formatCount'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

const DESK_COLUMN = 150

type RepairLinksProps = { line: Line; tally: Tally }

/** A line's open and overdue repairs, each as a link to the list of them. */
export function RepairLinks({ line, tally }: RepairLinksProps) {
  const isWide = useIsWide()
  const links = [
    { color: 'accent', count: tally.unclosed, due: undefined, word: 'open' },
    { color: 'danger', count: tally.overdue, due: 'overdue', word: 'overdue' }
  ] as const

  return links.map(({ color, count, due, word }) => {
    if (count === 0) return isWide && <View key={word} style={styles.column} />
    const label = formatCount(count, `${word} repair`)

    return (
      <Touchable
        aria-label={`${label} on ${line.name}`}
        key={word}
        onPress={() => router.navigate({ params: { due, line: line.id, queue: 'all' }, pathname: '/repairs' })}
        role="link"
        style={[styles.link, isWide && styles.column]}
      >
        {!isWide && (
          <Text color={color} variant="strong">
            {count.toLocaleString('en-US')}
          </Text>
        )}
        <Text color={color} style={styles.underlined} variant="caption">
          {isWide ? label : word}
        </Text>
      </Touchable>
    )
  })
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', width: DESK_COLUMN },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: space.xs
  },
  underlined: { textDecorationLine: 'underline' }
})
