import { screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'

import { openApp, press, startFakeServer, typeInto, workspace } from '../../../../jest/openApp'
import { seedLine } from '../../../../jest/seedLine'

const MB = 1024 * 1024
/** Each file's size, by address. */
const mockDisk = new Map()

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => {
  const uriOf = parts => parts.map(part => part.uri ?? part).join('/')

  class File {
    static async downloadFileAsync(_, target) {
      mockDisk.set(target.uri, 1000)
    }
    constructor(...parts) {
      this.uri = uriOf(parts)
      this.name = this.uri.split('/').at(-1)
    }
    get exists() {
      return mockDisk.has(this.uri)
    }
    get size() {
      return mockDisk.get(this.uri)
    }
    async copy(target) {
      mockDisk.set(target.uri, this.size)
    }
    async move(target) {
      await this.copy(target)
      mockDisk.delete(this.uri)
      this.uri = target.uri
    }
  }

  class Directory {
    constructor(...parts) {
      this.uri = uriOf(parts)
    }
    get exists() {
      return this.list().length > 0
    }
    create() {}
    delete() {
      for (const file of this.list()) mockDisk.delete(file.uri)
    }
    list() {
      return [...mockDisk.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new File(uri))
    }
  }

  return { Directory, File, Paths: { cache: 'file://cache', document: 'file://documents' } }
})

beforeEach(() => mockDisk.clear())

async function attach(name, mimeType, bytes) {
  mockDisk.set(`file://picked/${name}`, bytes)
  // The provider's own figure is not to be trusted.
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ mimeType, name, size: 1, uri: `file://picked/${name}` }] })
  await press('Attach a document')
}

function setUp(details = {}) {
  const server = startFakeServer()
  const { lineId } = seedLine(server)
  const file = { lineId, mimeType: 'application/pdf', sizeBytes: 1000, title: 'Plan' }
  const id = server.run(server.members.tlc, 'attachDocument', file)
  server.put('documents', { ...server.records.get('documents', id), isUploaded: true, ...details })

  return { id, lineId, server, url: `/viewer/${id}` }
}

const previewed = () => screen.UNSAFE_getByType('Pdf').props.source.uri

it('attaches a file of 25 MB offline and opens it at once, and refuses what is over or of another kind', async () => {
  const { lineId, server } = setUp()
  await openApp(server, { as: 'tlc', url: `/line/${lineId}` })
  await press(/Documents/, 'tab')
  server.isOffline = true

  await attach('Survey.pdf', 'application/pdf', 25 * MB + 1)
  expect(screen.getByText('This file is over the limit of 25 MB.')).toBeTruthy()
  await attach('Logo.svg', 'image/svg+xml', 100)
  expect(screen.getByText(/^Choose a PDF or an image/)).toBeTruthy()
  expect(workspace().outbox.all()).toEqual([])

  await attach('Profile.pdf', 'application/pdf', 25 * MB)
  expect(screen.getByText('Upload pending')).toBeTruthy()
  await press(/^Profile/)
  expect(mockDisk.get(previewed())).toBe(25 * MB)
})

it.each(['image/heic', 'image/heif'])('attaches a HEIC file that the system calls %s', async mimeType => {
  const { lineId, server } = setUp()
  await openApp(server, { as: 'tlc', url: `/line/${lineId}` })
  await press(/Documents/, 'tab')
  server.isOffline = true
  await attach('Nameplate.heic', mimeType, 1000)

  expect(screen.getByRole('button', { name: /^Nameplate/ })).toBeTruthy()
})

it('opens a document again offline, once it has been opened online', async () => {
  const { server, url } = setUp()
  await openApp(server, { as: 'inspector' })
  server.isOffline = true
  await openApp(server, { as: 'inspector', url })
  expect(screen.getByText('Not on this device yet')).toBeTruthy()

  server.isOffline = false
  await press('Try again')
  const uri = previewed()
  server.isOffline = true
  await openApp(server, { as: 'inspector', url })

  expect(previewed()).toBe(uri)
  expect(screen.queryByRole('button', { name: 'Edit document' })).toBeNull()
})

it('hands a file with no preview to the system, under a name that stays in its folder', async () => {
  const { server, url } = setUp({ mimeType: 'image/tiff', title: '../Übersicht 1:500' })
  await openApp(server, { as: 'lineman', url })
  expect(screen.getByText('No preview of this file')).toBeTruthy()

  await press('Open in system viewer')
  expect(shareAsync).toHaveBeenCalledWith(
    'file://cache/opened/___Übersicht 1_500.tiff',
    expect.objectContaining({ mimeType: 'image/tiff' })
  )
})

it('says that another device has yet to upload a document', async () => {
  const { server, url } = setUp({ isUploaded: false })
  await openApp(server, { as: 'inspector', url })

  expect(screen.getByText('Still uploading')).toBeTruthy()
})

it('renames a document, but not to nothing, and deletes it after asking', async () => {
  const { id, lineId, server } = setUp()
  const app = await openApp(server, { as: 'tlc', url: `/line/${lineId}` })
  await press(/Documents/, 'tab')
  await press(/^Plan/)
  await press('Edit document')
  await typeInto('Title', '  ')
  await press('Save')
  expect(screen.getByText('Enter a name.')).toBeTruthy()
  await typeInto('Title', 'Plan B')
  await press('Save')
  expect(workspace().records.get('documents', id).title).toBe('Plan B')

  await press('Edit document')
  await press('Delete')
  await press('Delete document')
  expect(app.getPathname()).toBe(`/line/${lineId}`)
  expect(screen.getByText(/^No documents yet/)).toBeTruthy()
})
