import { ListRow } from '@components/ListRow'
import { ProgressBar } from '@components/ProgressBar'
import { useAction } from '@hooks/useAction'
import { useSyncStatus } from '@modules/workspace/syncStatus'
import type { Repair } from '@pli/domain/repairs/records'

import { usePrintRecord } from './usePrintRecord'

type RecordRowProps = { repairs: readonly Repair[] }

export function RecordRow({ repairs }: RecordRowProps) {
  const isCopying = useSyncStatus(status => status.copyProgress !== null)
  const { print, progress } = usePrintRecord()
  const { isBusy, run } = useAction(() => print(repairs))

  return (
    <ListRow
      disabled={isCopying || repairs.length === 0}
      icon="file"
      onPress={run}
      subtitle={isBusy ? 'Gathering the photos' : 'To print or save as PDF, with photos and timeline'}
      title="Close-out record"
    >
      {isBusy && <ProgressBar fraction={progress} label="Photos gathered" />}
    </ListRow>
  )
}
