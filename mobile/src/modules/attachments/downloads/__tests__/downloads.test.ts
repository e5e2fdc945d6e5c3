import { Unreachable } from '@api/client'

import { startFakeServer } from '../../../../../jest/fakeServer'
import { createDownloads, remotePhoto } from '../downloads'

function setUp() {
  const server = startFakeServer()
  const [files, fetched] = [new Set(), []]
  const folder = {
    list: async () => [],
    remove: async name => void files.delete(name),
    async save(name) {
      fetched.push(name)
      files.add(name)

      return 10
    },
    uriOf: async name => (files.has(name) ? `file:///${name}` : null)
  }
  const downloads = createDownloads(() => folder, server.records, { photos: { bytes: 40, files: 100 } })

  return { downloads, fetched, files, obtain: id => downloads.obtain(remotePhoto(id, 'full')), server }
}

test('a file is fetched once, and then opens offline', async () => {
  const { fetched, obtain, server } = setUp()
  await Promise.all([obtain('a'), obtain('a')])
  server.isOffline = true

  expect(await obtain('a')).toBe('file:///a.full.jpg')
  await expect(obtain('b')).rejects.toBeInstanceOf(Unreachable)
  expect(fetched).toEqual(['a.full.jpg'])
})

test('past the cap, the file used longest ago goes', async () => {
  const { files, obtain } = setUp()
  for (const id of 'abcdae') await obtain(id)

  expect([...files].map(name => name[0])).toEqual(['a', 'c', 'd', 'e'])
})

test('fetching ahead skips what is not uploaded, and stops at half the cap', async () => {
  const { downloads, fetched, server } = setUp()
  for (const id of 'abc') server.put('photos', { id, isUploaded: id !== 'a' })
  await downloads.prefetchPhotos(['a', 'b', 'c'])

  expect(fetched).toEqual(['b.thumbnail.jpg', 'b.full.jpg'])
})
