import { useSyncSummary } from '@hooks/useSyncSummary'
import { router } from 'expo-router'

import { Notice } from './Notice'

export function SyncBanner() {
  const { icon, isNotable, kind, message } = useSyncSummary()
  if (!isNotable) return null

  return <Notice icon={icon} kind={kind} message={message} onPress={() => router.push('/sync-status')} />
}
