// expo-image-manipulator: ImageManipulatorModule and ImageManipulatorContext, each in Swift and Kotlin. Both turn the
// picture upright on loading, and save it with no tags. sharp does the work. It reads only the size of a HEIC picture,
// so that comes out grey.

import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { track } from '../clock'
import { contentFiles, pathOf, writeToCache } from '../disk'
import { phone } from '../phone'
import { native, never } from '../process'

const sharp = input => outsideJest.require('sharp')(input)

async function load(uri) {
  const bytes = contentFiles.get(uri) ?? readFileSync(pathOf(uri))
  const { autoOrient, compression } = await sharp(bytes).metadata()
  const grey = { create: { ...autoOrient, background: 'grey', channels: 3 } }

  return { ...autoOrient, input: compression === 'hevc' ? grey : bytes }
}

function resized(image, { height, width }) {
  const ratio = image.width / image.height
  const size = { height: Math.trunc(height ?? width / ratio), width: Math.trunc(width ?? height * ratio) }
  if (!(size.height > 0 && size.width > 0)) throw new Error('width and height must be > 0')

  return { ...image, ...size }
}

/** A shared object throws once it is released. */
function shared(members, functions) {
  let isReleased = false
  const guarded = Object.entries(functions).map(([name, call]) => [
    name,
    (...args) => {
      if (isReleased) throw new Error('Cannot use shared object that was already released')

      return call(...args)
    }
  ])

  return { ...members, ...Object.fromEntries(guarded), release: () => void (isReleased = true) }
}

function imageRef({ height, input, width }) {
  const saveAsync = native(async ({ compress = 1, format = 'jpeg' } = {}) => {
    const picture = sharp(input).autoOrient().resize(width, height, { fit: 'fill' })
    const bytes = await track(picture.toFormat(format, { quality: Math.round(compress * 100) }).toBuffer())

    return {
      height,
      uri: writeToCache(`ImageManipulator/${randomUUID()}.${format.replace('jpeg', 'jpg')}`, bytes),
      width
    }
  })

  return shared({ height, width }, { saveAsync })
}

function manipulate(uri) {
  const sizes = []
  const isFatal = phone.camera.conversionsBeforeKill-- === 0
  const context = shared(
    {},
    {
      renderAsync: native(async () => (isFatal ? never() : imageRef(sizes.reduce(resized, await track(load(uri)))))),
      resize(size) {
        sizes.push(size)

        return context
      }
    }
  )

  return context
}

export const ExpoImageManipulator = { manipulate }
