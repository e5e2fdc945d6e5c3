import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Failure } from '@components/Failure'
import { Notice } from '@components/Notice'
import { confirmDiscard, showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Text } from '@components/Text'
import { TextField } from '@components/TextField'
import { useActionAfterPhotos } from '@modules/attachments/capture/useActionAfterPhotos'
import { freePhotos } from '@modules/attachments/capture/draftPhotos'
import { PhotoField } from '@modules/attachments/capture/PhotoField'
import { PhotoProblem } from '@modules/attachments/capture/PhotoProblem'
import { usePhotoCapture } from '@modules/attachments/capture/usePhotoCapture'
import { PhotoStrip } from '@modules/attachments/photos/PhotoStrip'
import type { FinishDraft } from '@modules/evidence/repairDrafts'
import { useRecord } from '@modules/workspace/useRecords'
import { useMe, useWorkspace } from '@modules/workspace/useWorkspace'
import { ERRORS } from '@pli/domain/api/errors'
import type { Repair } from '@pli/domain/repairs/records'
import { isWithdrawn } from '@pli/domain/repairs/status'
import { goBack } from '@utils/goBack'
import { messageOf } from '@utils/messageOf'
import { useState } from 'react'

import { useFinishDraft } from './hooks/useFinishDraft'
import { MissingRepair } from './MissingRepair'
import { repairTitle, sentBackFlag } from './utils/wording'

const MOVED_ON = 'This job has changed since you began. Send what you have: the coordinator can still accept it.'
const HELD = 'This job is on hold. Record only work that is already done. The hold stays, and the coordinator is told.'

type FinishFormProps = { repair: Repair }

function FinishForm({ repair }: FinishFormProps) {
  const workspace = useWorkspace()
  const { issue } = workspace
  const me = useMe()
  const { draft, hasDraft, setDraft } = useFinishDraft(repair.id)
  const [turnAtOpening] = useState(repair.turnId)
  const [isChecked, setIsChecked] = useState(false)
  const isCurrent = repair.status === 'in_progress' && repair.assigneeId === me.id && !isWithdrawn(repair)
  const turnId = isCurrent ? repair.turnId : (draft.turnId ?? turnAtOpening)
  const earlierPhotoIds = isCurrent ? repair.donePhotoIds : []
  const isReady = hasDraft || earlierPhotoIds.length > 0
  const sentBack = sentBackFlag(repair)
  const edit = (changes: Partial<FinishDraft>) => setDraft(current => ({ ...current, ...changes, turnId }))

  const camera = usePhotoCapture({
    held: draft.photos,
    onAdd: added => edit({ photos: [...draft.photos, ...added] }),
    slot: `done:${repair.id}`
  })

  const save = useActionAfterPhotos(
    async () => {
      setIsChecked(!isReady)
      if (!isReady) return
      await issue('completeRepair', { note: draft.note, photos: draft.photos, repairId: repair.id, turnId })
      goBack('/repairs')
      showToast(isCurrent ? 'Marked done.' : 'Kept for the coordinator.')
      await setDraft(undefined)
    },
    { isInline: true }
  )

  const discard = useActionAfterPhotos(async () => {
    if (!(await confirmDiscard())) return
    goBack('/repairs')
    await setDraft(undefined)
    await freePhotos(workspace, draft.photos)
  })

  const error = isChecked && !isReady ? ERRORS.evidence_required[1] : save.error
  const footer = (
    <>
      <Failure message={error} />
      <ButtonRow>
        <Button
          icon="camera"
          isBusy={camera.isBusy}
          isWide={!isReady}
          label="Take photo"
          onPress={camera.takePhoto}
          variant={isReady ? 'secondary' : 'primary'}
        />
        <Button
          icon="check"
          isBusy={save.isBusy}
          isDisabled={camera.isBusy}
          isWide={isReady}
          label={isCurrent || !hasDraft || save.isBusy ? 'Mark done' : 'Send as done'}
          onPress={save.run}
          variant={isReady ? 'primary' : 'secondary'}
        />
      </ButtonRow>
    </>
  )

  return (
    <Screen footer={footer} onBack={() => goBack('/repairs')} subtitle={repairTitle(repair)} title="Finish the job">
      {sentBack && <Notice {...sentBack} />}
      {isCurrent && !!repair.holdReason && <Notice icon="pause" kind="warning" message={HELD} />}
      {!isCurrent && hasDraft && !save.isBusy && (
        <Notice icon="info" kind="warning" message={MOVED_ON}>
          <Button label="Discard my note and photos" onPress={discard.run} variant="danger" />
        </Notice>
      )}
      <Block>
        <Text color="muted">Show the repair with a photo, a note or both.</Text>
        <PhotoStrip label="Added earlier" photoIds={earlierPhotoIds} />
        <PhotoField
          label="Repaired"
          onChange={photos => edit({ photos })}
          photos={draft.photos}
          slot={`done-field:${repair.id}`}
        />
        <PhotoProblem problem={camera.problem} />
        <TextField
          label="What was done"
          multiline
          onChangeText={note => void edit({ note }).catch(error => showToast(messageOf(error), 'danger'))}
          value={draft.note}
        />
      </Block>
    </Screen>
  )
}

type FinishScreenProps = { repairId: string }

export function FinishScreen({ repairId }: FinishScreenProps) {
  const repair = useRecord('repairs', repairId)

  return repair ? (
    <FinishForm repair={repair} />
  ) : (
    <Screen title="Finish the job">
      <MissingRepair />
    </Screen>
  )
}
