import { useEffect, useRef, type ReactNode } from 'react'
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native'

import { useLayers, type LayerProps } from './layers'

function OpenLayer({ children, isTopmost, label, onClose }: LayerProps & { isTopmost: boolean }) {
  const view = useRef<View>(null)

  useEffect(() => {
    if (isTopmost && view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus')
  }, [isTopmost])

  useEffect(() => {
    if (!isTopmost) return undefined
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()

      return true
    })

    return () => listener.remove()
  }, [isTopmost, onClose])

  return (
    <View
      accessibilityViewIsModal={isTopmost}
      aria-hidden={!isTopmost}
      aria-label={label}
      collapsable={false}
      onAccessibilityEscape={onClose}
      ref={view}
      role="dialog"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  )
}

type LayerHostProps = { children: ReactNode }

/** Draws the open layers over the app. Only the topmost answers the back key and screen readers. */
export function LayerHost({ children }: LayerHostProps) {
  const layers = [...useLayers(state => state.layers)]

  return (
    <View style={styles.fill}>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <OpenLayer {...layer} isTopmost={index === layers.length - 1} key={id} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
