import { colors } from '@constants/theme'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'

import { NoPreview } from './NoPreview'

export type PdfViewProps = { title: string; uri: string }

/** Engineering drawings are large sheets with small print. */
const MOST_ZOOM = 10

export function PdfView({ uri }: PdfViewProps) {
  const [hasFailed, setHasFailed] = useState(false)
  if (hasFailed) return <NoPreview />

  return (
    <Pdf
      maxScale={MOST_ZOOM}
      onError={() => setHasFailed(true)}
      source={{ uri }}
      style={styles.pages}
      trustAllCerts={false}
    />
  )
}

const styles = StyleSheet.create({
  pages: { backgroundColor: colors.panel, flex: 1 }
})
