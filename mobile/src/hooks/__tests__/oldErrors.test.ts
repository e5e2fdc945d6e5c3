import { loseSignal, openApp, press, regainSignal, startCompany, typeInto, wait } from '@rig'
import { screen } from '@testing-library/react-native'

const UNREACHABLE = /cannot be reached/

beforeEach(async () => {
  await openApp(startCompany(), { as: 'inspector', url: '/profile' })
  await press(/^Edit/)
  await typeInto('Full name', 'Ines Vidal')
  await loseSignal()
  await press('Save')
  await wait(5000)
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen()
})

test('an error for want of a connection goes when the connection is back', async () => {
  await regainSignal()

  expect(screen.queryByText(UNREACHABLE)).toBeNull()
})

test('an error goes when what was sent is typed anew', async () => {
  await typeInto('Full name', 'Inés Vidal')

  expect(screen.queryByText(UNREACHABLE)).toBeNull()
})
