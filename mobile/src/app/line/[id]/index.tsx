import { DocumentsSection } from '@features/Documents/DocumentsSection'
import { LineDetailScreen } from '@features/Lines/LineDetail'
import { useLocalSearchParams } from 'expo-router'

export default function LineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return <LineDetailScreen documents={<DocumentsSection lineId={id} />} lineId={id} />
}
