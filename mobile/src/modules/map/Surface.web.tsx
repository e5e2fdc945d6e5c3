import { EmptyState } from '@components/EmptyState'
import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { SurfaceProps } from './types'
import type { WebMap } from './webMap'

/** Starting WebGL blocks the page, so the screen around the map is shown first. */
function nextPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)))
}

export function Surface({ drawings, isInPage, onMoved, onPress, target, tiles }: SurfaceProps) {
  const container = useRef<HTMLDivElement>(null)
  const [map, setMap] = useState<WebMap | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const currentTarget = useEffectEvent(() => target)
  const moved = useEffectEvent(onMoved)
  const pressed = useEffectEvent(onPress)

  useEffect(() => {
    let opened: WebMap | undefined
    let isGone = false
    Promise.all([import('./webMap'), nextPaint()])
      .then(([{ openWebMap }]) => {
        if (isGone) return
        opened = openWebMap(container.current!, currentTarget(), {
          isInPage,
          onMoved: viewpoint => moved(viewpoint),
          onPress: point => pressed(point),
          onReady: () => setMap(opened!)
        })
      })
      .catch(() => setHasFailed(true))

    return () => {
      isGone = true
      opened?.close()
    }
  }, [isInPage])

  useEffect(() => map?.goTo(target), [map, target])
  useEffect(() => drawings.forEach(drawing => map?.draw(drawing)), [drawings, map])
  useEffect(() => map?.showTiles(tiles), [map, tiles])

  if (hasFailed) {
    return (
      <EmptyState message="It needs WebGL. Reload the page, or try another browser." title="The map cannot be drawn" />
    )
  }

  return <div data-testid="map-surface" ref={container} style={SURFACE_STYLE} />
}

const SURFACE_STYLE = { inset: 0, overflow: 'hidden', position: 'absolute', zIndex: 0 } as const
