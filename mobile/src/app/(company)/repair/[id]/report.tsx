import { ReportScreen } from '@features/Repairs/ReportScreen'
import { useLocalSearchParams } from 'expo-router'

export default function ReportRepairRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <ReportScreen repairId={id} />
}
