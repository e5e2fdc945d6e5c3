import { Block } from '@components/Block'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { LongList } from '@components/LongList'
import { Screen } from '@components/Screen'
import { SearchField } from '@components/SearchField'
import { Section } from '@components/Section'
import { Tag } from '@components/Tag'
import { colors } from '@constants/theme'
import { useNow } from '@hooks/useNow'
import { byName } from '@modules/members/byName'
import { describeRole } from '@modules/members/describeRole'
import { OfflineNotice } from '@modules/workspace/OfflineNotice'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useAllRecords } from '@modules/workspace/useRecords'
import { useCan, useMe } from '@modules/workspace/useWorkspace'
import { formatCount } from '@utils/formatCount'
import { matching } from '@utils/matching'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'

import { CoordinatorsOnly } from './CoordinatorsOnly'
import { describeLastSync } from './describeMember'
import { InviteCode } from './InviteCode'

/** Fewer than this fit on a screen. */
const SEARCH_FROM = 8

export function MembersScreen() {
  const me = useMe()
  const canManage = useCan('manageCompany')
  const everyone = useAllRecords('members')
  const now = useNow()
  const isOffline = useSyncStatus(status => status.isOffline)
  const [search, setSearch] = useState('')
  // Someone may have joined a moment ago.
  useEffect(() => useSyncStatus.getState().syncNow(), [])
  if (!canManage) return <CoordinatorsOnly />

  const members = everyone.filter(member => member.removedAt === null).sort(byName)

  return (
    <Screen banner={<OfflineNotice task="Inviting or changing a member" />} isScrollable={false} title="Members">
      <LongList
        data={matching(members, search, member => `${member.name} ${describeRole(member)}`)}
        extraData={now}
        keyExtractor={member => member.id}
        ListEmptyComponent={<EmptyState message="Search by name, role or crew." title="No member matches" />}
        ListHeaderComponent={
          <>
            {!isOffline && <InviteCode removals={everyone.length - members.length} />}
            <Section title={formatCount(members.length, 'member')}>
              {(members.length >= SEARCH_FROM || search !== '') && (
                <Block>
                  <SearchField label="Search members" onChangeText={setSearch} value={search} />
                </Block>
              )}
            </Section>
          </>
        }
        renderItem={({ item }) => (
          <ListRow
            isStrong
            onPress={() => router.push(`/team/${item.id}`)}
            subtitle={`${describeRole(item)} · ${describeLastSync(item, now)}`}
            title={item.id === me.id ? `${item.name} (you)` : item.name}
          >
            {!!item.outdatedDevices?.length && <Tag fill={colors.warningFill} label="App needs updating" />}
          </ListRow>
        )}
      />
    </Screen>
  )
}
