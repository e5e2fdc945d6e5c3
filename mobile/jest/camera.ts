import { Platform } from 'react-native'

// Stand-ins for the picker, the image manipulator and the disk. A test that takes photos installs them with:
//   jest.mock('expo-file-system', () => require('…/camera').fileSystem), and likewise the other two.

/** What each file holds, by address. */
export const disk = new Map()

function freshCamera() {
  return {
    allows: { camera: true, library: true },
    /** While true, the picker never answers, and Android holds its result for the next start. */
    killsApp: false,
    /** The app dies while it converts the photo at this place in the next pick. */
    killsAppAt: -1,
    /** The EXIF tags of each photo that the user will pick next. */
    next: [{}],
    opened: [],
    pending: null
  }
}

export const camera = freshCamera()
let taken = 0

export function resetCamera() {
  Object.assign(camera, freshCamera())
  disk.clear()
}

function launch(source, { exif }) {
  camera.opened.push(source)
  const assets = camera.next.map(({ isBroken, ...tags }, index) => {
    const fileName = isBroken ? 'broken.heic' : `${(taken += 1)}.heic`
    disk.set(`file://cache/${fileName}`, {
      format: 'heic',
      height: 3024,
      isBroken,
      killsApp: index === camera.killsAppAt,
      width: 4032
    })

    return { exif: exif ? tags : null, fileName, uri: `file://cache/${fileName}` }
  })
  const result = assets.length > 0 ? { assets, canceled: false } : { assets: null, canceled: true }
  if (!camera.killsApp) return Promise.resolve(result)
  if (Platform.OS === 'android') camera.pending = result

  return new Promise(() => {})
}

export const picker = {
  async getPendingResultAsync() {
    const { pending } = camera
    camera.pending = null

    return pending
  },
  launchCameraAsync: options => launch('camera', options),
  launchImageLibraryAsync: options => launch('library', options),
  requestCameraPermissionsAsync: async () => ({ granted: camera.allows.camera }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: camera.allows.library })
}

function manipulate(source) {
  let image = disk.get(source)
  const context = {
    release() {},
    async renderAsync() {
      if (image.killsApp) return new Promise(() => (image.killsApp = false))
      if (image.isBroken) throw new Error('Could not load the image')
      const { height, width } = image
      const saveAsync = async ({ format }) => {
        disk.set(`${source}.saved`, { format, height, width })

        return { uri: `${source}.saved` }
      }

      return { height, release() {}, saveAsync, width }
    },
    resize(size) {
      image = size

      return context
    }
  }

  return context
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } }

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/')
  }
}

class File extends Entry {
  get exists() {
    return disk.has(this.uri)
  }
  delete() {
    disk.delete(this.uri)
  }
  async move(target) {
    disk.set(target.uri, disk.get(this.uri))
    this.delete()
    this.uri = target.uri
  }
  async upload() {
    throw new Error('The network connection was lost')
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0
  }
  create() {}
  list() {
    return [...disk.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new File(uri))
  }
}

export const fileSystem = {
  Directory,
  File,
  Paths: { cache: 'file://cache', document: 'file://documents' },
  UploadType: { MULTIPART: 1 }
}
