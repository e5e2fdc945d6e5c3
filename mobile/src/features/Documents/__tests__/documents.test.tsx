import { statSync } from 'node:fs'

import {
  launch,
  loseSignal,
  openApp,
  pathOf,
  pdfOf,
  phone,
  press,
  regainSignal,
  seedDocument,
  seedLine,
  startCompany,
  typeInto,
  wait,
  workspace
} from '@rig'
import { screen } from '@testing-library/react-native'

const MB = 1024 * 1024

const TIFF = Buffer.from('49492a000800000000000000000000000000', 'hex')

async function attach(name, mimeType, size) {
  // The provider's own figure is not to be trusted.
  phone.nextDocument = { bytes: pdfOf(size), mimeType, name, size: 1 }
  await press('Attach a document')
}

function setUp(details) {
  const server = startCompany()
  const { lineId } = seedLine(server)
  const id = seedDocument(server, lineId, details)

  return { id, lineId, server, url: `/viewer/${id}` }
}

const previewed = () => screen.UNSAFE_getByType('Pdf').props.source.uri

it('attaches a file of 25 MB offline and opens it at once, and refuses what is over or of another kind', async () => {
  const { lineId, server } = setUp()
  await openApp(server, { as: 'tlc', url: `/line/${lineId}` })
  await press(/Documents/, 'tab')
  await loseSignal()

  await attach('Survey.pdf', 'application/pdf', 25 * MB + 1)
  expect(screen.getByText('This file is over the limit of 25 MB.')).toBeTruthy()
  await attach('Logo.svg', 'image/svg+xml', 100)
  expect(screen.getByText(/^Choose a PDF or an image/)).toBeTruthy()
  expect(workspace().outbox.all()).toEqual([])

  await attach('Profile.pdf', 'application/pdf', 25 * MB)
  expect(screen.getByText('Upload pending')).toBeTruthy()
  await press(/^Profile/)
  expect(statSync(pathOf(previewed())).size).toBe(25 * MB)
})

it.each(['image/heif', 'application/octet-stream', null])(
  'attaches a HEIC file that the system calls %s',
  async mimeType => {
    const { lineId, server } = setUp()
    await openApp(server, { as: 'tlc', url: `/line/${lineId}` })
    await press(/Documents/, 'tab')
    await loseSignal()
    await attach('Nameplate.HEIC', mimeType, 1000)

    expect(screen.getByRole('button', { name: /^Nameplate/ })).toBeTruthy()
  }
)

it('opens a document again offline, once it has been opened online', async () => {
  const { server, url } = setUp()
  await openApp(server, { as: 'inspector' })
  await loseSignal()
  await openApp(server, { as: 'inspector', url })
  expect(screen.getByText('Not on this device yet')).toBeTruthy()

  phone.link.hasSignal = true
  await press('Try again')
  const uri = previewed()
  await loseSignal()
  await openApp(server, { as: 'inspector', url })

  expect(previewed()).toBe(uri)
  expect(screen.queryByRole('button', { name: 'Edit document' })).toBeNull()
})

it('says so when the signal goes during a download, and fetches it when the signal is back', async () => {
  const { server, url } = setUp({ bytes: pdfOf(100_000) })
  await openApp(server, { as: 'inspector', url: '/profile' })
  phone.link.bytesPerSecond = 10_000
  await launch(url)
  await wait(2000)
  await loseSignal()
  await wait(5000)
  expect(screen.getByText('Not on this device yet')).toBeTruthy()

  phone.link.bytesPerSecond = Infinity
  await regainSignal()
  await wait(2000)
  expect(statSync(pathOf(previewed())).size).toBe(100_000)
})

it('hands a file with no preview to the system, under a name that stays in its folder', async () => {
  const { server, url } = setUp({ bytes: TIFF, mimeType: 'image/tiff', title: '../Übersicht 1:500' })
  await openApp(server, { as: 'lineman', url })
  expect(screen.getByText('No preview of this file')).toBeTruthy()

  await press('Open in system viewer')
  expect(phone.shared).toEqual([{ bytes: TIFF, mimeType: 'image/tiff', name: '___Übersicht 1_500.tiff' }])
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
