import type { CircleLayerSpecification, LayerSpecification } from '@maplibre/maplibre-react-native'
import type { TileSet } from '@pli/domain/api/roads'
import type { Condition } from '@pli/domain/inspections/condition'
import type { Severity } from '@pli/domain/inspections/ratings'
import type { Fix, Point } from '@pli/domain/location/geo'
import type { FeatureCollection } from 'geojson'

export type MapPin = Point & {
  id: string
  isSubstation?: boolean
  /** In full, as in "Pole 26": a bare number beside "Critical" reads as a count. */
  label?: string
  /** Of a pin that marks work on a whole line, not an asset. */
  lineId?: string
  rating: Condition
}
export type MapPath = readonly Point[]

/** A line that has trouble of its own, as a whole. */
export type MarkedLine = { id: string; points: MapPath; rating: Severity }

/** `direct` holds the straight stretches, which are drawn dashed. */
export type MapRoute = { direct: readonly MapPath[]; road: MapPath }

/** The user's own way, parted wherever it is unknown, with the poles that they inspected along it. */
export type MapTrail = { inspected: readonly Point[]; stretches: readonly MapPath[]; truck: Point | null }

export type MapContent = {
  markedLines?: readonly MarkedLine[]
  paths?: readonly MapPath[]
  picked?: Point | null
  pins?: readonly MapPin[]
  position?: Pick<Fix, 'accuracyM' | 'lat' | 'lon'> | null
  route?: MapRoute | null
  selectedId?: string | null
  trail?: MapTrail
}

export type MapHandle = {
  /** Moves there, and zooms in if single poles cannot be told apart yet. */
  centreOn(point: Point): void
  frame(points: readonly Point[]): void
  /** Pans until the point is clear of a sheet. */
  reveal(point: Point): void
}

export type Viewpoint = { centre: Point; zoom: number }
export type Size = { height: number; width: number }

/** A style expression, for which the phone's library exports no type of its own. */
export type Expression = Extract<NonNullable<CircleLayerSpecification['paint']>['circle-radius'], unknown[]>

/** One source with its layers. Its data crosses to the renderer only when it is a new object. */
export type Drawing = { data: FeatureCollection; id: string; layers: LayerSpecification[] }

export type BaseTiles = { tileSet: TileSet; url: string }

/** What the phone's and the browser's renderer have in common. */
export type SurfaceProps = {
  /** From the bottom up. Always the same ids. */
  drawings: Drawing[]
  /** The page around it scrolls, so it takes two fingers or Ctrl and the wheel to move the map. */
  isInPage: boolean
  onMoved: (viewpoint: Viewpoint) => void
  onPress: (point: Point) => void
  /** The renderer goes there whenever this is a new object. */
  target: Viewpoint & { durationMs: number }
  tiles: BaseTiles | null
}
