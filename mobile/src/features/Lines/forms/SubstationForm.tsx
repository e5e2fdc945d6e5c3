import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { Screen } from '@components/Screen'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useForm } from '@hooks/useForm'
import { useAllRecords } from '@hooks/useRecords'
import { useUnsavedGuard } from '@hooks/useUnsavedGuard'
import { useWorkspace } from '@hooks/useWorkspace'
import { isLive, type Substation } from '@pli/domain/records'
import { nameSchema } from '@pli/domain/schemas'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'

import { DeleteButton } from './DeleteButton'
import { changedPlace, placeFormSchema, placeValuesOf } from './fields'
import { PlaceFields } from './PlaceFields'

type SubstationFormProps = { substation: Substation | undefined }

const formSchema = placeFormSchema.safeExtend({ name: nameSchema })

export function SubstationForm({ substation }: SubstationFormProps) {
  const { issue } = useWorkspace()
  const form = useForm(formSchema, { ...placeValuesOf(substation), name: substation?.name ?? '' })
  const allowLeaving = useUnsavedGuard(form.isDirty)
  const landmarks = useAllRecords('substations')
    .filter(isLive)
    .map(({ id, lat, lon, name }) => ({ id, isSubstation: true, label: name, lat, lon, rating: 'ok' as const }))

  const save = useAction(async () => {
    const values = form.validate()
    if (!values) return
    const { address, lat, lon, name } = values
    const changes = { ...changedPlace(values, form.changed), ...(form.changed.includes('name') && { name }) }
    if (!substation) await issue('createSubstation', { address, name, place: { lat, lon } })
    else if (form.isDirty) await issue('editSubstation', { changes, substationId: substation.id })
    allowLeaving()
    goBack('/lines')
  })

  function leaveDeleted(): void {
    allowLeaving()
    router.dismissTo('/lines')
  }

  return (
    <Screen
      footer={<Button isBusy={save.isBusy} isWide label="Save substation" onPress={save.run} />}
      title={substation ? 'Edit substation' : 'New substation'}
    >
      <Block>
        <TextField {...form.field('name')} autoCapitalize="words" label="Name" />
        <PlaceFields form={form} landmarks={landmarks} />
      </Block>
      {substation && (
        <DeleteButton assetId={substation.id} assetType="substation" name={substation.name} onDeleted={leaveDeleted} />
      )}
    </Screen>
  )
}
