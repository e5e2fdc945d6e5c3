import { DirectionsScreen } from '@features/Directions'
import { useLocalSearchParams } from 'expo-router'

export default function DirectionsRoute() {
  const { assetId, assetType, repairId } = useLocalSearchParams<{
    assetId?: string
    assetType?: string
    repairId?: string
  }>()

  return <DirectionsScreen assetId={assetId} assetType={assetType} repairId={repairId} />
}
