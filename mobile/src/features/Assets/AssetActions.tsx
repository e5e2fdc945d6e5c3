import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { useCan } from '@modules/workspace/useWorkspace'
import type { AssetType } from '@pli/domain/assets/records'
import { router } from 'expo-router'

type AssetActionsProps = { assetId: string; assetType: AssetType; isCurrent: boolean }

export function AssetActions({ assetId, assetType, isCurrent }: AssetActionsProps) {
  const canInspect = useCan('inspect') && isCurrent

  return (
    <>
      <ButtonRow>
        <Button
          icon="navigation"
          isWide
          label="Directions"
          onPress={() => router.push({ params: { assetId, assetType }, pathname: '/directions' })}
          variant={canInspect ? 'secondary' : 'primary'}
        />
        {canInspect && (
          <Button
            isWide
            label="Add hazard"
            onPress={() => router.push({ params: { assetIds: assetId, assetType }, pathname: '/hazard/new' })}
            variant="secondary"
          />
        )}
      </ButtonRow>
      {canInspect && (
        <Button icon="inspect" label="Inspect" onPress={() => router.push(`/inspect/${assetType}/${assetId}`)} />
      )}
    </>
  )
}
