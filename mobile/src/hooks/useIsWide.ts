import { sizes } from '@constants/theme'
import { useWindowDimensions } from 'react-native'

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide
}
