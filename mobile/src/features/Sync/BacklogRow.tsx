import { ListRow } from '@components/ListRow'
import { RefusedChange } from '@components/RefusedChange'
import { useNow } from '@hooks/useNow'
import { useSyncStatus } from '@stores/syncStatus'
import { formatMoment } from '@utils/formatTime'
import { View } from 'react-native'

import { FailedFile } from './FailedFile'
import type { BacklogItem } from './useBacklog'

type BacklogRowProps = { item: BacklogItem }

export function BacklogRow({ item: { entry, file, title } }: BacklogRowProps) {
  const now = useNow()
  const progress = useSyncStatus(({ transfer }) => (file && transfer?.id === file.id ? transfer.fraction : null))
  const refusal = file ? undefined : entry.refusal
  const state = refusal ? 'Refused' : file?.hasFailed ? 'Failed' : 'Pending'
  const isPhoto = file?.kind === 'photos'

  return (
    <View>
      <ListRow
        icon={file ? (isPhoto ? 'image' : 'file') : 'pencil'}
        subtitle={`${file ? (isPhoto ? 'Photo' : 'File') : 'Change'} saved ${formatMoment(entry.command.madeAt, now)}`}
        title={title}
        value={progress === null ? state : `${Math.round(progress * 100)}%`}
      />
      {refusal && <RefusedChange commandId={entry.command.id} message={refusal.message} />}
      {file?.hasFailed && <FailedFile file={file} />}
    </View>
  )
}
