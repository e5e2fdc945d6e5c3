import {
  findAlerts,
  heedRoughFix,
  NO_ALERTS,
  REMEMBERED_MS,
  type Alert,
  type AlertState,
  type Place,
  type PlaceKind
} from './alerts'
import { filterFixes, type Filter } from './filter'
import { ageOf, isPrecise } from './fixes'
import type { Fix } from './geo'
import { followMotion, isDriving, startMotion, type Motion } from './motion'
import { KEPT_MS } from './retention'
import { isBreakInTrail } from './trail'

/** What the phone works out from the fixes that the filter believes, besides the pings. */
export type Journey = {
  alerts: AlertState
  /** The times of the fixes that came after a stretch with none. */
  breaks: number[]
  motion: Motion | null
  /** Where the last drive ended, or the spot that the user has marked since. */
  truck: (Fix & { isMarked: boolean }) | null
}

export const NO_JOURNEY: Journey = { alerts: NO_ALERTS, breaks: [], motion: null, truck: null }

type Progress<P extends Place> = { alerts: Alert<P>[]; filter: Filter; journey: Journey }

/** Takes a batch of raw fixes through the filter and the alerts. `now` is the device's clock. */
export function travel<P extends Place>(
  before: { filter: Filter; journey: Journey },
  fixes: readonly Fix[],
  places: Readonly<Record<PlaceKind, readonly P[]>>,
  now: number
): Progress<P> {
  let { filter, journey } = before
  const alerts: Alert<P>[] = []
  for (const fix of [...fixes].sort((one, other) => one.at - other.at)) {
    filter = filterFixes(filter, [fix], now)
    if (filter.track?.last !== fix) continue
    if (!isPrecise(fix)) {
      journey = { ...journey, alerts: heedRoughFix(journey.alerts, fix) }
      continue
    }

    // A believed fix is older than the last only when the clock was set back, and then no duration holds.
    const known = journey.motion && journey.motion.heardAt < fix.at ? journey.motion : null
    const motion = known ? followMotion(known, fix) : startMotion(fix)
    const found = findAlerts(known ? journey.alerts : { ...journey.alerts, spot: null }, places, fix, motion)
    const isBreak = known && isBreakInTrail({ ...known.anchor, at: known.heardAt }, fix)
    alerts.push(...found.alerts)
    journey = {
      alerts: found.state,
      breaks: isBreak ? [...journey.breaks, fix.at] : journey.breaks,
      motion,
      truck: motion.anchor === fix && isDriving(motion) ? { ...fix, isMarked: false } : journey.truck
    }
  }

  return { alerts, filter, journey }
}

/** Drops all that tells where the user was a day ago. Gives the same journey if there is nothing to drop. */
export function forgetOldJourney(journey: Journey, now: number): Journey {
  const { alerts, breaks, motion, truck } = journey
  const isOld = (at: number | undefined, keptMs = KEPT_MS) => at !== undefined && ageOf({ at }, now) >= keptMs
  const times = [breaks[0], motion?.anchor.at, truck?.at, alerts.spot?.at]
  if (!times.some(at => isOld(at)) && !Object.values(alerts.announced).some(at => isOld(at, REMEMBERED_MS))) {
    return journey
  }
  const announced = Object.fromEntries(Object.entries(alerts.announced).filter(([, at]) => !isOld(at, REMEMBERED_MS)))

  return {
    alerts: { ...(isOld(alerts.spot?.at) ? NO_ALERTS : alerts), announced },
    breaks: breaks.filter(at => !isOld(at)),
    motion: isOld(motion?.anchor.at) ? null : motion,
    truck: isOld(truck?.at) ? null : truck
  }
}
