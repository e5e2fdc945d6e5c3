import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import { sizes, space } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { LIMITS } from '@pli/domain/api/limits'
import { idsOf, type PhotoInput } from '@pli/domain/attachments/photos'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { PhotoStrip } from '../photos/PhotoStrip'
import { freePhotos } from './draftPhotos'
import { PhotoProblem } from './PhotoProblem'
import { usePhotoCapture } from './usePhotoCapture'

type PhotoFieldProps = {
  hint?: string
  label: string
  /** Stores the list durably. */
  onChange: (photos: PhotoInput[]) => unknown
  photos: readonly PhotoInput[]
  slot: string
}

/** A form's photos, with the camera and the library. A photo is removed from its full-screen view, out of a glove's way. */
export function PhotoField({ hint, label, onChange, photos, slot }: PhotoFieldProps) {
  const workspace = useWorkspace()
  const room = LIMITS.photosPerFinding - photos.length
  const { choosePhotos, isBusy, problem, takePhoto } = usePhotoCapture({
    held: photos,
    onAdd: added => onChange([...photos, ...added]),
    slot
  })
  const { run: remove } = useAction(async (photoId: string) => {
    await onChange(photos.filter(photo => photo.id !== photoId))
    await freePhotos(
      workspace,
      photos.filter(photo => photo.id === photoId)
    )
  })
  const note = room > 0 ? hint : `${photos.length} of ${LIMITS.photosPerFinding} photos`

  return (
    <View style={styles.field}>
      <PhotoStrip drafts={photos} label={label} onRemove={remove} photoIds={idsOf(photos)}>
        {room > 0 && (
          <>
            <Tile
              icon="camera"
              isDisabled={isBusy}
              label={`Take photo: ${label}`}
              onPress={takePhoto}
              style={styles.tile}
            />
            <Tile
              icon="image"
              isDisabled={isBusy}
              label={`Choose photos: ${label}`}
              onPress={choosePhotos}
              style={styles.tile}
            />
          </>
        )}
        {isBusy && <ActivityIndicator aria-label="Adding photos" />}
        {!isBusy && !!note && (
          <Text color="muted" variant="caption">
            {note}
          </Text>
        )}
      </PhotoStrip>
      <PhotoProblem problem={problem} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  tile: { height: sizes.thumbnail, width: sizes.thumbnail }
})
