import { ListRow } from '@components/ListRow'
import { useNow } from '@hooks/useNow'
import { useRecord } from '@modules/workspace/useRecords'
import type { Inspection } from '@pli/domain/inspections/records'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

import { InspectionTag } from './InspectionTag'

type InspectionRowProps = { inspection: Inspection; title: string }

export function InspectionRow({ inspection, title }: InspectionRowProps) {
  const { completedAt, id, inspectorId, lat } = inspection
  const when = formatMoment(completedAt, useNow())
  const who = useRecord('members', inspectorId)?.name

  return (
    <ListRow
      onPress={() => router.push(`/inspection/${id}`)}
      subtitle={[when, who, lat === null && 'no position'].filter(Boolean).join(' · ')}
      title={title}
      trailing={<InspectionTag inspection={inspection} />}
    />
  )
}
