import { ChoiceMark } from '@components/ChoiceMark'
import { Tag } from '@components/Tag'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import { isShiftClick } from '@device/input/pointer'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { Distance } from '@modules/location/Distance'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { repairNumber } from '@pli/domain/repairs/reports/facts'
import { isOverdue, isToAssign, isUnassignedTooLong, isWithdrawn } from '@pli/domain/repairs/status'
import { formatDay, formatDuration } from '@utils/formatTime'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'

import { rowButtonId } from '../hooks/useRowKeys'
import { placeOf } from '../query/places'
import { isUnconfirmed } from '../query/steadyRows'
import type { RepairRowProps } from '../RepairRow'
import { FLAG_LOOKS, statusOf } from '../RepairRow/rowWords'
import { useRowFacts } from '../RepairRow/useRowFacts'
import { joinFacts, repairTitle } from '../utils/wording'
import { cellStyles, COLUMNS, type Column } from './columns'

function words(text: string | null | undefined, color: 'danger' | 'muted' | 'text' = 'muted'): ReactNode {
  return (
    <Text color={color} numberOfLines={1} style={cellStyles.text} variant="caption">
      {text}
    </Text>
  )
}

function dueCell(repair: Repair, now: number): ReactNode {
  if (isWithdrawn(repair)) return null
  if (isOverdue(repair, now)) return words(`${formatDuration(now - repair.dueAt)} late`, 'danger')

  return words(formatDay(repair.dueAt, now))
}

type TableRowProps = RepairRowProps & { columns: readonly Column[] }

/** A click anywhere on the row opens it, and with Shift ticks every row from the last ticked one. */
export const TableRow = memo(function TableRow(props: TableRowProps) {
  const { columns, isChecked, isOpen, now, onAssign, onCheck, onOpen, placed } = props
  const { records } = useWorkspace()
  const repair = useRecord('repairs', placed.id) ?? placed
  const { dispatch, flag, line, who } = useRowFacts(repair, now)
  const title = repairTitle(repair)

  function press(event: GestureResponderEvent): void {
    if (isChecked !== undefined && isShiftClick(event)) onCheck?.(repair.id, true)
    else onOpen(repair.id)
  }

  function statusCell(): ReactNode {
    const badge = isUnassignedTooLong(repair, now) && `Open ${formatDuration(now - repair.openedAt)}`
    const progress = isUnconfirmed(repair) ? 'not sent' : dispatch
    const { label } = statusOf(repair)

    return (
      <>
        {badge && <Tag fill={colors.critical} label={badge} text={colors.white} />}
        {flag && (
          <Text numberOfLines={1} style={[styles.flag, FLAG_LOOKS[flag.kind]]} variant="caption">
            {flag.label}
          </Text>
        )}
        {flag?.label === label && words(progress)}
        {!flag &&
          !badge &&
          words(dispatch?.replace(/^./, first => first.toUpperCase()) ?? joinFacts(label, progress), 'text')}
      </>
    )
  }

  const cells: Record<Column, () => ReactNode> = {
    assignee: () => words(who, 'text'),
    distance: () => <Distance numberOfLines={1} to={from => placeOf(records, repair, from)} variant="caption" />,
    due: () => dueCell(repair, now),
    line: () => words(repair.lineName ?? line),
    number: () => words(repairNumber(repair)),
    repair: () => (
      <Text numberOfLines={1} style={cellStyles.text} variant="captionStrong">
        {title}
      </Text>
    ),
    severity: () => <SeverityTag rating={repair.severity} />,
    status: statusCell
  }

  function buttonOf(column: Column): ReactNode {
    if (column === 'repair') {
      return (
        <Touchable id={rowButtonId(repair.id)} onPress={press} style={cellStyles.button}>
          {cells.repair()}
        </Touchable>
      )
    }
    if (column !== 'assignee' || !isToAssign(repair)) return null

    return (
      <Touchable onPress={() => onAssign([repair])} style={cellStyles.button}>
        <Text color="accent" variant="captionStrong">
          Assign
        </Text>
      </Touchable>
    )
  }

  return (
    <Touchable
      accessible={false}
      aria-label={title}
      onPress={press}
      role="row"
      style={[
        cellStyles.row,
        styles.row,
        isChecked === undefined && cellStyles.withoutCheck,
        isChecked && styles.checked,
        isOpen && styles.open
      ]}
      tabIndex={-1}
      testID="repair-row"
    >
      {isChecked !== undefined && (
        <View role="cell">
          <Touchable
            aria-checked={isChecked}
            aria-label={`Select ${title}`}
            onPress={event => onCheck?.(repair.id, isShiftClick(event))}
            role="checkbox"
            style={cellStyles.check}
          >
            <ChoiceMark isChecked={isChecked} />
          </Touchable>
        </View>
      )}
      {columns.map(column => (
        <View key={column} role="cell" style={[cellStyles.cell, COLUMNS[column].size]}>
          {buttonOf(column) ?? cells[column]()}
        </View>
      ))}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  checked: { backgroundColor: colors.selected },
  flag: { flexShrink: 0, maxWidth: '100%', paddingHorizontal: space.xs },
  open: { backgroundColor: colors.selectedStrong },
  // A shift-click would otherwise select the text between two rows.
  row: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline, userSelect: 'none' }
})
