import { Notice } from '@components/Notice'

import { useSyncStatus } from './syncStatus'

type OfflineNoticeProps = { task: string }

/** For the few tasks that cannot wait in the outbox. */
export function OfflineNotice({ task }: OfflineNoticeProps) {
  const isOffline = useSyncStatus(status => status.isOffline)

  return isOffline && <Notice icon="cloudOff" kind="warning" message={`Offline. ${task} needs a connection.`} />
}
