import { Notice } from '@components/Notice'
import { useSyncStatus } from '@stores/syncStatus'

export function OfflineNotice() {
  const isOffline = useSyncStatus(status => status.isOffline)

  return (
    isOffline && (
      <Notice icon="cloudOff" kind="warning" message="Offline. Inviting or changing a member needs a connection." />
    )
  )
}
