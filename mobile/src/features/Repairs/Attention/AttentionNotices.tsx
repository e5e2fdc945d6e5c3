import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { useAction } from '@hooks/useAction'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import { useNameOf } from '@modules/members/useNameOf'
import { useRecord } from '@modules/workspace/useRecords'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import { eventIdOf } from '@pli/domain/ids'
import { attentionOf } from '@pli/domain/repairs/attention'
import { ATTENTION_LABELS, type AttentionCause, type Flag, type Repair } from '@pli/domain/repairs/records'
import { formatMoment } from '@utils/formatTime'

import { AttentionButton } from './AttentionButton'

/** Each follows its author's name. */
const DEEDS: Partial<Record<AttentionCause, string>> = {
  cannot_do: 'cannot do this job',
  late_photos: 'sent photos that no review has covered',
  late_work: 'finished this under an assignment that had ended',
  more_damage: 'found more damage',
  unseen: 'was sent this critical job, and has not opened it',
  work_on_withdrawn: 'worked on this, not knowing that it was withdrawn',
  work_under_hold: 'worked on this while it was on hold'
}

type FlagNoticeProps = { flag: Flag; now: number; repair: Repair }

function FlagNotice({ flag, now, repair }: FlagNoticeProps) {
  const { issue } = useWorkspace()
  const nameOf = useNameOf()
  const isCoordinator = useCan('coordinateRepairs')
  const entry = useRecord('events', flag.cause === 'unseen' ? null : eventIdOf(repair.id, flag.id))
  const review = useAction(() => issue('reviewFlags', { flagIds: [flag.id], repairId: repair.id }))
  const deed = DEEDS[flag.cause] ? `${nameOf(flag.by)} ${DEEDS[flag.cause]}` : ATTENTION_LABELS[flag.cause]
  const note = entry?.note ? ` “${entry.note}”` : ''

  return (
    <Notice icon="flag" message={`${deed} (${formatMoment(flag.at, now)}).${note}`}>
      <PhotoStrip label={ATTENTION_LABELS[flag.cause]} photoIds={entry?.photoIds ?? []} />
      {isCoordinator && (
        <ButtonRow>
          <AttentionButton flag={flag} repair={repair} />
          {flag.cause !== 'unseen' && <Button label="Mark as reviewed" onPress={review.run} variant="secondary" />}
        </ButtonRow>
      )}
    </Notice>
  )
}

type AttentionNoticesProps = { now: number; repair: Repair }

/** All that waits for a coordinator's decision, each with its evidence. */
export function AttentionNotices({ now, repair }: AttentionNoticesProps) {
  const isCoordinator = useCan('coordinateRepairs')

  return attentionOf(repair, now)
    .filter(({ cause }) => isCoordinator || (cause !== 'unseen' && cause !== 'asset_deleted'))
    .map(flag => <FlagNotice flag={flag} key={flag.id + flag.cause} now={now} repair={repair} />)
}
