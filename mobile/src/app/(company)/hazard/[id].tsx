import { HazardDetail } from '@features/Hazards/HazardDetail'
import { useLocalSearchParams } from 'expo-router'

export default function HazardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <HazardDetail id={id} />
}
