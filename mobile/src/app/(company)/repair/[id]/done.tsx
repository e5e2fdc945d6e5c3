import { FinishScreen } from '@features/Repairs/FinishScreen'
import { useLocalSearchParams } from 'expo-router'

export default function FinishRepairRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <FinishScreen repairId={id} />
}
