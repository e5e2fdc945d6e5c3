import { HOUR, MINUTE, SECOND } from '../time'
import { accuracyOf, provenDistanceM } from './fixes'
import { distanceM, type Fix, type Point } from './geo'
import type { Motion } from './motion'

/** `unfinished` is an unsaved draft or a job in progress, and `skipped` a pole that a patrol has left out. */
export type PlaceKind = 'hazard' | 'job' | 'skipped' | 'unfinished'

export type Place = Point & {
  id: string
  /** A hazard that this user reported. */
  isOwn?: boolean
  kind: PlaceKind
}

/** One notice, about one or more places, nearest first. */
export type Alert<P extends Place> = { kind: PlaceKind; places: P[] }

/** Plain data, stored with the filter's, since the process can die between any two fixes. */
export type AlertState = {
  /** When each place was announced, by id. */
  announced: Record<string, number>
  /** A phone that stands still gets no fix, so this is for the system to show at `at`, unless a fix withdraws it. */
  arrival: { at: number; ids: string[] } | null
  /** The first fix at the spot where the user is. */
  spot: Fix | null
  /** The unfinished work that the user has stopped at, and not yet left. */
  visited: string[]
}

export const NO_ALERTS: AlertState = { announced: {}, arrival: null, spot: null, visited: [] }

/** A place is announced once in a working day. */
export const REMEMBERED_MS = 20 * HOUR

const MAX_RANGE_M = 1200
/** What a truck covers between two of Android's fixes, and a margin for a hazard beside the road. */
const DRIVING_RANGE_M = 850
/** A minute's walk, and as much again for the wait for a fix and for its error. */
const WALKING_RANGE_M = 150
const STANDING_RANGE_M = 60
/** Hazards a little beyond the range join a notice, so that a row of them does not sound at every fix. */
const SHARED_RANGE = 1.4
const WALKING_ACCURACY_M = 25
/** A step that took longer than Android's beat had a stop in it. */
const STEADY_STEP_MS = 40 * SECOND
const TRAFFIC_JAM_MS = 2 * MINUTE

const SPOT_M = 50
const AT_PLACE_M = 100
const LEFT_M = 250
/** Longer than a red light. With the 30 s that Android may take to report the stop, it is within three minutes. */
const ARRIVAL_MS = 145 * SECOND
const VISIT_MS = MINUTE
const SKIPPED_RANGE_M = 5000
const METRES_PER_DEGREE = 111_000

/**
 * A minute at the user's speed, but never less than they may cover before the next fix. Only a walker who is heard
 * from often and exactly is sure to be near by then: after a stop, Android's next fix may come from a truck.
 */
function warningRangeM({ anchor, droveAt, isPrompt, speedMps, stepMs }: Motion): number {
  if (stepMs === 0) return STANDING_RANGE_M
  const isWalking =
    (droveAt === null || anchor.at - droveAt > TRAFFIC_JAM_MS) &&
    accuracyOf(anchor) <= WALKING_ACCURACY_M &&
    (isPrompt || stepMs <= STEADY_STEP_MS)

  return isWalking ? WALKING_RANGE_M : Math.min(MAX_RANGE_M, Math.max(DRIVING_RANGE_M, (speedMps * MINUTE) / SECOND))
}

/** Nearest first. The latitudes rule out most of a large company's places without any trigonometry. */
function within<P extends Place>(places: readonly P[], from: Point, rangeM: number): P[] {
  const [south, north] = [from.lat - rangeM / METRES_PER_DEGREE, from.lat + rangeM / METRES_PER_DEGREE]
  const near: P[] = []
  for (const place of places) {
    if (place.lat >= south && place.lat <= north && distanceM(from, place) <= rangeM) near.push(place)
  }

  return near.sort((one, other) => distanceM(from, one) - distanceM(from, other))
}

function hazardsAhead<P extends Place>(unannounced: readonly P[], motion: Motion): P[] {
  const rangeM = warningRangeM(motion)
  const near = within(unannounced, motion.anchor, Math.min(MAX_RANGE_M, rangeM * SHARED_RANGE))

  return near[0] && distanceM(motion.anchor, near[0]) <= rangeM ? near : []
}

const idsOf = (places: readonly Place[]) => places.map(place => place.id)

/** What to tell the user at a precise fix that the filter believed. `motion` has already taken that fix. */
export function findAlerts<P extends Place>(
  state: AlertState,
  places: Readonly<Record<PlaceKind, readonly P[]>>,
  fix: Fix,
  motion: Motion
): { alerts: Alert<P>[]; state: AlertState } {
  const lastSpot = state.spot ?? fix
  const spot = distanceM(lastSpot, fix) > SPOT_M && provenDistanceM(lastSpot, fix) > 0 ? fix : lastSpot
  const hasArrived = !!state.arrival && state.arrival.at <= fix.at
  const told = hasArrived ? [...state.arrival!.ids] : []
  const isNew = ({ id }: P) => state.announced[id] === undefined && !told.includes(id)

  const hazardsAround = motion.anchor === fix ? within(places.hazard, fix, MAX_RANGE_M).filter(isNew) : []
  // One's own hazard that is close and yet unannounced has just been reported, from here.
  told.push(...idsOf(hazardsAround.filter(hazard => hazard.isOwn && distanceM(lastSpot, hazard) <= AT_PLACE_M)))
  const hazards = hazardsAhead(hazardsAround.filter(isNew), motion)
  const skipped = within(places.skipped, fix, SKIPPED_RANGE_M).filter(isNew)
  told.push(...idsOf(hazards), ...idsOf(skipped))

  const jobs = within(places.job, spot, AT_PLACE_M).filter(isNew)
  const arrival = jobs.length > 0 ? { at: Math.max(fix.at, spot.at + ARRIVAL_MS), ids: idsOf(jobs) } : null

  const stoppedAt = fix.at - lastSpot.at >= VISIT_MS ? within(places.unfinished, lastSpot, AT_PLACE_M) : []
  const visited = places.unfinished.filter(place => state.visited.includes(place.id) || stoppedAt.includes(place))
  const left = visited.filter(place => distanceM(fix, place) - accuracyOf(fix) > LEFT_M)

  const alerts: Alert<P>[] = [
    { kind: 'hazard', places: hazards },
    { kind: 'unfinished', places: left },
    { kind: 'skipped', places: skipped }
  ]

  return {
    alerts: alerts.filter(alert => alert.places.length > 0),
    state: {
      announced:
        told.length > 0 ? { ...state.announced, ...Object.fromEntries(told.map(id => [id, fix.at])) } : state.announced,
      arrival,
      spot,
      visited: idsOf(visited.filter(place => !left.includes(place)))
    }
  }
}

/** A rough fix announces nothing, but it can show that the user did not stop where the precise ones ended. */
export function heedRoughFix(state: AlertState, fix: Fix): AlertState {
  const { arrival, spot } = state
  const hasMovedOn = arrival && spot && fix.at < arrival.at && provenDistanceM(spot, fix) > SPOT_M

  return hasMovedOn ? { ...state, arrival: null } : state
}

export function groupPlaces<P extends Place>(places: readonly P[]): Record<PlaceKind, P[]> {
  const groups: Record<PlaceKind, P[]> = { hazard: [], job: [], skipped: [], unfinished: [] }
  for (const place of places) groups[place.kind].push(place)

  return groups
}
