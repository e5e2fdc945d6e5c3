import { fireEvent, screen, within } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { happen, wait } from './clock'

export async function tap(element) {
  fireEvent.press(element)
  await wait()
}

/** Two taps on one spot. The second lands on what `findNext` finds there once the first has done its work. */
export async function doubleTap(element, findNext) {
  const timestamp = Date.now()
  fireEvent.press(element, { nativeEvent: { pageX: 200, pageY: 700, timestamp } })
  await wait(250)
  fireEvent.press(findNext(), { nativeEvent: { pageX: 208, pageY: 706, timestamp: timestamp + 250 } })
  await wait(500)
}

export function press(name, role = 'button') {
  return tap(screen.getByRole(role, { name }))
}

/** For a dialog's button that has the name of the one that opened it. */
export function pressLast(name) {
  return tap(screen.getAllByRole('button', { name }).at(-1))
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await wait()
}

/** One choice of a radio group, as the choices' names repeat down a checklist. */
export function choiceOf(group, name) {
  return within(screen.getByLabelText(group)).getByRole('radio', { name })
}

export function rate(group, name) {
  return tap(choiceOf(group, name))
}

/** Android's back key. */
export async function pressBackKey() {
  await happen(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await wait()
}
