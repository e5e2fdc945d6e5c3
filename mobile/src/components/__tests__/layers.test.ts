import {
  happen,
  isAndroid,
  openApp,
  phone,
  press,
  pressBackKey,
  raiseKeyboard,
  seedLine,
  startCompany,
  typeInto
} from '@rig'
import { fireEvent, screen } from '@testing-library/react-native'

/** Android's back key, or the escape gesture of VoiceOver. */
const stepBack = label =>
  isAndroid ? pressBackKey() : happen(() => fireEvent(screen.getByLabelText(label), 'accessibilityEscape'))

test('sheets and a question stack with no native Modal, and only the topmost can be reached or closed', async () => {
  const app = await openApp(startCompany(), { as: 'tlc', url: '/profile' })
  await press('Edit your details')
  await typeInto('Full name', 'Coordinator B')
  expect(screen.queryByRole('tab', { name: 'Lines' })).toBeNull()
  await raiseKeyboard()
  await press(/^Country/)
  expect(phone.keyboardHeight).toBe(0)
  expect(screen.queryByLabelText('Full name')).toBeNull()

  await stepBack('Country')
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Coordinator B')
  await stepBack('Your details')
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  expect(screen.UNSAFE_queryAllByType('Modal')).toEqual([])
  await stepBack('Discard your changes?')
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Coordinator B')

  await press('Close')
  await press('Discard')
  expect(screen.getByRole('tab', { name: 'Lines' })).toBeOnTheScreen()
  expect(app.getPathname()).toBe('/profile')
})

test('a field in a sheet is never drawn with the text from before a keystroke', async () => {
  await openApp(startCompany(), { as: 'tlc', url: '/profile' })
  await press('Edit your details')
  // TextInput.js renders again at each keystroke, and writes `value` back into the native field if it differs.
  const input = screen.UNSAFE_getAllByType(require('react-native').TextInput)[0].instance
  const drawn = []
  input.componentDidUpdate = () => drawn.push(input.props.value)
  await happen(() => {
    input.forceUpdate()
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Coordinator B')
  })

  expect(new Set(drawn)).toEqual(new Set(['Coordinator B']))
})

test('no screen goes back on a swipe that starts away from the edge', async () => {
  const server = startCompany()
  await openApp(server, { as: 'tlc', url: `/line/${seedLine(server).lineId}` })
  const swipes = screen.UNSAFE_getAllByType('RNSScreen').map(({ props }) => props.fullScreenSwipeEnabled)

  // The first is the router's own root, which has nothing behind it.
  expect(new Set(swipes.slice(1))).toEqual(new Set(['false']))
})
