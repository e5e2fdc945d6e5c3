// react-native-pdf: PdfView.java and RNPDFPdfView.mm. Its JavaScript only fetches remote files, so this stands for both.

import { existsSync, readFileSync } from 'node:fs'

import { createElement, useEffect, useEffectEvent } from 'react'

import configure from '../../app.config'
import { expo } from '../../app.json'
import { sleep } from '../clock'
import { pathOf } from '../disk'
import { fault } from '../faults'
import { isAndroid, phone } from '../phone'
import { native } from '../process'

const DRAWING_MS = 500
/** The build patches the library so that it finishes drawing first. */
const IS_PATCHED = JSON.stringify(configure({ config: expo }).plugins).includes('withSafePdfClose')

const draw = native(async path => {
  if (!existsSync(path) || !readFileSync(path).subarray(0, 1024).includes('%PDF-')) throw new Error('Load pdf failed.')
  await sleep(DRAWING_MS)
})

export function Pdf(props) {
  const { uri } = props.source
  const onDrawn = useEffectEvent(() => props.onLoadComplete?.(1, pathOf(uri), { height: 842, width: 595 }))
  const onFailure = useEffectEvent(error => props.onError?.(error))

  useEffect(() => {
    let isDrawing = true
    const end = report => outcome => {
      if (isDrawing) report(outcome)
      isDrawing = false
    }
    draw(pathOf(uri)).then(
      end(() => onDrawn()),
      end(error => onFailure(error))
    )

    return () => {
      if (isAndroid && !IS_PATCHED && isDrawing && phone.process)
        fault('Android crashed: the PDF was closed while it was being drawn.')
      isDrawing = false
    }
  }, [uri])

  return createElement('Pdf', props)
}
