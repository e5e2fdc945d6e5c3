import { OfflineManager } from '@maplibre/maplibre-react-native'
import { openSessionWorkspace } from '@modules/workspace/followSession'
import { Refusal } from '@pli/domain/api/errors'

import { happen, openApp, startFakeServer, syncNow, workspace } from '../../../../jest/openApp'

it('clears the map tiles at a removal, and not again at each later start', async () => {
  const clear = jest.spyOn(OfflineManager, 'clearAmbientCache')
  const server = startFakeServer()
  await openApp(server, { as: 'contractor', url: '/profile' })
  expect(clear).not.toHaveBeenCalled()

  server.routes['POST /sync'] = () => Promise.reject(new Refusal('member_removed'))
  await syncNow()
  expect(workspace()).toBeNull()
  await happen(openSessionWorkspace)
  expect(clear).toHaveBeenCalledTimes(1)
})
