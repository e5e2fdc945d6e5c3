import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { Tile } from '@components/Tile'
import { useAction } from '@hooks/useAction'
import { describeRole } from '@modules/members/describeRole'
import { useRecord } from '@modules/workspace/useRecords'
import { useSyncSummary } from '@modules/workspace/useSyncSummary'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { formatPhone } from '@pli/domain/members/phone'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { EmailReminder } from '../EmailReminder'
import { EmailSheet } from '../EmailSheet'
import { useAccount } from '../useAccount'
import { addPasskey } from '../useCases/manageAccount'
import { useLeaving } from '../useLeaving'
import { useServerInfo } from '../useServerInfo'
import { DetailsSheet } from './DetailsSheet'

function SyncRow() {
  const { icon, message } = useSyncSummary()

  return <ListRow icon={icon} onPress={() => router.push('/sync-status')} subtitle={message} title="Sync status" />
}

type ProfileScreenProps = {
  /** The background location toggle. */
  trackingRow?: ReactNode
}

export function ProfileScreen({ trackingRow }: ProfileScreenProps) {
  const account = useAccount()
  const me = useMe()
  const company = useRecord('companies', useWorkspace().owner.companyId)
  const canManage = useCan('manageCompany')
  const { hasPasskeys } = useServerInfo()
  const { deletion, signOut } = useLeaving()
  const [sheet, setSheet] = useState<'details' | 'email'>()
  const passkey = useAction(async () => {
    await addPasskey()
    showToast('Passkey added. You can sign in with it from now on.')
  })
  if (!account) return null

  return (
    <Screen
      actions={<Tile icon="pencil" label="Edit your details" onPress={() => setSheet('details')} />}
      banner={<EmailReminder account={account} />}
      isTab
      title="Profile"
    >
      <ListRow icon="user" isStrong subtitle={describeRole(me)} title={account.name} />
      <ListRow icon="phone" title={formatPhone(account.phoneE164)} />
      <ListRow icon="mail" onPress={() => setSheet('email')} title={account.email ?? 'Add an email address'} />
      <ListRow icon="company" title={company?.name ?? ''} />
      {canManage && (
        <ListRow
          icon="users"
          onPress={() => router.push('/team')}
          subtitle="Invite code, roles and crews"
          title="Members"
        />
      )}
      <Section title="This device">
        <SyncRow />
        {trackingRow}
        {hasPasskeys && (
          <ListRow
            disabled={passkey.isBusy}
            icon="key"
            onPress={passkey.run}
            subtitle="Sign in with no code"
            title="Add a passkey"
          />
        )}
        <ListRow icon="alert" onPress={() => router.push('/error-log')} title="Error log" />
      </Section>
      <Block>
        <Button icon="signOut" label="Sign out" onPress={signOut.run} variant="secondary" />
        <Button isBusy={deletion.isBusy} label="Delete account" onPress={deletion.run} variant="danger" />
      </Block>
      {sheet === 'details' && <DetailsSheet account={account} onClose={() => setSheet(undefined)} />}
      {sheet === 'email' && <EmailSheet email={account.email} onClose={() => setSheet(undefined)} title="Your email" />}
    </Screen>
  )
}
