import { EmptyState } from '@components/EmptyState'
import { Notice } from '@components/Notice'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { Tile } from '@components/Tile'
import { AccessNotes } from '@modules/assets/AccessNotes'
import { OpenWorkRows } from '@modules/evidence/OpenWorkRows'
import { ResolvedHazards } from '@modules/evidence/ResolvedHazards'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { SyncBanner } from '@modules/workspace/SyncBanner'
import { useIsLoaded, useRecord } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import { assetLabel } from '@pli/domain/assets/assetRef'
import { isLive } from '@pli/domain/sync/fields'
import { router } from 'expo-router'

import { AssetActions } from './AssetActions'
import { AssetInspections } from './AssetInspections'
import { AssetPlace } from './AssetPlace'

type AssetScreenProps = { assetId: string; assetType: 'pole' | 'substation' }

export function AssetScreen({ assetId, assetType }: AssetScreenProps) {
  const kind = assetType === 'pole' ? 'poles' : 'substations'
  const asset = useRecord(kind, assetId)
  const isLoaded = useIsLoaded(kind)
  const canEdit = useCan('editAssets')

  if (!asset) {
    return (
      <Screen title={assetType === 'pole' ? 'Pole' : 'Substation'}>
        {isLoaded ? (
          <EmptyState icon={assetType} message="It may have been deleted." title={`This ${assetType} is not here`} />
        ) : (
          <EmptyState isLoading title={`Fetching the ${assetType}`} />
        )}
      </Screen>
    )
  }

  const isCurrent = isLive(asset)
  const edit = isCurrent && canEdit ? () => router.push(`/${assetType}/${assetId}`) : undefined

  return (
    <Screen
      actions={edit && <Tile icon="pencil" label={`Edit ${assetType}`} onPress={edit} />}
      banner={
        <>
          <SyncBanner />
          <RefusalNotice onCorrect={edit} recordId={assetId} />
          {!isCurrent && <Notice icon="trash" message={`This ${assetType} was deleted. Its history stays.`} />}
        </>
      }
      footer={<AssetActions assetId={assetId} assetType={assetType} isCurrent={isCurrent} />}
      title={assetLabel({ assetName: 'number' in asset ? asset.number : asset.name, assetType })}
    >
      <AssetPlace asset={asset} />
      <AccessNotes assetId={assetId} assetType={assetType} />
      <Section title="Open repairs">
        <OpenWorkRows assetId={assetId} hasTags />
      </Section>
      <AssetInspections assetId={assetId} />
      <ResolvedHazards assetId={assetId} />
    </Screen>
  )
}
