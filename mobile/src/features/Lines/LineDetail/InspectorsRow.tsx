import { ListRow } from '@components/ListRow'
import { useAllRecords } from '@modules/workspace/useRecords'
import type { Line } from '@pli/domain/assets/records'

type InspectorsRowProps = { line: Line }

export function InspectorsRow({ line }: InspectorsRowProps) {
  const names = useAllRecords('members')
    .filter(member => member.removedAt === null && line.inspectorIds.includes(member.id))
    .map(member => member.name)

  return (
    <ListRow icon="users" title={names.length > 0 ? `Patrolled by ${names.join(', ')}` : 'No inspector assigned'} />
  )
}
