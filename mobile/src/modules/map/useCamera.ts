import type { Point } from '@pli/domain/location/geo'
import { useState } from 'react'

import type { MapContent, Size, SurfaceProps, Viewpoint } from './types'
import { CLOSE_ZOOM, MAX_ZOOM, MIN_ZOOM, viewpointOver, viewpointRevealing, WHOLE_WORLD } from './viewport'

const GLIDE_MS = 300

type Framing = { fit?: readonly Point[]; fitKey?: unknown }

function pointsOf({ paths = [], picked, pins = [], position, route }: MapContent): Point[] {
  const drawn = [pins, ...paths, route?.road ?? [], ...(route?.direct ?? []), picked ? [picked] : []].flat()

  return drawn.length === 0 && position ? [position] : drawn
}

/** What there is to look at. A picked point is left out, or the first tap would move the map under the finger. */
function whatIsShown({ fit, paths, pins, position, route }: Framing & MapContent): string {
  if (fit?.length || pins?.length || paths?.some(path => path.length > 0) || route) return 'content'

  return position ? 'position' : 'nothing'
}

/** Where the map looks. It frames its content until it is moved, and again whenever `fitKey` changes. */
export function useCamera(content: Framing & MapContent, size: Size) {
  const { fit, fitKey } = content
  const overview = () => viewpointOver(fit?.length ? fit : pointsOf(content), size) ?? WHOLE_WORLD
  const [target, setTarget] = useState<SurfaceProps['target']>(() => ({ ...overview(), durationMs: 0 }))
  const [viewpoint, setViewpoint] = useState<Viewpoint>(target)
  const layoutKey = `${whatIsShown(content)} ${size.width} ${size.height}`
  const [framed, setFramed] = useState({ fitKey, layoutKey, viewpoint })

  function goTo(next: Viewpoint, durationMs = GLIDE_MS): void {
    setTarget({ ...next, durationMs })
    setViewpoint(next)
  }

  const hasNewFitKey = !Object.is(fitKey, framed.fitKey)
  if (hasNewFitKey || layoutKey !== framed.layoutKey) {
    // A new size, or the first content, does not take the map from where the user has moved it.
    const next = hasNewFitKey || isAt(viewpoint, framed.viewpoint) ? overview() : undefined
    setFramed({ fitKey, layoutKey, viewpoint: next ?? framed.viewpoint })
    if (next) goTo(next, 0)
  }

  return {
    centreOn: (centre: Point) => goTo({ centre, zoom: Math.max(viewpoint.zoom, CLOSE_ZOOM) }),
    frame: (points: readonly Point[]) => goTo(viewpointOver(points, size) ?? viewpoint),
    reveal: (point: Point) => {
      const panned = viewpointRevealing(point, viewpoint, size)
      // The viewpoint follows when the glide ends, so that a sheet does not wait for a pass over every pin.
      if (panned) setTarget({ ...panned, durationMs: GLIDE_MS })
    },
    setViewpoint,
    target,
    viewpoint,
    zoomBy: (step: number) =>
      goTo({ centre: viewpoint.centre, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, viewpoint.zoom + step)) })
  }
}

/** The renderer reports a viewpoint back with rounding, and holds the world to at least the map's own height. */
function isAt(seen: Viewpoint, sent: Viewpoint): boolean {
  if (sent.zoom < 2) return seen.zoom < 2

  const drift = Math.abs(seen.centre.lat - sent.centre.lat) + Math.abs(seen.centre.lon - sent.centre.lon)

  return drift < 1e-5 && Math.abs(seen.zoom - sent.zoom) < 0.01
}
