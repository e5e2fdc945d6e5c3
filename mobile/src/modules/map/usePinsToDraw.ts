import { useMemo } from 'react'

import type { MapPin, Size, Viewpoint } from './types'
import { pointsInView } from './viewport'

const NONE: readonly never[] = []
/** More healthy poles than this merge into their line's path, which stands for them until the map is closer. */
const MAX_HEALTHY = 6000
/** With more pins in view, their labels would hide the map. */
const MAX_LABELS = 24
/** A screen's worth on each side is ready for a pan. */
const SCREENS = 3

export type PinsToDraw = Record<'healthy' | 'inView' | 'labelled' | 'marked', readonly MapPin[]>

function isHealthyPole(pin: MapPin): boolean {
  return pin.rating === 'ok' && !pin.isSubstation
}

/** Substations and poles with open work are always drawn. A large company's other poles are drawn around the view. */
export function usePinsToDraw(pins: readonly MapPin[], viewpoint: Viewpoint, size: Size): PinsToDraw {
  const marked = useMemo(() => pins.filter(pin => !isHealthyPole(pin)), [pins])
  const allHealthy = useMemo(() => pins.filter(isHealthyPole), [pins])
  const healthy = useMemo(() => {
    if (allHealthy.length <= MAX_HEALTHY) return allHealthy
    const around = pointsInView(allHealthy, viewpoint, { height: size.height * SCREENS, width: size.width * SCREENS })

    return around.length <= MAX_HEALTHY ? around : NONE
  }, [allHealthy, size, viewpoint])
  const inView = useMemo(() => pointsInView(pins, viewpoint, size), [pins, size, viewpoint])
  const labelled = useMemo(() => (inView.length > MAX_LABELS ? NONE : inView.filter(pin => pin.label)), [inView])

  return { healthy, inView, labelled, marked }
}
