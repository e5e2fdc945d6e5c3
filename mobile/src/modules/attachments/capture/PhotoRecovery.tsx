import { showToast } from '@components/Overlays/overlays'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { router, type Href } from 'expo-router'
import { useEffect } from 'react'

import { recoverCaptures } from './capturedPhotos'

/** After a kill behind the camera or while its photo was being kept, goes back to the form, with that photo. */
export function PhotoRecovery() {
  const workspace = useWorkspace()

  useEffect(() => {
    const sayLost = () => showToast('The app was closed before a photo could be added. Add it again.', 'danger')
    recoverCaptures(workspace).then(recovered => {
      if (recovered[0]) router.push(recovered[0].route as Href)
      if (recovered.some(each => each.hasLostPhoto)) sayLost()
    }, sayLost)
  }, [workspace])

  return null
}
