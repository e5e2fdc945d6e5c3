import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { LongList } from '@components/LongList'
import { askToConfirm, showToast } from '@components/Overlays/overlays'
import { SearchField } from '@components/SearchField'
import { Sheet } from '@components/Sheet'
import type { LiveRecords } from '@database/liveRecords'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { byName } from '@modules/members/byName'
import { useDerived } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Member } from '@pli/domain/members/records'
import { ROLE_LABELS } from '@pli/domain/members/rights'
import type { Repair } from '@pli/domain/repairs/records'
import { isInField, takesRepairs } from '@pli/domain/repairs/status'
import { formatCount } from '@utils/formatCount'
import { formatAgo } from '@utils/formatTime'
import { matching } from '@utils/matching'
import { router } from 'expo-router'
import { Fragment, useState } from 'react'

import { assignRepairs } from './useCases/assignRepairs'
import { joinFacts, repairTitle } from './utils/wording'

const MOST_WITHOUT_SEARCH = 8

type Candidate = { load: number; member: Member }

function candidatesOf(records: LiveRecords): Candidate[] {
  return records
    .all('members')
    .filter(takesRepairs)
    .sort(byName)
    .map(member => ({ load: records.where('repairs', 'assigneeId', member.id).filter(isInField).length, member }))
}

type AssignSheetProps = { onAssigned?: () => void; onClose: () => void; repairs: readonly Repair[] }

/** Assigns the repairs as they were when it opened, so that a sync cannot add any that the coordinator has not seen. */
export function AssignSheet({ onAssigned, onClose, repairs }: AssignSheetProps) {
  const workspace = useWorkspace()
  const now = useNow()
  const candidates = useDerived(candidatesOf)
  const [search, setSearch] = useState('')
  const isLong = candidates.length > MOST_WITHOUT_SEARCH
  const subject = repairs.length === 1 ? repairTitle(repairs[0]!) : formatCount(repairs.length, 'repair')

  const { run: assignTo } = useAction(async (member: Member) => {
    const taken = repairs.filter(repair => isInField(repair) && repair.assigneeId !== member.id)
    const isStarted = taken.some(repair => repair.status === 'in_progress')
    if (repairs.length > 1 || isStarted) {
      const warning = `This takes ${formatCount(taken.length, 'job')} from someone else.`
      const isConfirmed = await askToConfirm({
        confirmLabel: `Assign ${formatCount(repairs.length, 'repair')}`,
        message: taken.length > 0 ? `${warning}${isStarted ? ' Work has already started.' : ''}` : undefined,
        title: `Assign ${subject} to ${member.name}?`
      })
      if (!isConfirmed) return
    }
    await assignRepairs(workspace, repairs, member.id)
    onClose()
    onAssigned?.()
    showToast(`${subject} assigned to ${member.name}.`)
  })

  function openMembers(): void {
    onClose()
    router.push('/team')
  }

  function rowOf({ load, member }: Candidate) {
    const lastSync = member.lastSyncAt === null ? 'never synced' : `synced ${formatAgo(member.lastSyncAt, now)}`
    const hasAll = repairs.every(repair => repair.assigneeId === member.id)

    return (
      <ListRow
        disabled={hasAll}
        isStrong
        onPress={() => assignTo(member)}
        subtitle={joinFacts(ROLE_LABELS[member.role], member.crew, lastSync)}
        title={member.name}
        value={hasAll ? 'Assigned now' : formatCount(load, 'open job')}
      />
    )
  }

  return (
    <Sheet isScrollable={!isLong} onClose={onClose} subtitle={subject} title="Assign to">
      {candidates.length === 0 && (
        <EmptyState
          icon="users"
          message="Invite someone, and make them a lineman or contractor."
          title="Nobody takes repairs yet"
        >
          <Button label="Go to Members" onPress={openMembers} />
        </EmptyState>
      )}
      {isLong ? (
        <>
          <Block>
            <SearchField label="Search by name or crew" onChangeText={setSearch} value={search} />
          </Block>
          <LongList
            data={matching(candidates, search, ({ member }) => joinFacts(member.name, member.crew))}
            keyExtractor={({ member }) => member.id}
            ListEmptyComponent={<EmptyState title="Nobody matches" />}
            renderItem={({ item }) => rowOf(item)}
          />
        </>
      ) : (
        candidates.map(candidate => <Fragment key={candidate.member.id}>{rowOf(candidate)}</Fragment>)
      )}
    </Sheet>
  )
}
