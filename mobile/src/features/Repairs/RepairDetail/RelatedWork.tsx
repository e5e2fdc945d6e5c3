import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { Tag } from '@components/Tag'
import { colors } from '@constants/theme'
import type { LiveRecords } from '@database/liveRecords'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatDistance } from '@modules/location/formatDistance'
import { useDerived, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { STATUS_LABELS, type Repair } from '@pli/domain/repairs/records'
import { isUnfinished, isWithdrawn } from '@pli/domain/repairs/status'
import { useCallback, useState } from 'react'

import { AssignSheet } from '../AssignSheet'
import { likenessOf, workAtAsset, workNearby } from '../utils/relatedWork'
import { joinFacts, repairNumber, repairTitle } from '../utils/wording'

const LIKENESS_LABELS = { recurrence: 'Same defect came back', repeat: 'Likely a repeat' }

type RelatedWorkProps = { onOpen: (id: string) => void; repair: Repair }

export function RelatedWork({ onOpen, repair }: RelatedWorkProps) {
  const isCoordinator = useCan('coordinateRepairs')
  const group = useRecordsWhere('repairs', 'bulkGroupId', repair.bulkGroupId)
  const { here, nearby } = useDerived(
    useCallback(
      (records: LiveRecords) => ({ here: workAtAsset(records, repair), nearby: workNearby(records, repair) }),
      [repair]
    )
  )
  const [toAssign, setToAssign] = useState<Repair[]>()
  const assignable = group.filter(isUnfinished)

  function rowOf(other: Repair, away?: string) {
    const likeness = likenessOf(repair, other)

    return (
      <ListRow
        hasChevron={false}
        key={other.id}
        onPress={() => onOpen(other.id)}
        subtitle={joinFacts(repairNumber(other), isWithdrawn(other) ? 'Withdrawn' : STATUS_LABELS[other.status], away)}
        title={repairTitle(other)}
        trailing={<SeverityTag rating={other.severity} />}
      >
        {likeness && <Tag fill={colors.warningFill} label={LIKENESS_LABELS[likeness]} />}
      </ListRow>
    )
  }

  const assignGroup = isCoordinator && assignable.length > 1 && (
    <Button label="Assign the group" onPress={() => setToAssign(assignable)} variant="quiet" />
  )

  return (
    <>
      {group.length > 1 && (
        <Section action={assignGroup} title="Same hazard">
          {group.filter(other => other.id !== repair.id).map(other => rowOf(other))}
        </Section>
      )}
      {here.length > 0 && <Section title="Other work here">{here.map(other => rowOf(other))}</Section>}
      {nearby.length > 0 && (
        <Section title="Nearby">
          {nearby.map(near => rowOf(near.repair, `${formatDistance(near.metres, distanceUnit())} from this one`))}
        </Section>
      )}
      {toAssign && <AssignSheet onClose={() => setToAssign(undefined)} repairs={toAssign} />}
    </>
  )
}
