import { Button } from '@components/Button'
import { Notice } from '@components/Notice'
import type { LiveRecords } from '@database/liveRecords'
import { useNow } from '@hooks/useNow'
import { useActionAfterPhotos } from '@modules/attachments/capture/useActionAfterPhotos'
import { distanceUnit } from '@modules/location/distanceUnit'
import { formatOffset } from '@modules/location/formatDistance'
import { usePosition } from '@modules/location/usePosition'
import { useDerived } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { assetLabel, assetRefOf } from '@pli/domain/assets/assetRef'
import type { AssetRef } from '@pli/domain/assets/records'
import { accuracyOf, ageOf, FRESH_MS } from '@pli/domain/location/fixes'
import { distanceM, type Fix, type Point } from '@pli/domain/location/geo'
import { useCallback } from 'react'

import { nearestSites } from '../useCases/findAssets'
import { switchPole } from '../useCases/switchPole'

/** Past where one stands back from a tower with binoculars, and short of a usual span. */
const FAR_M = 100

type FarNoticeProps = { asset: AssetRef; lastSavedId: string | undefined }

function Far({ asset, fix, lastSavedId, place }: FarNoticeProps & { fix: Fix; place: Point }) {
  const workspace = useWorkspace()
  const select = useCallback(
    (records: LiveRecords) => {
      const [pole] = nearestSites(fix, [records.all('poles')], 1)

      return pole && assetRefOf(records, 'pole', pole.id)
    },
    [fix]
  )
  const nearest = useDerived(select)
  const { run: switchTo } = useActionAfterPhotos((other: AssetRef) => switchPole(workspace, asset, other))
  const away = formatOffset(fix, place, distanceUnit())
  // Someone who has just saved the nearest pole is on their way from it, and has made no mistake.
  const isOffered = !!nearest && nearest.assetId !== asset.assetId && nearest.assetId !== lastSavedId
  const ofLine = nearest?.lineId === asset.lineId ? '' : ` of ${nearest?.lineName}`

  return (
    <Notice icon="navigation" kind={isOffered ? 'warning' : 'info'} message={`${assetLabel(asset)} is ${away} of you.`}>
      {isOffered && (
        <Button
          label={`Switch to the nearest, ${assetLabel(nearest)}${ofLine}`}
          onPress={() => switchTo(nearest)}
          variant="secondary"
        />
      )}
    </Notice>
  )
}

/** Says when the inspector is far from the chosen pole, beyond what the fix's own doubt explains. */
export function FarNotice(props: FarNoticeProps) {
  const { assetLat: lat, assetLon: lon, assetType } = props.asset
  const fix = usePosition()
  const now = useNow()
  if (assetType !== 'pole' || lat === null || lon === null || !fix || ageOf(fix, now) > FRESH_MS) return null

  return distanceM(fix, { lat, lon }) - accuracyOf(fix) > FAR_M ? (
    <Far {...props} fix={fix} place={{ lat, lon }} />
  ) : null
}
