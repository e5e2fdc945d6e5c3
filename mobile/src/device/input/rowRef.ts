import type { Ref } from 'react'
import type { View } from 'react-native'

/** The ref through which a long list measures a row. On a phone, a row behind another screen keeps its size. */
export function useRowRef(listRef: Ref<View> | undefined, _index: number): Ref<View> | undefined {
  return listRef
}
