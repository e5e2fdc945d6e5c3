import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { EmptyState } from '@components/EmptyState'
import { showToast } from '@components/Overlays/overlays'
import { ProgressBar } from '@components/ProgressBar'
import { Screen } from '@components/Screen'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { formatCount } from '@utils/formatCount'
import { goBack } from '@utils/goBack'
import { messageOf } from '@utils/messageOf'
import { router } from 'expo-router'
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'

import type { Issued } from './useCases/saveImport'

export type Saving = { failure: string | undefined; isStored: boolean; issued: Issued[]; total: number }

type ImportProgressProps = { onImportAnother: () => void; onReview: () => void; saving: Saving }

const OVERTAKEN = new Set<string | undefined>(['conflict', 'duplicate_pole_number'])

function sumOf(issued: readonly Issued[]): number {
  return issued.reduce((sum, each) => sum + each.count, 0)
}

/** Follows an import onto this device, then to the server. */
export function ImportProgress({ onImportAnother, onReview, saving }: ImportProgressProps) {
  const { failure, isStored, issued, total } = saving
  const { drop, outbox, refresh, watchDelivery } = useWorkspace()
  const isStalled = useSyncStatus(status => status.isOffline || status.failure !== null)
  const isSent = ({ id }: Issued) => !outbox.get(id) || outbox.isAcknowledged(outbox.get(id)!)
  const refusalOf = ({ id }: Issued) => outbox.get(id)?.refusal
  // Each stored command would have the whole list counted again.
  const followed = isStored ? issued : []
  const sent = useSyncExternalStore(watchDelivery, () => sumOf(followed.filter(isSent)))
  const refusal = useSyncExternalStore(watchDelivery, () => followed.map(refusalOf).find(Boolean)?.message)
  const wasOvertaken = useSyncExternalStore(
    watchDelivery,
    () =>
      followed.some(each => OVERTAKEN.has(refusalOf(each)?.code)) &&
      followed.every(each => isSent(each) || refusalOf(each))
  )
  // The file is still here, so what was refused loses nothing by going. Kept, it would show as a second line.
  const reviewAgain = useEffectEvent(async () => {
    await drop(issued.filter(refusalOf).map(({ id }) => outbox.get(id)!)).finally(refresh)
    showToast('Someone else changed these assets first. This is how the file compares now.')
    onReview()
  })
  useEffect(() => {
    if (wasOvertaken) reviewAgain().catch((error: unknown) => showToast(messageOf(error), 'danger'))
  }, [wasOvertaken])
  const changes = formatCount(total, 'change')

  function renderState() {
    if (failure) {
      return (
        <EmptyState
          icon="warning"
          message={`${failure} What was saved stays. Importing the file again adds the rest.`}
          title="The import stopped"
        >
          <Button label="Back to the preview" onPress={onReview} />
        </EmptyState>
      )
    }
    if (refusal) {
      return (
        <EmptyState icon="warning" message={refusal} title="The server refused part of the import">
          <Button label="See what was refused" onPress={() => router.push('/sync-status')} />
        </EmptyState>
      )
    }
    if (isStored && sent === total)
      return <EmptyState icon="checkCircle" message={`${changes} saved.`} title="Import complete" />
    if (isStored && isStalled) {
      return (
        <EmptyState
          icon="cloudOff"
          message="The rest is sent as soon as the server can be reached."
          title="Saved on this device"
        />
      )
    }

    return (
      <>
        <Block>
          <ProgressBar fraction={(sumOf(issued) + sent) / (2 * total)} label="Import progress" />
        </Block>
        <EmptyState
          icon="cloudUpload"
          message={
            isStored
              ? `${sent.toLocaleString('en-US')} of ${changes} sent. You can leave this screen.`
              : 'Keep the app open.'
          }
          title={isStored ? 'Sending to the server' : 'Saving on this device'}
        />
      </>
    )
  }

  return (
    <Screen
      footer={
        isStored && (
          <ButtonRow>
            <Button label="Import another" onPress={onImportAnother} variant="secondary" />
            <Button isWide label="Done" onPress={goBack} />
          </ButtonRow>
        )
      }
      title="Import"
    >
      {renderState()}
    </Screen>
  )
}
