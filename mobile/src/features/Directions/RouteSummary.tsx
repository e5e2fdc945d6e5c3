import { Block } from '@components/Block'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance, formatOffset } from '@modules/location/formatDistance'
import type { Directions, EstimateReason } from '@pli/domain/api/roads'
import { distanceM, type Point } from '@pli/domain/location/geo'
import { MINUTE, SECOND } from '@pli/domain/time'
import { formatMoment } from '@utils/formatTime'
import { StyleSheet } from 'react-native'

/** Closer than these, the destination is at the roadside and the user is on the road. */
const ROADSIDE_M = 20
const ON_THE_ROAD_M = 250

const ESTIMATE_REASONS: Record<EstimateReason, string> = {
  no_road_at_end: 'no mapped road is near the destination',
  no_road_at_start: 'no mapped road is near you',
  no_road_map: 'your company’s server has no road map',
  roads_lead_no_nearer: 'the mapped roads lead no nearer than you are'
}

type RouteSummaryProps = { directions: Directions; from: Point; to: Point }

/** "1 min", "45 min", "2 h 5 min". */
function formatDrive(seconds: number): string {
  const total = Math.max(1, Math.round((seconds * SECOND) / MINUTE))
  const [hours, minutes] = [Math.floor(total / 60), total % 60]

  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ')
}

export function RouteSummary({ directions, from, to }: RouteSummaryProps) {
  const { distanceM: drivenM, durationS, estimateReason, isEstimate, lastStretchM, path } = directions
  const now = useNow()
  const unit = distanceUnit()
  const [roadStart = from, roadEnd = to] = [path[0], path.at(-1)]
  // An older server gives no reason, and a newer one may give another.
  const reason = estimateReason && ESTIMATE_REASONS[estimateReason]

  return (
    <>
      {isEstimate && <Notice icon="info" message={`Estimate from the direct line${reason ? `: ${reason}` : ''}.`} />}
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
