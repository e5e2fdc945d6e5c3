import { ToneContext } from '@hooks/useTone'
import { useEffect, useId } from 'react'

import { ConfirmDialog } from './ConfirmDialog'
import { useOverlays } from './overlays'
import { ToastView } from './ToastView'

/** Draws the dialog and the toast. The root has one, and so does each sheet and photo viewer; only the topmost draws. */
export function Overlays() {
  const id = useId()
  const isTopmost = useOverlays(state => state.hosts.at(-1) === id)

  useEffect(() => {
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }))

    return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter(host => host !== id) }))
  }, [id])

  if (!isTopmost) return null

  return (
    <ToneContext value="light">
      <ToastView />
      <ConfirmDialog />
    </ToneContext>
  )
}
