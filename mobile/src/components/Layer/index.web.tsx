import { createContext, use, useEffect, useState } from 'react'
import { Modal } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import type { LayerProps } from './layers'

const CoverContext = createContext<((isCovered: boolean) => void) | null>(null)

/** The modal traps the focus. One under another loses its role but stays in the page, so it is hidden from screen readers. */
export function Layer({ children, label, onClose }: LayerProps) {
  const coverParent = use(CoverContext)
  const [isCovered, setIsCovered] = useState(false)

  useEffect(() => {
    coverParent?.(true)

    return () => coverParent?.(false)
  }, [coverParent])

  return (
    <CoverContext value={setIsCovered}>
      <Modal aria-hidden={isCovered} aria-label={label} onRequestClose={onClose} transparent>
        {/* It covers the rail too, so it needs the whole window's insets. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </Modal>
    </CoverContext>
  )
}
