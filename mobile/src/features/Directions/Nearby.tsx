import { Block } from '@components/Block'
import { Distance } from '@components/Distance'
import { Text } from '@components/Text'
import type { Point } from '@pli/domain/geo'

type NearbyProps = { to: Point }

/** Within the fix's own circle of doubt, a route or a bearing would be a guess. */
export function Nearby({ to }: NearbyProps) {
  return (
    <Block>
      <Text variant="title">
        It is <Distance to={to} variant="title" />
      </Text>
      <Text color="muted">That is closer than your position is known, so no direction can be given.</Text>
    </Block>
  )
}
