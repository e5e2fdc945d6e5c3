import { colors } from '@constants/theme'

/** The ground is quiet, so that the pins and the route carry all the colour. */
export const MAP_COLORS = {
  land: '#EDEFE8',
  outline: colors.hairline,
  road: colors.white,
  roadEdge: '#C3C7BC',
  track: '#A0977F',
  water: colors.selectedStrong
} as const
