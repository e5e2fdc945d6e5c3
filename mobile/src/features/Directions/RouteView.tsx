import { Footer } from '@components/Screen/Footer'
import { ScrollArea } from '@components/ScrollArea'
import { colors, sizes } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { AccessNotes } from '@modules/assets/AccessNotes'
import { usePosition } from '@modules/location/usePosition'
import { MapCanvas } from '@modules/map/MapCanvas'
import type { MapRoute } from '@modules/map/types'
import type { Directions } from '@pli/domain/api/roads'
import { isCurrent } from '@pli/domain/location/fixes'
import { distanceM, type Fix, type Point } from '@pli/domain/location/geo'
import { SECOND } from '@pli/domain/time'
import { useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { HandOff } from './HandOff'
import { NoStart } from './NoStart'
import { RouteSummary } from './RouteSummary'
import { StraightLine } from './StraightLine'
import type { Destination } from './useDestination'
import { REROUTE_M, useDirections } from './useDirections'

type RouteViewProps = { from: Fix | null; to: Destination }

function drawingOf(directions: Directions | undefined, from: Point, to: Point): MapRoute {
  if (!directions || directions.isEstimate) return { direct: [[from, to]], road: [] }
  const { path } = directions

  return {
    direct: [
      [from, ...path.slice(0, 1)],
      [...path.slice(-1), to]
    ],
    road: path
  }
}

export function RouteView({ from: steady, to }: RouteViewProps) {
  const { height, width } = useWindowDimensions()
  const isWide = width > height
  const position = usePosition()
  const now = useNow(10 * SECOND)
  // A route from where the user was, or may be, would pass for the true one.
  const from = position && isCurrent(position, now) ? steady : null
  const request = useDirections(from, to)
  // A route is too stale for the last steps, so they follow each fix instead.
  const isClose = !!from && !!position && distanceM(position, to) < REROUTE_M
  const directions = isClose ? undefined : request.directions
  const start = isClose ? position : from
  const route = useMemo(() => start && drawingOf(directions, start, to), [directions, start, to])
  const pins = useMemo(() => [to], [to])

  return (
    <View style={[styles.fill, isWide && styles.beside]}>
      <MapCanvas
        fitKey={`${!!from} ${!!directions}`}
        label={`Map of the way to ${to.label}`}
        pins={pins}
        position={position}
        route={route}
      />
      <View style={isWide ? styles.side : styles.foot}>
        <ScrollArea>
          {!from && <NoStart now={now} position={position} to={to} />}
          {from && directions && <RouteSummary directions={directions} from={from} to={to} />}
          {from && !directions && <StraightLine from={position ?? from} request={request} to={to} />}
          <AccessNotes assetId={to.id} assetType={to.assetType} isReadOnly />
        </ScrollArea>
        <Footer>
          <HandOff to={to} />
        </Footer>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  beside: { borderColor: colors.hairline, borderTopWidth: sizes.hairline, flexDirection: 'row-reverse' },
  fill: { flex: 1 },
  foot: { maxHeight: '60%' },
  side: { maxWidth: '50%', width: sizes.dialog }
})
