import { space } from '@constants/theme'
import { FocusContext, useKeyboard, type FocusedField } from '@hooks/useKeyboard'
import { useImperativeHandle, useRef, type Ref } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

/**
 * A ScrollView that keeps the focused field in view, and whose first tap reaches a button while the keyboard is up.
 * The keyboard library's own expects to lie under the keyboard, and this one ends above it and above a footer.
 */
export function ScrollArea({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null)
  const focused = useRef<FocusedField>(null)
  const shown = useRef({ height: 0, top: 0 })
  const { isUp } = useKeyboard()
  useImperativeHandle(ref, () => scroller.current!)

  function reveal(): void {
    const frame = isUp && scroller.current?.getNativeScrollRef()
    if (!frame || !focused.current) return
    const { roomBelow, view } = focused.current
    view?.measureLayout(frame, (_x, top, _width, height) => {
      const lowest = top + height - shown.current.height
      // The top of the field comes before the room below it, but a long note is typed at its foot.
      const highest = Math.max(top - space.xs, lowest)
      const y = Math.min(Math.max(shown.current.top, lowest + roomBelow), highest)
      if (y !== shown.current.top) scroller.current?.scrollTo({ y })
    })
  }

  function follow(field: FocusedField | null): void {
    focused.current = field
    reveal()
  }

  return (
    <FocusContext value={follow}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        {...props}
        onLayout={event => {
          props.onLayout?.(event)
          shown.current.height = event.nativeEvent.layout.height
          reveal()
        }}
        onScroll={event => {
          props.onScroll?.(event)
          shown.current.top = event.nativeEvent.contentOffset.y
        }}
        ref={scroller}
      />
    </FocusContext>
  )
}
