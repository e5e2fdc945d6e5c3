import { act } from '@testing-library/react-native'

/** Lets something happen outside the app, and the screen catch up with it. */
export async function happen(event) {
  await act(async () => {
    await event()
  })
}
