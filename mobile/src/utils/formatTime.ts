import { DAY, HOUR, MINUTE, SECOND } from '@pli/domain/time'
import dayjs from 'dayjs'

import { formatCount } from './formatCount'

const NEAR_DAYS: Record<number, string> = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }

/** Calendar days from now until then: negative for the past. */
export function daysUntil(at: number, now: number): number {
  return dayjs(at).startOf('day').diff(dayjs(now).startOf('day'), 'day')
}

/** "today", "yesterday", "6 Mar", or "6 Mar 2024" in another year. */
export function formatDay(at: number, now: number): string {
  return NEAR_DAYS[daysUntil(at, now)] ?? dayjs(at).format(dayjs(at).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY')
}

/** "today 14:05", "6 Mar 09:12". */
export function formatMoment(at: number, now: number): string {
  return `${formatDay(at, now)} ${dayjs(at).format('HH:mm')}`
}

/** "40 s", "12 min", "47 h", then to the nearest day: "2 days". */
export function formatDuration(ms: number): string {
  if (ms < MINUTE) return `${Math.floor(ms / SECOND)} s`
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`
  if (ms < 2 * DAY) return `${Math.floor(ms / HOUR)} h`

  return formatCount(Math.round(ms / DAY), 'day')
}

/** "just now", "40 s ago", "2 days ago". */
export function formatAgo(at: number, now: number): string {
  return now - at < 5 * SECOND ? 'just now' : `${formatDuration(now - at)} ago`
}
