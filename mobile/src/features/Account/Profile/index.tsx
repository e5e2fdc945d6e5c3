import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { Tile } from '@components/Tile'
import { describeRole } from '@modules/members/describeRole'
import { useAllRecords, useRecord } from '@modules/workspace/useRecords'
import { useSyncSummary } from '@modules/workspace/useSyncSummary'
import { useCan, useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { formatPhone } from '@pli/domain/members/phone'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { EmailReminder } from '../EmailReminder'
import { EmailSheet } from '../EmailSheet'
import { TrialNotice } from '../TrialNotice'
import { useAccount } from '../useAccount'
import { useLeaving } from '../useLeaving'
import { useProof } from '../useProof'
import { AlertRows } from './AlertRows'
import { CompanySheet } from './CompanySheet'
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
  const isAlone = useAllRecords('members').filter(member => member.removedAt === null).length === 1
  const proof = useProof()
  const { deletion, departure, signOut } = useLeaving(proof)
  const [sheet, setSheet] = useState<'company' | 'details' | 'email'>()
  const companyName = company?.name ?? ''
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
      <AlertRows account={account} />
      <ListRow icon="key" onPress={() => router.push('/devices')} title="Devices and passkeys" />
      <ListRow icon="company" onPress={canManage ? () => setSheet('company') : undefined} title={companyName} />
      {canManage && account.trial && <TrialNotice trial={account.trial} />}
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
        <ListRow icon="alert" onPress={() => router.push('/error-log')} title="Error log" />
      </Section>
      <Block>
        <Button icon="signOut" label="Sign out" onPress={signOut.run} variant="secondary" />
        {canManage && isAlone && (
          <Button
            isBusy={departure.isBusy}
            label="Leave company"
            onPress={() => departure.run(companyName)}
            variant="secondary"
          />
        )}
        <Button isBusy={deletion.isBusy} label="Delete account" onPress={deletion.run} variant="danger" />
      </Block>
      {proof.sheet}
      {sheet === 'company' && <CompanySheet name={companyName} onClose={() => setSheet(undefined)} />}
      {sheet === 'details' && <DetailsSheet account={account} onClose={() => setSheet(undefined)} />}
      {sheet === 'email' && <EmailSheet email={account.email} onClose={() => setSheet(undefined)} title="Your email" />}
    </Screen>
  )
}
