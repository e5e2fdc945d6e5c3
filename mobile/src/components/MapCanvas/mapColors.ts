import { colors } from '@constants/theme'

/** The ground is quiet, so that the pins and the route carry all the colour. */
export const MAP_COLORS = {
  land: '#F0F1EC',
  outline: colors.hairline,
  road: colors.white,
  roadEdge: '#D9DBD3',
  track: '#A39A85',
  water: colors.selectedStrong
} as const
