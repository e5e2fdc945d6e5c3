// expo-image-picker: ImagePickerModule and MediaHandler, each in Swift and Kotlin, and ImagePickerUtils.kt.
//
// A photo in `phone.camera.next` is `{ bytes, hasNoType, height, name, tags, width }`, all optional. Without `bytes` it is a JPEG
// of its own colour. Without `tags` it has those in its bytes.

import { randomBytes, randomUUID } from 'node:crypto'
import { extname } from 'node:path'

import { track } from '../clock'
import { offerContent, writeToCache } from '../disk'
import { isAndroid, isIos, phone } from '../phone'
import { native, never, setOnScreen } from '../process'

const TYPES = { '.heic': 'image/heic', '.jpeg': 'image/jpeg', '.jpg': 'image/jpeg', '.png': 'image/png' }

function draw({ height = 300, width = 400 }) {
  const background = `#${randomBytes(3).toString('hex')}`

  return outsideJest
    .require('sharp')({ create: { background, channels: 3, height, width } })
    .jpeg()
    .toBuffer()
}

/** iOS gives unsigned degrees. Android signs them, and omits the time's offset. */
async function readTags(bytes) {
  const reading = outsideJest.require('exifr').parse(bytes, { reviveValues: false, translateValues: false })
  const found = (await reading.catch(() => undefined)) ?? {}
  const degrees = value => (isIos && value ? Math.abs(value) : value)
  const tags = {
    DateTimeOriginal: found.DateTimeOriginal,
    GPSLatitude: degrees(found.latitude),
    GPSLatitudeRef: found.GPSLatitudeRef,
    GPSLongitude: degrees(found.longitude),
    GPSLongitudeRef: found.GPSLongitudeRef,
    OffsetTimeOriginal: isIos ? found.OffsetTimeOriginal : undefined,
    Orientation: found.Orientation
  }

  return JSON.parse(JSON.stringify(tags))
}

/** At full quality the bytes pass through. Android calls a HEIC file .jpeg, and an iPhone's camera gives no position. */
async function toAsset(photo, source, options) {
  const { name = 'IMG_0001.jpg' } = photo
  const bytes = photo.bytes ?? (await draw(photo))
  // Android copies nothing when the file's provider gives no type, and hands over the original's address.
  if (isAndroid && photo.hasNoType) return { type: null, uri: offerContent(bytes) }
  const extension = extname(name)
  const tags = Object.entries(photo.tags ?? (photo.bytes ? await readTags(bytes) : {}))
  const hasPosition = isAndroid || source === 'library'
  const ending = isIos || extension === '.png' ? extension : source === 'camera' ? '.jpg' : '.jpeg'

  return {
    exif: options.exif ? Object.fromEntries(tags.filter(([tag]) => hasPosition || !tag.startsWith('GPS'))) : null,
    fileName: isIos && source === 'camera' ? null : name,
    fileSize: bytes.length,
    // iOS looks the type up by the extension as it is spelt, and finds none for .HEIC.
    mimeType: TYPES[isIos ? extension : extension.toLowerCase()] ?? null,
    type: 'image',
    uri: writeToCache(`ImagePicker/${randomUUID()}${ending}`, bytes)
  }
}

async function pick(source, options) {
  const { camera } = phone
  camera.opened.push(source)
  // Android's picker is another activity. The photo pickers of older Androids take no limit.
  if (isAndroid) setOnScreen(false)
  const limit = options.allowsMultipleSelection ? (isIos && options.selectionLimit) || Infinity : 1
  const chosen = camera.next.slice(0, limit)
  if (camera.killsApp) {
    // Android's camera writes to the file that it was given, whatever has become of the app.
    if (isAndroid && source === 'camera') {
      await (chosen[0]
        ? track(toAsset(chosen[0], source, options))
        : writeToCache(`ImagePicker/${randomUUID()}.jpg`, ''))
    }

    return never()
  }
  const assets = await track(Promise.all(chosen.map(photo => toAsset(photo, source, options))))
  setOnScreen(true)

  return assets.length > 0 ? { assets, canceled: false } : { assets: null, canceled: true }
}

function permission(kind, mayAsk) {
  const { permissions } = phone.camera
  // From Android 13 on there is nothing to ask for the library.
  if (isAndroid && kind === 'library') permissions.library = 'granted'
  if (mayAsk && permissions[kind] === 'undetermined') {
    phone.prompts.push(kind)
    permissions[kind] = phone.answers[kind] ? 'granted' : 'denied'
  }
  const status = permissions[kind]

  return { canAskAgain: status !== 'denied', expires: 'never', granted: status === 'granted', status }
}

export const ExponentImagePicker = {
  getCameraPermissionsAsync: native(() => permission('camera', false)),
  getMediaLibraryPermissionsAsync: native(() => permission('library', false)),
  // The result is kept in the module's memory, so a new process has none.
  ...(isAndroid && { getPendingResultAsync: native(() => null) }),
  launchCameraAsync: native(options => {
    if (!permission('camera', isAndroid).granted) throw new Error('Missing camera permission')

    return pick('camera', options)
  }),
  launchImageLibraryAsync: native(options => pick('library', options)),
  requestCameraPermissionsAsync: native(() => permission('camera', true)),
  requestMediaLibraryPermissionsAsync: native(() => permission('library', true))
}
