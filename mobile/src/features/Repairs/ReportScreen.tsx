import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Failure } from '@components/Failure'
import { showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Segments } from '@components/Segments'
import { TextField } from '@components/TextField'
import { PhotoField } from '@modules/attachments/capture/PhotoField'
import { useActionAfterPhotos } from '@modules/attachments/capture/useActionAfterPhotos'
import { REPORT_PREFIX, type ReportDraft } from '@modules/evidence/repairDrafts'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Repair } from '@pli/domain/repairs/records'
import { goBack } from '@utils/goBack'
import { messageOf } from '@utils/messageOf'

import { MissingRepair } from './MissingRepair'
import { repairTitle } from './utils/wording'

const TITLE = 'Report a problem'
const CAUSES = [
  { label: 'More damage', value: 'more_damage' },
  { label: 'Cannot do the job', value: 'cannot_do' }
] as const

type ReportFormProps = { repair: Repair }

function ReportForm({ repair }: ReportFormProps) {
  const { issue } = useWorkspace()
  const blank: ReportDraft = { note: '', photos: [], turnId: repair.turnId }
  const [draft, setDraft] = useLocalValue(REPORT_PREFIX + repair.id, blank)
  const edit = (changes: Partial<ReportDraft>) => setDraft(current => ({ ...current, ...changes }))
  const type = (changes: Partial<ReportDraft>) =>
    void edit(changes).catch(error => showToast(messageOf(error), 'danger'))

  const send = useActionAfterPhotos(
    async () => {
      await issue('reportProblem', { ...draft, cause: draft.cause!, repairId: repair.id })
      goBack('/repairs')
      showToast('Saved for the coordinator.')
      await setDraft(undefined)
    },
    { isInline: true }
  )

  const footer = (
    <>
      <Failure message={send.error} />
      <Button icon="send" isBusy={send.isBusy} label="Send to the coordinator" onPress={send.run} />
    </>
  )

  return (
    <Screen footer={footer} onBack={() => goBack('/repairs')} subtitle={repairTitle(repair)} title={TITLE}>
      <Block>
        <Segments
          isTall
          label="What is wrong"
          onChange={cause => type({ cause })}
          options={CAUSES}
          value={draft.cause}
        />
        <TextField label="What you found" multiline onChangeText={note => type({ note })} value={draft.note} />
        <PhotoField
          label="Problem"
          onChange={photos => edit({ photos })}
          photos={draft.photos}
          slot={`report:${repair.id}`}
        />
      </Block>
    </Screen>
  )
}

type ReportScreenProps = { repairId: string }

/** A crew's word that there is more damage, or that it cannot do the job. What is entered survives a kill. */
export function ReportScreen({ repairId }: ReportScreenProps) {
  const repair = useRecord('repairs', repairId)

  return repair ? (
    <ReportForm repair={repair} />
  ) : (
    <Screen title={TITLE}>
      <MissingRepair />
    </Screen>
  )
}
