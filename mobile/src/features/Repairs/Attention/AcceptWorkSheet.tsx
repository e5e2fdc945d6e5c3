import { FormSheet } from '@components/Sheet/FormSheet'
import { Text } from '@components/Text'
import { useAction } from '@hooks/useAction'
import { useNow } from '@hooks/useNow'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { useNameOf } from '@modules/members/useNameOf'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { isLateEvidence } from '@pli/domain/repairs/attention'
import { photosOfWork } from '@pli/domain/repairs/commands/attention'
import { moveOn } from '@pli/domain/repairs/moves'
import type { Flag, RepairEvent } from '@pli/domain/repairs/records'
import { formatMoment } from '@utils/formatTime'

import { describeStarted, isStarted } from '../sheets/startedWork'
import { useRepairAction, type RepairSheetProps } from '../sheets/useRepairAction'

const PHOTO_SIZE = 128

type AcceptWorkSheetProps = RepairSheetProps & { flag: Flag; work: RepairEvent }

/** Shows work that came too late, and makes it the repair's done work. */
export function AcceptWorkSheet({ flag, work, ...props }: AcceptWorkSheetProps) {
  const { records } = useWorkspace()
  const [nameOf, now] = [useNameOf(), useNow()]
  const { act, finish, repairs } = useRepairAction(props)
  const repair = repairs[0]!
  const worker = nameOf(work.actorId)
  // The photos on the way to it raised flags of their own.
  const flags = (repair.flags ?? []).filter(each => each.by === flag.by && each.at <= flag.at && isLateEvidence(each))
  const accept = useAction(
    async () => {
      const input = { ...moveOn(repair), flagIds: flags.map(each => each.id), workId: flag.id }
      finish((await act('acceptLateWork', repairs, () => input)) && 'Accepted. It now waits to be verified.')
    },
    { isInline: true }
  )
  const isTaken = !!repair.assigneeId && repair.assigneeId !== work.actorId

  return (
    <FormSheet
      action={accept}
      actionLabel="Accept as done"
      isDirty={false}
      onClose={props.onClose}
      title="Accept this work?"
    >
      <Text variant="strong">{`Done by ${worker}, ${formatMoment(work.at, now)}`}</Text>
      <PhotoStrip label="Repaired" photoIds={photosOfWork(records, work)} size={PHOTO_SIZE} />
      {!!work.note && <Text selectable>{work.note}</Text>}
      {isTaken && (
        <Text color="muted">
          {`${describeStarted(records, repairs.filter(isStarted))} ${nameOf(repair.assigneeId)} is told that the job is off their list.`.trim()}
        </Text>
      )}
    </FormSheet>
  )
}
