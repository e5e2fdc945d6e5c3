import { useId, useLayoutEffect } from 'react'
import { Keyboard } from 'react-native'

import { useLayers, type LayerProps } from './layers'

/**
 * Draws its children over the whole app, in `LayerHost`. It is no native Modal, since iOS freezes when one is presented
 * inside another, or when a second one, a picker or a share sheet is presented while one closes.
 */
export function Layer(props: LayerProps) {
  const id = useId()

  useLayoutEffect(() => {
    // Otherwise typing would go on into the field that is now covered.
    Keyboard.dismiss()

    return () => useLayers.setState(({ layers }) => ({ layers: new Map([...layers].filter(([key]) => key !== id)) }))
  }, [id])
  useLayoutEffect(() => useLayers.setState(({ layers }) => ({ layers: new Map(layers).set(id, props) })), [id, props])

  return null
}
