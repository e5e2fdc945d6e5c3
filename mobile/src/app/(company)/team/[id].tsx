import { MemberScreen } from '@features/Members/MemberScreen'
import { useLocalSearchParams } from 'expo-router'

export default function MemberRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <MemberScreen id={id} />
}
