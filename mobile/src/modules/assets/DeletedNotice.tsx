import { Notice } from '@components/Notice'
import { useDerived } from '@modules/workspace/useRecords'
import { assetLabel } from '@pli/domain/assets/assetRef'
import type { AssetRef } from '@pli/domain/assets/records'
import { isLive } from '@pli/domain/sync/fields'
import type { LiveRecords } from '@database/liveRecords'
import { useCallback } from 'react'

type Named = Pick<AssetRef, 'assetId' | 'assetName' | 'assetType'>

type DeletedNoticeProps = {
  assets: readonly Named[]
  /** What that means for the form. */
  consequence: string
}

function isDeleted(records: LiveRecords, { assetId, assetType }: Named): boolean {
  const asset = records.get(`${assetType}s`, assetId)

  return asset ? !isLive(asset) : records.isLoaded(`${assetType}s`)
}

/** For a form that stays open, or a draft that is resumed, after its asset was deleted. */
export function DeletedNotice({ assets, consequence }: DeletedNoticeProps) {
  const names = useDerived(
    useCallback((records: LiveRecords) => assets.filter(asset => isDeleted(records, asset)).map(assetLabel), [assets])
  )
  if (names.length === 0) return null

  const message = `${names.join(', ')} ${names.length > 1 ? 'have' : 'has'} been deleted. ${consequence}`

  return <Notice icon="trash" kind="warning" message={message} />
}
