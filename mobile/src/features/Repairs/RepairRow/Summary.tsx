import { Icon } from '@components/Icon'
import { Text } from '@components/Text'
import { colors, sizes, space } from '@constants/theme'
import { PhotoThumbnail } from '@modules/attachments/photos/PhotoThumbnail'
import { useRecord } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isOverdue } from '@pli/domain/repairs/status'
import { StyleSheet, View } from 'react-native'

import { describeDue, describeLine, joinFacts, repairTitle } from '../utils/wording'
import { DeliveryMark } from './DeliveryMark'
import { StatusLine } from './StatusLine'

type SummaryProps = {
  /** The status line then runs above the photo too, since beside it the distance would wrap. */
  isNarrow: boolean
  now: number
  repair: Repair
}

export function Summary({ isNarrow, now, repair }: SummaryProps) {
  const me = useMe()
  const line = useRecord('lines', repair.lineId)
  const assignee = useRecord('members', repair.assigneeId)
  const who = assignee?.id === me.id ? 'You' : assignee?.name
  const [photoId] = repair.photoIds
  const status = <StatusLine now={now} repair={repair} />

  return (
    <>
      {isNarrow && status}
      <View style={styles.body}>
        {photoId ? (
          <PhotoThumbnail photoId={photoId} />
        ) : (
          <View style={styles.blank}>
            <Icon color={colors.muted} name={repair.assetType} size={sizes.iconLarge} />
          </View>
        )}
        <View style={styles.facts}>
          {!isNarrow && status}
          <Text style={!isNarrow && styles.title} variant="strong">
            {repairTitle(repair)}
          </Text>
          {repair.note !== '' && (
            <Text numberOfLines={1} variant="caption">
              {repair.note}
            </Text>
          )}
          {repair.lineName !== null && (
            <Text color="muted" numberOfLines={1} variant="caption">
              {describeLine(repair, line)}
            </Text>
          )}
          <View style={styles.last}>
            <Text color={isOverdue(repair, now) ? 'danger' : 'muted'} style={styles.due} variant="caption">
              {joinFacts(repair.assigneeId === null ? 'Unassigned' : who, describeDue(repair, now))}
            </Text>
            <DeliveryMark repair={repair} />
          </View>
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    height: sizes.thumbnail,
    justifyContent: 'center',
    width: sizes.thumbnail
  },
  body: { flexDirection: 'row', gap: space.md },
  due: { flex: 1, minWidth: '50%' },
  facts: { flex: 1 },
  last: { alignItems: 'flex-end', columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  title: { marginTop: space.xs }
})
