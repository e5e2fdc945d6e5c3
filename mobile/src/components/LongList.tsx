import { useRowRef } from '@device/input/rowRef'
import { useKeyboard } from '@hooks/useKeyboard'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useRef, type Ref } from 'react'
import { View, type ViewProps } from 'react-native'

import { ScrollArea } from './ScrollArea'

/** The phones' default. A browser's is twice that, and each row out of sight slows a change of filter. */
const DRAW_DISTANCE = 250

/** Otherwise a search or a sort would scroll after the row that was on top. */
const NO_ANCHOR = { disabled: true }

/** A browser reports a row's size late, and FlashList throws if the row has left the list by then. */
function Cell({ children, index, onLayout, ref, style }: ViewProps & { index: number; ref?: Ref<View> }) {
  const rowRef = useRowRef(ref, index)
  const current = useRef(onLayout)
  useLayoutEffect(() => {
    current.current = onLayout

    return () => void (current.current = undefined)
  }, [onLayout])

  return (
    <View onLayout={event => current.current?.(event)} ref={rowRef} style={style}>
      {children}
    </View>
  )
}

/** A list that mounts only the rows in view. */
export function LongList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }) {
  const { isUp } = useKeyboard()

  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={DRAW_DISTANCE}
      // In a browser, any scroll would take the focus from the search field.
      keyboardDismissMode={isUp ? 'on-drag' : 'none'}
      maintainVisibleContentPosition={NO_ANCHOR}
      renderScrollComponent={ScrollArea}
      {...props}
    />
  )
}
