import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ListRow } from '@components/ListRow'
import { askToConfirm } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { Text } from '@components/Text'
import { Unavailable } from '@components/Unavailable'
import { sizes } from '@constants/theme'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { AssetLink, RepairLink } from '@modules/evidence/EvidenceLinks'
import { useResolution } from '@modules/evidence/ResolvedHazards'
import { ReceiptNote } from '@modules/evidence/ReceiptNote'
import { SeverityTag } from '@modules/evidence/SeverityTag'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useIsLoaded, useRecord, useRecordsWhere } from '@modules/workspace/useRecords'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import { ITEM_LABELS } from '@pli/domain/inspections/checklists'
import { needsRepair } from '@pli/domain/inspections/ratings'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'

const STATUSES = { open: 'Open', resolved: 'Resolved' }

type HazardDetailProps = { id: string }

export function HazardDetail({ id }: HazardDetailProps) {
  const { issue } = useWorkspace()
  const now = useNow()
  const canResolve = useCan('resolveHazards')
  const isLoaded = useIsLoaded('hazards')
  const hazard = useRecord('hazards', id)
  const reporter = useRecord('members', hazard?.createdBy)
  const others = useRecordsWhere('hazards', 'bulkGroupId', hazard?.bulkGroupId).filter(other => other.id !== id)
  const resolution = useResolution(hazard)
  const resolve = useAction(async () => {
    const question = { confirmLabel: 'Resolve', message: 'This cannot be undone.', title: 'Is this hazard gone?' }
    if (await askToConfirm(question)) await issue('resolveHazard', { hazardId: id })
  })
  if (!hazard)
    return (
      <Unavailable isLoading={!isLoaded} message="It may not have reached this device yet." title="Hazard not found" />
    )
  const { description, inspectionId, photoIds, severity, status, type } = hazard
  const isOpen = status === 'open'

  return (
    <Screen
      actions={<SeverityTag rating={severity} />}
      banner={<SyncBanner />}
      footer={
        isOpen &&
        canResolve &&
        !needsRepair(severity) && (
          <Button icon="check" isBusy={resolve.isBusy} label="Mark resolved" onPress={resolve.run} />
        )
      }
      subtitle="Hazard"
      title={ITEM_LABELS[type]}
    >
      <RefusalNotice recordId={id} />
      {(description !== '' || photoIds.length > 0) && (
        <Block>
          {description !== '' && <Text selectable>{description}</Text>}
          <PhotoStrip label={ITEM_LABELS[type]} photoIds={photoIds} size={1.5 * sizes.thumbnail} />
        </Block>
      )}
      <ListRow
        icon={isOpen ? 'warning' : 'checkCircle'}
        subtitle={isOpen && needsRepair(severity) ? 'Resolved when its repair is verified' : undefined}
        title={isOpen ? STATUSES.open : resolution}
      />
      <RepairLink sourceId={id} />
      <AssetLink asset={hazard} />
      <ListRow icon="user" title={reporter?.name ?? 'A former member'} value={formatMoment(hazard.createdAt, now)}>
        <ReceiptNote madeAt={hazard.createdAt} record={hazard} />
      </ListRow>
      {!!inspectionId && (
        <ListRow
          icon="inspect"
          onPress={() => router.push(`/inspection/${inspectionId}`)}
          title="Raised in an inspection"
        />
      )}
      {others.length > 0 && (
        <Section title="Also reported on">
          {others.map(other => (
            <ListRow
              icon="line"
              key={other.id}
              onPress={() => router.push(`/hazard/${other.id}`)}
              title={other.assetName}
              value={STATUSES[other.status]}
            />
          ))}
        </Section>
      )}
    </Screen>
  )
}
