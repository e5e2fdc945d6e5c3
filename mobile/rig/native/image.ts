// expo-image: ExpoImageViewWrapper.kt, CustomDownsampleStrategy.kt and ImageView.swift.

import { createElement, useEffect, useEffectEvent, useState } from 'react'

import { track } from '../clock'
import { pathOf } from '../disk'
import { fault } from '../faults'
import { isAndroid, phone } from '../phone'
import { native } from '../process'

/** Android's RecordingCanvas throws on a larger bitmap. */
const MOST_BITMAP_BYTES = 100 * 1024 * 1024

const readSize = native(uri => track(outsideJest.require('sharp')(pathOf(uri), { limitInputPixels: false }).metadata()))

/** Android scales down to the source's stated size, or else the view's, which is taken to be the screen's. iOS to the view's. */
function scaleOf({ allowDownscaling, contentFit, source }, image) {
  if (allowDownscaling === false) return 1
  if (isAndroid && ['fill', 'none'].includes(contentFit)) {
    return Math.min(1, Math.sqrt((MOST_BITMAP_BYTES - 1) / (image.width * image.height * 4)))
  }
  const { height, scale, width } = phone.window
  const box = isAndroid && source[0].width ? source[0] : { height: height * scale, width: width * scale }
  // The default covers the box, so a long picture stays far larger than it.
  const fit = ['contain', 'scale-down'].includes(contentFit) ? Math.min : Math.max

  return Math.min(1, fit(box.width / image.width, box.height / image.height))
}

/** `decodedWidth` tells a test how many pixels wide the drawn bitmap is. */
export function ExpoImage(props) {
  const [decodedWidth, setDecodedWidth] = useState()
  const url = props.source?.[0]?.uri
  const onFailure = useEffectEvent(error => props.onError?.({ nativeEvent: { error: error.message } }))
  const onSize = useEffectEvent(({ height, width }) => {
    const scale = scaleOf(props, { height, width })
    setDecodedWidth(Math.round(width * scale))
    if (isAndroid && width * height * scale ** 2 * 4 > MOST_BITMAP_BYTES) {
      fault(`Android crashed: Canvas: trying to draw too large (${width} × ${height}) bitmap.`)
    }
    props.onLoad?.({ nativeEvent: { cacheType: 'none', source: { height, url, width } } })
  })

  useEffect(() => {
    if (url?.startsWith('file:///'))
      readSize(url).then(
        size => onSize(size),
        error => onFailure(error)
      )
  }, [url])

  return createElement('ExpoImage', { ...props, decodedWidth })
}
