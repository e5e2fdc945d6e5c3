import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { ChoiceRow } from '@components/ChoiceRow'
import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { useNow } from '@hooks/useNow'
import { useUnsavedGuard } from '@hooks/useUnsavedGuard'
import { request } from '@modules/session/request'
import { OfflineNotice } from '@modules/workspace/OfflineNotice'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useAllRecords, useRecordsWhere } from '@modules/workspace/useRecords'
import { useMe } from '@modules/workspace/useWorkspace'
import { memberChangesSchema } from '@pli/domain/api/accounts'
import { ERRORS } from '@pli/domain/api/errors'
import { formatPhone } from '@pli/domain/members/phone'
import type { Member } from '@pli/domain/members/records'
import { can, ROLE_LABELS, ROLES, type Role } from '@pli/domain/members/rights'
import { isInField, takesRepairs } from '@pli/domain/repairs/status'
import { goBack } from '@utils/goBack'

import { describeConsequences, describeLastSync } from './describeMember'

type MemberFormProps = { member: Member }

const DUTIES: Record<Role, string> = {
  contractor: 'Does assigned repairs, for an outside crew',
  inspector: 'Records inspections and hazards',
  lineman: 'Does assigned repairs, in house',
  tlc: 'Manages lines, repairs and members'
}

export function MemberForm({ member }: MemberFormProps) {
  const isMe = useMe().id === member.id
  const now = useNow()
  const others = useAllRecords('members').filter(other => other.removedAt === null && other.id !== member.id)
  const unfinished = useRecordsWhere('repairs', 'assigneeId', member.id).filter(isInField).length
  const form = useZodForm(memberChangesSchema, { crew: member.crew ?? '', role: member.role })
  const allowLeaving = useUnsavedGuard(form.isDirty)
  const { crew, role } = form.values
  const isLastCoordinator = member.role === 'tlc' && !others.some(other => other.role === 'tlc')
  const knownCrews = [...new Set(others.flatMap(other => other.crew ?? []))].sort((one, other) =>
    one.localeCompare(other)
  )

  function finish(message: string): void {
    useSyncStatus.getState().syncNow()
    allowLeaving()
    goBack('/team')
    showToast(message)
  }

  async function confirmNewRole(): Promise<boolean> {
    const question = { confirmLabel: 'Change role', title: `Change the role of ${member.name}?` }
    if (isMe && role !== 'tlc')
      return askToConfirm({ ...question, message: 'Only another coordinator can make you one again.' })
    if (!takesRepairs(member) || can(role, 'workOnRepairs')) return true

    return askToConfirm({ ...question, message: describeConsequences(member, unfinished, now, false) })
  }

  const save = useAction(
    form.handleSubmit(async values => {
      if (!(await confirmNewRole())) return
      // Only what was changed here, so that another coordinator's change stands.
      const body = Object.fromEntries(form.changed.map(key => [key, values[key]]))
      await request(`/members/${member.id}`, { body, method: 'PATCH' })
      finish(`${member.name} saved.`)
    })
  )
  const remove = useAction(async () => {
    const message = describeConsequences(member, unfinished, now, true)
    const title = `Remove ${member.name}?`
    if (!(await askToConfirm({ confirmLabel: 'Remove member', isDestructive: true, message, title }))) return
    await request(`/members/${member.id}`, { method: 'DELETE' })
    finish(`${member.name} removed.`)
  })
  const signOut = useAction(async () => {
    const isConfirmed = await askToConfirm({
      confirmLabel: 'Sign out devices',
      message:
        'Each device is signed out when it next reaches the server, and keeps its unsent work for their next sign-in. To erase a lost phone, remove the member.',
      title: `Sign out the devices of ${member.name}?`
    })
    if (!isConfirmed) return
    await request(`/members/${member.id}/devices`, { method: 'DELETE' })
    showToast(`${member.name} must sign in again on every device.`)
  })

  return (
    <Screen
      banner={<OfflineNotice task="Changing a member" />}
      footer={
        !isLastCoordinator && (
          <ButtonRow>
            <Button isBusy={remove.isBusy} label="Remove" onPress={remove.run} variant="danger" />
            <Button isBusy={save.isBusy} isDisabled={!form.isDirty} isWide label="Save" onPress={save.run} />
          </ButtonRow>
        )
      }
      subtitle={describeLastSync(member, now)}
      title={member.name}
    >
      {!!member.phoneE164 && <ListRow icon="phone" title={formatPhone(member.phoneE164)} />}
      <ListRow icon="mail" title={member.email ?? 'No confirmed email address'} />
      {!isMe && (
        <ListRow
          disabled={signOut.isBusy}
          icon="signOut"
          onPress={signOut.run}
          subtitle="For a lost phone"
          title="Sign out their devices"
        />
      )}
      <Section title="Role">
        {isLastCoordinator && <Notice icon="info" message={ERRORS.last_tlc[1]} />}
        {ROLES.map(each => (
          <ChoiceRow
            disabled={isLastCoordinator}
            isChecked={each === role}
            key={each}
            kind="radio"
            onPress={() => form.set({ role: each })}
            subtitle={DUTIES[each]}
            title={ROLE_LABELS[each]}
          />
        ))}
      </Section>
      {can(role, 'workOnRepairs') && (
        <Block>
          <TextField
            {...form.field('crew')}
            hint="Optional. Members of one crew find each other's repairs under My crew."
            label="Crew"
          />
          <ButtonRow>
            {knownCrews
              .filter(known => known !== crew)
              .map(known => (
                <Button key={known} label={known} onPress={() => form.set({ crew: known })} variant="secondary" />
              ))}
          </ButtonRow>
        </Block>
      )}
    </Screen>
  )
}
