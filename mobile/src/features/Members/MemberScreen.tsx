import { Unavailable } from '@components/Unavailable'
import { useIsLoaded, useRecord } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'

import { CoordinatorsOnly } from './CoordinatorsOnly'
import { MemberForm } from './MemberForm'

type MemberScreenProps = { id: string }

export function MemberScreen({ id }: MemberScreenProps) {
  const member = useRecord('members', id)
  const isLoaded = useIsLoaded('members')
  if (!useCan('manageCompany')) return <CoordinatorsOnly />
  if (member?.removedAt === null) return <MemberForm key={id} member={member} />

  return (
    <Unavailable
      icon="user"
      isLoading={!isLoaded}
      message="Their past work stays under their name."
      title="Not a member of this company"
    />
  )
}
