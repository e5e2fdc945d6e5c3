import { showToast } from '@components/Overlays/overlays'
import { Tile } from '@components/Tile'
import { useAction } from '@hooks/useAction'
import { useIsInFront } from '@hooks/useIsInFront'
import { describeLocationNeed } from '@modules/location/describeLocationNeed'
import { askForPosition, refreshAccess } from '@modules/location/position'
import { takeFreshFix } from '@modules/location/receiver'
import type { Point } from '@pli/domain/location/geo'
import { useEffect, useRef } from 'react'

type LocateTileProps = { onFound: (position: Point) => void; position: Point | null }

export function LocateTile({ onFound, position }: LocateTileProps) {
  const isInFront = useIsInFront()
  const mayMove = useRef(isInFront)
  useEffect(() => void (mayMove.current = isInFront), [isInFront])

  const { isBusy, run } = useAction(async () => {
    if (position) return onFound(position)
    if (!(await askForPosition()))
      return showToast(describeLocationNeed(await refreshAccess(), 'to see where you are'), 'danger')
    const fix = await takeFreshFix()
    // A map that moved now would fetch the tiles around the user unseen.
    if (!mayMove.current) return undefined

    return fix ? onFound(fix) : showToast('No position yet. Try again under open sky.', 'danger')
  })

  return <Tile icon={position ? 'locate' : 'locateOff'} isActive={isBusy} label="Show my position" onPress={run} />
}
