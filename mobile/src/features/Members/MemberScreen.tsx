import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'
import { useRecord } from '@hooks/useRecords'
import { useCan } from '@hooks/useWorkspace'

import { CoordinatorsOnly } from './CoordinatorsOnly'
import { MemberForm } from './MemberForm'

type MemberScreenProps = { id: string }

export function MemberScreen({ id }: MemberScreenProps) {
  const member = useRecord('members', id)
  if (!useCan('manageCompany')) return <CoordinatorsOnly />
  if (member?.removedAt === null) return <MemberForm key={id} member={member} />

  return (
    <Screen title={member?.name ?? 'Member'}>
      <EmptyState icon="user" message="Their past work stays under their name." title="Not a member of this company" />
    </Screen>
  )
}
