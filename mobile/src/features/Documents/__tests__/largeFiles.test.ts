import { launch, openApp, phone, press, seedDocument, seedLine, startCompany, wait } from '@rig'
import { screen } from '@testing-library/react-native'

it('finishes a download that is silent for 20 s', async () => {
  const server = startCompany()
  const id = seedDocument(server, seedLine(server).lineId)
  await openApp(server, { as: 'inspector' })
  phone.link.silenceMs = 20_000
  await launch(`/viewer/${id}`)
  await wait(50_000)

  expect(screen.getByText(/available offline/)).toBeOnTheScreen()
})

it('opens a scan of 35 megapixels, with enough of them left to zoom in', async () => {
  const server = startCompany()
  const sheet = outsideJest.require('sharp')({
    create: { background: 'white', channels: 3, height: 5000, width: 7000 }
  })
  const bytes = await sheet.jpeg({ optimiseCoding: false }).toBuffer()
  const id = seedDocument(server, seedLine(server).lineId, { bytes, mimeType: 'image/jpeg', title: 'Scan' })
  await openApp(server, { as: 'inspector', url: `/viewer/${id}` })
  await wait()

  expect(screen.UNSAFE_getByType('ExpoImage').props.decodedWidth).toBeGreaterThanOrEqual(4096)
})

it('closes a PDF while it is being drawn', async () => {
  const server = startCompany()
  const id = seedDocument(server, seedLine(server).lineId)
  await openApp(server, { as: 'inspector' })
  await launch(`/viewer/${id}`)
  expect(screen.UNSAFE_queryByType('Pdf')).not.toBeNull()
  await press('Back')

  expect(screen.UNSAFE_queryByType('Pdf')).toBeNull()
})
