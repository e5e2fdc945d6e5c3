import { useWorkspace } from '@modules/workspace/useWorkspace'
import { useEffect, useState } from 'react'

import { attachmentUri } from './ownFiles'

/** The file of a photo or document that was added on this device. Null if there is none, undefined until that is known. */
export function useOwnAttachment(id: string): string | null | undefined {
  const { name } = useWorkspace()
  const [found, setFound] = useState<{ id: string; uri: string | null }>()

  useEffect(() => {
    let isWanted = true
    void attachmentUri(name, id)
      .catch(() => null)
      .then(uri => isWanted && setFound({ id, uri }))

    return () => {
      isWanted = false
    }
  }, [id, name])

  return found?.id === id ? found.uri : undefined
}
