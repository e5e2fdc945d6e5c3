import { MINUTE } from '../../time'

/** The reader's time zone. Its offset, in minutes east of UTC, changes with the clocks. */
export type Zone = { name: string; offsetAt: (at: number) => number }

/** When a report is made, and for which time zone. */
export type Reader = { now: number; zone: Zone }

/** "2027-03-28 01:59": the one format that Excel reads in every region. */
export function localTime(at: number, zone: Zone): string {
  return new Date(at + zone.offsetAt(at) * MINUTE).toISOString().slice(0, 16).replace('T', ' ')
}

/** "UTC+05:30". */
export function offsetLabel(at: number, zone: Zone): string {
  const minutes = zone.offsetAt(at)

  return `UTC${minutes < 0 ? '-' : '+'}${new Date(Math.abs(minutes) * MINUTE).toISOString().slice(11, 16)}`
}
