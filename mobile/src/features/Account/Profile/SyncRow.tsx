import { ListRow } from '@components/ListRow'
import type { IconName } from '@constants/icons'
import { useNow } from '@hooks/useNow'
import { useSyncStatus, type SyncStatus } from '@stores/syncStatus'
import { formatAgo } from '@utils/formatTime'
import { router } from 'expo-router'

function summarize(status: SyncStatus): [IconName, string] {
  const stuck = status.refusedChanges + status.failedFiles
  const pending = status.waitingChanges + status.waitingFiles
  if (stuck > 0) return ['warning', `${stuck} not accepted`]
  if (pending > 0) return [status.isOffline ? 'cloudOff' : 'cloudUpload', `${pending} pending`]
  if (status.isOffline) return ['cloudOff', 'Offline']
  if (status.failure) return ['warning', 'Sync failed']

  return status.copyProgress === null ? ['cloudCheck', 'Up to date'] : ['download', 'Downloading']
}

export function SyncRow() {
  const status = useSyncStatus()
  const now = useNow()
  const [icon, summary] = summarize(status)

  return (
    <ListRow
      icon={icon}
      onPress={() => router.push('/sync-status')}
      subtitle={status.lastSyncAt ? `Last synced ${formatAgo(status.lastSyncAt, now)}` : 'Not synced yet'}
      title="Sync status"
      value={summary}
    />
  )
}
