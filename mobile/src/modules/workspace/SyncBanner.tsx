import { Notice } from '@components/Notice'
import { NoticeBand } from '@modules/notices/NoticeBand'
import { router } from 'expo-router'

import { useSyncSummary } from './useSyncSummary'

export function SyncBanner() {
  const { icon, isNotable, kind, message } = useSyncSummary()

  return (
    <>
      {isNotable && <Notice icon={icon} kind={kind} message={message} onPress={() => router.push('/sync-status')} />}
      <NoticeBand />
    </>
  )
}
