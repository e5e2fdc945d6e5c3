import { openApp, phone, receive, seedLine, startCompany, typeInto } from '@rig'
import { screen } from '@testing-library/react-native'

it('finds a far substation by name, ahead of the nearer poles of a line that is named after it', async () => {
  const server = startCompany()
  seedLine(server, 40, { name: 'Quarry–Ridge' })
  server.run(server.members.tlc, 'createSubstation', { name: 'Quarry', place: { lat: 51, lon: 11 } })
  phone.permission = 'whenInUse'
  await openApp(server, { as: 'inspector', url: '/inspect' })
  await receive({ lat: 50, lon: 11 })
  await typeInto('Search assets', 'quarry')

  expect(screen.getByText('Substation · not inspected yet')).toBeOnTheScreen()
  expect(screen.getByText('Pole 1')).toBeOnTheScreen()
})
