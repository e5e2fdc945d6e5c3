import { Notice } from '@components/Notice'
import { useSyncSummary } from '@modules/workspace/useSyncSummary'
import { router } from 'expo-router'

/** Always there, since a band that came and went with the signal would move the rows under a finger. */
export function SyncBand() {
  const { icon, isNotable, kind, message } = useSyncSummary()

  return (
    <Notice
      icon={icon}
      kind={isNotable ? kind : 'quiet'}
      message={message}
      onPress={() => router.push('/sync-status')}
    />
  )
}
