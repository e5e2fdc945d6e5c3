import { sizes, space } from '@constants/theme'
import { hasMouse } from '@device/input/pointer'
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native'

import type { Sort } from '../query/filter'

/** Window widths: from where the table fits beside the pane, and where all its columns do. */
const WINDOW = { all: 1400, table: 1180 }
const MOUSE_ROW = 32

export const COLUMNS = {
  assignee: { heading: 'Assignee', size: { flex: 1 }, sort: 'assignee' },
  distance: { heading: 'Distance', size: { width: 92 }, sort: 'nearest' },
  due: { heading: 'Due', size: { width: 100 }, sort: 'due' },
  line: { heading: 'Line', size: { flex: 1.15 }, sort: 'line' },
  number: { heading: 'No.', size: { width: 64 }, sort: 'number' },
  repair: { heading: 'Repair', size: { flex: 1.7 }, sort: 'finding' },
  severity: { heading: 'Severity', size: { width: 88 }, sort: 'severity' },
  status: { heading: 'Status', size: { flex: 1.45 }, sort: 'status' }
} satisfies Record<string, { heading: string; size: ViewStyle; sort: Sort }>

export type Column = keyof typeof COLUMNS

const SETS = {
  all: ['number', 'severity', 'repair', 'line', 'status', 'assignee', 'due'],
  fewer: ['severity', 'repair', 'line', 'status', 'assignee', 'due'],
  withDistance: ['severity', 'repair', 'line', 'status', 'assignee', 'due', 'distance']
} satisfies Record<string, Column[]>

/** The table's columns, or null where the window is too narrow or the text too large for one. */
export function useColumns(hasDistance: boolean): readonly Column[] | null {
  const { fontScale, width } = useWindowDimensions()

  if (width < WINDOW.table || fontScale > 1) return null
  if (hasDistance) return SETS.withDistance

  return width >= WINDOW.all ? SETS.all : SETS.fewer
}

/** A mouse needs less of a target than a finger on a tablet does. */
const TARGET = hasMouse() ? MOUSE_ROW : sizes.target

export const cellStyles = StyleSheet.create({
  button: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: space.xs, minHeight: TARGET },
  cell: { alignItems: 'center', flexDirection: 'row', gap: space.xs, overflow: 'hidden', paddingRight: space.sm },
  check: { alignItems: 'center', justifyContent: 'center', minHeight: TARGET, width: sizes.target },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1 },
  withoutCheck: { paddingLeft: space.lg }
})
