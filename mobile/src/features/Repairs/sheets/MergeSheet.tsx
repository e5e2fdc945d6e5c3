import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Sheet } from '@components/Sheet'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { useNameOf } from '@modules/members/useNameOf'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { REPAIR_STATUSES, STATUS_LABELS, type Repair } from '@pli/domain/repairs/records'
import { formatDay } from '@utils/formatTime'
import { StyleSheet, View } from 'react-native'

import { joinFacts, repairNumber, repairTitle } from '../utils/wording'
import { confirmWithdrawal } from './startedWork'
import { useRepairAction, type RepairSheetProps } from './useRepairAction'

const PHOTO_SIZE = 128

/** The one that is further along, or else the one that was found first. */
function byClaimToStand(a: Repair, b: Repair): number {
  return REPAIR_STATUSES.indexOf(b.status) - REPAIR_STATUSES.indexOf(a.status) || a.createdAt - b.createdAt
}

/** Takes two repairs and shows them side by side. Keeping one withdraws the other as its duplicate. */
export function MergeSheet(props: RepairSheetProps) {
  const { records } = useWorkspace()
  const [nameOf, now] = [useNameOf(), useNow()]
  const { act, finish, repairs } = useRepairAction(props)
  const pair = [...repairs].sort(byClaimToStand)
  const labelOf = (repair: Repair) => repairNumber(repair) ?? (repair === pair[0] ? 'the first' : 'the second')

  const { run: keep } = useAction(async (standing: Repair) => {
    const duplicate = pair.find(repair => repair !== standing)!
    if (!(await confirmWithdrawal(records, [duplicate]))) return
    const input = { duplicateOfId: standing.id, note: '', reason: 'duplicate' as const, repairIds: [duplicate.id] }
    finish((await act('withdrawRepairs', [duplicate], () => input)) && `Merged into ${labelOf(standing)}.`)
  })

  const footer = (
    <View style={styles.pair}>
      {pair.map((repair, index) => (
        <Button
          key={repair.id}
          label={`Keep ${labelOf(repair)}`}
          onPress={() => keep(repair)}
          style={styles.half}
          variant={index === 0 ? 'primary' : 'secondary'}
        />
      ))}
    </View>
  )

  return (
    <Sheet footer={footer} onClose={props.onClose} subtitle={repairTitle(pair[0]!)} title="The same defect?">
      <Block>
        <View style={styles.pair}>
          {pair.map(repair => (
            <View key={repair.id} style={styles.half}>
              <Text variant="strong">{joinFacts(repairNumber(repair), STATUS_LABELS[repair.status])}</Text>
              <SeverityTag rating={repair.severity} />
              <Text color="muted" variant="caption">
                {`Found ${formatDay(repair.createdAt, now)} by ${nameOf(repair.reporterId)}`}
              </Text>
              <PhotoStrip label={`Found, ${labelOf(repair)}`} photoIds={repair.photoIds} size={PHOTO_SIZE} />
              {!!repair.note && <Text selectable>{repair.note}</Text>}
            </View>
          ))}
        </View>
        <Text color="muted" variant="caption">
          The one that you keep takes the worse severity, the earlier due date and any hold, and shows the photos of
          both.
        </Text>
      </Block>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  half: { flex: 1, gap: space.xs },
  pair: { flexDirection: 'row', gap: space.md }
})
