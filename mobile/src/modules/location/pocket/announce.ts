import { cancelNotification, showNotification } from '@modules/notifications/notifications'
import type { LocalNotification } from '@modules/notifications/types'
import type { Alert } from '@pli/domain/location/alerts'
import type { Point } from '@pli/domain/location/geo'

import { distanceUnit } from '../distanceUnit'
import { formatOffset } from '../formatDistance'
import { isAidOn, useTracking } from '../tracking/tracking'
import type { WatchedPlace } from './readPlaces'
import { useWatchedPlaces } from './watchedPlaces'

const ARRIVAL = 'arrival'
const MOST_LINES = 4

function listOf(lines: string[]): string {
  const more = lines.length - MOST_LINES

  return [...lines.slice(0, MOST_LINES), ...(more > 0 ? [`And ${more} more`] : [])].join('\n')
}

function describeAlert({ kind, places }: Alert<WatchedPlace>, from: Point): LocalNotification {
  const { id, link } = places[0]!
  const offsetOf = (place: Point) => formatOffset(from, place, distanceUnit())
  const body = listOf(places.map(place => `${place.name}, ${offsetOf(place)}. ${place.detail}.`))
  const isOne = places.length === 1
  if (kind === 'hazard') {
    const title = `${isOne ? 'Hazard ahead:' : `${places.length} hazards ahead, from`} ${offsetOf(places[0]!)}`

    // Its distance is soon out of date, so the next takes its place.
    return { body, channel: 'hazard', id: 'hazard', link, title }
  }
  const skippedTitle = isOne ? 'You passed a pole' : `You passed ${places.length} poles`

  return { body, channel: 'leftBehind', id, link, title: kind === 'skipped' ? skippedTitle : 'Left without saving' }
}

/** What the system is to show if no fix says that the user has moved on. */
function describeArrival(): LocalNotification | null {
  const { arrival } = useTracking.getState().journey.alerts
  if (!arrival || !isAidOn('arrival')) return null
  const jobs = useWatchedPlaces.getState()?.job ?? []
  const here = arrival.ids.flatMap(id => jobs.find(job => job.id === id) ?? [])
  if (!here[0]) return null
  const body = here.length === 1 ? here[0].detail : here.map(job => `${job.name}\n${job.detail}`).join('\n\n')
  const title = `You have arrived: ${here.length === 1 ? here[0].name : `${here.length} jobs`}`

  return { at: arrival.at, body, channel: 'arrival', id: ARRIVAL, link: here[0].link, title }
}

let scheduled: LocalNotification | null = null
let scheduling: Promise<void> = Promise.resolve()

/** Schedules, rewords or withdraws the arrival. One that has been shown is left to the user. */
function matchArrival(wasDueAt: number | undefined): void {
  const arrival = describeArrival()
  if (arrival && JSON.stringify(arrival) === JSON.stringify(scheduled)) return
  const isShown = wasDueAt !== undefined && wasDueAt <= Date.now()
  scheduled = arrival
  if (arrival && !(isShown && arrival.at === wasDueAt)) scheduling = showNotification(arrival)
  else if (!arrival && wasDueAt !== undefined && !isShown) scheduling = cancelNotification(ARRIVAL)
}

/** Resolves once the system has them, and the arrival too, since it may suspend the app when the task ends. */
export async function announce(alerts: readonly Alert<WatchedPlace>[], from: Point | undefined): Promise<void> {
  await Promise.all([scheduling, ...(from ? alerts.map(alert => showNotification(describeAlert(alert, from))) : [])])
}

/** Keeps the scheduled arrival true to the fixes, the switches and the job, which can be put on hold meanwhile. */
export function superviseAlerts(): void {
  useTracking.subscribe((_, before) => matchArrival(before.journey.alerts.arrival?.at))
  useWatchedPlaces.subscribe(() => matchArrival(useTracking.getState().journey.alerts.arrival?.at))
}
