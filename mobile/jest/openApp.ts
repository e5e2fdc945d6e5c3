import { join } from 'node:path'

import { queryClient } from '@api/queryClient'
import { useOverlays } from '@components/Overlays/overlays'
import { forgetPosition } from '@modules/location/position'
import { setServerUrl, startSession, useSession } from '@modules/session/session'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { cleanup, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { happen } from './location/happen'

export { startFakeServer } from './fakeServer'
export { happen }

/** Lets time pass, and the app catch up. Timers are fake from `openApp` on. */
export function wait(ms = 50) {
  return happen(() => jest.advanceTimersByTimeAsync(ms))
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await wait()
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await wait()
}

/** The open workspace, for `issue`, `records` and `outbox`. */
export function workspace() {
  return useWorkspaceState.getState().workspace
}

export async function syncNow() {
  await happen(() => useSyncStatus.getState().syncNow())
  await wait()
}

export function accountOf(server, { countryCode, email, id, name, phoneE164 }) {
  const standing = { bgLocationEnabled: false, companyId: server.companyId, isEmailConfirmed: true, removedFrom: [] }

  return { ...standing, countryCode, email, id, name, phoneE164 }
}

/** Ends the app as a kill would. What it stored stays for the next `openApp` of the same test. */
async function closeApp() {
  cleanup()
  if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(1)
  useSession.setState(useSession.getInitialState())
  useOverlays.setState(useOverlays.getInitialState())
  queryClient.clear()
  forgetPosition()
}

/** Renders the whole app at an address, signed in and synced as a role or a member, or signed out without `as`. */
export async function openApp(server, { as, url = '/' } = {}) {
  await closeApp()
  await setServerUrl('https://server.test')
  if (as) await startSession({ account: accountOf(server, server.members[as] ?? as), token: 'token' })
  useSession.setState(useSession.getInitialState())
  const app = renderRouter(join(__dirname, '../src/app'), { initialUrl: url })
  await wait()
  await wait()

  return app
}

afterEach(closeApp)
