import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Notice } from '@components/Notice'
import { showToast } from '@components/Overlays/overlays'
import { Screen } from '@components/Screen'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useZodForm } from '@hooks/useZodForm'
import { DeletedNotice } from '@modules/assets/DeletedNotice'
import { useUnsavedGuard } from '@hooks/useUnsavedGuard'
import { useDelivery } from '@modules/workspace/useDelivery'
import { useRecord } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { isRefusal } from '@pli/domain/api/errors'
import { nextFreeNumber } from '@pli/domain/assets/poleRules'
import type { Pole } from '@pli/domain/assets/records'
import { poleNumberSchema } from '@pli/domain/assets/schemas'
import { childId } from '@pli/domain/ids'
import { idSchema } from '@pli/domain/schemas'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'
import type * as z from 'zod'

import { findRefused, savePole } from '../useCases/savePole'
import { usePolesOfLine } from '../usePolesOfLine'
import { DeleteButton } from './DeleteButton'
import { changedPlace, placeFormSchema, placeValuesOf } from './fields'
import { ListPicker } from './ListPicker'
import { PlaceFields } from './PlaceFields'

type PoleFormProps = { lineId: string; pole?: Pole }

const formSchema = placeFormSchema.safeExtend({ afterPoleId: idSchema.nullable(), number: poleNumberSchema })

function blankAfter(poles: readonly Pole[], last: Pick<Pole, 'id' | 'number'> | undefined) {
  return { ...placeValuesOf(undefined), afterPoleId: last?.id ?? null, number: nextFreeNumber(poles, last?.number) }
}

export function PoleForm({ lineId, pole }: PoleFormProps) {
  const workspace = useWorkspace()
  const line = useRecord('lines', lineId)
  const poles = usePolesOfLine(lineId)
  const refusal = useDelivery(pole?.id).entry?.refusal
  const others = poles.filter(other => other.id !== pole?.id)

  function initialValues() {
    if (!pole) return blankAfter(poles, poles.at(-1))
    // A refused edit was undone on the record, and the form starts from what it asked for.
    const { place, ...asked } = findRefused(workspace, pole.id)?.changes ?? {}
    const wanted = { ...pole, ...asked, ...place }
    const before = poles[poles.findIndex(each => each.id === pole.id) - 1]

    return { ...placeValuesOf(wanted), afterPoleId: before?.id ?? null, number: wanted.number }
  }
  const form = useZodForm(formSchema, initialValues())
  const allowLeaving = useUnsavedGuard(form.isDirty)

  function leave(): void {
    allowLeaving()
    goBack(`/line/${lineId}`)
  }

  async function add(
    { address, afterPoleId, lat, lon, number }: z.output<typeof formSchema>,
    hasNext: boolean
  ): Promise<void> {
    const id = await workspace.issue('addPoles', {
      afterPoleId,
      lineId,
      poles: [{ address, number, place: { lat, lon } }]
    })
    showToast(`Pole ${number} added.`)
    if (hasNext) form.reset(blankAfter(poles, { id: childId(id, 0), number }))
    else leave()
  }

  async function edit(current: Pole, values: z.output<typeof formSchema>): Promise<void> {
    const { afterPoleId, number } = values
    const changes = { ...changedPlace(values, form.changed), ...(form.changed.includes('number') && { number }) }
    if (!(await savePole(workspace, current, changes))) return
    if (form.changed.includes('afterPoleId')) await workspace.issue('movePole', { afterPoleId, poleId: current.id })
    leave()
  }

  const save = useAction((hasNext: boolean) =>
    form.handleSubmit(values =>
      (pole ? edit(pole, values) : add(values, hasNext)).catch((error: unknown) => {
        if (!isRefusal(error, 'duplicate_pole_number')) throw error
        form.setError('number', { message: error.message })
      })
    )()
  )

  function leaveDeleted(): void {
    allowLeaving()
    router.dismissTo(`/line/${lineId}`)
  }

  const edited = pole
    ? { assetId: pole.id, assetName: pole.number, assetType: 'pole' as const }
    : line && { assetId: line.id, assetName: line.name, assetType: 'line' as const }

  return (
    <Screen
      banner={
        <>
          <DeletedNotice assets={edited ? [edited] : []} consequence="Changes cannot be saved." />
          {refusal && <Notice icon="warning" kind="danger" message={`The server refused this: ${refusal.message}`} />}
        </>
      }
      footer={
        <ButtonRow>
          {!pole && <Button label="Save and next" onPress={() => save.run(true)} variant="secondary" />}
          <Button isBusy={save.isBusy} isWide label="Save pole" onPress={() => save.run(false)} />
        </ButtonRow>
      }
      subtitle={line?.name}
      title={pole ? `Edit pole ${pole.number}` : 'New pole'}
    >
      <Block>
        <TextField {...form.field('number')} autoCapitalize="characters" autoCorrect={false} label="Pole number" />
        <PlaceFields
          form={form}
          landmarks={others.map(({ id, lat, lon, number }) => ({ id, label: number, lat, lon, rating: 'uninspected' }))}
        />
        {others.length > 0 && (
          <ListPicker
            label="Order on the line"
            onChange={afterPoleId => form.set({ afterPoleId })}
            options={[
              { id: null, name: 'First' },
              ...others.map(({ id, number }) => ({ id, name: `After pole ${number}` }))
            ]}
            value={form.values.afterPoleId}
          />
        )}
      </Block>
      {pole && !refusal && (
        <DeleteButton assetId={pole.id} assetType="pole" name={`Pole ${pole.number}`} onDeleted={leaveDeleted} />
      )}
    </Screen>
  )
}
