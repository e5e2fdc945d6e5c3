import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { DeletedNotice } from '@modules/assets/DeletedNotice'
import { useActionAfterPhotos } from '@modules/attachments/capture/useActionAfterPhotos'
import { isCompleteHazard, type HazardContent } from '@modules/evidence/drafts'
import { HazardFields } from '@modules/evidence/HazardFields'
import { useEvidenceDraft } from '@modules/evidence/useEvidenceDraft'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { AssetRef } from '@pli/domain/assets/records'
import { needsRepair } from '@pli/domain/inspections/ratings'
import { formatCount } from '@utils/formatCount'
import { goBack } from '@utils/goBack'
import { useState } from 'react'

type HazardFormProps = { assets: AssetRef[]; draftKey: string }

export function HazardForm({ assets, draftKey }: HazardFormProps) {
  const { issue } = useWorkspace()
  const draft = useEvidenceDraft<HazardContent>(draftKey, { assets, description: '', photos: [] })
  const { stored } = draft
  const [showsErrors, setShowsErrors] = useState(false)
  const isBulk = assets.length > 1
  const repairs = formatCount(assets.length, 'repair')

  const save = useActionAfterPhotos(async () => {
    const isComplete = !!stored && isCompleteHazard(stored)
    setShowsErrors(!isComplete)
    if (!isComplete) return
    await issue('reportHazard', stored, { id: stored.id })
    showToast(
      `${formatCount(assets.length, 'hazard')} saved.${needsRepair(stored.severity) ? ` ${repairs} created.` : ''}`
    )
    await draft.finish()
    goBack()
  })
  const discard = useActionAfterPhotos(async () => (await draft.discard()) && goBack())

  return (
    <Screen
      banner={
        <>
          <DeletedNotice assets={assets} consequence="What you save is still kept." />
          {!!draft.storageError && <Notice icon="alert" kind="danger" message={draft.storageError} />}
        </>
      }
      footer={
        <ButtonRow>
          {stored && (
            <Button accessibilityLabel="Discard draft" label="Discard" onPress={discard.run} variant="danger" />
          )}
          <Button
            icon="check"
            isBusy={save.isBusy}
            isWide
            label={isBulk ? `Save ${assets.length} hazards` : 'Save hazard'}
            onPress={save.run}
          />
        </ButtonRow>
      }
      subtitle={isBulk ? `On each of ${assets.length} lines` : assetLabel(assets[0]!)}
      title="Add hazard"
    >
      <HazardFields
        entry={draft.content}
        onChange={changes => draft.change(() => changes)}
        repairHint={isBulk ? `Creates ${repairs}, one for each line` : undefined}
        showsErrors={showsErrors}
        slot={draftKey}
      />
      {isBulk && (
        <Section title="Lines">
          {assets.map(asset => (
            <ListRow icon="line" key={asset.assetId} title={asset.assetName} />
          ))}
        </Section>
      )}
    </Screen>
  )
}
