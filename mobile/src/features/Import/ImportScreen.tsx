import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'
import { Segments } from '@components/Segments'
import { useAction } from '@hooks/useAction'
import { useUnsavedGuard } from '@hooks/useUnsavedGuard'
import { OfflineNotice } from '@modules/workspace/OfflineNotice'
import { useCan, useWorkspace } from '@modules/workspace/useWorkspace'
import { IMPORT_FORMATS, IMPORT_LIMITS, type ImportChoices, type ImportKind } from '@pli/domain/api/imports'
import { megabytes } from '@pli/domain/api/limits'
import { countChanges, type ImportPlan } from '@pli/domain/assets/importing/planImport'
import { formatCount } from '@utils/formatCount'
import { messageOf } from '@utils/messageOf'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { ImportProgress, type Saving } from './ImportProgress'
import { ImportReview } from './ImportReview'
import { pickImportFile, type ImportFile } from './useCases/pickImportFile'
import { saveImport } from './useCases/saveImport'

const KINDS = [
  { label: 'Poles', value: 'poles' },
  { label: 'Substations', value: 'substations' }
] as const

const NO_ANSWERS = { name: '', voltage: '' }

const NEEDS: Record<ImportKind, string> = {
  poles: `One row for each pole, with its number, latitude and longitude. Line name and voltage are optional. Up to ${formatCount(IMPORT_LIMITS.rows, 'row')}`,
  substations: `One row for each substation, with its name, latitude and longitude. Up to ${formatCount(IMPORT_LIMITS.substations, 'row')}`
}

export function ImportScreen() {
  const workspace = useWorkspace()
  const canImport = useCan('editAssets')
  const params = useLocalSearchParams<{ kind?: string }>()
  const [kind, setKind] = useState<ImportKind>(params.kind === 'substations' ? 'substations' : 'poles')
  const [choices, setChoices] = useState<ImportChoices>({})
  const [file, setFile] = useState<ImportFile>()
  const [saving, setSaving] = useState<Saving>()
  // Kept here, so that choosing a corrected file does not ask again.
  const [answers, setAnswers] = useState(NO_ANSWERS)
  useUnsavedGuard(!saving && answers.name + answers.voltage !== '')
  const pick = useAction(async () => {
    const picked = await pickImportFile()
    if (!picked) return
    setFile(picked)
    setChoices({})
  })

  function save(plan: ImportPlan, givenKv: number): void {
    const update = (change: Partial<Saving>) => setSaving(current => current && { ...current, ...change })
    setSaving({ failure: undefined, isStored: false, issued: [], total: countChanges(plan) })
    saveImport(workspace, plan, {
      givenKv,
      onIssued: issued => update({ issued })
    }).then(
      () => update({ isStored: true }),
      (error: unknown) => update({ failure: messageOf(error) })
    )
  }

  function chooseKind(chosen: ImportKind): void {
    setKind(chosen)
    setChoices({})
  }

  function startAgain(): void {
    setSaving(undefined)
    setFile(undefined)
    setAnswers(NO_ANSWERS)
  }

  if (!canImport) {
    return (
      <Screen title="Import">
        <EmptyState
          icon="lock"
          message="Ask a coordinator to import your file."
          title="Only coordinators import assets"
        />
      </Screen>
    )
  }
  if (saving)
    return <ImportProgress onImportAnother={startAgain} onReview={() => setSaving(undefined)} saving={saving} />

  const kindChoice = <Segments label="What the file lists" onChange={chooseKind} options={KINDS} value={kind} />
  if (file) {
    return (
      <ImportReview
        answers={answers}
        choices={choices}
        file={file}
        key={`${file.id} ${kind}`}
        kind={kind}
        kindChoice={kindChoice}
        onAnswer={setAnswers}
        onChoose={setChoices}
        onConfirm={save}
        onPick={pick.run}
      />
    )
  }

  return (
    <Screen
      banner={<OfflineNotice task="Reading a file" />}
      footer={<Button icon="upload" isWide label="Choose file" onPress={pick.run} />}
      title="Import"
    >
      <Block>{kindChoice}</Block>
      <EmptyState
        icon="spreadsheet"
        message={`${NEEDS[kind]} and ${megabytes(IMPORT_LIMITS.bytes)}. You see a preview before anything is saved.`}
        title={`Choose a ${IMPORT_FORMATS} file`}
      />
    </Screen>
  )
}
