import { Block } from '@components/Block'
import { TextField } from '@components/TextField'
import { useZodForm } from '@hooks/useZodForm'
import { useAllRecords } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Substation } from '@pli/domain/assets/records'
import { nameSchema } from '@pli/domain/schemas'
import { isLive } from '@pli/domain/sync/fields'

import { AssetForm } from './AssetForm'
import { changedPlace, placeFormSchema, placeValuesOf } from './fields'
import { PlaceFields } from './PlaceFields'

type SubstationFormProps = { substation: Substation | undefined }

const formSchema = placeFormSchema.safeExtend({ name: nameSchema })

export function SubstationForm({ substation }: SubstationFormProps) {
  const { issue } = useWorkspace()
  const form = useZodForm(formSchema, { ...placeValuesOf(substation), name: substation?.name ?? '' })
  const landmarks = useAllRecords('substations')
    .filter(isLive)
    .map(({ id, lat, lon, name }) => ({
      id,
      isSubstation: true,
      label: name,
      lat,
      lon,
      rating: 'uninspected' as const
    }))

  return (
    <AssetForm
      asset={substation}
      assetType="substation"
      form={form}
      onCreate={({ address, lat, lon, name }) => issue('createSubstation', { address, name, place: { lat, lon } })}
      onEdit={(substationId, values) =>
        issue('editSubstation', {
          changes: {
            ...changedPlace(values, form.changed),
            ...(form.changed.includes('name') && { name: values.name })
          },
          substationId
        })
      }
    >
      <Block>
        <TextField {...form.field('name')} autoCapitalize="words" label="Name" />
        <PlaceFields form={form} landmarks={landmarks} />
      </Block>
    </AssetForm>
  )
}
