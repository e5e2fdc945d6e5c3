import { InspectionForm } from '@features/Inspections/InspectionForm'
import type { AssetType } from '@pli/domain/assets/records'
import { useLocalSearchParams } from 'expo-router'

export default function InspectRoute() {
  const { id, type } = useLocalSearchParams<{ id: string; type: AssetType }>()

  return <InspectionForm assetId={id} assetType={type} />
}
