import { happen, wait } from './clock'
import { inApp, kill, launch, startProcess, takePhone } from './lifeCycle'
import { phone } from './phone'

/** Stores a session by the app's own code, as if the member had signed in on this phone some time ago. */
async function signIn(server, member) {
  startProcess()
  const session = inApp('@modules/session/session')
  await happen(async () => {
    await session.restoreSession()
    if (session.useSession.getState().account?.id !== member.id) await session.startSession(server.sessionOf(member))
  })
  await kill({ keepsTask: phone.task?.isRunning })
}

/**
 * Kills the app if it runs, and launches it. `as` is a role or a member to be signed in, `on` names the phone to use
 * from now on, and `url` is a link to open.
 */
export async function openApp(server, { as, on, url } = {}) {
  await (on ? takePhone(on) : kill())
  if (as) await signIn(server, server.members[as] ?? as)

  return launch(url)
}

/** The open workspace, for `issue`, `records` and `outbox`. */
export function workspace() {
  return inApp('@modules/workspace/workspaceState').useWorkspaceState.getState().workspace
}

export async function syncNow() {
  await happen(() => inApp('@modules/workspace/syncStatus').useSyncStatus.getState().syncNow())
  await wait()
}
