import { Block } from '@components/Block'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { useRecord } from '@modules/workspace/useRecords'
import type { Repair } from '@pli/domain/repairs/records'
import { isOverdue } from '@pli/domain/repairs/status'
import { StyleSheet, View } from 'react-native'

import { StatusLine } from '../RepairRow/StatusLine'
import { describeDue, describeLine, joinFacts, repairNumber } from '../utils/wording'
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
  const line = useRecord('lines', repair.lineId)

  return (
    <>
      <Notices repair={repair} />
      <Block>
        <View style={styles.facts}>
          <StatusLine now={now} repair={repair} />
          <Text color={isOverdue(repair, now) ? 'danger' : 'muted'} variant="caption">
            {joinFacts(repairNumber(repair), describeLine(repair, line), describeDue(repair, now))}
          </Text>
        </View>
        <Progress status={repair.status} />
        <Evidence now={now} repair={repair} />
      </Block>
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
