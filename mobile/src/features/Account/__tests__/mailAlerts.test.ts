import { DEPLOYED, loseSignal, openApp, press, startCompany } from '@rig'
import { screen } from '@testing-library/react-native'

test('a coordinator turns mail off, and with no signal the switch stays true', async () => {
  const server = startCompany(DEPLOYED)
  await openApp(server, { as: 'tlc', url: '/profile' })
  await press(/^Email alerts/, 'switch')
  expect(server.call(server.members.tlc, 'GET', '/me/mail').isOn).toBe(false)

  await loseSignal()
  await press(/^Email alerts/, 'switch')
  expect(screen.getByRole('switch', { name: /^Email alerts/ })).not.toBeChecked()
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen()
})
