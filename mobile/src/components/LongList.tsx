import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type Ref } from 'react'
import { View, type ViewProps } from 'react-native'

/** A browser reports a row's size late, and FlashList throws if the row has left the list by then. */
function Cell({ children, onLayout, ref, style }: ViewProps & { ref?: Ref<View> }) {
  const current = useRef(onLayout)
  useLayoutEffect(() => {
    current.current = onLayout

    return () => void (current.current = undefined)
  }, [onLayout])

  return (
    <View onLayout={event => current.current?.(event)} ref={ref} style={style}>
      {children}
    </View>
  )
}

/** A list that mounts only the rows in view. */
export function LongList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }) {
  return <FlashList CellRendererComponent={Cell} keyboardShouldPersistTaps="handled" {...props} />
}
