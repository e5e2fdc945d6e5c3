import { NoPreview } from './NoPreview'
import type { PdfViewProps } from './PdfView'

/** The browser's own viewer. One that has none would download the file unasked. */
export function PdfView({ title, uri }: PdfViewProps) {
  return navigator.pdfViewerEnabled ? (
    <iframe src={`${uri}#navpanes=0&view=FitH`} style={FRAME_STYLE} title={title} />
  ) : (
    <NoPreview />
  )
}

const FRAME_STYLE = { border: 0, flex: 1 }
