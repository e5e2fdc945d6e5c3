import { Button } from '@components/Button'
import { Screen } from '@components/Screen'
import { useAction } from '@hooks/useAction'
import { useUnsavedGuard } from '@hooks/useUnsavedGuard'
import { DeletedNotice } from '@modules/assets/DeletedNotice'
import { goBack } from '@utils/goBack'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { DeleteButton } from './DeleteButton'

type AssetFormProps<Output> = {
  /** Undefined for a new one. */
  asset: { id: string; name: string } | undefined
  assetType: 'line' | 'substation'
  children: ReactNode
  form: { isDirty: boolean; handleSubmit: (onValid: (values: Output) => Promise<void>) => () => Promise<unknown> }
  /** Gives the new asset's id. */
  onCreate: (values: Output) => Promise<string>
  onEdit: (id: string, values: Output) => Promise<unknown>
}

/** Saving, deleting and leaving, around the fields of a line or a substation. */
export function AssetForm<Output>({ asset, assetType, children, form, onCreate, onEdit }: AssetFormProps<Output>) {
  const allowLeaving = useUnsavedGuard(form.isDirty)

  const save = useAction(
    form.handleSubmit(async values => {
      if (asset && form.isDirty) await onEdit(asset.id, values)
      const id = asset?.id ?? (await onCreate(values))
      allowLeaving()
      // A new line opens, since its poles come next.
      if (!asset && assetType === 'line') router.replace(`/line/${id}`)
      else goBack('/lines')
    })
  )

  function leaveDeleted(): void {
    allowLeaving()
    router.dismissTo('/lines')
  }

  return (
    <Screen
      banner={
        asset && (
          <DeletedNotice
            assets={[{ assetId: asset.id, assetName: asset.name, assetType }]}
            consequence="Changes cannot be saved."
          />
        )
      }
      footer={<Button isBusy={save.isBusy} isWide label={`Save ${assetType}`} onPress={save.run} />}
      title={`${asset ? 'Edit' : 'New'} ${assetType}`}
    >
      {children}
      {asset && <DeleteButton assetId={asset.id} assetType={assetType} name={asset.name} onDeleted={leaveDeleted} />}
    </Screen>
  )
}
