import { queryClient } from '@api/queryClient'
import { Button } from '@components/Button'
import { ChoiceRow } from '@components/ChoiceRow'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { LongList } from '@components/LongList'
import { Notice } from '@components/Notice'
import { askToConfirm } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Sheet } from '@components/Sheet'
import { Tag } from '@components/Tag'
import { Text } from '@components/Text'
import { colors } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { byName } from '@modules/members/byName'
import { request } from '@modules/session/request'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { proposeMembers, standingOf, type MemberState, type Proposal, type Verdict } from '@pli/domain/api/restores'
import { ROLE_LABELS, ROLES } from '@pli/domain/members/rights'
import { useQuery } from '@tanstack/react-query'
import { formatCount } from '@utils/formatCount'
import { formatMoment } from '@utils/formatTime'
import { useState } from 'react'

type RoleOrRemoved = Verdict['confirmedAs']
type Row = Proposal & { name: string }

const labelOf = (role: RoleOrRemoved) => (role === 'removed' ? 'Removed' : ROLE_LABELS[role])
const isGone = (member?: MemberState) => !member || member.removedAt !== null

function describeChange({ atBackup, confirmedAs }: Row): string | undefined {
  if (isGone(atBackup)) return 'Joined since the backup'

  return standingOf(atBackup!) === confirmedAs ? undefined : `${labelOf(atBackup!.role)} at the backup`
}

/** Confirming the list moves the account to the later address. */
function describeAddress({ atBackup, remembered }: Row): string {
  const { email } = atBackup ?? remembered!
  const hasChanged = !!remembered?.email && remembered.email !== email

  return `${email ?? 'No confirmed address'}${hasChanged ? ` (later changed to ${remembered.email})` : ''}`
}

type ConfirmMembersScreenProps = { hasBack?: boolean }

/** After a restore, everyone waits until the person whom the operator named has checked this list. */
export function ConfirmMembersScreen({ hasBack }: ConfirmMembersScreenProps) {
  const { confirmed } = useWorkspace()
  const now = useNow()
  const { lastSyncAt, syncNow } = useSyncStatus()
  const [changes, setChanges] = useState<Record<string, RoleOrRemoved>>({})
  const [openId, setOpenId] = useState<string>()
  const { data, error, refetch } = useQuery(
    {
      gcTime: 0,
      queryFn: async () => {
        const { members } = await request<{ members: MemberState[] }>('/restore/members')

        return proposeMembers(members, confirmed.all('members'))
      },
      queryKey: ['backup-members']
    },
    queryClient
  )
  const everyone = (data ?? [])
    .map(each => ({
      ...each,
      ...(changes[each.id] && { confirmedAs: changes[each.id]! }),
      name: (each.remembered ?? each.atBackup)!.name
    }))
    .sort(byName)
  const rows = everyone.filter(row => !isGone(row.atBackup) || !isGone(row.remembered))
  const open = rows.find(row => row.id === openId)

  const confirm = useAction(async () => {
    const removed = rows.filter(row => row.confirmedAs === 'removed').length
    const isSure = await askToConfirm({
      confirmLabel: 'Let them in',
      message:
        removed > 0
          ? `The company’s data is erased from the devices of ${formatCount(removed, 'removed member')}.`
          : undefined,
      title: `Let ${formatCount(rows.length - removed, 'member')} back in?`
    })
    if (!isSure) return
    const members = everyone.map(({ confirmedAs, id, remembered }) => ({ confirmedAs, id, remembered }))
    await request('/restore/members', { body: { members } })
    useSyncStatus.setState({ failure: null, mustConfirmMembers: false })
    syncNow()
  })

  const source =
    confirmed.all('members').length > 0
      ? `It shows what this device knew${lastSyncAt ? ` (${formatMoment(lastSyncAt, now)})` : ''}.`
      : 'It is as old as the backup. The device that you last worked on can fill in what changed since.'

  return (
    <Screen
      footer={data && <Button isBusy={confirm.isBusy} isWide label="Confirm members" onPress={confirm.run} />}
      hasBack={hasBack}
      isScrollable={!data}
      title="Members"
    >
      {data ? (
        <LongList
          data={rows}
          keyExtractor={row => row.id}
          ListHeaderComponent={
            <Notice
              icon="warning"
              kind="warning"
              message={`The server was restored from a backup, and nobody can sync until you confirm this list. ${source} Correct anyone who was removed or given another role. Those who joined since sign up again with the same address and a new invite code.`}
            />
          }
          renderItem={({ item }) => {
            const change = describeChange(item)

            return (
              <ListRow
                isStrong
                onPress={() => setOpenId(item.id)}
                subtitle={labelOf(item.confirmedAs)}
                title={item.name}
              >
                <Text color="muted" variant="caption">
                  {describeAddress(item)}
                </Text>
                {!!change && <Tag fill={colors.warningFill} label={change} />}
              </ListRow>
            )
          }}
        />
      ) : error ? (
        <EmptyState icon="alert" message={error.message} title="The list did not load">
          <Button label="Try again" onPress={() => void refetch()} />
        </EmptyState>
      ) : (
        <EmptyState isLoading title="Loading the members" />
      )}
      {open && (
        <Sheet onClose={() => setOpenId(undefined)} title={open.name}>
          {[...ROLES, 'removed' as const].map(role => (
            <ChoiceRow
              isChecked={role === open.confirmedAs}
              key={role}
              kind="radio"
              onPress={() => {
                setChanges({ ...changes, [open.id]: role })
                setOpenId(undefined)
              }}
              title={labelOf(role)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  )
}
