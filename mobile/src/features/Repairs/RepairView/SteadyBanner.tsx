import { Notice } from '@components/Notice'
import { SyncBanner } from '@components/SyncBanner'
import { useSyncSummary } from '@hooks/useSyncSummary'
import { useSyncStatus } from '@stores/syncStatus'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'

/** When the signal returns the band stays, with the good news, since its going would pull every row up. A tap ends it. */
export function SteadyBanner() {
  const { icon, isNotable, kind, message } = useSyncSummary()
  const isOffline = useSyncStatus(status => status.isOffline)
  const isFocused = useIsFocused()
  const [wasOffline, setWasOffline] = useState(false)
  const isHeld = isFocused && (wasOffline || isOffline)
  if (isHeld !== wasOffline) setWasOffline(isHeld)

  return isHeld && !isNotable ? (
    <Notice icon={icon} kind={kind} message={message} onPress={() => setWasOffline(false)} />
  ) : (
    <SyncBanner />
  )
}
