import { ListRow } from '@components/ListRow'
import { Text } from '@components/Text'
import { space } from '@constants/theme'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { RepairLink } from '@modules/evidence/EvidenceLinks'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Finding } from '@pli/domain/inspections/records'
import { StyleSheet, View } from 'react-native'

type FindingRowProps = { finding: Finding }

export function FindingRow({ finding }: FindingRowProps) {
  const { id, item, note, photoIds, rating } = finding

  return (
    <>
      <ListRow
        isStrong={rating !== 'ok'}
        title={ITEM_LABELS[item]}
        trailing={
          <View style={styles.tag}>
            <SeverityTag rating={rating} />
          </View>
        }
      >
        {(note !== '' || photoIds.length > 0) && (
          <View style={styles.detail}>
            {note !== '' && <Text selectable>{note}</Text>}
            <PhotoStrip label={ITEM_LABELS[item]} photoIds={photoIds} />
          </View>
        )}
      </ListRow>
      <RepairLink sourceId={id} />
    </>
  )
}

const styles = StyleSheet.create({
  detail: { gap: space.sm },
  tag: { alignSelf: 'flex-start' }
})
