import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { Distance } from '@modules/location/Distance'
import { accuracyOf } from '@pli/domain/location/fixes'
import { bearingDeg, distanceM, type Fix, type Point } from '@pli/domain/location/geo'
import { StyleSheet, View } from 'react-native'

import type { useDirections } from './useDirections'

type StraightLineProps = { from: Fix; request: ReturnType<typeof useDirections>; to: Point }

/** What the phone can tell by itself: while it waits for a route, when there is none, and on the last steps. */
export function StraightLine({
  from,
  request: { cause, directions, isFetching, isUnavailable, retry },
  to
}: StraightLineProps) {
  return (
    <>
      {isUnavailable && <Notice icon="cloudOff" kind="warning" message="Directions unavailable offline" />}
      {isUnavailable && cause && <Notice icon="info" kind="quiet" message={cause} />}
      {!isUnavailable && !directions && <Notice icon="search" message="Finding the route…" />}
      <Block style={styles.row}>
        <View style={styles.figures}>
          <Distance to={to} variant="title" />
          <Text color="muted">
            {distanceM(from, to) < accuracyOf(from)
              ? 'Too close for GPS to tell the direction'
              : `Straight line, bearing ${Math.round(bearingDeg(from, to)) % 360}°`}
          </Text>
        </View>
        {isUnavailable && <Button isBusy={isFetching} label="Try again" onPress={retry} variant="secondary" />}
      </Block>
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }
})
