import { screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { happen, openApp, press, startFakeServer } from '../../../../jest/openApp'
import { seedLine } from '../../../../jest/seedLine'

/** Android's key, or the button that an iPhone has in its place. */
const stepBack = button =>
  Platform.OS === 'android' ? happen(() => DeviceEventEmitter.emit('hardwareBackPress')) : press(button)

it("steps back from a line's poles to Inspect, and not out of the tab", async () => {
  const server = startFakeServer()
  seedLine(server)
  const app = await openApp(server, { as: 'inspector', url: '/map' })
  await press('Inspect', 'tab')
  await press(/^Hill/)
  expect(screen.getByText('Whole line')).toBeOnTheScreen()
  await stepBack('Back')

  expect(app.getPathname()).toBe('/inspect')
  expect(screen.queryByText('Whole line')).toBeNull()
})
