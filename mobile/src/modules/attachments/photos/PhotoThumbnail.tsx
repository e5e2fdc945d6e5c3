import { Icon } from '@components/Icon'
import { ProgressBar } from '@components/ProgressBar'
import { Text } from '@components/Text'
import { Touchable } from '@components/Touchable'
import { colors, sizes } from '@constants/theme'
import { useUpload } from '@modules/workspace/useDelivery'
import { Image } from 'expo-image'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { lookOf } from './uploadLooks'
import { usePhotoUri } from './usePhotoUri'

type PhotoThumbnailProps = {
  /** Loads the full photo, and has room to say why there is none yet. */
  isLarge?: boolean
  label?: string
  onPress?: () => void
  photoId: string
  size?: number
  /** In place of `size`. */
  style?: StyleProp<ViewStyle>
}

export function PhotoThumbnail({
  isLarge = false,
  label = 'Photo',
  onPress,
  photoId,
  size = sizes.thumbnail,
  style
}: PhotoThumbnailProps) {
  const upload = useUpload('photos', photoId)
  const { error, uri } = usePhotoUri(photoId, isLarge)
  const look = lookOf(upload)
  const frame = [styles.frame, style ?? { height: size, width: size }]
  const spoken = look ? `${label}. ${look.message}` : label
  const content = (
    <>
      {uri ? (
        // The files are already on this device, and a copy in the image cache would outlive a wipe.
        <Image
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={photoId}
          source={{ uri }}
          style={styles.image}
        />
      ) : (
        <>
          <Icon color={colors.muted} name={error ? 'cloudOff' : (look?.icon ?? 'image')} />
          {isLarge && !!error && (
            <Text color="muted" style={styles.word} variant="caption">
              Not on this device yet
            </Text>
          )}
        </>
      )}
      {look && (
        <View style={[styles.band, { backgroundColor: look.fill }]}>
          <Text
            maxFontSizeMultiplier={isLarge ? undefined : 1}
            style={[styles.word, { color: look.text }]}
            variant="caption"
          >
            {isLarge && !uri ? look.message : look.word}
          </Text>
          {upload.progress !== null && <ProgressBar fraction={upload.progress} label="Upload" />}
        </View>
      )}
    </>
  )

  return onPress ? (
    <Touchable aria-label={spoken} isFilled onPress={() => onPress()} style={frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={spoken} role="img" style={frame}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  band: { bottom: 0, left: 0, position: 'absolute', right: 0 },
  frame: { alignItems: 'center', backgroundColor: colors.panel, justifyContent: 'center', overflow: 'hidden' },
  image: { inset: 0, position: 'absolute' },
  word: { textAlign: 'center' }
})
