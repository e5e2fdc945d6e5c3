import { showToast } from '@components/Overlays/overlays'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { router, type Href } from 'expo-router'
import { useEffect } from 'react'

import { recoverCapture } from './capturedPhotos'

/** After a kill behind the camera or while its photo was being kept, goes back to the form, with that photo. */
export function PhotoRecovery() {
  const workspace = useWorkspace()

  useEffect(() => {
    const sayLost = () => showToast('The last photo could not be recovered. Take it again.', 'danger')
    recoverCapture(workspace).then(recovered => {
      if (recovered) router.push(recovered.route as Href)
      if (recovered?.lostCount) sayLost()
    }, sayLost)
  }, [workspace])

  return null
}
