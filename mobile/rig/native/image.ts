// expo-image: ExpoImageViewWrapper.kt, CustomDownsampleStrategy.kt and ImageView.swift.

import { createElement, useEffect, useEffectEvent } from 'react'

import { track } from '../clock'
import { pathOf } from '../disk'
import { fault } from '../faults'
import { isAndroid } from '../phone'
import { native } from '../process'

/** Android's RecordingCanvas throws on a larger bitmap. */
const MOST_BITMAP_BYTES = 100 * 1024 * 1024

const readSize = native(uri => track(outsideJest.require('sharp')(pathOf(uri), { limitInputPixels: false }).metadata()))

export function ExpoImage(props) {
  const url = props.source?.[0]?.uri
  const onFailure = useEffectEvent(error => props.onError?.({ nativeEvent: { error: error.message } }))
  const onSize = useEffectEvent(({ height, width }) => {
    if (isAndroid && props.allowDownscaling === false && width * height * 4 > MOST_BITMAP_BYTES) {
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

  return createElement('ExpoImage', props)
}
