import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Distance } from '@components/Distance'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { bearingDeg, type Point } from '@pli/domain/geo'
import { StyleSheet, View } from 'react-native'

type StraightLineProps = { from: Point; isFetching: boolean; isUnavailable: boolean; onRetry: () => void; to: Point }

/** What the phone can tell by itself, while it waits for a route or when there is none. */
export function StraightLine({ from, isFetching, isUnavailable, onRetry, to }: StraightLineProps) {
  return (
    <>
      {isUnavailable ? (
        <Notice icon="cloudOff" kind="warning" message="Directions unavailable offline" />
      ) : (
        <Notice icon="search" message="Finding the route…" />
      )}
      <Block style={styles.row}>
        <View style={styles.figures}>
          <Distance to={to} variant="title" />
          <Text color="muted">Straight line, bearing {Math.round(bearingDeg(from, to)) % 360}°</Text>
        </View>
        {isUnavailable && <Button isBusy={isFetching} label="Try again" onPress={onRetry} variant="secondary" />}
      </Block>
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }
})
