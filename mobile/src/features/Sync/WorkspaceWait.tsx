import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'
import { useAction } from '@hooks/useAction'
import { endSession } from '@modules/session/session'
import { openSessionWorkspace } from '@modules/workspace/followSession'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspaceState } from '@modules/workspace/workspaceState'

import { ConfirmMembersScreen } from './ConfirmMembersScreen'

/** Stands in for the company's screens until its data is open on this device. */
export function WorkspaceWait() {
  const { failure: openFailure, phase } = useWorkspaceState()
  const { failure: syncFailure, isOffline, mustConfirmMembers, syncNow } = useSyncStatus()
  const reopen = useAction(openSessionWorkspace)
  const signOut = useAction(() => endSession())
  const problem = openFailure ?? syncFailure ?? (isOffline ? 'The first sync needs a connection to the server.' : null)
  if (mustConfirmMembers && phase === 'joining') return <ConfirmMembersScreen hasBack={false} />

  return (
    <Screen hasBack={false}>
      {phase === 'elsewhere' ? (
        <EmptyState icon="layers" message="One tab at a time keeps your work in order." title="Open in another tab">
          <Button label="Use it here" onPress={reopen.run} />
        </EmptyState>
      ) : problem ? (
        <EmptyState icon="cloudOff" message={problem} title="Your company’s data is not here yet">
          <Button label="Try again" onPress={phase === 'failed' ? reopen.run : syncNow} />
          <Button label="Sign out" onPress={signOut.run} variant="secondary" />
        </EmptyState>
      ) : (
        <EmptyState isLoading title="Opening your company" />
      )}
    </Screen>
  )
}
