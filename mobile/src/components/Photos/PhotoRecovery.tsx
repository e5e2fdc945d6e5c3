import { recoverCapture } from '@database/capturedPhotos'
import { useWorkspace } from '@hooks/useWorkspace'
import { showToast } from '@stores/overlays'
import { router, type Href } from 'expo-router'
import { useEffect } from 'react'

/** After Android killed the app behind the camera, goes back to the form, with the photo that was taken. */
export function PhotoRecovery() {
  const { local } = useWorkspace()

  useEffect(() => {
    recoverCapture(local).then(
      route => route && router.push(route as Href),
      () => showToast('The last photo could not be recovered. Take it again.', 'danger')
    )
  }, [local])

  return null
}
