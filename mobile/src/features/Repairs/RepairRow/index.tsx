import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { ChoiceMark } from '@components/ChoiceMark'
import { Notice } from '@components/Notice'
import { Touchable } from '@components/Touchable'
import { colors, sizes, space } from '@constants/theme'
import { useIsWide } from '@hooks/useIsWide'
import { useRecord } from '@modules/workspace/useRecords'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isUnfinished } from '@pli/domain/repairs/status'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { openDirections } from '../utils/links'
import { nextActionOf } from '../utils/nextAction'
import { flagOf, repairTitle } from '../utils/wording'
import { NextButton } from './NextButton'
import { Summary } from './Summary'

/** Fills the band of a held row whose flag has been lifted. */
const LIFTED = { icon: 'info', kind: 'info', message: 'Changed just now' } as const

/** The window widths under which a row is narrow: by itself, and beside a pane. */
const NARROW = { desk: 1240, phone: 375 }

type RepairRowProps = {
  /** Undefined where rows cannot be selected. */
  isChecked?: boolean
  isOpen?: boolean
  now: number
  onAssign: (repairs: Repair[]) => void
  onCheck?: (id: string) => void
  onOpen: (id: string) => void
  /** The repair as it was when the row was placed. It decides which parts the row has, and so its height. */
  placed: Repair
}

export const RepairRow = memo(function RepairRow(props: RepairRowProps) {
  const { isChecked, isOpen = false, now, onAssign, onCheck, onOpen, placed } = props
  const me = useMe()
  const isWide = useIsWide()
  const isDesk = useCan('coordinateRepairs') && isWide
  const isNarrow = useWindowDimensions().width < (isWide ? NARROW.desk : NARROW.phone)
  // On a phone the whole row is then the target, which a glove cannot miss.
  const isTicking = !isWide && isChecked !== undefined
  const repair = useRecord('repairs', placed.id) ?? placed
  const action = nextActionOf(repair, me)
  const hasButtons = !isDesk && !isTicking && nextActionOf(placed, me) !== null
  const flag = flagOf(placed) && (flagOf(repair) ?? LIFTED)
  const next = { onAssign, onOpen, repair }

  return (
    <View
      aria-label={repairTitle(repair)}
      role="group"
      style={[styles.row, (isOpen || isChecked) && styles.marked]}
      testID="repair-row"
    >
      <View style={styles.top}>
        {isChecked !== undefined && (
          <Touchable
            aria-checked={isChecked}
            aria-label={`Select ${repairTitle(repair)}`}
            disabled={!isUnfinished(repair)}
            onPress={() => onCheck?.(repair.id)}
            role="checkbox"
            style={styles.check}
          >
            <ChoiceMark isChecked={isChecked} />
          </Touchable>
        )}
        <Touchable
          disabled={isTicking && !isUnfinished(repair)}
          onPress={() => (isTicking ? onCheck?.(repair.id) : onOpen(repair.id))}
          style={[styles.summary, isChecked !== undefined && styles.afterCheck]}
        >
          <Summary isNarrow={isNarrow || isTicking} now={now} repair={repair} />
        </Touchable>
        {isDesk && !isNarrow && nextActionOf(placed, me) === 'assign' && (
          <View style={styles.side}>
            <NextButton {...next} action={action ?? (isUnfinished(repair) ? 'assign' : 'review')} isQuiet />
          </View>
        )}
      </View>
      {flag && (
        <View style={styles.part}>
          <Notice {...flag} />
        </View>
      )}
      {hasButtons && (
        <View style={styles.part}>
          <ButtonRow>
            {action && <NextButton {...next} action={action} />}
            <Button
              icon="navigation"
              isWide={!action}
              label="Directions"
              onPress={() => openDirections(repair)}
              variant="secondary"
            />
          </ButtonRow>
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  afterCheck: { paddingLeft: 0 },
  check: { alignItems: 'center', paddingTop: space.xxl, width: sizes.target },
  marked: { backgroundColor: colors.selected },
  part: { paddingBottom: space.md, paddingHorizontal: space.lg },
  row: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline },
  side: { justifyContent: 'center', paddingRight: space.lg },
  summary: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { flexDirection: 'row' }
})
