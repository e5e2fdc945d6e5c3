import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { ListRow } from '@components/ListRow'
import { Notice } from '@components/Notice'
import { showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { Text } from '@components/Text'
import { Tile } from '@components/Tile'
import { DeletedNotice } from '@modules/assets/DeletedNotice'
import { useActionAfterPhotos } from '@modules/attachments/capture/useActionAfterPhotos'
import { inspectionDraftKey, type FindingEntry, type InspectionContent } from '@modules/evidence/drafts'
import { useEvidenceDraft } from '@modules/evidence/useEvidenceDraft'
import { PositionPrompt } from '@modules/location/PositionPrompt'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { AssetRef, Pole } from '@pli/domain/assets/records'
import { CHECKLISTS, type ChecklistItem } from '@pli/domain/inspections/checklists'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'
import { useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { gapIn, saveInspection, unratedItems } from '../useCases/saveInspection'
import { FarNotice } from './FarNotice'
import { FindingFields } from './FindingFields'
import { InspectionHazards } from './InspectionHazards'
import { PositionStatus } from './PositionStatus'
import { useNextPole } from './useNextPole'

const HEALTHY: FindingEntry = { note: '', photos: [], rating: 'ok' }
const KINDS = { line: 'Whole line', pole: 'Pole', substation: 'Substation' }
/** Below this width, the two buttons share a row only without the icon. */
const ICON_FITS_FROM = 360

type ChecklistProps = { asset: AssetRef }

export function Checklist({ asset }: ChecklistProps) {
  const { assetId, assetType, lineName } = asset
  const workspace = useWorkspace()
  const key = inspectionDraftKey(assetType, assetId)
  const draft = useEvidenceDraft<InspectionContent>(key, { asset, findings: {}, hazards: [] })
  const { change, content, stored } = draft
  const { behind, lastSavedId, next, remember, turn } = useNextPole(asset)
  const [showsErrors, setShowsErrors] = useState(false)
  const gap = gapIn(content)
  const isNarrow = useWindowDimensions().width < ICON_FITS_FROM

  const changeFinding = (item: ChecklistItem, changes: Partial<FindingEntry>) =>
    change(({ findings }) => ({ findings: { ...findings, [item]: { ...HEALTHY, ...findings[item], ...changes } } }))
  const passTheRest = () =>
    void change(current => ({
      findings: { ...current.findings, ...Object.fromEntries(unratedItems(current).map(item => [item, HEALTHY])) }
    }))

  const save = useActionAfterPhotos(async (onward: Pole | undefined) => {
    setShowsErrors(!!gap)
    if (!stored || gap) return
    showToast(await saveInspection(workspace, stored))
    await Promise.all([draft.finish(), remember()])
    if (onward) router.replace(`/inspect/pole/${onward.id}`)
    else goBack('/inspect')
  })
  const discard = useActionAfterPhotos(async () => (await draft.discard()) && goBack('/inspect'))

  const footer = (
    <>
      {showsErrors && !!gap && (
        <Text color="danger" role="alert" variant="caption">
          {gap}
        </Text>
      )}
      <ButtonRow>
        {/* It stays in place when spent, so that Save does not move under the thumb. */}
        <Button
          isDisabled={unratedItems(content).length === 0}
          label="Rest are OK"
          onPress={passTheRest}
          variant="secondary"
        />
        <Button
          icon={isNarrow ? undefined : next ? 'arrowRight' : 'check'}
          isBusy={save.isBusy}
          isWide
          label={next ? 'Save and next' : 'Save'}
          onPress={() => save.run(next)}
        />
      </ButtonRow>
    </>
  )

  return (
    <Screen
      actions={<PositionStatus />}
      banner={
        <>
          <DeletedNotice assets={[asset]} consequence="What you save is still kept." />
          {!!draft.storageError && <Notice icon="alert" kind="danger" message={draft.storageError} />}
        </>
      }
      footer={footer}
      subtitle={(assetType === 'pole' && lineName) || KINDS[assetType]}
      title={assetLabel(asset)}
    >
      <PositionPrompt purpose="to record where you inspected" />
      <FarNotice asset={asset} lastSavedId={lastSavedId} />
      {CHECKLISTS[assetType].map(item => (
        <FindingFields
          entry={content.findings[item]}
          item={item}
          key={item}
          onChange={changes => changeFinding(item, changes)}
          showsErrors={showsErrors}
          slot={`${assetId}/${item}`}
        />
      ))}
      <InspectionHazards
        hazards={content.hazards}
        onChange={update => change(({ hazards }) => ({ hazards: update(hazards) }))}
        showsErrors={showsErrors}
      />
      {(next ?? behind) && (
        <ListRow
          actions={behind && <Tile icon="swap" label={`Go the other way, to Pole ${behind.number}`} onPress={turn} />}
          icon="pole"
          title={next ? `Next: Pole ${next.number}` : 'End of the line'}
        />
      )}
      <Block>
        <ButtonRow>
          {stored && <Button icon="trash" isWide label="Discard draft" onPress={discard.run} variant="danger" />}
          {next && <Button isWide label="Save and close" onPress={() => save.run(undefined)} variant="secondary" />}
        </ButtonRow>
      </Block>
    </Screen>
  )
}
