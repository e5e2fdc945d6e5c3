import { fireEvent, screen, within } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { happen, wait } from './clock'

export async function tap(element) {
  fireEvent.press(element)
  await wait()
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
