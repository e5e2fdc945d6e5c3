import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { Tile } from '@components/Tile'
import { colors, sizes, space } from '@constants/theme'
import { recoveredKey } from '@modules/attachments/capture/capturedPhotos'
import { PhotoField } from '@modules/attachments/capture/PhotoField'
import type { FindingEntry } from '@modules/evidence/drafts'
import { RatingPicker } from '@modules/evidence/RatingPicker'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { LIMITS } from '@pli/domain/api/limits'
import { ITEM_LABELS, type ChecklistItem } from '@pli/domain/inspections/checklists'
import { needsRepair, RATINGS } from '@pli/domain/inspections/ratings'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

type FindingFieldsProps = {
  entry: FindingEntry | undefined
  item: ChecklistItem
  onChange: (changes: Partial<FindingEntry>) => Promise<void>
  showsErrors: boolean
  slot: string
}

/** One item of the checklist. Its note and photos open by themselves for anything but OK. */
export function FindingFields({ entry, item, onChange, showsErrors, slot }: FindingFieldsProps) {
  const label = ITEM_LABELS[item]
  const [wasOpened, setWasOpened] = useState(false)
  const [recovered] = useLocalValue<unknown>(recoveredKey(slot), null)
  const hasDetail = !!entry && (entry.rating !== 'ok' || entry.note !== '' || entry.photos.length > 0 || !!recovered)
  const isOpen = hasDetail || wasOpened

  return (
    <View style={styles.finding}>
      <View style={styles.heading}>
        <Text style={styles.label} variant="strong">
          {label}
        </Text>
        {showsErrors && !entry && (
          <Text color="danger" variant="caption">
            Not rated yet
          </Text>
        )}
        {entry && !isOpen && (
          <Tile
            icon="pencil"
            isBare
            label={`Add a note or photo: ${label}`}
            onPress={() => setWasOpened(true)}
            style={styles.open}
          />
        )}
      </View>
      <RatingPicker
        label={label}
        onChange={rating => void onChange({ rating })}
        ratings={RATINGS}
        value={entry?.rating}
      />
      {entry && isOpen && (
        <>
          <TextField
            inputStyle={styles.note}
            isLabelHidden
            label={`${label} note`}
            maxLength={LIMITS.noteLength}
            multiline
            onChangeText={note => void onChange({ note })}
            onFocus={() => setWasOpened(true)}
            placeholder="Note: what, and where on it"
            value={entry.note}
          />
          <PhotoField
            hint={needsRepair(entry.rating) ? 'Creates a repair' : undefined}
            label={label}
            onChange={photos => onChange({ photos })}
            photos={entry.photos}
            slot={slot}
          />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  finding: {
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
    gap: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.lg
  },
  heading: { alignItems: 'center', flexDirection: 'row', marginBottom: -space.sm, minHeight: sizes.target },
  label: { flex: 1 },
  note: { minHeight: sizes.target },
  open: { marginRight: -space.md }
})
