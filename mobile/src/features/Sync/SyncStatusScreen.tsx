import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { LongList } from '@components/LongList'
import { Notice } from '@components/Notice'
import { Screen } from '@components/Screen'
import { ScrollArea } from '@components/ScrollArea'
import { useNow } from '@hooks/useNow'
import { useMayBeEvicted } from '@modules/workspace/eviction'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useSyncSummary } from '@modules/workspace/useSyncSummary'
import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { formatMoment } from '@utils/formatTime'
import { StyleSheet } from 'react-native'

import { BacklogRow } from './BacklogRow'
import { ConfirmMembersScreen } from './ConfirmMembersScreen'
import { useBacklog } from './useBacklog'

export function SyncStatusScreen() {
  const { failure, isSyncing, lastSyncAt, mustConfirmMembers, syncNow } = useSyncStatus()
  const { icon, kind, message } = useSyncSummary()
  const backlog = useBacklog()
  const now = useNow()
  const mayBeEvicted = useMayBeEvicted()
  const { deviceId } = useWorkspace()
  const isOutdated = useMe().outdatedDevices?.some(device => device.id === deviceId)
  if (mustConfirmMembers) return <ConfirmMembersScreen />

  return (
    <Screen
      banner={
        <>
          <Notice icon={icon} kind={kind} message={failure ? `${message} ${failure}` : message} />
          {isOutdated && (
            <Notice
              icon="warning"
              kind="warning"
              message="Update this app. It cannot show all that the server holds."
            />
          )}
        </>
      }
      footer={<Button icon="refresh" isBusy={isSyncing} isWide label="Sync now" onPress={syncNow} />}
      isScrollable={false}
      subtitle={lastSyncAt ? `Last synced ${formatMoment(lastSyncAt, now)}` : 'Not synced yet'}
      title="Sync"
    >
      {backlog.length === 0 ? (
        <ScrollArea contentContainerStyle={styles.fill}>
          <EmptyState
            icon="cloudCheck"
            message="What you save without signal waits here, and is sent as soon as there is some."
            title="Nothing is waiting"
          />
        </ScrollArea>
      ) : (
        <LongList
          data={backlog}
          keyExtractor={item => item.key}
          ListHeaderComponent={
            mayBeEvicted ? (
              <Notice
                icon="warning"
                kind="warning"
                message="This browser may erase unsent work when it is short of space, or when a private window closes. Keep it open until all is sent."
              />
            ) : null
          }
          renderItem={({ item }) => <BacklogRow item={item} />}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } })
