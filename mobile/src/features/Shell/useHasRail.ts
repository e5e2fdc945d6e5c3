import { useIsWide } from '@hooks/useIsWide'
import { useWindowDimensions } from 'react-native'

/** A phone on its side has no height to spare for a bar. An upright one is narrower, also above a keyboard. */
const ON_ITS_SIDE = { maxHeight: 480, minWidth: 560 }

export function useHasRail(): boolean {
  const { height, width } = useWindowDimensions()

  return useIsWide() || (height <= ON_ITS_SIDE.maxHeight && width >= ON_ITS_SIDE.minWidth)
}
