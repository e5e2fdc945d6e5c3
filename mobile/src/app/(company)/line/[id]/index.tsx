import { AttachButton } from '@features/Documents/AttachButton'
import { DocumentList } from '@features/Documents/DocumentList'
import { LineDetailScreen } from '@features/Lines/LineDetail'
import { useLocalSearchParams } from 'expo-router'

export default function LineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()

  return (
    <LineDetailScreen
      attachButton={<AttachButton lineId={id} />}
      documents={<DocumentList lineId={id} />}
      lineId={id}
    />
  )
}
