import { ListRow } from '@components/ListRow'
import { Tile } from '@components/Tile'
import { useAction } from '@hooks/useAction'
import { formatCoordinates } from '@modules/location/formatCoordinates'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import type { Pole } from '@pli/domain/assets/records'
import { router } from 'expo-router'

import { AssetStatus } from '../AssetStatus'

type PoleRowProps = { index: number; isReordering: boolean; pole: Pole; poles: readonly Pole[] }

export function PoleRow({ index, isReordering, pole: { id, lat, lon, number, utilityId }, poles }: PoleRowProps) {
  const { issue } = useWorkspace()
  const moveAfter = useAction((other: Pole | undefined) =>
    issue('movePole', { afterPoleId: other?.id ?? null, poleId: id })
  )
  const row = {
    subtitle: [utilityId, formatCoordinates({ lat, lon })].filter(Boolean).join(' · '),
    title: `Pole ${number}`
  }
  if (!isReordering)
    return <ListRow {...row} onPress={() => router.push(`/asset/pole/${id}`)} trailing={<AssetStatus assetId={id} />} />

  return (
    <ListRow
      {...row}
      actions={
        <>
          <Tile
            icon="arrowUp"
            isDisabled={index === 0}
            label={`Move pole ${number} up`}
            onPress={() => moveAfter.run(poles[index - 2])}
          />
          <Tile
            icon="arrowDown"
            isDisabled={index === poles.length - 1}
            label={`Move pole ${number} down`}
            onPress={() => moveAfter.run(poles[index + 1])}
          />
        </>
      }
    />
  )
}
