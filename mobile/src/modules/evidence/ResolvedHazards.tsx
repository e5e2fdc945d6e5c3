import { ListRow } from '@components/ListRow'
import { Section } from '@components/Section'
import { useNow } from '@hooks/useNow'
import { useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { repairIdOf } from '@pli/domain/ids'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import type { Hazard } from '@pli/domain/inspections/records'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

type ResolvedHazardsProps = { assetId: string }

/** "Resolved by Ana, today 14:05", with as much of that as is known. */
export function useResolution(hazard: Hazard | undefined): string {
  const now = useNow()
  const repair = useRecord('repairs', hazard && repairIdOf(hazard.id))
  const at = hazard?.resolvedAt ?? repair?.withdrawnAt ?? repair?.verifiedAt
  const name = useRecord('members', hazard?.resolvedBy ?? repair?.withdrawnBy ?? repair?.verifiedBy)?.name

  return at ? `Resolved by ${name ?? 'a former member'}, ${formatMoment(at, now)}` : 'Resolved'
}

function ResolvedRow({ hazard }: { hazard: Hazard }) {
  return (
    <ListRow
      onPress={() => router.push(`/hazard/${hazard.id}`)}
      subtitle={useResolution(hazard)}
      title={ITEM_LABELS[hazard.type]}
    />
  )
}

/** An asset's own, newest first. */
export function ResolvedHazards({ assetId }: ResolvedHazardsProps) {
  const resolved = useRecordsWhere('hazards', 'assetId', assetId)
    .filter(hazard => hazard.status === 'resolved')
    .sort((a, b) => b.createdAt - a.createdAt)
  if (resolved.length === 0) return null

  return (
    <Section title="Resolved hazards">
      {resolved.map(hazard => (
        <ResolvedRow hazard={hazard} key={hazard.id} />
      ))}
    </Section>
  )
}
