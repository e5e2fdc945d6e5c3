import { distanceUnit } from '@device/region'
import { useNow } from '@hooks/useNow'
import { useReceiver } from '@hooks/usePosition'
import { distanceM, type Fix, type Point } from '@pli/domain/geo'
import { accuracyOf, ageOf, FRESH_MS, isPrecise } from '@pli/domain/tracking/fixes'
import { usePositionStore } from '@stores/position'
import { formatDistance, formatOffset, type DistanceUnit } from '@utils/formatDistance'
import { formatDuration } from '@utils/formatTime'
import type { ComponentProps } from 'react'

import { Text } from './Text'

type DistanceProps = ComponentProps<typeof Text> & {
  /** Shown before the distance and hidden with it, such as " · " within a line of text. */
  prefix?: string
  /** A function, where the place depends on the user's own: the nearest pole of a line. */
  to: Point | ((from: Point) => Point | null | undefined) | null | undefined
}

function describe(fix: Fix, place: Point, now: number, unit: DistanceUnit): string {
  // Inside the fix's own circle of doubt, a bearing would be a guess.
  const reach =
    distanceM(fix, place) < accuracyOf(fix)
      ? `within ${formatDistance(accuracyOf(fix), unit)}`
      : `${isPrecise(fix) ? '' : 'about '}${formatOffset(fix, place, unit)}`

  return ageOf(fix, now) > FRESH_MS ? `${reach}, ${formatDuration(ageOf(fix, now))} ago` : reach
}

/** "1.2 km NE" from the user, or nothing without a position. A new fix renders only this, and only if the words change. */
export function Distance({ prefix = '', to, ...textProps }: DistanceProps) {
  useReceiver()
  const now = useNow()
  const unit = distanceUnit()
  const words = usePositionStore(({ fix }) => {
    const place = fix && (typeof to === 'function' ? to(fix) : to)

    return fix && place ? describe(fix, place, now, unit) : null
  })

  return words === null ? null : (
    <Text testID="distance" variant="captionStrong" {...textProps}>
      {prefix + words}
    </Text>
  )
}
