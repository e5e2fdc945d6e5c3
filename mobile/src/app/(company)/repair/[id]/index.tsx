import { RepairScreen } from '@features/Repairs/RepairDetail/RepairScreen'
import { useLocalSearchParams } from 'expo-router'

export default function RepairRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <RepairScreen key={id} repairId={id} />
}
