import { openApp, phone, pocket, press, rate, seedLine, startCompany, takeOut } from '@rig'
import { screen } from '@testing-library/react-native'

beforeEach(async () => {
  const server = startCompany()
  await openApp(server, { as: 'inspector', url: `/inspect/pole/${seedLine(server).poleIds[0]}` })
  await rate('Crossarm', 'Major')
})

test('the word that the camera is not allowed goes once Settings allows it', async () => {
  phone.answers.camera = false
  await press('Take photo: Crossarm')
  expect(screen.getByText(/camera is not allowed/)).toBeOnTheScreen()
  await pocket()
  phone.camera.permissions.camera = 'granted'
  await takeOut()

  expect(screen.queryByText(/camera is not allowed/)).toBeNull()
})
