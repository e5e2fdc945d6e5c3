import { ViewerScreen } from '@features/Documents/ViewerScreen'
import { useLocalSearchParams } from 'expo-router'

export default function ViewerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <ViewerScreen documentId={id} />
}
