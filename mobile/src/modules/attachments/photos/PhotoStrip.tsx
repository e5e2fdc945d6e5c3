import { space } from '@constants/theme'
import type { PhotoInput } from '@pli/domain/attachments/photos'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PhotoThumbnail } from './PhotoThumbnail'
import { PhotoViewer } from './PhotoViewer'
import { UploadRetry } from './UploadRetry'

type PhotoStripProps = {
  /** Tiles after the photos. */
  children?: ReactNode
  drafts?: readonly PhotoInput[]
  /** What the photos show: "Crossarm". */
  label: string
  onRemove?: (photoId: string) => void
  photoIds: readonly string[]
  size?: number
}

export function PhotoStrip({ children, label, photoIds, size, ...editing }: PhotoStripProps) {
  const [openId, setOpenId] = useState<string>()
  if (photoIds.length === 0 && !children) return null

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        {photoIds.map((id, index) => (
          <PhotoThumbnail
            key={id}
            label={`${label} photo ${index + 1}`}
            onPress={() => setOpenId(id)}
            photoId={id}
            size={size}
          />
        ))}
        {children}
      </View>
      <UploadRetry photoIds={photoIds} />
      {openId && photoIds.includes(openId) && (
        <PhotoViewer
          {...editing}
          onClose={() => setOpenId(undefined)}
          photoIds={photoIds}
          startId={openId}
          title={label}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  strip: { gap: space.sm }
})
