import { Text } from '@components/Text'
import { useNow } from '@hooks/useNow'
import { accuracyOf, ageOf, FRESH_MS, isPrecise } from '@pli/domain/location/fixes'
import { distanceM, type Fix, type Point } from '@pli/domain/location/geo'
import { formatDuration } from '@utils/formatTime'
import type { ComponentProps } from 'react'

import { distanceUnit } from './distanceUnit'
import { formatDistance, formatOffset, type DistanceUnit } from './formatDistance'
import { usePositionStore } from './position'
import { useReceiver } from './usePosition'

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
