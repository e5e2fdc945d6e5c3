import { basename } from 'node:path'

import { assetRefOf } from '@pli/domain/assets/assetRef'
import { happen, inApp, loseSignal, newId, openApp, seedLine, startCompany, workspace } from '@rig'

/** Four photos fit. */
async function setUp() {
  const server = startCompany()
  const create = { background: 'red', channels: 3, height: 8, width: 8 }
  const bytes = await outsideJest.require('sharp')({ create }).jpeg().toBuffer()
  const ids = Array.from({ length: 6 }, () => String(newId()))
  const photos = ids.map(id => ({ id, place: null, takenAt: null }))
  const assets = [assetRefOf(server.records, 'line', seedLine(server).lineId)]
  const { inspector } = server.members
  server.run(inspector, 'reportHazard', { assets, description: '', photos, severity: 'minor', type: 'washout' })
  const [unsent, ...sent] = ids
  for (const id of sent) server.upload(inspector, 'photos', id, bytes)
  await openApp(server, { as: 'tlc', url: '/profile' })

  const { createDownloads, remotePhoto } = inApp('@modules/attachments/downloads/downloads')
  const { openDownloadFolder } = inApp('@modules/attachments/downloads/downloadFolder')
  const folder = openDownloadFolder('test', 'photos')
  const downloads = createDownloads(() => folder, workspace().records, {
    photos: { bytes: 4 * bytes.length, files: 100 }
  })
  const obtain = id => inApp('@api/queryClient').queryClient.fetchQuery(downloads.queryOf(remotePhoto(id, 'full')))
  const fetched = () => server.requests.map(request => request.path).filter(path => path.startsWith('/photos/'))

  return { downloads, fetched, folder, obtain, sent, unsent }
}

test('a file is fetched once, and then opens offline', async () => {
  const {
    fetched,
    obtain,
    sent: [a, b]
  } = await setUp()
  await happen(() => Promise.all([obtain(a), obtain(a)]))
  await loseSignal()

  expect(basename(await happen(() => obtain(a)))).toBe(`${a}.full.jpg`)
  await expect(happen(() => obtain(b))).rejects.toThrow('The server cannot be reached')
  expect(fetched()).toEqual([`/photos/${a}`])
})

test('past the cap, the file used longest ago goes', async () => {
  const {
    folder,
    obtain,
    sent: [a, b, c, d, e]
  } = await setUp()
  for (const id of [a, b, c, d, a, e]) await happen(() => obtain(id))

  expect(new Set((await folder.list()).map(file => file.name.split('.')[0]))).toEqual(new Set([a, c, d, e]))
})

test('fetching ahead skips what is not uploaded, and stops at half the cap', async () => {
  const {
    downloads,
    fetched,
    sent: [a, b],
    unsent
  } = await setUp()
  await happen(() => downloads.prefetchPhotos([unsent, a, b]))

  expect(fetched()).toEqual([`/photos/${a}/thumbnail`, `/photos/${a}`])
})

test("what a crew's jobs need never makes room", async () => {
  const {
    downloads,
    obtain,
    sent: [a, b, ...others]
  } = await setUp()
  const [needed, other] = [a, b].map(id => inApp('@modules/attachments/downloads/downloads').remotePhoto(id, 'full'))
  downloads.spare([needed])
  for (const id of [a, b, ...others]) await happen(() => obtain(id))

  expect(await happen(() => downloads.missing([needed, other]))).toEqual([other])
})
