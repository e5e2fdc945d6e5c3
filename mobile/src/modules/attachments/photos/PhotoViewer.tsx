import { Layer } from '@components/Layer'
import { Overlays } from '@components/Overlays'
import { askToConfirm } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import { space } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import { useRecord } from '@modules/workspace/useRecords'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import { formatMoment } from '@utils/formatTime'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FullPhoto } from './FullPhoto'

type PhotoViewerProps = {
  /** Photos of a form, which have no record yet. */
  drafts?: readonly PhotoInput[]
  onClose: () => void
  onRemove?: (photoId: string) => void
  photoIds: readonly string[]
  startId: string
  title: string
}

/** Photos full screen, each with its time and place. */
export function PhotoViewer({ drafts, onClose, onRemove, photoIds, startId, title }: PhotoViewerProps) {
  const [photoId, setPhotoId] = useState(startId)
  const now = useNow()
  const draft = drafts?.find(photo => photo.id === photoId)
  const { lat, lon, takenAt } = useRecord('photos', photoId) ?? { ...draft?.place, takenAt: draft?.takenAt }
  const index = photoIds.indexOf(photoId)
  const step = (by: number) => setPhotoId(photoIds.at((index + by) % photoIds.length)!)

  async function remove(): Promise<void> {
    if (!(await askToConfirm({ confirmLabel: 'Remove', isDestructive: true, title: 'Remove this photo?' }))) return
    onClose()
    onRemove?.(photoId)
  }

  const footer = (
    <View style={styles.footer}>
      <View style={styles.fill}>
        <Text>{takenAt ? `Taken ${formatMoment(takenAt, now)}` : 'No time recorded'}</Text>
        <Text color="muted" selectable variant="caption">
          {typeof lat === 'number' && typeof lon === 'number' ? formatCoordinates({ lat, lon }) : 'No position'}
        </Text>
      </View>
      {photoIds.length > 1 && <Tile icon="chevronLeft" isRepeatable label="Previous photo" onPress={() => step(-1)} />}
      {photoIds.length > 1 && <Tile icon="chevronRight" isRepeatable label="Next photo" onPress={() => step(1)} />}
    </View>
  )

  return (
    <Layer label={title} onClose={onClose}>
      <Screen
        actions={
          <>
            {onRemove && <Tile icon="trash" label="Remove photo" onPress={() => void remove()} />}
            <Tile icon="close" label="Close" onPress={onClose} />
          </>
        }
        footer={footer}
        hasBack={false}
        isFullWidth
        isScrollable={false}
        subtitle={`Photo ${index + 1} of ${photoIds.length}`}
        title={title}
        tone="dark"
      >
        <FullPhoto key={photoId} label={`${title} photo ${index + 1}`} photoId={photoId} />
      </Screen>
      <Overlays />
    </Layer>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { alignItems: 'center', flexDirection: 'row', gap: space.xxs }
})
