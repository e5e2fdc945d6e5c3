import { InspectionDetail } from '@features/Inspections/InspectionDetail'
import { useLocalSearchParams } from 'expo-router'

export default function InspectionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <InspectionDetail id={id} />
}
