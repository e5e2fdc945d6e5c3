import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { useAction } from '@hooks/useAction'
import { listDrafts } from '@modules/evidence/drafts'
import { countRepairDrafts } from '@modules/evidence/repairDrafts'
import { useSession } from '@modules/session/session'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspaceState } from '@modules/workspace/workspaceState'
import { formatCount } from '@utils/formatCount'

import { deleteAccount, leaveCompany, signOut } from './useCases/manageAccount'
import type { Proof } from './useProof'

/** "2 changes and 1 photo or file", or nothing. */
function describeUnsent(): string {
  const { failedFiles, refusedChanges, waitingChanges, waitingFiles } = useSyncStatus.getState()
  const changes = waitingChanges + refusedChanges
  const files = waitingFiles + failedFiles

  return [
    changes > 0 && formatCount(changes, 'change'),
    files > 0 && formatCount(files, 'photo or file', 'photos or files')
  ]
    .filter(Boolean)
    .join(' and ')
}

/** "2 drafts", or nothing. */
function describeDrafts(): string {
  const { workspace } = useWorkspaceState.getState()
  const count = workspace ? listDrafts(workspace).length + countRepairDrafts(workspace.local) : 0

  return count > 0 ? formatCount(count, 'draft') : ''
}

async function confirmSignOut(): Promise<void> {
  const { account } = useSession.getState()
  const unsent = describeUnsent()
  const drafts = describeDrafts()
  const message = [
    unsent && `Not sent yet: ${unsent}. This work stays on this device, and goes out when you next sign in here.`,
    !unsent && account?.companyId && 'Everything that you saved has been sent.',
    drafts && `Not saved yet, and kept on this device: ${drafts}.`,
    account?.isEmailConfirmed
      ? 'Signing in again needs a connection.'
      : 'Your email is not confirmed, so only your passkey can sign you in again.'
  ]
    .filter(Boolean)
    .join(' ')
  if (await askToConfirm({ confirmLabel: 'Sign out', message, title: 'Sign out?' })) await signOut()
}

async function confirmDeletion(proof: Proof): Promise<void> {
  const unsent = [describeDrafts(), describeUnsent()].filter(Boolean).join(', ')
  const isConfirmed = await askToConfirm({
    confirmLabel: 'Delete account',
    isDestructive: true,
    message: [
      'Your email, phone number, passkeys and error reports are erased, and you leave your company.',
      'Your past inspections and repairs stay with the company, under your name.',
      unsent && `Not sent yet, and lost with the account: ${unsent}.`,
      'This cannot be undone.'
    ]
      .filter(Boolean)
      .join(' '),
    title: 'Delete your account?'
  })
  const { account } = useSession.getState()
  if (!isConfirmed || !account) return
  if (await proof.guard(() => deleteAccount(account))) showToast('Your account has been deleted.')
}

async function confirmDeparture(proof: Proof, name: string): Promise<void> {
  const unsent = [describeDrafts(), describeUnsent()].filter(Boolean).join(', ')
  const isConfirmed = await askToConfirm({
    confirmLabel: 'Leave company',
    isDestructive: true,
    message: [
      'You are its only member, so nobody can ever open its lines, inspections or repairs again.',
      unsent && `Not sent yet, and lost too: ${unsent}.`,
      'You keep your account, and can join another company.'
    ]
      .filter(Boolean)
      .join(' '),
    title: `Leave ${name}?`
  })
  if (isConfirmed) await proof.guard(leaveCompany)
}

/** The ways out, each behind a question that says what becomes of unsent work. */
export function useLeaving(proof: Proof) {
  return {
    deletion: useAction(() => confirmDeletion(proof)),
    departure: useAction((name: string) => confirmDeparture(proof, name)),
    signOut: useAction(confirmSignOut)
  }
}
