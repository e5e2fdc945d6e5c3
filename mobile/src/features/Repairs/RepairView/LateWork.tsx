import { Notice } from '@components/Notice'
import { useRepairForms } from '@modules/evidence/repairDrafts'
import { useAllRecords } from '@modules/workspace/useRecords'
import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { isLateEvidence } from '@pli/domain/repairs/attention'
import { isInField, isJobOf } from '@pli/domain/repairs/status'

import { openFinishScreen, openReportScreen } from '../utils/links'
import { repairTitle } from '../utils/wording'

type LateWorkProps = { onOpen: (id: string) => void }

/** This user's notes and photos for jobs that have left their list: still in a form, or sent and awaiting review. */
export function LateWork({ onOpen }: LateWorkProps) {
  const me = useMe()
  const { records } = useWorkspace()
  const sent = useAllRecords('repairs').filter(
    repair => repair.assigneeId !== me.id && repair.flags?.some(flag => flag.by === me.id && isLateEvidence(flag))
  )
  const stranded = useRepairForms().flatMap(({ kind, repairId }) => {
    const repair = records.get('repairs', repairId)

    return repair && !(isInField(repair) && isJobOf(repair, me)) ? { kind, repair } : []
  })

  return (
    <>
      {stranded.map(({ kind, repair }) => (
        <Notice
          icon="pencil"
          key={kind + repair.id}
          kind="warning"
          message={`${repairTitle(repair)} has left your list. Your note or photos for it are not sent.`}
          onPress={() => (kind === 'finish' ? openFinishScreen : openReportScreen)(repair.id)}
        />
      ))}
      {sent.map(repair => (
        <Notice
          icon="flag"
          key={repair.id}
          message={`${repairTitle(repair)} is no longer your job. What you sent is kept for the coordinator.`}
          onPress={() => onOpen(repair.id)}
        />
      ))}
    </>
  )
}
