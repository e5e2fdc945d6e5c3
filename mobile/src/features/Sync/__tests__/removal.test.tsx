import { openApp, phone, startCompany, syncNow, workspace } from '@rig'

it('clears the map tiles at a removal, and not again at each later start', async () => {
  const server = startCompany()
  await openApp(server, { as: 'contractor', url: '/profile' })
  expect(phone.map.cacheClearings).toBe(0)

  server.call(server.members.tlc, 'DELETE', `/members/${server.members.contractor.id}`)
  await syncNow()
  expect(workspace()).toBeNull()
  await openApp(server)
  expect(phone.map.cacheClearings).toBe(1)
})
