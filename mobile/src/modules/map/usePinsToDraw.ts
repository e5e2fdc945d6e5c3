import { isSeverity } from '@pli/domain/inspections/condition'
import { useMemo } from 'react'

import type { MapPin, Size, Viewpoint } from './types'
import { pointsInView } from './viewport'

const NONE: readonly never[] = []
/** More poles with no trouble than this merge into their line's path, which stands for them until the map is closer. */
const MAX_PLAIN = 6000
/** With more pins in view, their labels would hide the map. */
const MAX_LABELS = 24
/** A screen's worth on each side is ready for a pan. */
const SCREENS = 3

export type PinsToDraw = Record<'plain' | 'inView' | 'labelled' | 'marked', readonly MapPin[]>

function isPlainPole(pin: MapPin): boolean {
  return !isSeverity(pin.rating) && !pin.isSubstation
}

/** Substations and poles with open work are always drawn. A large company's other poles are drawn around the view. */
export function usePinsToDraw(pins: readonly MapPin[], viewpoint: Viewpoint, size: Size): PinsToDraw {
  const marked = useMemo(() => pins.filter(pin => !isPlainPole(pin)), [pins])
  const allPlain = useMemo(() => pins.filter(isPlainPole), [pins])
  const plain = useMemo(() => {
    if (allPlain.length <= MAX_PLAIN) return allPlain
    const around = pointsInView(allPlain, viewpoint, { height: size.height * SCREENS, width: size.width * SCREENS })

    return around.length <= MAX_PLAIN ? around : NONE
  }, [allPlain, size, viewpoint])
  const inView = useMemo(() => pointsInView(pins, viewpoint, size), [pins, size, viewpoint])
  const labelled = useMemo(() => (inView.length > MAX_LABELS ? NONE : inView.filter(pin => pin.label)), [inView])

  return { inView, labelled, marked, plain }
}
