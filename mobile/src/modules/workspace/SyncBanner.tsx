import { Notice } from '@components/Notice'
import { router } from 'expo-router'

import { useSyncSummary } from './useSyncSummary'

export function SyncBanner() {
  const { icon, isNotable, kind, message } = useSyncSummary()
  if (!isNotable) return null

  return <Notice icon={icon} kind={kind} message={message} onPress={() => router.push('/sync-status')} />
}
