/** OpenStreetMap's tags, as exports carry them. */
export type Tags = Record<string, unknown>

export type RoadRules = {
  /** Null for a path that a truck may not use. */
  driving: { backward: boolean; canStop: boolean; forward: boolean; metresPerSecond: number; reluctance: number } | null
  /** OpenStreetMap's `highway`. */
  kind: string
  /** The first zoom whose tiles show it. */
  minZoom: number
  name: string | null
}

export const FIRST_ROAD_ZOOM = 6

/** The kinds that can be driven: the usual speed in km/h, and the first zoom. Anything else is a path. */
const KINDS = new Map<string, [number, number]>([
  ['motorway', [100, FIRST_ROAD_ZOOM]],
  ['trunk', [80, FIRST_ROAD_ZOOM]],
  ['primary', [65, 7]],
  ['secondary', [60, 8]],
  ['tertiary', [50, 9]],
  ['unclassified', [40, 10]],
  ['road', [40, 10]],
  ['residential', [30, 11]],
  ['service', [20, 12]],
  ['track', [15, 11]],
  ['living_street', [10, 12]]
])
const PATH_ZOOM = 13
/** From the most particular to the most general. The first that is given decides. */
const ACCESS_TAGS = ['motorcar', 'motor_vehicle', 'vehicle', 'access']
const OPEN = ['yes', 'permissive', 'designated', 'public', 'unknown']
/** A crew may use a private or farm road to reach its own towers, but is not sent down one as a short cut. */
const RESTRICTED_RELUCTANCE = 10
/** Few roads can be driven at their limit all the way. */
const SHARE_OF_LIMIT = 0.9
const KM_PER_MILE = 1.609
const NOT_ROADS = [
  'osm_id',
  '@id',
  'aerialway',
  'aeroway',
  'barrier',
  'boundary',
  'building',
  'man_made',
  'natural',
  'railway',
  'waterway'
]
const POWER_LINES = ['line', 'minor_line', 'cable']
const PACKED_TAG = /"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g

/** Other tools write numbers and booleans where OpenStreetMap has text. */
function tag(tags: Tags, key: string): string | undefined {
  const value = tags[key]
  const isPlain = typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean'

  return (isPlain && String(value).trim()) || undefined
}

/** GDAL gives a few tags their own property, and packs the rest into one as "key"=>"value" pairs. */
export function unpackTags(properties: Tags): Tags {
  const packed = tag(properties, 'other_tags') ?? tag(properties, 'all_tags')
  if (!packed) return properties
  const tags = { ...properties }
  for (const [, key, value] of packed.matchAll(PACKED_TAG)) {
    if (!tag(tags, key!)) tags[key!] = value!.replace(/\\(.)/g, '$1')
  }

  return tags
}

/** Without `highway`, a line from OpenStreetMap is something else. One that the operator drew is their own track. */
export function isRoad(tags: Tags): boolean {
  if (tag(tags, 'highway')) return true
  const has = (key: string) => !['no', 'false', undefined].includes(tag(tags, key))

  return !NOT_ROADS.some(has) && !POWER_LINES.includes(tag(tags, 'power') ?? '') && tag(tags, 'route') !== 'ferry'
}

function speedOf(tags: Tags, usualKmh: number): number {
  const posted = tag(tags, 'maxspeed') ?? ''
  const limit = Number.parseFloat(posted) * (posted.includes('mph') ? KM_PER_MILE : 1)

  // A lane is no faster for carrying the open road's limit.
  return (limit >= 5 ? Math.min(limit * SHARE_OF_LIMIT, usualKmh * 1.25) : usualKmh) / 3.6
}

/** A line with no `highway` tag is an ordinary two-way road. */
export function rulesOf(tags: Tags): RoadRules {
  const kind = tag(tags, 'highway')?.toLowerCase() ?? 'road'
  const mainKind = kind.replace(/_link$/, '')
  const [kmh, minZoom] = KINDS.get(mainKind) ?? [0, PATH_ZOOM]
  const access = ACCESS_TAGS.map(key => tag(tags, key)?.toLowerCase()).find(Boolean) ?? 'yes'
  const isOneWayByNature = kind === 'motorway' || ['roundabout', 'circular'].includes(tag(tags, 'junction') ?? '')
  const oneWay = tag(tags, 'oneway')?.toLowerCase() ?? (isOneWayByNature ? 'yes' : 'no')
  const driving = {
    backward: !['yes', 'true', '1'].includes(oneWay),
    canStop: mainKind !== 'motorway',
    forward: !['-1', 'reverse'].includes(oneWay),
    metresPerSecond: speedOf(tags, kind === mainKind ? kmh : kmh * 0.7),
    reluctance: OPEN.includes(access) ? 1 : RESTRICTED_RELUCTANCE
  }

  return {
    driving: kmh > 0 && access !== 'no' ? driving : null,
    kind,
    minZoom,
    name: tag(tags, 'name') ?? tag(tags, 'ref') ?? null
  }
}
