import { NewHazard } from '@features/Hazards/NewHazard'
import type { AssetType } from '@pli/domain/assets/records'
import { useLocalSearchParams } from 'expo-router'

export default function NewHazardRoute() {
  const { assetIds = '', assetType = 'line' } = useLocalSearchParams<{ assetIds?: string; assetType?: AssetType }>()

  return <NewHazard assetIds={String(assetIds)} assetType={assetType} />
}
