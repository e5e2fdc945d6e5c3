import { Block } from '@components/Block'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance, formatOffset } from '@modules/location/formatDistance'
import type { Directions } from '@pli/domain/api/roads'
import { distanceM, type Point } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import { formatMoment } from '@utils/formatTime'
import { StyleSheet } from 'react-native'

import { formatDrive } from './utils/formatDrive'

/** Closer than these, the destination is at the roadside and the user is on the road. */
const ROADSIDE_M = 20
const ON_THE_ROAD_M = 250

type RouteSummaryProps = { directions: Directions; from: Point; to: Point }

export function RouteSummary({ directions, from, to }: RouteSummaryProps) {
  const { distanceM: drivenM, durationS, isEstimate, lastStretchM, path } = directions
  const now = useNow()
  const unit = distanceUnit()
  const [roadStart = from, roadEnd = to] = [path[0], path.at(-1)]

  return (
    <>
      {isEstimate && <Notice icon="info" message="Estimate from the direct line: no mapped road leads there." />}
      <Block style={styles.figures}>
        <Text testID="route-figures" variant="title">
          {isEstimate && 'About '}
          {formatDrive(durationS)} · {formatDistance(drivenM, unit)}
        </Text>
        <Text color="muted">ETA {formatMoment(now + durationS * SECOND, now)}</Text>
        {distanceM(from, roadStart) > ON_THE_ROAD_M && (
          <Text>The road is {formatOffset(from, roadStart, unit)} of you.</Text>
        )}
        {lastStretchM > ROADSIDE_M && <Text>Then {formatOffset(roadEnd, to, unit)} off the road.</Text>}
      </Block>
    </>
  )
}

const styles = StyleSheet.create({
  figures: { gap: space.xxs }
})
