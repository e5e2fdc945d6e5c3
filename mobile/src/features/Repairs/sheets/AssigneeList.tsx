import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { SearchField } from '@components/SearchField'
import type { LiveRecords } from '@database/liveRecords'
import { useNow } from '@hooks/useNow'
import { byName } from '@modules/members/byName'
import { useDerived } from '@modules/workspace/useRecords'
import type { Member } from '@pli/domain/members/records'
import { ROLE_LABELS } from '@pli/domain/members/rights'
import type { Repair } from '@pli/domain/repairs/records'
import { isInField, takesRepairs } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import { formatAgo } from '@utils/formatTime'
import { matching } from '@utils/matching'
import { router } from 'expo-router'
import { useState } from 'react'

import { joinFacts } from '../utils/wording'

const MOST_WITHOUT_SEARCH = 8
const MOST_SHOWN = 50

/** With `crew`, the member is its lead. */
export type Assignee = { crew?: string; member: Member }

function candidatesOf(records: LiveRecords) {
  const members = records.all('members').filter(takesRepairs).sort(byName)

  return members.map(member => ({
    hasMates: !!member.crew && members.some(other => other !== member && other.crew === member.crew),
    load: records.where('repairs', 'assigneeId', member.id).filter(isInField).length,
    member
  }))
}

type AssigneeListProps = { onChoose: (assignee: Assignee) => void; onLeave: () => void; repairs: readonly Repair[] }

export function AssigneeList({ onChoose, onLeave, repairs }: AssigneeListProps) {
  const now = useNow()
  const candidates = useDerived(candidatesOf)
  const [search, setSearch] = useState('')
  const matches = matching(candidates, search, ({ member }) => joinFacts(member.name, member.crew))

  function openMembers(): void {
    onLeave()
    router.push('/team')
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="users"
        message="Invite someone, and make them a lineman or contractor."
        title="Nobody takes repairs yet"
      >
        <Button label="Go to Members" onPress={openMembers} />
      </EmptyState>
    )
  }

  return (
    <>
      {candidates.length > MOST_WITHOUT_SEARCH && (
        <Block>
          <SearchField label="Search by name or crew" onChangeText={setSearch} value={search} />
        </Block>
      )}
      {matches.slice(0, MOST_SHOWN).map(({ hasMates, load, member }) => {
        const lastSync = member.lastSyncAt === null ? 'never synced' : `synced ${formatAgo(member.lastSyncAt, now)}`
        const work = repairs.every(repair => repair.assigneeId === member.id)
          ? 'assigned now'
          : formatCount(load, 'open job')
        const withCrew = hasMates && (
          <Button
            accessibilityLabel={`With crew: ${member.crew}, led by ${member.name}`}
            label="With crew"
            onPress={() => onChoose({ crew: member.crew!, member })}
            variant="secondary"
          />
        )

        return (
          <ListRow
            actions={withCrew}
            isStrong
            key={member.id}
            onPress={() => onChoose({ member })}
            subtitle={joinFacts(ROLE_LABELS[member.role], member.crew, work, lastSync)}
            title={member.name}
          />
        )
      })}
      {matches.length === 0 && <EmptyState title="Nobody matches" />}
      {matches.length > MOST_SHOWN && <ListRow title={`Search to find the other ${matches.length - MOST_SHOWN}.`} />}
    </>
  )
}
