import { sizes } from '@constants/theme'
import { useImperativeHandle, useLayoutEffect, useRef, type Ref, type RefObject } from 'react'

type RowSize = Pick<HTMLElement, 'clientHeight' | 'clientWidth'>

function steadySizeOf(row: RefObject<HTMLElement | null>): RowSize {
  let height: number = sizes.target

  return {
    get clientHeight() {
      if (row.current?.clientWidth) height = row.current.clientHeight

      return height
    },
    get clientWidth() {
      return row.current?.clientWidth ?? 0
    }
  }
}

/**
 * A browser gives no size to the rows of a screen that is behind another, and FlashList would then mount every one of
 * them to fill its window. So it reads the height that a row last had.
 */
export function useRowRef(listRef: Ref<RowSize> | undefined, index: number): Ref<HTMLElement> {
  const row = useRef<HTMLElement>(null)
  useImperativeHandle(listRef, () => steadySizeOf(row), [])
  // Recycled rows stand in the page in any order, which the Tab key and screen readers would follow.
  useLayoutEffect(() => {
    row.current?.style.setProperty('reading-order', String(index))
    row.current?.parentElement?.style.setProperty('reading-flow', 'source-order')
  }, [index])

  return row
}
