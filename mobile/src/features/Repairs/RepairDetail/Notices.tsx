import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import { RefusalNotice } from '@modules/workspace/RefusalNotice'
import { useDelivery } from '@modules/workspace/useDelivery'
import { useAllRecords } from '@modules/workspace/useRecords'
import { useCan } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { isClosed, isUnfinished } from '@pli/domain/repairs/status'

import { AttentionNotices } from '../Attention/AttentionNotices'
import { useFinishDraft } from '../hooks/useFinishDraft'
import { callableCoordinators, callMember } from '../useCases/callMember'
import { openFinishScreen } from '../utils/links'
import { isUnreportedCritical } from '../utils/nextAction'
import { sentBackFlag } from '../utils/wording'
import { HoldNotices } from './HoldNotices'
import { WithdrawalNotices } from './WithdrawalNotices'

const UNREPORTED = 'This critical finding has not left this device, so the office does not know of it.'

type NoticesProps = { now: number; onOpen: (id: string) => void; repair: Repair }

/** What the reader must know before anything else. */
export function Notices({ now, onOpen, repair }: NoticesProps) {
  const isCoordinator = useCan('coordinateRepairs')
  const members = useAllRecords('members')
  const { state } = useDelivery(repair.id)
  const { hasDraft } = useFinishDraft(repair.id)
  const sentBack = sentBackFlag(repair)
  const isFlaggedDeleted = isCoordinator && repair.flags?.some(flag => flag.cause === 'asset_deleted')

  return (
    <>
      <HoldNotices now={now} repair={repair} />
      <WithdrawalNotices now={now} onOpen={onOpen} repair={repair} />
      {!!repair.assetDeletedAt && !isClosed(repair) && !isFlaggedDeleted && (
        <Notice
          icon="trash"
          kind="warning"
          message={`This ${repair.assetType} was deleted from the records.${isCoordinator ? '' : ' Ask a coordinator before you go.'}`}
        />
      )}
      {sentBack && <Notice {...sentBack} />}
      {!!repair.instructions && isUnfinished(repair) && (
        <Notice icon="info" message={`Instructions: ${repair.instructions}`} />
      )}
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
      <AttentionNotices now={now} repair={repair} />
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
