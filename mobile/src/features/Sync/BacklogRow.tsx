import { ListRow } from '@components/ListRow'
import { Text } from '@components/Text'
import { useNow } from '@hooks/useNow'
import { RefusedChange } from '@modules/workspace/RefusedChange'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import { formatMoment } from '@utils/formatTime'
import { router } from 'expo-router'
import { View } from 'react-native'

import { FailedFile } from './FailedFile'
import { RefusedContent } from './RefusedContent'
import type { BacklogItem } from './useBacklog'

type BacklogRowProps = { item: BacklogItem }

export function BacklogRow({ item: { entry, file, isHeld, title } }: BacklogRowProps) {
  const now = useNow()
  const progress = useSyncStatus(({ transfer }) => (file && transfer?.id === file.id ? transfer.fraction : null))
  const refusal = file ? undefined : entry.refusal
  const state =
    refusal || file?.isRefused ? 'Refused' : file?.hasFailed ? 'Failed' : file?.goneAs ? 'Missing' : 'Pending'
  const isPhoto = file?.kind === 'photos'
  // Sent again as it is, a taken number would only be refused again.
  const poleId = refusal?.code === 'duplicate_pole_number' ? refusal.recordId : undefined
  const correct = poleId ? () => router.push(`/pole/${poleId}`) : undefined

  return (
    <View>
      <ListRow
        icon={file ? (isPhoto ? 'image' : 'file') : 'pencil'}
        subtitle={`${file ? (isPhoto ? 'Photo' : 'File') : 'Change'} saved ${formatMoment(entry.command.madeAt, now)}`}
        title={title}
        value={progress === null ? state : `${Math.round(progress * 100)}%`}
      >
        {isHeld && <Text variant="caption">It is sent by itself once the server is upgraded.</Text>}
        {refusal && <RefusedContent entry={entry} />}
      </ListRow>
      {refusal && <RefusedChange commandId={entry.command.id} onCorrect={correct} reason={refusal} />}
      {file?.hasFailed && <FailedFile file={file} />}
    </View>
  )
}
