import { ListRow } from '@components/ListRow'
import { useSyncSummary } from '@modules/workspace/useSyncSummary'
import { router } from 'expo-router'

export function SyncRow() {
  const { icon, message } = useSyncSummary()

  return <ListRow icon={icon} onPress={() => router.push('/sync-status')} subtitle={message} title="Sync status" />
}
