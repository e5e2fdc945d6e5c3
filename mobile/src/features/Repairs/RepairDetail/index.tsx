import { Block } from '@components/Block'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { isOnScreen } from '@device/onScreen'
import { useNow } from '@hooks/useNow'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isOverdue, isWithdrawn } from '@pli/domain/repairs/status'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusLine } from '../RepairRow/StatusLine'
import { noteJobOpened } from '../useCases/reportReceipts'
import { describeDue, describeLine, joinFacts, repairNumber } from '../utils/wording'
import { Duplicates } from './Duplicates'
import { Evidence } from './Evidence'
import { JobRows } from './JobRows'
import { Notices } from './Notices'
import { PlaceRows } from './PlaceRows'
import { Progress } from './Progress'
import { RelatedWork } from './RelatedWork'
import { Timeline } from './Timeline'

type RepairDetailProps = { onOpen: (id: string) => void; repair: Repair }

export function RepairDetail({ onOpen, repair }: RepairDetailProps) {
  const now = useNow()
  const workspace = useWorkspace()
  const line = useRecord('lines', repair.lineId)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (isFocused && isOnScreen()) noteJobOpened(workspace, repair)
  }, [isFocused, now, repair, workspace])

  return (
    <>
      <Notices now={now} onOpen={onOpen} repair={repair} />
      <Block>
        <View style={styles.facts}>
          <StatusLine now={now} repair={repair} />
          <Text color={isOverdue(repair, now) ? 'danger' : 'muted'} variant="caption">
            {joinFacts(
              repairNumber(repair),
              describeLine(repair, line),
              !isWithdrawn(repair) && describeDue(repair, now)
            )}
          </Text>
        </View>
        {!isWithdrawn(repair) && <Progress status={repair.status} />}
        <Evidence now={now} repair={repair} />
      </Block>
      <Duplicates now={now} onOpen={onOpen} repair={repair} />
      <JobRows now={now} repair={repair} />
      <Timeline now={now} repair={repair} />
      <RelatedWork onOpen={onOpen} repair={repair} />
      <PlaceRows repair={repair} />
    </>
  )
}

const styles = StyleSheet.create({
  facts: { gap: space.xs }
})
