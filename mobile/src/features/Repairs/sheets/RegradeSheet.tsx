import { SwitchRow } from '@components/SwitchRow'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { DEFAULT_DUE_DAYS } from '@pli/domain/repairs/openRepair'
import { isUnfinished } from '@pli/domain/repairs/status'
import { DAY } from '@pli/domain/time'
import { formatDay } from '@utils/formatTime'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ReasonSheet } from './ReasonSheet'
import { subjectOf, useRepairAction, type RepairSheetProps } from './useRepairAction'

/** Takes one repair. A repair that turns critical has the days for one from now; a major one, from when it was found. */
export function RegradeSheet(props: RepairSheetProps) {
  const { act, finish, repairs } = useRepairAction(props)
  const repair = repairs[0]!
  const now = useNow()
  const days = useRecord('companies', useWorkspace().owner.companyId) ?? DEFAULT_DUE_DAYS
  const severity = repair.severity === 'major' ? 'critical' : 'major'
  const dueAt = severity === 'critical' ? now + days.criticalDays * DAY : repair.createdAt + days.majorDays * DAY
  const differs = severity === 'critical' ? dueAt < repair.dueAt : dueAt > Math.max(repair.dueAt, now)
  const canMove = differs && isUnfinished(repair)
  const [moves, setMoves] = useState(true)

  async function regrade(reason: string): Promise<void> {
    const input = { dueAt: canMove && moves ? dueAt : null, reason, repairId: repair.id, severity } as const
    finish((await act('regradeRepair', repairs, () => input)) && `${subjectOf(repairs)} is now ${severity}.`)
  }

  return (
    <ReasonSheet
      action={`Regrade to ${severity}`}
      label="Why it changes"
      onClose={props.onClose}
      onSave={regrade}
      subtitle={subjectOf(repairs)}
      title="Regrade"
    >
      <Text color="muted">The first severity and due date stay on record.</Text>
      {canMove && (
        <View style={styles.row}>
          <SwitchRow
            isOn={moves}
            onChange={setMoves}
            subtitle={`It is now due ${formatDay(repair.dueAt, now)}`}
            title={`Make it due ${formatDay(dueAt, now)}`}
          />
        </View>
      )}
    </ReasonSheet>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.lg }
})
