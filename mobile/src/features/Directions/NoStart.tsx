import { Block } from '@components/Block'
import { Notice } from '@components/Notice'
import { Text } from '@components/Text'
import { Distance } from '@modules/location/Distance'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { canLocate } from '@modules/location/position'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { useLocationAccess } from '@modules/location/usePosition'
import { accuracyOf, ageOf, FRESH_MS } from '@pli/domain/location/fixes'
import type { Fix, Point } from '@pli/domain/location/geo'
import { formatDuration } from '@utils/formatTime'

type NoStartProps = { now: number; position: Fix | null; to: Point }

/** Why no route can start from the user yet. */
export function NoStart({ now, position, to }: NoStartProps) {
  const access = useLocationAccess()
  if (access && !canLocate(access)) return <PositionPrompt purpose="to see the route from where you are" />
  if (!position) return <Notice icon="locate" message="Finding your position…" />

  const fault =
    ageOf(position, now) > FRESH_MS
      ? `is ${formatDuration(ageOf(position, now))} old`
      : `is only good to ${formatDistance(accuracyOf(position), distanceUnit())}`
  const remedy = access?.isApproximate ? 'Allow precise location for a route.' : 'Waiting for a better one…'

  return (
    <>
      <Notice icon="locate" kind="warning" message={`Your position ${fault}. ${remedy}`} />
      <Block>
        <Text color="muted">
          Straight line: <Distance to={to} variant="body" />
        </Text>
      </Block>
    </>
  )
}
