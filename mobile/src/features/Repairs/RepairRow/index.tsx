import { Button } from '@components/Button'
import { ChoiceMark } from '@components/ChoiceMark'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import { useKeyboard } from '@hooks/useKeyboard'
import { useRecord } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AttentionButton } from '../Attention/AttentionButton'
import { rowButtonId } from '../hooks/useRowKeys'
import { useColumns } from '../RepairTable/columns'
import { openDirections } from '../utils/links'
import { nextActionOf } from '../utils/nextAction'
import { repairTitle } from '../utils/wording'
import { NextButton } from './NextButton'
import { buttonsOf, decisionsOf } from './rowActions'
import { Summary } from './Summary'

/** The least window width, at the usual text size, that has room for the buttons beside the summary. */
const BUTTONS_BESIDE_FROM = 375
const BUTTONS_WIDTH = { long: 200, none: 0, short: 100 }

export type RepairRowProps = {
  /** Undefined where rows cannot be selected. */
  isChecked?: boolean
  isOpen?: boolean
  now: number
  onAssign: (repairs: Repair[]) => void
  onCheck?: (id: string, isRange?: boolean) => void
  onOpen: (id: string) => void
  /** The repair as it was when the row was placed. It decides where the row has buttons, and so its size. */
  placed: Repair
}

export const RepairRow = memo(function RepairRow(props: RepairRowProps) {
  const { isChecked, isOpen = false, now, onAssign, onCheck, onOpen, placed } = props
  const me = useMe()
  const isWide = useIsWide()
  const hasDeskRoom = useColumns(false) !== null
  const { isCramped } = useKeyboard()
  const { fontScale, width } = useWindowDimensions()
  // On a phone the whole row is then the target, which a glove cannot miss.
  const isTicking = !isWide && isChecked !== undefined
  const repair = useRecord('repairs', placed.id) ?? placed
  const buttons = isTicking ? 'none' : buttonsOf(placed, me, now)
  const fitsBeside = { long: hasDeskRoom, none: false, short: fontScale <= 1 && width >= BUTTONS_BESIDE_FROM }
  const isBeside = fitsBeside[buttons]
  const isNarrow = isBeside && buttons === 'short'
  const [decision] = decisionsOf(repair, me, now)
  const action = decision ? 'review' : nextActionOf(repair, me)
  const next = action && (
    <NextButton action={action} isNarrow={isNarrow} onAssign={onAssign} onOpen={onOpen} repair={repair} />
  )

  return (
    <View
      aria-label={repairTitle(repair)}
      role="group"
      style={[styles.row, isBeside && styles.across, (isOpen || isChecked) && styles.marked]}
      testID="repair-row"
    >
      <View style={[styles.across, isBeside && styles.fill]}>
        {isChecked !== undefined && (
          <Touchable
            aria-checked={isChecked}
            aria-label={`Select ${repairTitle(repair)}`}
            onPress={() => onCheck?.(repair.id)}
            role="checkbox"
            style={styles.check}
          >
            <ChoiceMark isChecked={isChecked} />
          </Touchable>
        )}
        <Touchable
          id={rowButtonId(repair.id)}
          onPress={() => (isTicking ? onCheck?.(repair.id) : onOpen(repair.id))}
          style={[styles.summary, isBeside && styles.beforeButtons, isChecked !== undefined && styles.afterCheck]}
        >
          <Summary now={now} repair={repair} />
        </Touchable>
      </View>
      {buttons !== 'none' && (isBeside || !isCramped) && (
        <View style={isBeside ? [styles.beside, { width: BUTTONS_WIDTH[buttons] }] : styles.below}>
          {decision && !isNarrow ? (
            <AttentionButton fallback={next} flag={decision} key={repair.id} repair={repair} />
          ) : (
            next
          )}
          <Button
            icon={isNarrow ? undefined : 'navigation'}
            isWide={!action && !isBeside}
            label="Directions"
            onPress={() => openDirections(repair)}
            style={isNarrow && styles.narrow}
            variant="secondary"
          />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  afterCheck: { paddingLeft: 0 },
  beforeButtons: { paddingRight: space.sm },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xxs,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg
  },
  // Directions stays at the foot, so that it does not slide into the place of a Start that a hold takes away.
  beside: {
    gap: space.xxs,
    justifyContent: 'flex-end',
    marginRight: space.lg,
    paddingVertical: space.sm
  },
  check: { alignItems: 'center', justifyContent: 'center', width: sizes.target },
  fill: { flex: 1 },
  marked: { backgroundColor: colors.selected },
  narrow: { paddingHorizontal: space.xs },
  row: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline },
  summary: { flex: 1, paddingBottom: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm }
})
