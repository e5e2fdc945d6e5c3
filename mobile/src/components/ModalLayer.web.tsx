import { createContext, use, useEffect, useState } from 'react'
import { Modal, type ModalProps } from 'react-native'

const CoverContext = createContext<((isCovered: boolean) => void) | null>(null)

/** A modal under another loses its role here but stays in the page, so it is hidden from screen readers. */
export function ModalLayer(props: ModalProps) {
  const coverParent = use(CoverContext)
  const [isCovered, setIsCovered] = useState(false)

  useEffect(() => {
    coverParent?.(true)

    return () => coverParent?.(false)
  }, [coverParent])

  return (
    <CoverContext value={setIsCovered}>
      <Modal aria-hidden={isCovered} {...props} />
    </CoverContext>
  )
}
