import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { useAction } from '@hooks/useAction'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { useDelivery } from '@modules/workspace/useDelivery'
import { useAllRecords } from '@modules/workspace/useRecords'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'

import { useFinishDraft } from '../hooks/useFinishDraft'
import { callableCoordinators, callMember } from '../useCases/callMember'
import { openFinishScreen } from '../utils/links'
import { isUnreportedCritical } from '../utils/nextAction'
import { holdFlag, sentBackFlag } from '../utils/wording'

const UNREPORTED = 'This critical finding has not left this device, so the office does not know of it.'
const LATE = 'A note or photos arrived for an assignment that had ended. They are on the timeline.'

type NoticesProps = { repair: Repair }

/** What the reader must know before anything else. */
export function Notices({ repair }: NoticesProps) {
  const { issue } = useWorkspace()
  const isCoordinator = useCan('coordinateRepairs')
  const members = useAllRecords('members')
  const { state } = useDelivery(repair.id)
  const { hasDraft } = useFinishDraft(repair.id)
  const review = useAction(() => issue('reviewLateEvidence', { repairId: repair.id }))
  const [sentBack, hold] = [sentBackFlag(repair), holdFlag(repair)]

  return (
    <>
      {sentBack && <Notice {...sentBack} />}
      <RefusalNotice recordId={repair.id} />
      {isUnreportedCritical(repair) ? (
        <Notice icon="cloudOff" kind="danger" message={UNREPORTED}>
          {callableCoordinators(members).map(member => (
            <Button icon="phone" key={member.id} label={`Call ${member.name}`} onPress={() => callMember(member)} />
          ))}
        </Notice>
      ) : (
        state === 'waiting' && <Notice icon="cloudUpload" message="Your change is saved here, and not sent yet." />
      )}
      {hold && <Notice {...hold} />}
      {repair.hasLateEvidence && (
        <Notice icon="flag" message={LATE}>
          {isCoordinator && <Button label="Mark as reviewed" onPress={review.run} variant="secondary" />}
        </Notice>
      )}
      {hasDraft && (
        <Notice
          icon="pencil"
          kind="warning"
          message="You have a note or photos that are not submitted."
          onPress={() => openFinishScreen(repair.id)}
        />
      )}
    </>
  )
}
