import { fireEvent, screen, within } from '@testing-library/react-native'

import { wait } from './openApp'

/** One choice of a radio group, as the choices' names repeat down a checklist. */
export function choiceOf(group, name) {
  return within(screen.getByLabelText(group)).getByRole('radio', { name })
}

export async function rate(group, name) {
  fireEvent.press(choiceOf(group, name))
  await wait()
}
