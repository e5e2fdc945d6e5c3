import { isAndroid, openApp, press, pressBackKey, seedLine, startCompany } from '@rig'
import { screen } from '@testing-library/react-native'

/** Android's key, or the button that an iPhone has in its place. */
const stepBack = button => (isAndroid ? pressBackKey() : press(button))

it("steps back from a line's poles to Inspect, and not out of the tab", async () => {
  const server = startCompany()
  seedLine(server)
  const app = await openApp(server, { as: 'inspector', url: '/map' })
  await press('Inspect', 'tab')
  await press(/^Hill/)
  expect(screen.getByText('Whole line')).toBeOnTheScreen()
  await stepBack('Back')

  expect(app.getPathname()).toBe('/inspect')
  expect(screen.queryByText('Whole line')).toBeNull()
})
